import { planned } from "./support/records";
import { expect, test } from "./support/test";

test("refused notifications show a banner, block nothing, and catch up once allowed", async ({
  phone,
  ui,
}) => {
  await phone.launch();
  await phone.setPermission("notifications", "denied");
  await ui.button("Get started").click();
  await expect(ui.alerts).toHaveText(["Reminders are off"]);
  await ui.plan({ title: "Run" });
  await ui.expectScore(2);
  expect(await phone.scheduled()).toEqual([]);

  await phone.setPermission("notifications", "granted");
  await phone.foreground();
  await expect(ui.alerts).toHaveCount(0);
  expect(await phone.reminders()).toMatchObject([{ title: "Run" }]);
});

test("the banners lead to the settings for notifications and exact alarms", async ({
  page,
  phone,
  ui,
}) => {
  await page.setViewportSize({ width: 900, height: 844 });
  await phone.launchWith();
  await phone.setPermission("notifications", "denied");
  await phone.foreground();
  await ui.button("Open settings").click();
  await expect(ui.toggle("Notifications allowed")).not.toBeChecked();
  await expect(ui.alerts).toHaveText(["Reminders are off"]);
  await ui.toggle("Notifications allowed").click();
  await ui.toggle("Exact alarms allowed").click();
  await expect(ui.alerts).toHaveText(["Reminders may come late"]);
  await ui.button("Allow alarms").click();
  await expect(ui.alerts).toHaveCount(0);
});

test("the celebration does not move the list, and goes if the tick is undone", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({
    settings: { dailyGoal: 10 },
    activities: [planned("Run")],
  });
  await expect(
    ui.text("1 more activity and you reach your goal."),
  ).toBeVisible();
  const place = await ui.checkbox("Run").boundingBox();
  await ui.checkbox("Run").click();
  await expect(ui.id("today.celebration")).toBeInViewport();
  expect(await ui.checkbox("Run").boundingBox()).toEqual(place);
  await ui.checkbox("Run").click();
  await expect(ui.id("today.celebration")).toBeHidden();
  await expect(ui.id("today.streak")).toHaveText("1 day");
});

test("a goal reached on another tab is celebrated once, back on Today", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({
    settings: { dailyGoal: 12 },
    activities: [planned("Run")],
  });
  await ui.checkbox("Run").click();
  await ui.show("Mood");
  await ui.logMood("Awful");
  await ui.show("Today");
  await expect(ui.id("today.celebration")).toBeVisible();
  await ui.show("Mood", "Today");
  await ui.expectScore(13, 12);
  await expect(ui.id("today.celebration")).toBeHidden();
});
