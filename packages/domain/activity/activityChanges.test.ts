import { expect, test } from "vitest";

import { findById } from "../records/byDay";
import { scoreOn } from "../score/points";
import { contextAt, onboarded, plan, tick } from "../test/fixtures";

const noon = () => contextAt("2027-05-03T12:00Z");
const evening = () => contextAt("2027-05-03T19:00Z");
const doneRun = () => tick(plan(onboarded(), "Run", noon()), "Run", noon());

test("a tick notes its time, a second tick changes nothing, and unticking clears it", () => {
  const records = doneRun();
  expect(findById(records.activities, "Run")).toMatchObject({
    status: "done",
    completedAt: "2027-05-03T12:00:00.000Z",
  });
  expect(tick(records, "Run", evening())).toBe(records);
  expect(
    findById(tick(records, "Run", evening(), false).activities, "Run"),
  ).toMatchObject({ status: "planned", completedAt: null });
});

test("an activity ticked just before its move is saved stays with its points", () => {
  const records = plan(doneRun(), "Run", evening(), {
    title: "Long run",
    date: "2027-05-04",
  });
  expect(findById(records.activities, "Run")).toMatchObject({
    title: "Long run",
    date: "2027-05-03",
    status: "done",
    createdAt: "2027-05-03T12:00:00.000Z",
    updatedAt: "2027-05-03T19:00:00.000Z",
  });
  const { scoreEvents } = tick(records, "Run", evening(), false);
  expect(scoreOn(scoreEvents, "2027-05-03")).toBe(2);
});
