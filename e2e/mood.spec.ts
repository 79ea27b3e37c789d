import { completed, daysAgo, felt, TODAY, times } from "./support/records";
import { expect, test } from "./support/test";

test("5 on 1 June and 4 on 7 June give two points and 88, then a dash once deleted", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ now: "2027-06-01T12:00+01:00" });
  await ui.show("Mood");
  await ui.logMood("Great");
  await phone.comeBackAt("2027-06-07T12:00+01:00");
  await ui.logMood("Good");
  await expect(ui.id("mood.index")).toHaveText("88");
  await expect(ui.id("mood.point")).toHaveCount(2);

  await ui.remove("Great, Tue 1 Jun, 12:00");
  await ui.remove("Good, Today, 12:00");
  await expect(ui.id("mood.index")).toHaveText("—");
  await expect(ui.id("mood.point")).toHaveCount(0);
  await expect(ui.chart("Mood chart, 1 Jun–7 Jun: no entries.")).toBeVisible();
  expect((await phone.stored()).scoreEvents).toEqual([]);
});

test("nine 4s and a 5 give ten points and 78, and earn 9 and 3", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ now: "2027-06-01T12:00+01:00" });
  await ui.show("Mood");
  for (const face of times(9, () => "Good")) await ui.logMood(face);
  await phone.comeBackAt("2027-06-02T07:00+01:00");
  await ui.logMood("Great");
  await expect(ui.id("mood.index")).toHaveText("78");
  await expect(ui.id("mood.point")).toHaveCount(10);
  await ui.show("Today");
  await expect(ui.id("today.index")).toHaveText("78");
  await ui.expectScore(3);
  await ui.button("Previous day").click();
  await ui.expectScore(9);
});

test("7 and 30 days each end today and reach no further back", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({
    moods: [
      felt(5, daysAgo(6)),
      felt(3, daysAgo(7)),
      felt(1, daysAgo(29)),
      felt(1, daysAgo(30)),
    ],
  });
  await ui.show("Mood");
  await expect(ui.id("mood.index")).toHaveText("100");
  await expect(ui.id("mood.point")).toHaveCount(1);
  await ui.show("30 days");
  await expect(ui.id("mood.index")).toHaveText("50");
  await expect(ui.id("mood.point")).toHaveCount(3);
});

test("a forgotten evening can be logged for today's points, but not the future", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await ui.show("Mood");
  await expect(ui.button("Save mood")).toBeDisabled();
  await ui.radio("Bad").check();
  await ui.checkbox("Sleep").check();
  await ui.field("Note").fill("n".repeat(301));
  await expect(ui.alerts).toHaveText([
    "Keep the note to 300 characters or fewer.",
  ]);
  await ui.field("Note").fill("Up too late");
  await ui.button("Earlier date or time").click();
  await ui.field("Time").fill("22:30");
  await expect(ui.alerts).toHaveCount(1);
  await expect(ui.button("Save mood")).toBeDisabled();
  await ui.field("Date").fill(daysAgo(1));
  await ui.button("Save mood").click();
  await ui.expectToast("Saved for Tue 16 Mar · +3 points");
  await expect(ui.button("Edit Bad · Sleep, Yesterday, 22:30")).toContainText(
    "Up too late",
  );
  await ui.show("Today");
  await ui.expectScore(3);
});

test("editing an entry moves the index and earns nothing", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ moods: [felt(2, TODAY)] });
  await ui.show("Mood", "30 days");
  await ui.rows.click();
  await ui.radio("Great").check();
  await ui.field("Date").fill("2027-02-27");
  await ui.button("Back").click();
  await ui.answer("Cancel");
  await ui.save();
  await expect(ui.id("mood.index")).toHaveText("100");
  await expect(ui.rows).toHaveText([/Great.*Sat 27 Feb/]);
  await phone.relaunch();
  await ui.expectScore(0);
  expect((await phone.stored()).moods).toMatchObject([
    { value: 5, date: "2027-02-27" },
  ]);
});

test("best and worst days break ties by entries, then by the later day", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({
    moods: [
      felt(5, "2027-03-12", { causes: ["Friends", "Sport"] }),
      felt(5, "2027-03-12", { causes: ["Friends"] }),
      felt(5, "2027-03-13", { causes: ["Family"] }),
      felt(1, "2027-03-14", { causes: ["Money"] }),
      felt(1, "2027-03-15", { causes: ["Work"] }),
    ],
  });
  await ui.show("Mood");
  await expect(ui.id("mood.best")).toHaveText(/Fri 12 MarFriends$/);
  await expect(ui.id("mood.worst")).toHaveText(/Mon 15 MarWork$/);
});

test("one day, or days that are all equal, have no worst", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ moods: [felt(3, daysAgo(1))] });
  await ui.show("Mood");
  await expect(ui.text("Only one day is logged so far.")).toBeVisible();
  await expect(ui.id("mood.worst")).toBeHidden();
  await ui.logMood("Okay");
  await expect(ui.text("All 2 days felt the same.")).toBeVisible();
  await expect(ui.id("mood.worst")).toBeHidden();
});

test("tapping the chart shows that day's entries and completed activities", async ({
  page,
  phone,
  ui,
}) => {
  await phone.launchWith({
    moods: [felt(5, daysAgo(4), { note: "Sea was warm" }), felt(2, TODAY)],
    activities: [completed("Swim", { date: daysAgo(4) })],
  });
  await ui.show("Mood");
  await ui.id("mood.chart").hover();
  const { x, y } = await ui
    .id("mood.point")
    .first()
    .evaluate((point) => point.getBoundingClientRect().toJSON());
  await page.mouse.click(x, y);
  await expect(ui.id("mood.day")).toHaveText(/Sat 13 Mar.*Sea was warm.*Swim/);
  await ui.button("Next day").click();
  await expect(ui.id("mood.day")).toContainText("No mood was logged.");
  await ui.button("Close").click();
  await expect(ui.id("mood.day")).toBeHidden();
});

test("travel moves no entry to another day or time", async ({ phone, ui }) => {
  await phone.launchWith({ now: `${TODAY}T22:00Z` });
  await ui.show("Mood");
  await ui.logMood("Good");
  await phone.travelTo("Asia/Tokyo");
  await ui.show("Mood");
  await expect(ui.button("Edit Good, Yesterday, 22:00")).toBeVisible();
});
