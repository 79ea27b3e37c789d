import { expect, test } from "vitest";

import { contextAt, onboarded, plan, tick } from "../test/fixtures";
import { encouragementFor } from "./encouragement";

/** The line for 3 May, on which activities were planned and some ticked. */
function lineFor({ goal, planned, done, seenOn = "2027-05-03" }) {
  const context = contextAt("2027-05-03T09:00");
  let records = onboarded({ dailyGoal: goal });
  for (let i = 0; i < planned; i++) records = plan(records, `${i}`, context);
  for (let i = 0; i < done; i++) records = tick(records, `${i}`, context);
  return encouragementFor(records, "2027-05-03", seenOn);
}

test.each([
  [50, 0, 0, /good start/],
  [30, 3, 0, /^3 more activities and you reach/],
  [30, 3, 2, /^1 more activity and you reach/],
  [50, 2, 0, /worth 20 more points/],
  [30, 3, 3, /^Today counts\. Enjoy/],
  [30, 4, 3, /^Today counts.*bonus/],
  // A further activity earns 2 for planning as well, until five are planned.
  [24, 1, 1, /complete\. 1 more activity would/],
  [25, 1, 1, /complete\. 2 more activities would/],
  [70, 4, 4, /complete\. 2 more activities would/],
  [71, 4, 4, /complete\. 3 more activities would/],
])("goal %i, %i planned and %i done reads %s", (goal, planned, done, line) => {
  expect(lineFor({ goal, planned, done })).toMatch(line);
});

test.each([
  ["2027-05-02", 0, 0, /open day/],
  ["2027-05-02", 2, 0, /^2 activities lined up, worth 20 points/],
  ["2027-05-04", 2, 1, /still counts for yesterday/],
  ["2027-05-04", 3, 3, /made your goal/],
  ["2027-05-05", 2, 1, /^1 activity done/],
  ["2027-05-05", 2, 0, /quiet day/],
])(
  "seen on %s, %i planned and %i done reads %s",
  (seenOn, planned, done, line) => {
    expect(lineFor({ goal: 30, planned, done, seenOn })).toMatch(line);
  },
);
