import { expect, test } from "vitest";

import { activityOf, contextAt } from "../test/fixtures";
import {
  completionByCategory,
  completionOf,
  countsText,
  rateText,
  topCategory,
} from "./completion";

function shownAt(time, list) {
  const completion = completionOf(list.map(activityOf), contextAt(time).now);
  return `${rateText(completion)}, ${countsText(completion)}`;
}

const day = [
  { startTime: "09:00" },
  { startTime: "20:00", status: "done" },
  { startTime: "23:30", durationMin: 90 },
  { date: "2027-05-05" },
];

test.each([
  ["2027-05-03T09:29", "100%, 1 of 1 done · 3 to come"],
  ["2027-05-03T09:31", "50%, 1 of 2 done · 2 to come"],
  ["2027-05-04T00:59", "50%, 1 of 2 done · 2 to come"],
  ["2027-05-04T01:01", "33%, 1 of 3 done · 1 to come"],
  ["2027-05-09T12:00", "25%, 1 of 4 done"],
])("only what is done or has ended counts: at %s, %s", (time, shown) => {
  expect(shownAt(time, day)).toBe(shown);
});

test("there is no rate until something is due", () => {
  expect(shownAt("2027-05-03T08:00", [])).toBe("—, Nothing planned");
  expect(shownAt("2027-05-03T08:00", [{}, {}])).toBe("—, 2 to come");
});

test.each([
  ["has the most done", ["Work 600", "Health 5", "Health 5"], "Health"],
  ["then the most minutes done", ["Work 30", "Personal 45"], "Personal"],
  ["then comes first", ["Health 30", "Study 30", "Sport 30"], "Sport"],
  ["is missing while nothing is done", [], undefined],
])("the top category %s", (_, done, top) => {
  const missed = Array(3).fill({ category: "Work", durationMin: 720 });
  const finished = done.map((text) => {
    const [category, minutes] = text.split(" ");
    return { category, durationMin: Number(minutes), status: "done" };
  });
  const categories = completionByCategory(
    [...missed, ...finished].map(activityOf),
    contextAt("2027-05-09T12:00").now,
  );
  expect(topCategory(categories)?.category).toBe(top);
});
