import { expect, test } from "vitest";

import { dayHeading, minutesLabel } from "./dayLabels";

test.each([
  ["2027-09-04", "Yesterday, Sat 4 Sep"],
  ["2027-09-05", "Today, Sun 5 Sep"],
  ["2027-09-06", "Tomorrow, Mon 6 Sep"],
  ["2027-09-03", "Fri 3 Sep"],
  ["2026-12-31", "Thu 31 Dec 2026"],
])("on a day without a midnight, %s is headed %s", (day, heading) => {
  process.env.TZ = "America/Santiago";
  expect(dayHeading(day, "2027-09-05")).toBe(heading);
});

test("durations read in hours and minutes", () => {
  expect([5, 59, 60, 90, 720].map(minutesLabel).join(", ")).toBe(
    "5 min, 59 min, 1 h, 1 h 30 min, 12 h",
  );
});
