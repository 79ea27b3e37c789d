import { daysAgo, planned, TODAY } from "./support/records";
import { expect, test } from "./support/test";

const activities = [planned("Run 5 km")];

test("Done on a reminder ticks the activity and shows Today", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ activities });
  await ui.show("Settings");
  await phone.stayOpenUntil(`${TODAY}T17:45Z`);
  await ui.button("Done").click();
  await expect(ui.checkbox("Run 5 km")).toBeChecked();
  await expect(ui.notification).toBeHidden();
  await ui.expectScore(10);
  await phone.relaunch();
  await ui.expectScore(10);
});

test("Open on a reminder shows its day from any screen, and ticks nothing", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ activities });
  await ui.button("Next day").click();
  await ui.id("today.index").click();
  await expect(ui.heading("Positivity")).toBeVisible();
  await phone.stayOpenUntil(`${TODAY}T17:45Z`);
  await ui.button("Open").click();
  await expect(ui.heading("Today, Wed 17 Mar")).toBeVisible();
  await expect(ui.checkbox("Run 5 km")).not.toBeChecked();
  await ui.expectScore(0);
});

test("Open on a reminder asks before it leaves a half-filled editor", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ activities });
  await ui.button("Add activity").click();
  await ui.fillEditor({ title: "Half a thought" });
  await phone.stayOpenUntil(`${TODAY}T17:45Z`);
  await ui.button("Open").click();
  await ui.answer("Cancel");
  await expect(ui.field("Title")).toHaveValue("Half a thought");
});

test("Done on a reminder for tomorrow only opens that day", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({
    activities: [
      planned("Night train", { date: daysAgo(-1), startTime: "00:05" }),
    ],
  });
  await phone.stayOpenUntil(`${TODAY}T23:50Z`);
  await ui.button("Done").click();
  await expect(ui.heading("Tomorrow, Thu 18 Mar")).toBeVisible();
  await expect(ui.checkbox("Night train")).not.toBeChecked();
  await expect(ui.checkbox("Night train")).toBeDisabled();
});

test("a reminder follows ticking and unticking until its time has passed", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ activities });
  const pending = [];
  for (const time of ["17:00", "17:10", "17:20", "17:50"]) {
    await phone.stayOpenUntil(`${TODAY}T${time}Z`);
    await ui.checkbox("Run 5 km").click();
    pending.push((await phone.reminders()).length);
  }
  expect(pending).toEqual([0, 1, 0, 0]);
});

test("a reminder follows an edit and goes with None", async ({ phone, ui }) => {
  await phone.launchWith({ activities });
  await ui.edit("Run 5 km", {
    title: "Swim",
    time: "20:00",
    reminder: "60 min",
  });
  expect(await phone.reminders()).toMatchObject([
    { title: "Swim", fireAt: `${TODAY}T19:00:00.000Z` },
  ]);
  await ui.edit("Swim", { reminder: "None" });
  expect(await phone.reminders()).toEqual([]);
});

test("the good-morning message carries the quote that Inspire then shows", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  expect(await phone.scheduled()).toHaveLength(7);
  await phone.stayOpenUntil("2027-03-18T07:30Z");
  await expect(ui.notification).toContainText("Good morning");
  const message = await ui.notification.innerText();
  await ui.button("Open").click();
  await expect(ui.heading("Inspire")).toBeVisible();
  await expect(ui.heading("Today, Thu 18 Mar")).toBeVisible();
  expect(message).toContain(await ui.dailyTexts.first().innerText());
});
