import {
  daysAgo,
  felt,
  historyWithSportLink,
  TODAY,
  times,
} from "./support/records";
import { expect, test } from "./support/test";

test("with no entries it shows a dash and leads to Mood", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await expect(ui.id("today.index")).toHaveText("—");
  await ui.id("today.index").click();
  await ui.button("How this is worked out").click();
  for (const period of [7, 30, 90, 365]) {
    await ui.show(`${period} days`);
    await expect(ui.id("positivity.index")).toHaveText("—");
    await ui.expectSoundFigures();
  }
  await expect(ui.text("Nothing stands out yet")).toBeVisible();
  await ui.button("Log a mood").click();
  await expect(ui.heading("How are you feeling?")).toBeVisible();
});

test("one entry gives an index, and says what more is needed", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({ moods: [felt(4, TODAY, { causes: ["Friends"] })] });
  await ui.show("Mood");
  await ui.id("mood.index").click();
  for (const period of [7, 30, 90, 365]) {
    await ui.show(`${period} days`);
    await expect(ui.heading(`Against the ${period} days before`)).toBeVisible();
    await expect(ui.id("positivity.index")).toHaveText("75");
    await expect(ui.id("positivity.change")).toContainText(
      "Too few days to say",
    );
    await expect(ui.chart(/: 75 on 17 Mar\.$/)).toBeVisible();
    await ui.expectSoundFigures();
  }
  await expect(ui.text("From 1 entry on 1 day")).toBeVisible();
  await expect(ui.id("positivity.factor")).toHaveText([
    /^Tagging Friends.*Too early to tell.*Needs at least \d+ more days/,
  ]);
  await expect(ui.id("positivity.link")).toHaveCount(0);
});

test("the workings use the user's own numbers", async ({ phone, ui }) => {
  await phone.launchWith({
    moods: [...times(9, () => felt(4, daysAgo(1))), felt(5, TODAY)],
  });
  await ui.id("today.index").click();
  await expect(ui.id("positivity.index")).toHaveText("78");
  await expect(ui.text(/^\d+%$/)).toHaveText(["10%", "90%", "0%", "0%", "0%"]);
  await ui.button("How this is worked out").click();
  await expect(ui.id("positivity.workings")).toHaveText(
    /1 Great × 100.*9 Good × 75.*775 ÷ 10 entries rounds to 78/,
  );
});

test("a planted link is the only one named, and its button plans such an activity", async ({
  phone,
  ui,
}) => {
  await phone.launchWith(historyWithSportLink());
  await ui.id("today.index").click();
  const link = ui.id("positivity.link");
  await expect(link).toHaveText([
    /^Doing a Sport activity goes with better days/,
  ]);
  await expect(link).toContainText(/about (4[5-9]|5[0-5]) points higher/);
  await expect(link).toContainText(/With25 days.*Without65 days/);
  await expect(
    ui.id("positivity.factor").filter({ hasText: "Tagging Work" }),
  ).toContainText("No clear link");

  await ui.button("Plan a Sport activity").click();
  await expect(ui.radio("Sport")).toBeChecked();
  await ui.button("Run 5 km").click();
  await ui.save();
  await ui.button("Back").click();
  await expect(ui.button("Edit Run 5 km")).toContainText("Sport");
  await ui.expectScore(2);
});

for (const { verdict, lastWeek, move } of [
  {
    verdict: "Up 50 points",
    lastWeek: [5, 5, 5, 5, 5, 5, 5],
    move: "from 50 to 100",
  },
  {
    verdict: "Down 50 points",
    lastWeek: [1, 1, 1, 1, 1, 1, 1],
    move: "from 50 to 0",
  },
  {
    verdict: "About the same",
    lastWeek: [3, 4, 2, 3, 4, 3, 3],
    move: "from 50 to 54",
  },
] as const) {
  test(`a week that went ${move} reads "${verdict}"`, async ({ phone, ui }) => {
    const usual = times(8, () => [3, 2, 4, 3, 3, 4, 2] as const).flat();
    await phone.launchWith({
      moods: [...lastWeek, ...usual].map((value, ago) =>
        felt(value, daysAgo(ago)),
      ),
    });
    await ui.id("today.index").click();
    await expect(ui.id("positivity.change")).toContainText(verdict);
    await expect(ui.id("positivity.change")).toContainText(move);
  });
}

test("a long period's calendar opens a month, and then a day", async ({
  phone,
  ui,
}) => {
  await phone.launchWith({
    moods: [felt(1, "2027-01-20", { note: "Flu" }), felt(4, TODAY)],
  });
  await ui.id("today.index").click();
  await ui.show("90 days");
  await ui.button("January 2027: 1 Awful day").click();
  await expect(ui.button("19 Jan: no entries")).toBeVisible();
  await ui.button("20 Jan: Very low, index 0").click();
  await expect(ui.id("mood.day")).toContainText("Flu");
  await ui.rows.click();
  await ui.radio("Bad").check();
  await ui.save();
  await expect(ui.id("positivity.index")).toHaveText("50");
  await ui.button("Close").click();
  await ui.button("All months").click();
  await expect(ui.button("January 2027: 1 Bad day")).toBeVisible();
});
