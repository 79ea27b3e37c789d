import { expect, test } from "vitest";

import { tipItems } from "./tipItems";

test.each([
  "Planning",
  "Focus",
  "Sport",
  "Study",
  "Sleep",
  "Relationships",
  "Setbacks",
])("%s has at least 50 tips", (topic) => {
  expect(
    tipItems.filter((tip) => tip.topic === topic).length,
  ).toBeGreaterThanOrEqual(50);
});

test("tips are at most 200 characters", () => {
  expect(tipItems.filter((tip) => tip.text.length > 200)).toEqual([]);
});

test("no more than three tips open with the same three words", () => {
  const openings = tipItems.map((tip) => tip.text.split(" ", 3).join(" "));
  const overused = openings.filter(
    (opening) => openings.filter((other) => other === opening).length > 3,
  );
  expect(overused).toEqual([]);
});
