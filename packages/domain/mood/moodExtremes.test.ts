import { expect, test } from "vitest";

import { fileByDay } from "../records/byDay";
import { moodOf } from "../test/fixtures";
import { moodExtremes } from "./moodExtremes";

const WEEK = { from: "2027-06-01", to: "2027-06-07" };

test.each([
  ["go by the day's mean", [[5, 5, 1], [4], [1, 5], [2]], 2, 4],
  ["go to more entries in a tie", [[5, 3], [1, 3], [4], [2]], 1, 2],
  ["then go to the later day", [[4], [2], [2], [4]], 4, 3],
  ["lie inside the period", [[4], [2], [], [], [], [], [], [5], [1]], 1, 2],
  ["leave out the worst when there is one day", [[1, 5]], 1, null],
  ["leave out the worst when all are equal", [[3], [2, 4], [3]], 2, null],
])("best and worst days %s", (_, days, bestDay, worstDay) => {
  const entries = days.flatMap((values, i) =>
    values.map((value) => moodOf(`2027-06-0${i + 1}`, value)),
  );
  const { best, worst } = moodExtremes(fileByDay(entries), WEEK);
  expect(best.date).toBe(`2027-06-0${bestDay}`);
  expect(worst?.date ?? null).toBe(worstDay && `2027-06-0${worstDay}`);
});

test("each shows its index and its most frequent causes", () => {
  const moods = fileByDay([
    moodOf("2027-06-01", 5, { causes: ["Sport", "Sleep", "Work"] }),
    moodOf("2027-06-01", 4, { causes: ["Sport", "Sleep"] }),
    moodOf("2027-06-02", 1),
  ]);
  expect(moodExtremes(moods, WEEK)).toEqual({
    best: { date: "2027-06-01", index: 88, causes: ["Sleep", "Sport"] },
    worst: { date: "2027-06-02", index: 0, causes: [] },
    days: 2,
  });
});

test("a period whose entries were deleted has neither", () => {
  expect(moodExtremes({ "2027-06-01": [] }, WEEK)).toBeNull();
});
