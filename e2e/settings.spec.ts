import { daysAgo, scored, TODAY, times } from "./support/records";
import { expect, test } from "./support/test";

const GOAL_ERROR = "Enter a whole number of points from 10 to 500.";

test("onboarding refuses a bad goal and keeps the chosen morning time", async ({
  phone,
  ui,
}) => {
  await phone.launch();
  await ui.field("Daily goal").fill("5");
  await expect(ui.alerts).toHaveText([GOAL_ERROR]);
  await expect(ui.button("Get started")).toBeDisabled();
  await ui.field("Daily goal").fill("500");
  await ui.field("Good-morning time").fill("10:15");
  await ui.button("Get started").click();
  await ui.expectScore(0, 500);
  expect((await phone.scheduled())[0]?.fireAt).toBe(`${TODAY}T10:15:00.000Z`);
});

test("a goal outside 10 to 500 is explained and not saved", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await ui.show("Settings");
  for (const typed of ["9", "501", "30.5", "abc", ""]) {
    await ui.field("Daily goal").fill(typed);
    await ui.field("Daily goal").blur();
    await expect(ui.alerts).toHaveText([GOAL_ERROR]);
    await expect(ui.button("Save")).toBeDisabled();
  }
  await phone.relaunch();
  await ui.expectScore(0, 50);
});

test("a lower goal can be reached at once, and leaves earlier days alone", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({
    scoreEvents: [scored(daysAgo(1), 40), scored(TODAY, 30)],
  });
  await ui.show("Settings");
  await ui.field("Daily goal").fill(" 30 ");
  await ui.button("Save").click();
  await ui.expectToast("Your goal is now 30 points");
  await ui.show("Today");
  await expect(ui.id("today.celebration")).toBeVisible();
  await phone.relaunch();
  await ui.expectScore(30, 30);
  await expect(ui.id("today.streak")).toHaveText("1 day");
  await ui.button("Previous day").click();
  await ui.expectScore(40, 50);
});

test("typing 100 does not reach a goal of 10 on the way", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ scoreEvents: [scored(TODAY, 20)] });
  await ui.show("Settings");
  await ui.field("Daily goal").clear();
  await ui.field("Daily goal").pressSequentially("100");
  await ui.show("Today");
  await ui.expectScore(20, 100);
  await expect(ui.id("today.streak")).toHaveText("0 days");
});

test("the good-morning time and switch set the next seven mornings", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await ui.show("Settings");
  await ui.field("Good-morning time").fill("06:45");
  expect((await phone.scheduled()).map(({ fireAt }) => fireAt)).toEqual(
    times(7, (i) => `${daysAgo(-1 - i)}T06:45:00.000Z`),
  );
  await ui.toggle("Good-morning message").click();
  expect(await phone.scheduled()).toEqual([]);

  await phone.relaunch();
  await ui.show("Settings");
  await expect(ui.toggle("Good-morning message")).not.toBeChecked();
  await ui.toggle("Good-morning message").click();
  await expect(ui.field("Good-morning time")).toHaveValue("06:45");
  expect(await phone.scheduled()).toHaveLength(7);
});

test("new activities take the default reminder and the chosen calendar", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await ui.show("Settings");
  await ui.radio("30 min").click();
  await ui.radio(/^Office/).click();
  await phone.relaunch();
  await ui.plan({ title: "Run", time: "18:00", inCalendar: true });
  expect(await phone.reminders()).toMatchObject([
    { fireAt: `${TODAY}T17:30:00.000Z` },
  ]);
  expect(await phone.calendarEvents()).toMatchObject([
    { calendarId: "office" },
  ]);
});

test("Settings gives the version, the credits, and why no calendar is listed", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await phone.setPermission("calendar", "denied");
  await ui.show("Settings");
  await expect(ui.text(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(
    ui.text(/as commonly attributed.*success-motivational-quotes/),
  ).toBeVisible();
  await expect(ui.text(/^Calendar access is off/)).toBeVisible();
  await phone.setPermission("calendar", "granted");
  await phone.foreground();
  await expect(ui.radio(/^Home/)).toBeChecked();
});

test("erasing needs the exact word, afresh each time", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ scoreEvents: [scored(TODAY, 20)] });
  await ui.show("Settings");
  await ui.button("Erase all data").click();
  for (const typed of ["", "delete", "DELET", "DELETED"]) {
    await ui.field("Type DELETE to confirm").fill(typed);
    await expect(ui.button("Erase")).toBeDisabled();
  }
  await ui.field("Type DELETE to confirm").fill("DELETE");
  await expect(ui.button("Erase")).toBeEnabled();
  await ui.answer("Cancel");
  await ui.button("Erase all data").click();
  await expect(ui.button("Erase")).toBeDisabled();
  await phone.relaunch();
  await ui.expectScore(20);
});
