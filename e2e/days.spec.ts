import { goalReached, planned, scored, times } from "./support/records";
import { expect, test } from "./support/test";

for (const [where, passTime] of [
  ["open", "stayOpenUntil"],
  ["in the background", "comeBackAt"],
] as const) {
  test(`the day turns at midnight with the app ${where}`, async ({
    phone,
    ui,
  }) => {
    await phone.launchWith({
      now: "2027-01-14T23:58Z",
      activities: [planned("Read", { date: "2027-01-14" })],
      scoreEvents: [scored("2027-01-14", 24)],
    });
    await ui.expectScore(24);
    const quote = await ui.id("today.quote").textContent();

    await phone[passTime]("2027-01-15T00:00Z");
    await expect(ui.heading("Today, Fri 15 Jan")).toBeVisible();
    expect(await ui.id("today.quote").textContent()).not.toBe(quote);
    await ui.show("Mood");
    await ui.logMood("Good");
    await ui.show("Today");
    await ui.expectScore(3);
    await ui.button("Previous day").click();
    await ui.expectScore(24);
    await expect(ui.button("Edit Read")).toContainText("Skipped");
  });
}

test("a mood begun before midnight and saved after it belongs to the new day", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ now: "2027-01-31T23:58Z" });
  await ui.show("Mood");
  await ui.field("Note").fill("Still awake");
  await phone.stayOpenUntil("2027-02-01T00:02Z");
  await ui.logMood("Okay");
  await expect(ui.button("Edit Okay, Today, 00:02")).toContainText(
    "Still awake",
  );
});

test("a tick at 01:00 counts for yesterday and joins the streak", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({
    now: "2027-05-04T01:00+01:00",
    activities: [
      planned("Late run", { date: "2027-05-03", startTime: "23:30" }),
      planned("Long gone", { date: "2027-05-02" }),
    ],
    scoreEvents: [scored("2027-05-02", 50), scored("2027-05-03", 40)],
    achievements: [goalReached("2027-05-02")],
  });
  await expect(ui.id("today.streak")).toHaveText("0 days");
  await ui.button("Previous day").click();
  await ui.checkbox("Late run").click();
  await expect(ui.button("Edit Late run")).toContainText("+10 for yesterday");
  await ui.expectScore(50);

  await ui.button("Previous day").click();
  await expect(ui.checkbox("Long gone")).toBeDisabled();
  await ui.button("Back to today").click();
  await ui.expectScore(0);
  await expect(ui.id("today.streak")).toHaveText("2 days");
});

test("a streak stands while today is open and ends after a missed day", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({
    now: "2027-02-05T08:00Z",
    achievements: times(4, (i) => goalReached(`2027-02-0${i + 1}`)),
  });
  await ui.show("Progress", "Stats");
  await expect(ui.id("stats.streak")).toHaveText("4");
  await phone.comeBackAt("2027-02-06T08:00Z");
  await expect(ui.id("stats.streak")).toHaveText("0");
});

test("an evening plan in Los Angeles keeps its local date", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({
    now: "2027-02-12T17:00-08:00",
    zone: "America/Los_Angeles",
  });
  await ui.plan({ title: "Run", time: "18:00", reminder: "15 min" });
  await expect(ui.heading("Today, Fri 12 Feb")).toBeVisible();
  await ui.expectScore(2);
  expect(await phone.stored()).toMatchObject({
    activities: [{ date: "2027-02-12" }],
    scoreEvents: [{ date: "2027-02-12" }],
  });
  expect(await phone.reminders()).toMatchObject([
    { fireAt: "2027-02-13T01:45:00.000Z" },
  ]);
});

test("flying west over midnight brings the day back as it was", async ({
  phone,
  ui,
}) => {
  const day = "2027-05-10";
  await phone.launchWith({
    now: `${day}T21:00-04:00`,
    zone: "America/New_York",
    activities: [planned("Stretch", { date: day, startTime: "22:00" })],
    scoreEvents: [scored(day, 50)],
    achievements: ["06", "07", "08", "09", "10"].map((date) =>
      goalReached(`2027-05-${date}`),
    ),
  });
  await ui.show("Inspire");
  const quote = await ui.dailyTexts.first().innerText();
  await ui.show("Today");
  await phone.comeBackAt("2027-05-11T00:30-04:00");
  await expect(ui.heading("Today, Tue 11 May")).toBeVisible();

  await phone.travelTo("America/Los_Angeles");
  await expect(ui.heading("Today, Mon 10 May")).toBeVisible();
  await expect(ui.id("today.quote")).toContainText(quote);
  await expect(ui.id("today.streak")).toHaveText("5 days");
  await expect(ui.button("Edit Stretch")).not.toContainText("Skipped");
  await ui.show("Inspire", "Today");
  await ui.checkbox("Stretch").click();
  await ui.expectScore(62);
  await expect(ui.id("today.celebration")).toBeHidden();
});

test("a reminder planned in New York follows the clock in Los Angeles", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({
    now: "2027-06-14T12:00-04:00",
    zone: "America/New_York",
  });
  await ui.plan({ title: "Run", date: "2027-06-15", time: "18:00" });
  expect(await phone.reminders()).toMatchObject([
    { fireAt: "2027-06-15T21:45:00.000Z" },
  ]);
  await phone.travelTo("America/Los_Angeles");
  expect(await phone.reminders()).toMatchObject([
    { fireAt: "2027-06-16T00:45:00.000Z" },
  ]);
});
