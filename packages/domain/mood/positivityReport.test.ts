import fc from "fast-check";
import { expect, test } from "vitest";

import { shiftDay } from "../day/day";
import { fileByDay } from "../records/byDay";
import { activityOf, moodOf, moodsOf } from "../test/fixtures";
import { moodFactors } from "./moodFactors";
import { unbrokenRuns } from "./moodTrend";
import { linkRange, positivityReport } from "./positivityReport";

const TODAY = "2027-06-14";

/** Diaries from empty to full, some of one face only, some with one cause on every day. */
const anyDiary = fc
  .record({
    span: fc.constantFrom(0, 13, 60, 800),
    most: fc.constantFrom(0, 1, 12, 150, 150),
    faces: fc.subarray([1, 2, 3, 4, 5], { minLength: 1 }),
    always: fc.subarray(["Money"]),
  })
  .chain(({ span, most, faces, always }) =>
    fc.array(
      fc
        .tuple(
          fc.integer({ min: -span, max: 1 }),
          fc.constantFrom(...faces),
          fc.constantFrom("00:00", "08:00", "12:00", "21:59", "23:59"),
          fc.subarray(["Work", "Sleep"]),
        )
        .map(([by, value, time, causes]) =>
          moodOf(shiftDay(TODAY, by), value, {
            time,
            causes: [...causes, ...always, ...(value === 5 ? ["Friends"] : [])],
          }),
        ),
      { maxLength: most, size: "max" },
    ),
  );

function figuresIn(value, name = "") {
  if (typeof value === "number") return [[name, value]];
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => figuresIn(inner, key));
}

test("whatever the diary, every figure is a number, each index is 0 to 100 and the groups add up", () => {
  fc.assert(
    fc.property(anyDiary, fc.constantFrom(7, 30, 90, 365), (diary, period) => {
      const moods = fileByDay(diary);
      const activities = fileByDay(
        diary
          .filter(({ causes }) => causes.includes("Work"))
          .map(({ date }) => activityOf({ date, status: "done" })),
      );
      const report = positivityReport(moods, period, TODAY, 1);
      const factors = moodFactors({ moods, activities }, linkRange(TODAY));

      const odd = figuresIn({ report, factors }).filter(([name, figure]) =>
        name.startsWith("index")
          ? !Number.isInteger(figure) || figure < 0 || figure > 100
          : !Number.isFinite(figure),
      );
      expect(odd).toEqual([]);

      const { length } = diary.filter(
        ({ date }) => date > shiftDay(TODAY, -period) && date <= TODAY,
      );
      for (const groups of [[report.summary], report.weekdays, report.dayParts])
        expect(groups.reduce((sum, { count }) => sum + count, 0)).toBe(length);
    }),
    { numRuns: 200 },
  );
});

test("the period before ends where this one starts", () => {
  const moods = moodsOf({
    "2027-05-31": [1],
    "2027-06-01": [2],
    "2027-06-07": [3],
    "2027-06-08": [5, 5],
    "2027-06-14": [4],
  });
  expect(positivityReport(moods, 7, TODAY, 1)).toMatchObject({
    summary: { index: 92, count: 3, days: 2, faces: { 3: 0, 4: 1, 5: 2 } },
    before: { index: 38, count: 2 },
    change: "tooFew",
  });
});

test("the trend rolls over seven days, reaches before the period and keeps its gaps", () => {
  const moods = moodsOf({
    "2027-06-02": [1],
    "2027-06-08": [5, 3],
    "2027-06-09": [4],
    "2027-06-14": [1],
  });
  const { trend } = positivityReport(moods, 7, TODAY, 1);
  expect(unbrokenRuns(trend, 0)).toEqual([
    [
      { date: "2027-06-08", index: 50 },
      { date: "2027-06-09", index: 75 },
    ],
    [{ date: "2027-06-14", index: 56 }],
  ]);
});

test("weekdays start where the phone's week does, and one busy day is still thin", () => {
  process.env.TZ = "America/Los_Angeles";
  const moods = moodsOf({
    "2027-05-24": [2],
    "2027-05-31": [2],
    "2027-06-07": [2],
    "2027-06-13": [5, 5, 5, 5, 5],
    "2027-06-14": [2],
  });
  const sunday = { name: "Sunday", index: 100, count: 5, isThin: true };
  const monday = { name: "Monday", index: 25, count: 4, isThin: false };
  const firstTwo = (first) =>
    positivityReport(moods, 30, TODAY, first).weekdays.slice(0, 2);
  expect(firstTwo(0)).toMatchObject([sunday, monday]);
  expect(firstTwo(1)).toMatchObject([monday, { name: "Tuesday", index: null }]);
});

test("the night lies on both sides of midnight", () => {
  const moods = fileByDay(
    ["00:10", "08:00", "13:00", "19:00", "23:50"].map((time, i) =>
      moodOf(TODAY, i + 1, { time }),
    ),
  );
  expect(positivityReport(moods, 7, TODAY, 1).dayParts).toMatchObject([
    { name: "Morning", index: 25 },
    { name: "Afternoon", index: 50 },
    { name: "Evening", index: 75 },
    { name: "Night", index: 50, count: 2 },
  ]);
});
