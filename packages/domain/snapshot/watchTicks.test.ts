import { expect, test } from "vitest";

import { contextAt, onboarded } from "../test/fixtures";
import { applyWatchTicks } from "./watchTicks";

test("the 40 confirmed ticks that the watch keeps are remembered, and old ones are forgotten", () => {
  const context = contextAt("2027-01-20T12:00");
  const ids = Array.from({ length: 200 }, (_, i) => `tick-${i}`);
  const { appliedTicks } = ids.reduce(
    (records, actionId) =>
      applyWatchTicks(records, [{ actionId, activityId: "gone" }], context),
    onboarded(),
  ).deviceMarks;
  expect(appliedTicks.slice(-40)).toEqual(ids.slice(-40));
  expect(appliedTicks).not.toContain(ids[100]);
});
