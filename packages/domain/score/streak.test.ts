import fc from "fast-check";
import { expect, test } from "vitest";

import { ALL_TIME, shiftDay } from "../day/day";
import { within } from "../records/byDay";
import { NO_RECORDS } from "../records/records";
import { contextAt, onboarded } from "../test/fixtures";
import { awardPoints } from "./awards";
import { logAchievement, reachedOn, streakOn } from "./streak";

test("the streak equals a count back, day by day", () => {
  const runs = fc.array(fc.nat(70), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(runs, fc.nat(450), (lengths, start) => {
      const marks = lengths.flatMap((run) => [...Array(run).fill(true), false]);
      const days = marks.map((_, i) => shiftDay("2027-01-01", start + i));
      const log = days
        .filter((_, i) => marks[i])
        .map((date) => ({ type: "goal_reached", date }))
        .reduce(logAchievement, NO_RECORDS.goalLog);

      const counted = marks.map((reached, today) => {
        let count = 0;
        for (let i = reached ? today : today - 1; marks[i]; i--) count += 1;
        return count;
      });
      expect(days.map((day) => streakOn(log, day))).toEqual(counted);
      expect(days.map((day) => reachedOn(log, day))).toEqual(marks);
    }),
  );
});

/** Reaches the goal on these days of May, in this order. */
function badgesAfter(days) {
  const context = contextAt("2027-07-01T12:00");
  const { achievements } = days.reduce(
    (records, day) =>
      awardPoints(
        records,
        "activity_done",
        "Run",
        context,
        shiftDay("2027-04-30", day),
      ),
    onboarded({ dailyGoal: 10 }),
  );
  return within(achievements, ALL_TIME)
    .filter(({ type }) => type !== "goal_reached")
    .map(({ type, date }) => `${type} ${date.slice(5)}`);
}

test.each([
  ["two days and two more earn nothing", [1, 2, 4, 5], []],
  [
    "a long run earns each badge once, on the day it reaches that length",
    Array.from({ length: 61 }, (_, i) => i + 1),
    ["streak_3 05-03", "streak_7 05-07", "streak_30 05-30"],
  ],
  [
    "a new run earns its badge again",
    [1, 2, 3, 5, 6, 7],
    ["streak_3 05-03", "streak_3 05-07"],
  ],
  ["a late day joins its neighbours", [1, 3, 2], ["streak_3 05-03"]],
  ["a late day can be the third itself", [1, 2, 4, 3], ["streak_3 05-03"]],
  ["a late first day adds no second badge", [2, 3, 4, 1], ["streak_3 05-04"]],
  [
    "joined runs earn only what neither had",
    [1, 2, 3, 5, 6, 7, 8, 4],
    ["streak_3 05-03", "streak_3 05-07", "streak_7 05-07"],
  ],
])("%s", (_, days, badges) => {
  expect(badgesAfter(days)).toEqual(badges);
});
