import {
  completed,
  daysAgo,
  felt,
  planned,
  TODAY,
  times,
} from "./support/records";
import { failReads, failWrites, storedText } from "./support/storageFaults";
import { expect, test } from "./support/test";

test("a failed write is shown, keeps the change in memory, and is mended by Retry", async ({
  page,
  phone,
  ui,
}) => {
  await phone.launchWith();
  const mend = await failWrites(page);
  await ui.plan({ title: "Run" });
  await expect(ui.alerts).toContainText("could not be saved");
  await ui.checkbox("Run").click();
  await ui.button("Retry").click();
  expect((await phone.stored()).activities).toEqual([]);
  await expect(ui.alerts).toContainText("could not be saved");
  await ui.expectScore(12);

  // Or the app's own next try could get there before the button.
  await phone.pauseTimers();
  await mend();
  await ui.button("Retry").click();
  await expect(ui.alerts).toHaveCount(0);
  await page.clock.resume();
  await phone.restart();
  await expect(ui.checkbox("Run")).toBeChecked();
  await ui.expectScore(12);
});

test("a failed write is tried again unasked", async ({ page, phone, ui }) => {
  await phone.launchWith({ activities: [planned("Run")] });
  const mend = await failWrites(page);
  await ui.checkbox("Run").click();
  await expect(ui.alerts).toContainText("could not be saved");
  await mend();
  await phone.stayOpenUntil(`${TODAY}T09:01Z`);
  await expect(ui.alerts).toHaveCount(0);
  await phone.restart();
  await expect(ui.checkbox("Run")).toBeChecked();
});

test("a failed read at launch offers Retry and costs none of 400 moods", async ({
  page,
  phone,
  ui,
}) => {
  await phone.launchWith({
    moods: times(400, (i) => felt(4, daysAgo(i % 100))),
  });
  await phone.stored();
  const before = await storedText(page);
  const mend = await failReads(page, "moods");
  await phone.restart();
  await expect(ui.text(/could not be read/)).toBeVisible();
  await ui.button("Retry").click();
  await expect(ui.heading("Something went wrong")).toBeVisible();
  await expect(page.getByRole("button")).toHaveText(["Retry"]);
  expect(await storedText(page)).toEqual(before);

  await mend();
  await ui.button("Retry").click();
  await ui.show("Mood");
  await ui.logMood("Great");
  await phone.relaunch();
  await ui.id("today.index").click();
  await ui.show("365 days");
  await expect(ui.text("From 401 entries on 100 days")).toBeVisible();
});

test("an earlier month that cannot be read is not shown as empty", async ({
  page,
  phone,
  ui,
}) => {
  await phone.launchWith({
    activities: [completed("Old swim", { date: "2027-02-01" })],
  });
  const mend = await failReads(page, "activities:2027-02");
  await ui.show("Progress", "Monthly");
  await ui.button("Previous month").click();
  await expect(ui.alerts).toHaveText(["Your history could not be read."]);
  await expect(ui.id("monthly.rate")).toBeHidden();
  await ui.show("Diary");
  await expect(ui.id("diary")).toContainText("Your history could not be read.");
  await expect(ui.id("diary")).not.toContainText("your diary begins");

  await mend();
  await ui.button("Retry").click();
  await expect(ui.id("diary")).toContainText("Old swim");
});

test("damaged text is set aside, and the rest opens", async ({
  page,
  phone,
  ui,
}) => {
  await phone.launchWith({ activities: [planned("Run")] });
  await phone.stored();
  await page.evaluate(() => localStorage.setItem("moods", "{cut short"));
  await phone.restart();
  await expect(ui.alerts).toContainText("have been set aside");
  await expect(ui.checkbox("Run")).toBeVisible();
  await ui.button("Dismiss").click();
  await expect(ui.alerts).toHaveCount(0);
  await ui.show("Mood");
  await ui.logMood("Good");
  expect((await phone.stored()).moods).toHaveLength(1);
  expect(JSON.stringify(await storedText(page))).toContain("{cut short");
});

test("an erase that cannot be written says so and erases nothing", async ({
  page,
  phone,
  ui,
}) => {
  await phone.launchWith({ activities: [planned("Run")] });
  await ui.show("Settings");
  await ui.button("Erase all data").click();
  await ui.field("Type DELETE to confirm").fill("DELETE");
  await failWrites(page);
  await ui.answer("Erase");
  await expect(ui.text(/^Nothing was erased/)).toBeVisible();
  await ui.show("Today");
  await expect(ui.checkbox("Run")).toBeVisible();
  expect(await phone.reminders()).toHaveLength(1);
});
