import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { lastDays, shiftDay } from "../day/day";
import { judgeMoodChange, MIN_DAYS_TO_COMPARE } from "./moodChange";
import { positivityIndex } from "./positivityIndex";

const TODAY = "2027-06-14";
const total = (values) => values.reduce((sum, value) => sum + value, 0);
const week = (...entries) => Array(7).fill(entries);

/** Judges the last week from each day's entries, ending today. */
function judge(entriesByDay) {
  const days = entriesByDay.map((entries, n) => ({
    date: shiftDay(TODAY, n + 1 - entriesByDay.length),
    sum: total(entries),
    count: entries.length,
  }));
  return judgeMoodChange(
    days,
    lastDays(7, TODAY),
    lastDays(7, shiftDay(TODAY, -7)),
  );
}

describe("judgeMoodChange", () => {
  it("needs enough logged days in each period", () => {
    const partly = (logged) => week(5, 5).fill([], logged);
    expect(judge([])).toBe("tooFew");
    expect(judge([[3]])).toBe("tooFew");
    expect(judge([...week(1), ...partly(MIN_DAYS_TO_COMPARE - 1)])).toBe(
      "tooFew",
    );
    expect(judge([...partly(MIN_DAYS_TO_COMPARE - 1), ...week(1)])).toBe(
      "tooFew",
    );
    expect(judge([...week(1), ...partly(MIN_DAYS_TO_COMPARE)])).toBe("up");
  });

  it("reads steady weeks as they stand", () => {
    expect(judge([...week(3), ...week(4)])).toBe("up");
    expect(judge([...week(4), ...week(3)])).toBe("down");
    expect(judge([...week(4), ...week(4)])).toBe("same");
  });

  it("makes nothing of one odd day, however many entries it has", () => {
    const rant = Array(20).fill(1);
    expect(judge([...week(4), ...week(4).fill(rant, 6)])).toBe("same");
  });

  it("weighs a change against this person's earlier swings", () => {
    const fortnight = [...week(3), ...week(4)];
    const history = (faces) => faces.flatMap((face) => week(face));
    expect(judge([...history([3, 3, 3, 3, 3, 3, 3, 3]), ...fortnight])).toBe(
      "up",
    );
    expect(judge([...history([1, 5, 2, 5, 1, 4, 1, 5]), ...fortnight])).toBe(
      "same",
    );
  });

  it("never contradicts the two indexes", () => {
    const entries = fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 12 });
    const indexOf = (days) =>
      positivityIndex(total(days.flat()), days.flat().length);
    const property = fc.property(
      fc.array(entries, { minLength: 14, maxLength: 40 }),
      (days) => {
        const gap = indexOf(days.slice(-7)) - indexOf(days.slice(-14, -7));
        const direction = ["down", "same", "up"][Math.sign(gap) + 1];
        expect([direction, "same", "tooFew"]).toContain(judge(days));
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
