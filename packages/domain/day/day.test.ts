import fc from "fast-check";
import { expect, test } from "vitest";

import { nearClockChange, wallClock } from "../test/fixtures";
import { daysAround, daysIn, lastDays } from "./day";
import { instantOf, momentOf } from "./moment";
import { monthRange, shiftMonth } from "./month";

function inEveryZone(check, numRuns) {
  fc.assert(
    fc.property(nearClockChange, ({ zone, at }) => {
      process.env.TZ = zone;
      check(at, zone);
    }),
    { numRuns },
  );
}

test("a moment is what the wall clock shows, and leads back to its instant", () => {
  inEveryZone((at, zone) => {
    const { day, time } = momentOf(at);
    expect(`${day} ${time}`).toBe(wallClock(at, zone));
    expect(daysIn(daysAround(at.toISOString()))).toContain(day);

    // Of a time that comes twice, the first counts.
    const back = instantOf(day, time);
    expect(wallClock(back, zone)).toBe(wallClock(at, zone));
    expect([0, 30, 60]).toContain((at - back) / 60_000);
  }, 600);
});

test.each([7, 30])("%i days end today and hold each date once", (count) => {
  inEveryZone((at, zone) => {
    const lived = new Set();
    for (let ms = at.getTime(); lived.size < count; ms -= 12 * 3_600_000)
      lived.add(wallClock(ms, zone).slice(0, 10));
    expect(daysIn(lastDays(count, momentOf(at).day))).toEqual(
      [...lived].reverse(),
    );
  }, 150);
});

test.each([
  ["Europe/London", "2027-03-28", "01:30", "02:30"],
  ["Australia/Lord_Howe", "2027-10-03", "02:10", "02:40"],
  ["America/Santiago", "2027-09-05", "00:00", "01:00"],
])("in %s on %s, the skipped %s becomes %s", (zone, day, skipped, time) => {
  process.env.TZ = zone;
  expect(momentOf(instantOf(day, skipped))).toMatchObject({ day, time });
});

test("months have their own lengths and follow each other, in every zone", () => {
  inEveryZone(() => {
    const ends = [-1, 0, 1, 3, 13].map(
      (by) => monthRange(shiftMonth("2027-01", by)).to,
    );
    expect(ends.join(" ")).toBe(
      "2026-12-31 2027-01-31 2027-02-28 2027-04-30 2028-02-29",
    );
  }, 30);
});
