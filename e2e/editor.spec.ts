import { completed, daysAgo, planned, TODAY } from "./support/records";
import { expect, test } from "./support/test";

test("Add, a title and Save are enough", async ({ phone, ui }) => {
  await phone.launchWith();
  await ui.button("Add activity").click();
  await expect(ui.button("Save")).toBeDisabled();
  await expect(ui.alerts).toHaveCount(0);
  await ui.fillEditor({ title: "  <b>Read</b> & rest  " });
  await ui.save();
  await ui.expectToast("Planned for today · +2 points");
  await expect(ui.rows).toHaveText([/^<b>Read<\/b> & rest09:30 · 30 min/]);
  expect(await phone.reminders()).toMatchObject([
    { title: "<b>Read</b> & rest" },
  ]);
});

test("an emoji counts as one character of a title and is saved whole", async ({
  phone,
  ui,
}) => {
  const titles = ["🏃", `${"a".repeat(79)}👨‍👩‍👧‍👦`];
  await phone.launchWith();
  for (const title of titles) await ui.plan({ title });
  await phone.relaunch();
  for (const title of titles) await expect(ui.text(title)).toBeVisible();
});

test("each invalid field says what it expects, blocks Save and keeps what was typed", async ({
  phone,
  ui,
}) => {
  const minutes = "Enter a whole number of minutes from 5 to 720.";
  const mistakes = [
    ["Title", "a".repeat(81), "Keep the title to 80 characters or fewer."],
    ["Title", "   ", "Enter a title."],
    ["Duration", "30.5", minutes],
    ["Duration", "abc", minutes],
    ["Duration", "4", minutes],
    ["Duration", "721", minutes],
    ["Date", daysAgo(1), "Choose today or a later day."],
    ["Date", "", "Choose a date."],
    ["Start time", "", "Choose a time."],
    ["Note", "n".repeat(501), "Keep the note to 500 characters or fewer."],
  ] as const;
  await phone.launchWith();
  await ui.button("Add activity").click();
  await ui.fillEditor({ title: "Read", duration: " 30 ", note: "Chapter 4" });
  for (const [label, typed, message] of mistakes) {
    const valid = await ui.field(label).inputValue();
    await ui.field(label).fill(typed);
    await expect(ui.alerts).toHaveText([message]);
    await expect(ui.button("Save")).toBeDisabled();
    await expect(ui.field(label)).toHaveValue(typed);
    await ui.field(label).fill(valid);
  }
  await expect(ui.alerts).toHaveCount(0);
  await ui.save();
  expect((await phone.stored()).activities).toMatchObject([
    { title: "Read", date: TODAY, durationMin: 30, note: "Chapter 4" },
  ]);
});

test("a recent activity is planned in three taps", async ({ phone, ui }) => {
  await phone.launchWith({
    activities: [
      completed("Swim", {
        date: daysAgo(20),
        startTime: "19:15",
        durationMin: 45,
        reminderOffsetMin: 30,
        category: "Sport",
      }),
    ],
  });
  await ui.button("Add activity").click();
  await ui.button("Swim").click();
  await ui.button("Save").click();
  await expect(ui.button("Edit Swim")).toContainText("19:15 · 45 min · Sport");
  await expect(ui.checkbox("Swim")).not.toBeChecked();
  expect(await phone.reminders()).toMatchObject([
    { fireAt: `${TODAY}T18:45:00.000Z` },
  ]);
});

test("leaving asks first only when there are unsaved changes", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ activities: [planned("Read")] });
  await ui.button("Edit Read").click();
  await ui.button("Back").click();
  await ui.button("Edit Read").click();
  await ui.fillEditor({ title: "Read more" });
  await ui.button("Back").click();
  await expect(ui.dialog).toHaveAccessibleName("Discard your changes?");
  await ui.answer("Cancel");
  await expect(ui.field("Title")).toHaveValue("Read more");
  await ui.button("Back").click();
  await ui.answer("Discard");
  await expect(ui.checkbox("Read")).toBeVisible();
});

test("Delete asks first, and takes the points and the reminder with it", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await ui.plan({ title: "Read" });
  await ui.button("Edit Read").click();
  await ui.button("Delete").click();
  await ui.answer("Cancel");
  await ui.save();
  await ui.expectScore(2);
  await ui.remove("Read");
  await ui.expectScore(0);
  await expect(ui.rows).toHaveCount(0);
  expect(await phone.reminders()).toEqual([]);
});

test("Plan again today makes a copy and leaves the original skipped", async ({
  phone,
  ui,
}) => {
  const original = planned("Read", { date: daysAgo(1), note: "Chapter 4" });
  await phone.launchWith({ activities: [original] });
  await ui.button("Previous day").click();
  await ui.button("Edit Read").click();
  await ui.button("Plan again today").click();
  await expect(ui.heading("Today, Wed 17 Mar")).toBeVisible();
  await expect(ui.checkbox("Read")).not.toBeChecked();
  await ui.expectScore(2);
  expect((await phone.stored()).activities).toMatchObject([
    { id: original.id, status: "skipped" },
    {
      id: expect.not.stringContaining(original.id),
      date: TODAY,
      status: "planned",
      note: "Chapter 4",
    },
  ]);
});

test("planning for tomorrow earns today's points, five times at most", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await ui.button("Next day").click();
  for (const title of "ABCDEF") await ui.plan({ title });
  await ui.expectToast("Planned for tomorrow");
  await expect(ui.rows).toHaveCount(6);
  await ui.expectScore(0);
  await ui.button("Back to today").click();
  await ui.expectScore(10);
});

test("a done activity keeps its date and its tick through an edit", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ activities: [planned("Read")] });
  await ui.checkbox("Read").click();
  await ui.button("Edit Read").click();
  await expect(ui.field("Date")).toBeDisabled();
  await ui.fillEditor({ title: "Read aloud", category: "Study" });
  await ui.save();
  await expect(ui.checkbox("Read aloud")).toBeChecked();
  await expect(ui.button("Edit Read aloud")).toContainText("Study");
  await ui.expectScore(10);
});
