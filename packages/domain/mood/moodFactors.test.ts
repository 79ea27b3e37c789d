import { expect, test } from "vitest";

import { daysIn } from "../day/day";
import { fileByDay } from "../records/byDay";
import { activityOf, moodOf, moodsOf } from "../test/fixtures";
import { moodFactors } from "./moodFactors";

const SUMMER = { from: "2027-06-01", to: "2027-07-30" };

function sportOn(date, status = "done") {
  return activityOf({ date, status, category: "Sport" });
}

test("the factors are causes, categories with something done, and a finished plan", () => {
  const moods = fileByDay([
    moodOf("2027-06-01", 5),
    moodOf("2027-06-01", 5),
    moodOf("2027-06-02", 4),
    moodOf("2027-06-03", 1, { causes: ["Sport"] }),
    moodOf("2027-06-04", 2),
  ]);
  const activities = fileByDay([
    sportOn("2027-06-01"),
    sportOn("2027-06-02"),
    activityOf({ date: "2027-06-02", category: "Work", status: "skipped" }),
    sportOn("2027-06-03", "skipped"),
    activityOf({ date: "2027-06-05", category: "Study", status: "done" }),
  ]);
  expect(moodFactors({ moods, activities }, SUMMER)).toMatchObject([
    { kind: "category", daysWith: 2, indexWith: 92, indexWithout: 13 },
    { kind: "plan", daysWith: 1, indexWith: 100, indexWithout: 33 },
    { kind: "cause", daysWith: 1, indexWith: 0, indexWithout: 75 },
  ]);
});

/** Two months in which every third day has sport and a better mood. */
function sportReading(moreMoods) {
  const days = daysIn(SUMMER);
  const values = days.map((day, i) => [day, [i % 3 === 0 ? 5 : 3]]);
  const moods = moodsOf({ ...Object.fromEntries(values), ...moreMoods });
  const activities = fileByDay([
    ...days.map((day, i) => sportOn(day, i % 3 === 0 ? "done" : "skipped")),
    ...days.map((date) => activityOf({ date, status: "skipped" })),
  ]);
  return moodFactors({ moods, activities }, SUMMER)[0];
}

test("a clear link comes with figures that show it", () => {
  expect(sportReading({})).toMatchObject({
    name: "Sport",
    verdict: "clear",
    indexWith: 100,
    indexWithout: 50,
  });
});

test("no link is claimed when one day of many entries turns those figures round", () => {
  expect(sportReading({ "2027-07-01": Array(25).fill(1) })).toMatchObject({
    verdict: "unclear",
    indexWith: 43,
    indexWithout: 50,
  });
});
