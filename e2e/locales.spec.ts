import { felt, scored } from "./support/records";
import { expect, test } from "./support/test";

test.describe("on a 12-hour phone", () => {
  test.use({ locale: "en-US" });

  test("activities are listed in the order of the day", async ({
    phone,
    ui,
  }) => {
    await phone.launchWith();
    for (const time of ["19:00", "12:05", "07:00", "00:05"])
      await ui.plan({ title: "Walk", time });
    await expect(ui.rows).toHaveText([
      /12:05 AM/,
      /\D7:00 AM/,
      /12:05 PM/,
      /\D7:00 PM/,
    ]);
  });
});

for (const { locale, firstWeekday } of [
  { locale: "it-IT", firstWeekday: "Mon" },
  { locale: "en-US", firstWeekday: "Sun" },
]) {
  test.describe(`with ${locale} settings`, () => {
    test.use({ locale });

    test("Sunday and Monday keep their own scores and moods over New Year", async ({
      phone,
      ui,
    }) => {
      await phone.launchWith({
        now: "2027-01-04T12:00Z",
        scoreEvents: [scored("2027-01-03", 20), scored("2027-01-04", 10)],
        moods: [felt(5, "2027-01-03"), felt(2, "2027-01-04")],
      });
      await ui.show("Progress", "Stats");
      await expect(ui.heading("Points, 29 Dec–4 Jan")).toBeVisible();
      await expect(ui.id("score.chart")).toHaveAccessibleName(
        /\. 3 Jan 20 points, 4 Jan 10 points\.$/,
      );

      await ui.show("Today");
      await ui.id("today.index").click();
      await ui.show("30 days");
      const calendar = ui.id("positivity.calendar");
      await expect(calendar).toHaveText(new RegExp(`^${firstWeekday}`));
      for (const [weekday, day] of [
        ["Sun", "3 Jan: Great, index 100"],
        ["Mon", "4 Jan: Low, index 25"],
      ] as const) {
        const column = await calendar.getByText(weekday).boundingBox();
        const cell = await ui.button(day).boundingBox();
        expect(cell?.x).toBeCloseTo(column?.x ?? Number.NaN, -1);
      }
    });
  });
}
