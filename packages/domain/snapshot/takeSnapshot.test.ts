import { expect, test } from "vitest";

import {
  lateRecords,
  quoteOn,
  recordsWith,
  snapshotOf,
  withDone,
} from "../test/snapshotFixtures";
import { dayInSnapshot } from "./dayInSnapshot";
import { widgetSnapshotSchema } from "./snapshotSchema";

const records = lateRecords();
const json = JSON.stringify(snapshotOf(records));

test("it gives today's score, next activity and quote", () => {
  expect(snapshotOf(records)).toMatchObject({
    date: "2027-01-20",
    points: 54,
    goal: 50,
    nextActivityId: "Read",
    nextActivityTitle: "Read",
    nextActivityTime: "22:30",
    quoteText: quoteOn(records, "2027-01-20").text,
  });
  expect(widgetSnapshotSchema.parse(JSON.parse(json))).toEqual(
    snapshotOf(records),
  );
});

test("next morning, last night's 54/50 reads 0/50 with the new day's activity and quote", () => {
  const { text, author } = quoteOn(records, "2027-01-21");
  expect(dayInSnapshot(json, "2027-01-21")).toMatchObject({
    points: 0,
    goal: 50,
    activities: [{ title: "Swim" }, { title: "Lunch" }],
    quoteText: text,
    quoteAuthor: author,
  });
});

test("it covers the next seven days, each with its own quote", () => {
  const { days } = snapshotOf(records);
  expect(days.at(-1).date).toBe("2027-01-27");
  expect(new Set(days.map((day) => day.quoteText).filter(Boolean)).size).toBe(
    8,
  );
});

test.each([
  ["no snapshot", null, "2027-01-20"],
  ["a cut-off snapshot", json.slice(0, 99), "2027-01-20"],
  ["another shape", '{"days":7}', "2027-01-20"],
  ["a day before it", json, "2027-01-19"],
  ["a day after it", json, "2027-01-28"],
])("a reader shows no figures for %s", (_, text, date) => {
  expect(dayInSnapshot(text, date)).toBeUndefined();
});

test("a finished day and an empty one read differently", () => {
  const { days, nextActivityTitle } = snapshotOf(
    withDone(recordsWith({ title: "A" }), "A"),
  );
  expect(nextActivityTitle).toBeNull();
  expect(days[0].idleText).toBe("All done for today");
  expect(days[1].idleText).toBe("Nothing planned yet");
});

test("times follow a 12-hour phone", () => {
  expect(snapshotOf(records, false).days[0].activities).toMatchObject([
    { time: "22:30", timeLabel: "10:30 PM" },
  ]);
});

test("it holds no mood and no note", () => {
  const moods = {
    "2027-01-20": [{ id: "m", value: 1, causes: ["Money"], note: "low" }],
  };
  expect(snapshotOf({ ...records, moods })).toEqual(snapshotOf(records));
  expect(json).not.toContain("private");
});

test("a crowded day keeps its 50 soonest activities", () => {
  const later = Array.from({ length: 60 }, (_, i) => ({ title: `Task ${i}` }));
  const [{ activities }] = snapshotOf(
    recordsWith(...later, { title: "Early", startTime: "06:00" }),
  ).days;
  expect(activities).toHaveLength(50);
  expect(activities[0].title).toBe("Early");
});
