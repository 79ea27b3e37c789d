import {
  completed,
  daysAgo,
  felt,
  goalReached,
  planned,
  scored,
  TODAY,
  times,
} from "./support/records";
import { nextSharedImage } from "./support/sharedImage";
import { storedText } from "./support/storageFaults";
import { expect, test } from "./support/test";

test("check 8: moods 5 and 3 give 75, two points on the chart and 6 on the score", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await ui.show("Mood");
  await ui.logMood("Great");
  await ui.logMood("Okay");

  async function expectBoth() {
    await ui.show("Mood");
    await expect(ui.id("mood.index")).toHaveText("75");
    await expect(ui.id("mood.point")).toHaveCount(2);
    await ui.show("Today");
    await ui.expectScore(6);
    await expect(ui.id("today.index")).toHaveText("75");
  }
  await expectBoth();
  await phone.relaunch();
  await expectBoth();
});

test("check 9: a hearted quote is in Favourites until it is unhearted", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await ui.show("Inspire");
  const quote = await ui.dailyTexts.first().innerText();
  await ui.button("Save to favourites").first().click();
  await ui.button("Favourites").click();
  await expect(ui.id("content.text")).toHaveText([quote]);

  await phone.relaunch();
  await ui.show("Inspire");
  await ui.button("Favourites").click();
  await expect(ui.id("content.text")).toHaveText([quote]);
  await ui.button("Remove from favourites").click();
  await expect(
    ui.text("Tap the heart to keep content you love."),
  ).toBeVisible();
  expect((await phone.stored()).favorites).toEqual([]);
});

test("check 10: offline, a new day brings a quote and a tip unseen for 60 days", async ({
  context,
  phone,
  ui,
}) => {
  await phone.launchWith({ now: `${daysAgo(57)}T09:00Z` });
  await context.setOffline(true);
  for (const ago of [50, 43, 36, 29, 22, 15, 8, 0])
    await phone.comeBackAt(`${daysAgo(ago)}T09:00Z`);
  await ui.show("Inspire");
  await expect(ui.heading("Today, Wed 17 Mar")).toBeVisible();
  await expect(ui.dailyTexts).toHaveText([/\w/, /\w/]);
  const texts = await ui.dailyTexts.allInnerTexts();

  // Hearting what is on screen reveals its ids.
  await ui.button("Save to favourites").last().click();
  await ui.button("Save to favourites").first().click();
  const { favorites, dailyContent } = await phone.stored();
  const earlier = dailyContent
    .filter(({ date }) => date >= daysAgo(60) && date < TODAY)
    .flatMap(({ quoteId, tipId }) => [quoteId, tipId]);
  expect(new Set(earlier).size).toBe(120);
  expect(
    favorites.filter(({ contentId }) => !earlier.includes(contentId)),
  ).toHaveLength(2);

  // A phone has the app on board; a browser has to fetch it again.
  await context.setOffline(false);
  await phone.relaunch();
  await ui.show("Inspire");
  await expect(ui.dailyTexts).toHaveText(texts);
});

for (const { colorScheme, card, ink } of [
  { colorScheme: "light", card: "#ffffff", ink: "#1c1917" },
  { colorScheme: "dark", card: "#292524", ink: "#fafaf9" },
] as const) {
  test(`check 11: Monthly adds up ten days and shares a ${colorScheme} image`, async ({
    page,
    phone,
    ui,
  }) => {
    const scores = [20, 55, 32, 60, 12, 50, 44, 71, 8, 38];
    await page.emulateMedia({ colorScheme });
    await phone.launchWith({
      scoreEvents: [
        ...scores.map((points, i) => scored(daysAgo(i), points)),
        scored("2027-02-28", 25),
      ],
      achievements: [1, 3, 5, 7].map((ago) => goalReached(daysAgo(ago))),
      activities: [
        ...times(8, (i) =>
          completed("Run", { date: daysAgo(i), category: "Sport" }),
        ),
        ...times(2, (i) => planned("Read", { date: daysAgo(8 + i) })),
      ],
      moods: times(10, (i) => felt(i === 0 ? 5 : 4, daysAgo(i))),
    });
    await ui.show("Progress", "Monthly");
    await expect(ui.id("monthly.points")).toHaveText("390");
    await expect(ui.id("monthly.goalDays")).toHaveText("4");
    await expect(ui.id("monthly.rate")).toHaveText("80%");
    await expect(ui.id("monthly.top")).toHaveText("Sport");
    await expect(ui.id("monthly.mood")).toHaveText("4.1");
    await expect(ui.id("monthly.index")).toHaveText("78");

    const [image] = await Promise.all([
      nextSharedImage(page),
      ui.button("Share as image").click(),
    ]);
    expect(image.name).toBe("daylark-2027-03.png");
    expect(Math.min(image.width, image.height)).toBeGreaterThan(320);
    expect(image.pixelsOf(card), "the card").toBeGreaterThan(50_000);
    expect(image.pixelsOf(ink), "the text").toBeGreaterThan(500);
    expect(image.pixelsOf("#f59e0b"), "the bars").toBeGreaterThan(1500);

    await ui.button("Previous month").click();
    await expect(ui.id("monthly.points")).toHaveText("25");
    await expect(ui.id("monthly.index")).toHaveText("—");
  });
}

test("check 12: erasing empties every list and leaves nothing scheduled", async ({
  page,
  phone,
  ui,
}) => {
  await phone.launchWith({
    activities: [completed("Old swim", { date: daysAgo(70) })],
    moods: [felt(4, TODAY, { note: "A private note" })],
    scoreEvents: [scored(daysAgo(1), 50)],
    achievements: [goalReached(daysAgo(1))],
  });
  await ui.plan({ title: "Run 5 km", inCalendar: true });
  await ui.show("Inspire");
  await ui.button("Save to favourites").first().click();
  expect(await phone.scheduled()).toHaveLength(8);

  await ui.eraseAll();
  expect(await phone.scheduled()).toEqual([]);
  expect(await phone.calendarEvents()).toEqual([]);
  expect(JSON.stringify(await storedText(page))).not.toMatch(
    /Old swim|A private note|Run 5 km/,
  );

  await phone.relaunch();
  expect(await phone.scheduled()).toEqual([]);
  expect(await phone.stored()).toMatchObject({
    activities: [],
    moods: [],
    scoreEvents: [],
    achievements: [],
    favorites: [],
    dailyContent: [],
  });
  await ui.button("Get started").click();
  await ui.expectScore(0);
  await expect(ui.id("today.streak")).toHaveText("0 days");
  await expect(ui.text(/^No activities yet/)).toBeVisible();
  await ui.show("Mood");
  await expect(ui.id("mood.index")).toHaveText("—");
  await ui.show("Progress");
  await expect(ui.id("diary")).toContainText("your diary begins");
  await ui.show("Inspire");
  await ui.button("Favourites").click();
  await expect(ui.text(/^Tap the heart/)).toBeVisible();
});
