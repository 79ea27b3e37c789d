import { planned, TODAY } from "./support/records";
import { expect, test } from "./support/test";

const settings = { dailyGoal: 30 };

test("check 1: onboarding with a goal of 30 leads to an empty Today", async ({
  phone,
  ui,
}) => {
  await phone.launch();
  await expect(ui.field("Daily goal")).toHaveValue("50");
  await expect(ui.field("Good-morning time")).toHaveValue("07:30");
  await ui.field("Daily goal").fill("30");
  await ui.button("Get started").click();
  await ui.expectScore(0, 30);
  await expect(ui.score).toContainText("0/30");
  await expect(
    ui.text("No activities yet — plan your first one"),
  ).toBeVisible();

  await phone.relaunch();
  await ui.expectScore(0, 30);
});

test("check 2: a planned activity is listed, earns 2 and reminds at 17:45", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ settings });
  await ui.plan({
    title: "Run 5 km",
    time: "18:00",
    duration: "30",
    reminder: "15 min",
  });
  await expect(ui.button("Edit Run 5 km")).toContainText("18:00 · 30 min");
  await ui.expectScore(2, 30);

  await phone.relaunch();
  await expect(ui.checkbox("Run 5 km")).not.toBeChecked();
  await ui.expectScore(2, 30);

  await phone.stayOpenUntil(`${TODAY}T17:44:59Z`);
  expect(await phone.reminders()).toMatchObject([
    { fireAt: `${TODAY}T17:45:00.000Z` },
  ]);
  await expect(ui.notification).toBeHidden();
  await phone.stayOpenUntil(`${TODAY}T17:45Z`);
  await expect(ui.notification).toContainText("Run 5 km");
  await expect(ui.notification).toContainText("Starts at 18:00.");
});

test("check 3: a tick makes 12, and shows in the Diary and the Today report", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ settings });
  await ui.plan({ title: "Run 5 km", time: "18:00" });
  await ui.checkbox("Run 5 km").click();

  async function expectItDone() {
    await ui.expectScore(12, 30);
    await expect(ui.checkbox("Run 5 km")).toBeChecked();
    await expect(ui.button("Edit Run 5 km")).toContainText("+10");
    await ui.show("Progress", "Diary");
    await expect(ui.id("diary")).toContainText("Run 5 km");
    await expect(ui.id("diary")).toContainText("First activity completed");
    await ui.show("Today report");
    await expect(ui.id("report.total")).toHaveText("12 of 30 points");
    await expect(ui.text("Run 5 km")).toBeVisible();
  }
  await expectItDone();
  await phone.relaunch();
  await expectItDone();
});

test("check 4: three ticks reach the goal, celebrate once and start a streak", async ({
  phone,
  ui,
}) => {
  const activities = ["Read", "Run", "Write", "Cook"].map((title) =>
    planned(title),
  );
  await phone.launchWith({ settings, activities });
  const celebration = ui.id("today.celebration");
  await ui.checkbox("Read").click();
  await ui.checkbox("Run").click();
  await ui.expectScore(20, 30);
  await expect(celebration).toBeHidden();
  await ui.checkbox("Write").click();
  await expect(celebration.getByRole("alert")).toContainText("Goal reached");

  await ui.button("Dismiss").click();
  await ui.checkbox("Write").click();
  await ui.expectScore(20, 30);
  await ui.checkbox("Write").click();
  await ui.expectScore(30, 30);
  await expect(celebration).toBeHidden();

  await phone.relaunch();
  await ui.checkbox("Cook").click();
  await ui.expectScore(40, 30);
  await expect(celebration).toBeHidden();
  await ui.show("Progress", "Stats");
  await expect(ui.id("stats.streak")).toHaveText("1");
});

test("check 5: unticking takes 10 back and restores no reminder whose time has passed", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ settings });
  await ui.plan({ title: "Run 5 km", time: "18:00", reminder: "15 min" });
  await ui.checkbox("Run 5 km").click();
  await ui.expectScore(12, 30);
  await phone.stayOpenUntil(`${TODAY}T17:50Z`);
  await ui.checkbox("Run 5 km").click();
  await ui.expectScore(2, 30);
  expect(await phone.reminders()).toEqual([]);
  await expect(ui.notification).toBeHidden();

  await phone.relaunch();
  await ui.expectScore(2, 30);
  await expect(ui.checkbox("Run 5 km")).not.toBeChecked();
  expect(await phone.reminders()).toEqual([]);
});

test("check 6: a calendar event comes and goes with its activity", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await ui.plan({
    title: "Run 5 km",
    time: "18:00",
    note: "By the river",
    inCalendar: true,
  });
  expect(await phone.calendarEvents()).toMatchObject([
    {
      title: "Run 5 km",
      start: `${TODAY}T18:00:00.000Z`,
      end: `${TODAY}T18:30:00.000Z`,
      notes: "By the river",
    },
  ]);

  await phone.relaunch();
  expect(await phone.calendarEvents()).toHaveLength(1);
  await ui.remove("Run 5 km");
  expect(await phone.calendarEvents()).toEqual([]);
});

test("check 7: without calendar permission the toggle stays off and says why", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await phone.setPermission("calendar", "denied");
  await ui.button("Add activity").click();
  await ui.fillEditor({ title: "Run 5 km" });
  await ui.toggle("Add to calendar").click();
  await expect(ui.alerts).toContainText("Calendar access is off");
  await expect(ui.alerts).toBeInViewport();
  await expect(ui.toggle("Add to calendar")).not.toBeChecked();

  await ui.save();
  await phone.relaunch();
  await expect(ui.checkbox("Run 5 km")).toBeVisible();
  expect(await phone.calendarEvents()).toEqual([]);
});
