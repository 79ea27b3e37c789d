import { expect, test } from "vitest";

import { fileByDay } from "../records/byDay";
import { activityOf } from "../test/fixtures";
import { routineActivities } from "./activityLists";

const TODAY = "2027-05-03";
const [forgotten, shortRun, read, longRun, swim] = [
  { title: "Ski", date: "2027-02-01", category: "Sport" },
  { title: "Run", date: "2027-04-28", category: "Sport" },
  { title: "Read", date: "2027-04-30", category: "Study" },
  { title: "Run", date: "2027-05-02", category: "Sport", durationMin: 60 },
  { title: "Swim", date: TODAY, category: "Sport" },
].map(activityOf);
const activities = fileByDay([forgotten, shortRun, read, longRun, swim]);

test("each recent title is offered once, in its latest form, with those already planned last", () => {
  expect(routineActivities(activities, TODAY, TODAY)).toEqual([
    longRun,
    read,
    swim,
  ]);
});

test("a category narrows the offer", () => {
  expect(routineActivities(activities, TODAY, TODAY, "Study")).toEqual([read]);
});
