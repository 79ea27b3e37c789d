import fc from "fast-check";
import { expect, test } from "vitest";

import { moodOf } from "../test/fixtures";
import { averageText, summariseMoods } from "./moodSummary";
import { indexText, indexWord, positivityIndex } from "./positivityIndex";

/** ⌊(sum / count − 1) / 4 × 100 + ½⌋ in whole numbers. */
function exactIndex(sum, count) {
  const [s, n] = [BigInt(sum), BigInt(count)];
  return Number((200n * (s - n) + 4n * n) / (8n * n));
}

function summaryOf(values) {
  return summariseMoods(
    values.map((value, i) =>
      moodOf(i < 2 ? "2027-06-01" : "2027-06-02", value),
    ),
  );
}

test("every total of up to 400 entries gives the exact index", () => {
  const wrong = [];
  for (let count = 1; count <= 400; count++)
    for (let sum = count; sum <= 5 * count; sum++)
      if (positivityIndex(sum, count) !== exactIndex(sum, count))
        wrong.push({ sum, count });
  expect(wrong).toEqual([]);
  expect(positivityIndex(41, 10)).toBe(78);
});

test("halves round up, and what lies just below rounds down, however many entries there are", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e6 }),
      fc.nat(99),
      (scale, below) => {
        const count = 50 * scale;
        const sum = count + (2 * below + 1) * scale;
        expect(positivityIndex(sum, count)).toBe(below + 1);
        expect(positivityIndex(sum - 1, count)).toBe(below);
      },
    ),
  );
});

test("every entry weighs the same in any order, and the index lies between the lowest and the highest", () => {
  const anyValues = fc.array(fc.integer({ min: 1, max: 5 }), {
    minLength: 1,
    size: "medium",
  });
  fc.assert(
    fc.property(anyValues, (values) => {
      const { index } = summaryOf(values);
      const sum = values.reduce((a, b) => a + b);
      expect(index).toBe(exactIndex(sum, values.length));
      expect(summaryOf([...values].sort()).index).toBe(index);
      expect(index).toBeGreaterThanOrEqual(25 * (Math.min(...values) - 1));
      expect(index).toBeLessThanOrEqual(25 * (Math.max(...values) - 1));
    }),
  );
});

test.each([
  [1, "0", "Very low"],
  [2, "25", "Low"],
  [3, "50", "Okay"],
  [4, "75", "Good"],
  [5, "100", "Great"],
])("one entry of %i, or many, shows %s, %s", (value, text, word) => {
  for (const count of [1, 999]) {
    const { index } = summaryOf(Array(count).fill(value));
    expect([indexText(index), indexWord(index)]).toEqual([text, word]);
  }
});

test("no entries show a dash", () => {
  const summary = summaryOf([]);
  expect([indexText(summary.index), averageText(summary)]).toEqual(["—", "—"]);
});

test("the average rounds halves up too", () => {
  expect(averageText(summaryOf([...Array(19).fill(4), 5]))).toBe("4.1");
});
