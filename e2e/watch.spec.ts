import { planned, TODAY } from "./support/records";
import { expect, test } from "./support/test";

const first = planned("A", { startTime: "09:00" });
const activities = [first, planned("B", { startTime: "10:00" })];
const tick = {
  actionId: "tap-1",
  activityId: first.id,
  doneAt: `${TODAY}T09:00:00Z`,
};

test("ticks from the watch count once, and bad ones block nothing", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ activities });
  await phone.queueDone("not a tick");
  await phone.queueDone({ ...tick, actionId: "tap-0", activityId: "deleted" });
  await phone.queueDone(tick);
  await phone.queueDone({ ...tick, actionId: "tap-2" });
  await phone.foreground();
  await expect(ui.checkbox("A")).toBeChecked();
  await ui.expectScore(10);

  // The same tick again, as after a kill before the queue was cleared.
  await phone.queueDone(tick);
  await phone.relaunch();
  expect(await phone.snapshot()).toMatchObject({
    points: 10,
    nextActivityTitle: "B",
  });
  await ui.expectScore(10);
  await expect(ui.checkbox("B")).not.toBeChecked();

  await ui.checkbox("A").click();
  await phone.relaunch();
  expect(await phone.snapshot()).toMatchObject({
    points: 0,
    nextActivityTitle: "A",
  });
});

test("a tick that arrives days late counts for its own day", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ activities });
  await phone.stored();
  await phone.queueDone(tick);
  await phone.launch({ now: "2027-03-19T07:00Z" });
  await ui.button("Previous day").click();
  await ui.button("Previous day").click();
  await expect(ui.checkbox("A")).toBeChecked();
  await expect(ui.button("Edit B")).toContainText("Skipped");
  await ui.expectScore(10);
  await ui.button("Back to today").click();
  await ui.expectScore(0);
});

test("the developer panel, shown only on request, ticks on the watch", async ({
  page,
  phone,
  ui,
}) => {
  const panel = page.getByRole("complementary", { name: "Developer panel" });
  await page.setViewportSize({ width: 900, height: 844 });
  await phone.launchWith({ activities });
  await expect(panel).toBeHidden();

  await phone.launch({ query: "?panel" });
  await expect(panel).toContainText("Next: 09:00 A");
  await ui.button("Done on the watch").click();
  await expect(ui.checkbox("A")).toBeChecked();
  await expect(panel).toContainText(`${TODAY}: 10/50`);
  await expect(panel).toContainText("Next: 10:00 B");
});
