import { felt, historyWithSportLink, planned, TODAY } from "./support/records";
import { nextSharedImage } from "./support/sharedImage";
import { failReads } from "./support/storageFaults";
import { expect, test } from "./support/test";

test("onboarding, planning and ticking", async ({ phone, ui, keys }) => {
  await phone.launch();
  await keys.type(ui.field("Daily goal"), "10");
  await keys.go(ui.button("Get started"), ui.score);
  await keys.go(ui.button("Add activity"), ui.heading("New activity"));
  await keys.type(ui.field("Title"), "Run 5 km");
  await keys.type(ui.field("Start time"), "1115");
  await keys.press(ui.radio("At start"), "Space");
  await keys.press(ui.radio("Sport"), "Enter");
  await keys.press(ui.toggle("Add to calendar"), "Space");
  await keys.go(ui.button("Save"), ui.score);
  await expect(ui.rows).toHaveText([/^Run 5 km11:15 · 30 min · Sport/]);
  expect(await phone.reminders()).toMatchObject([
    { fireAt: `${TODAY}T11:15:00.000Z` },
  ]);
  expect(await phone.calendarEvents()).toHaveLength(1);

  await keys.press(ui.checkbox("Run 5 km"), "Space");
  await ui.expectScore(12, 10);
  await expect(ui.checkbox("Run 5 km")).toBeFocused();
  await keys.press(ui.button("Dismiss"), "Space");
  await expect(ui.id("today.celebration")).toBeHidden();
});

test("the editor's dialogs hold the focus, close on Escape and hand it back", async ({
  page,
  phone,
  ui,
  keys,
}) => {
  await phone.launchWith({ activities: [planned("Read")] });
  await keys.go(ui.button("Edit Read"), ui.heading("Edit activity"));
  await keys.type(ui.field("Title"), "Changed");
  await keys.go(ui.button("Back"), ui.dialog);
  for (const key of [
    "Tab",
    "Tab",
    "Tab",
    "Shift+Tab",
    "Shift+Tab",
    "Shift+Tab",
  ]) {
    await page.keyboard.press(key);
    await expect(ui.dialog.locator(":focus")).toBeVisible();
  }
  await keys.escapeTo(ui.button("Back"));
  await keys.go(ui.button("Back"), ui.dialog);
  await keys.go(ui.button("Discard"), ui.score);

  await keys.go(ui.button("Edit Read"), ui.heading("Edit activity"));
  await keys.go(ui.button("Delete"), ui.dialog);
  await keys.escapeTo(ui.button("Delete"));
  await keys.go(ui.button("Delete"), ui.dialog);
  await keys.go(ui.dialog.getByRole("button", { name: "Delete" }), ui.score);
  await expect(ui.rows).toHaveCount(0);
});

test("logging a mood, looking at its day and editing it", async ({
  phone,
  ui,
  keys,
}) => {
  await phone.launchWith();
  await keys.go(ui.tab("Mood"), ui.heading("Mood"));
  await keys.press(ui.radio("Great"), "Space");
  await keys.press(ui.checkbox("Friends"), "Space");
  await keys.type(ui.field("Note"), "A good lunch");
  await keys.press(ui.button("Save mood"));
  await expect(ui.rows).toHaveText([/^Great · Friends.*A good lunch/]);
  await keys.press(ui.button("Tap a day to look closer"));
  await expect(ui.id("mood.day")).toContainText("A good lunch");
  await keys.press(ui.button("Close"));

  await keys.go(ui.rows, ui.heading("Edit mood"));
  await keys.press(ui.radio("Okay"), "Space");
  await keys.go(ui.button("Save"), ui.heading("Mood"));
  await expect(ui.id("mood.index")).toHaveText("50");
});

test("reading Positivity and planning from a link", async ({
  phone,
  ui,
  keys,
}) => {
  await phone.launchWith(historyWithSportLink());
  await keys.go(ui.button(/7-day positivity/), ui.heading("Positivity"));
  await keys.press(ui.tab("90 days"), "Space");
  await keys.press(ui.button("How this is worked out"));
  await expect(ui.id("positivity.workings")).toContainText("89 entries");
  await keys.press(ui.button(/^March 2027/));
  await keys.press(ui.button(/^16 Mar/));
  await expect(ui.id("mood.day")).toContainText("Run 5 km");
  await keys.go(ui.button("Plan a Sport activity"), ui.heading("New activity"));
  await keys.press(ui.button("Run 5 km"));
  await keys.go(ui.button("Save"), ui.heading("Positivity"));
  await keys.go(ui.button("Back"), ui.checkbox("Run 5 km"));
});

test("stepping through Inspire and keeping a favourite", async ({
  phone,
  ui,
  keys,
}) => {
  await phone.launchWith();
  await keys.go(ui.id("today.quote"), ui.dailyTexts.first());
  await keys.press(ui.button("Previous day"));
  await keys.press(ui.button("Save to favourites").first(), "Space");
  await expect(ui.heading("Yesterday, Tue 16 Mar")).toBeVisible();
  await keys.go(ui.button("Favourites"), ui.heading("Favourites"));
  await keys.press(ui.button("Remove from favourites"));
  await expect(ui.text(/^Tap the heart/)).toBeVisible();
  await keys.go(ui.button("Back"), ui.heading("Inspire"));
});

test("reading Progress and sharing the month", async ({
  page,
  phone,
  ui,
  keys,
}) => {
  await phone.launchWith({ moods: [felt(4, "2027-02-10")] });
  await keys.go(ui.button(/Open the Today report/), ui.id("report.total"));
  await keys.go(ui.tab("Diary"), ui.id("diary"));
  await keys.go(ui.tab("Stats"), ui.id("stats.streak"));
  await keys.go(ui.tab("Monthly"), ui.id("monthly.index"));
  await keys.press(ui.button("Previous month"));
  await expect(ui.id("monthly.index")).toHaveText("75");
  const [image] = await Promise.all([
    nextSharedImage(page),
    keys.press(ui.button("Share as image")),
  ]);
  expect(image.name).toBe("daylark-2027-02.png");
});

test("changing Settings with every other tab behind it, then erasing", async ({
  phone,
  ui,
  keys,
}) => {
  await phone.launchWith();
  for (const name of ["Inspire", "Mood", "Progress", "Settings"])
    await keys.go(ui.tab(name), ui.heading(name));
  await keys.type(ui.field("Daily goal"), "80\n");
  await ui.expectToast("Your goal is now 80 points");
  await keys.press(ui.toggle("Good-morning message"), "Space");
  await keys.press(ui.radio("None"), "Space");
  await keys.press(ui.radio(/^Office/), "Space");
  expect((await phone.stored()).settings).toMatchObject({
    dailyGoal: 80,
    morningEnabled: false,
    defaultReminderMin: null,
    calendarId: "office",
  });

  await keys.go(ui.button("Erase all data"), ui.dialog);
  await keys.escapeTo(ui.button("Erase all data"));
  await keys.go(ui.button("Erase all data"), ui.dialog);
  await keys.type(ui.field("Type DELETE to confirm"), "DELETE");
  await keys.go(ui.button("Erase"), ui.button("Get started"));
});

test("retrying a failed launch and answering a reminder", async ({
  page,
  phone,
  ui,
  keys,
}) => {
  await phone.launchWith({ activities: [planned("Run")] });
  const mend = await failReads(page, "activities");
  await phone.restart();
  await mend();
  await keys.go(ui.button("Retry"), ui.score);
  await phone.stayOpenUntil(`${TODAY}T17:45Z`);
  await keys.press(ui.button("Done"));
  await expect(ui.checkbox("Run")).toBeChecked();
});
