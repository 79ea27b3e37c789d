import {
  completed,
  daysAgo,
  goalReached,
  planned,
  scored,
  times,
} from "./support/records";
import { expect, test } from "./support/test";

test("the Diary loads earlier months as it scrolls, across a gap", async ({
  page,
  phone,
  ui,
}) => {
  await phone.launchWith({
    activities: [
      ...times(40, (i) => completed(`Walk ${i}`, { date: daysAgo(2 * i) })),
      completed("The first swim", { date: "2026-06-05" }),
    ],
    scoreEvents: [scored("2026-06-05", 62)],
    achievements: [goalReached("2026-06-05")],
  });
  await ui.show("Progress");
  await expect(ui.text("Walk 0")).toBeInViewport();
  await expect(ui.text("The first swim")).toBeHidden();

  await ui.id("diary").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await ui.text("The first swim").count()).toBe(1);
  }).toPass({ intervals: [50] });
  await expect(ui.id("diary")).toHaveText(
    /Walk 39.*Fri 5 Jun 202662 pointsGoal reachedThe first swim/,
  );
  await ui.expectLoaded();
});

test("the Diary loads the previous month before the scroll reaches the end", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({
    activities: [
      ...times(12, (i) => completed(`Walk ${i}`, { date: daysAgo(i) })),
      completed("February swim", { date: "2027-02-05" }),
    ],
  });
  await ui.show("Progress");

  await ui
    .text("Walk 10")
    .evaluate((row) => row.scrollIntoView({ block: "end" }));

  await expect(ui.text("February swim")).toBeAttached();
});

test("the third day at the goal puts a streak in the Diary", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({
    settings: { dailyGoal: 10 },
    activities: [planned("Run"), planned("Not done")],
    achievements: [goalReached(daysAgo(2)), goalReached(daysAgo(1))],
  });
  await ui.show("Progress", "Today");
  await ui.checkbox("Run").click();
  await ui.show("Progress");
  await expect(ui.id("diary")).toHaveText(
    /^Today.*3-day streak.*Run.*Yesterday/,
  );
  await expect(ui.id("diary")).not.toContainText("Not done");
});

test("the completion rate counts only what is done or over", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({
    activities: [
      completed("Run", { date: daysAgo(1), category: "Sport" }),
      planned("Swim", { date: daysAgo(2), category: "Sport" }),
      planned("Row", { category: "Sport" }),
      completed("Report", { date: daysAgo(20), category: "Work" }),
    ],
  });
  await ui.show("Progress", "Stats");
  await expect(ui.id("stats.rate")).toHaveText("50%");
  await expect(ui.text("1 of 2 done · 1 to come")).toHaveCount(2);
  await ui.show("30 days");
  await expect(ui.text(/^\d+%$/)).toHaveText(["67%", "100%", "50%"]);
  await phone.stayOpenUntil("2027-03-17T18:31Z");
  await expect(ui.text(/^\d+%$/)).toHaveText(["50%", "100%", "33%"]);
});

test("the ring opens the Today report, which accounts for every point", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await ui.plan({ title: "Run" });
  await ui.checkbox("Run").click();
  await ui.show("Mood");
  await ui.logMood("Good");
  await ui.show("Inspire");
  await ui.button("Save to favourites").first().click();
  const read = await ui.dailyTexts.allInnerTexts();
  await ui.show("Today");
  await ui.score.click();

  await expect(ui.id("report.total")).toHaveText("18 of 50 points");
  for (const [source, points] of Object.entries({
    activity_done: "10",
    activity_planned: "2",
    mood_logged: "3",
    content_opened: "2",
    favorite_saved: "1",
  }))
    await expect(ui.id(`report.${source}`)).toHaveText(points);
  await expect(ui.text("+3 each, up to 3 a day · 1 so far")).toBeVisible();
  await expect(ui.button("Edit Good, Today, 09:00")).toBeVisible();
  for (const text of read) await expect(ui.text(text)).toBeVisible();
});
