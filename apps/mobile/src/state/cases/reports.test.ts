import { lastDays } from "@daylark/domain/day/day";
import { rangeLabel } from "@daylark/domain/day/dayLabels";
import { monthRange } from "@daylark/domain/day/month";
import { moodsInOrder, summariseMoods } from "@daylark/domain/mood/moodSummary";
import { indexText } from "@daylark/domain/mood/positivityIndex";
import { diaryDays } from "@daylark/domain/report/diary";
import { periodReport } from "@daylark/domain/report/periodReport";
import { expect, test } from "vitest";

import { openApp } from "../test/openApp";

function moodWeek(app) {
  const { records, now } = app.state();
  const points = moodsInOrder(records.moods, lastDays(7, now.day));
  return { points, index: indexText(summariseMoods(points).index) };
}

test("moods at both ends of the week are two points and 88, then a dash once deleted", async () => {
  const app = await openApp("2027-06-01T00:00");
  await app.logMood(5);
  await app.relaunchAt("2027-06-07T23:59");
  await app.logMood(4);
  expect(moodWeek(app)).toMatchObject({
    points: [
      { date: "2027-06-01", value: 5 },
      { date: "2027-06-07", value: 4 },
    ],
    index: "88",
  });

  for (const entry of moodWeek(app).points)
    await app.act((actions) => actions.deleteMood(entry));
  expect(moodWeek(app)).toEqual({ points: [], index: "—" });
});

test("nine entries of 4 and one of 5 are ten points and 78, and earn 9 and 3", async () => {
  const app = await openApp("2027-06-01T09:00");
  for (let i = 0; i < 9; i++) await app.logMood(4);
  await app.returnAt("2027-06-02T09:00");
  await app.logMood(5);

  const { points, index } = moodWeek(app);
  expect([points.length, index]).toEqual([10, "78"]);
  expect([app.score("2027-06-01"), app.score("2027-06-02")]).toEqual([9, 3]);
});

test("an entry moved to a forgotten evening takes its place there, and its points stay today's", async () => {
  const app = await openApp("2027-06-01T09:00");
  await app.logMood(5);
  await app.logMood(3);
  expect([moodWeek(app).index, app.score()]).toEqual(["75", 6]);

  const [, entry] = moodWeek(app).points;
  const moved = { ...entry, value: 1, date: "2027-05-31", time: "21:00" };
  await app.act((actions) => actions.saveMood(entry.id, moved));
  await app.relaunchAt();
  expect(moodWeek(app)).toMatchObject({
    points: [moved, { value: 5 }],
    index: "50",
  });
  expect([app.score("2027-05-31"), app.score()]).toEqual([0, 6]);
});

test.each([
  ["Europe/Rome", 1],
  ["America/Los_Angeles", 0],
])(
  "in %s, Monday's stats show Sunday's score on Sunday",
  async (zone, firstWeekday) => {
    const app = await openApp("2026-12-28T09:00", { zone });
    app.phone.clock.firstWeekday = () => firstWeekday;
    const plans = Object.entries({
      A: "2027-01-03",
      B: "2027-01-03",
      C: "2027-01-04",
    });
    for (const [id, date] of plans) await app.save(id, { date });
    for (const [id, date] of plans) {
      await app.relaunchAt(`${date}T${id === "A" ? "00:10" : "23:50"}`);
      await app.tick(id);
    }

    const { records, now } = app.state();
    const week = lastDays(7, now.day);
    const { scores } = periodReport(records, week, now);
    expect(rangeLabel(week)).toBe("29 Dec–4 Jan");
    expect(
      scores.map(({ date, points }) => `${date.slice(8)}:${points}`).join(" "),
    ).toBe("29:0 30:0 31:0 01:0 02:0 03:20 04:10");
  },
);

test("a finished month's report and diary hold its own days only", async () => {
  const app = await openApp("2027-01-31T09:00", { dailyGoal: 20 });
  await app.complete("January");
  await app.returnAt("2027-02-01T09:00");
  await app.complete("A", "B");
  await app.returnAt("2027-02-14T09:00");
  await app.save("Missed");
  await app.returnAt("2027-02-28T09:00");
  await app.complete("C");
  await app.returnAt("2027-03-01T09:00");
  await app.complete("March");
  await app.saveSettings({ dailyGoal: 10 });

  await app.relaunchAt("2027-06-10T09:00");
  const february = monthRange("2027-02");
  const names = ["activities", "scoreEvents", "achievements"];
  await app.session().load(names.map((name) => [name, february]));
  expect(periodReport(app.records(), february, app.state().now)).toMatchObject({
    points: 38,
    goalDays: 1,
    completion: { rate: 75 },
  });
  expect(diaryDays(app.records(), february)).toMatchObject([
    { date: "2027-02-28", done: [{ id: "C" }], achievements: [] },
    {
      date: "2027-02-01",
      points: 24,
      achievements: [{ type: "goal_reached" }],
    },
  ]);
});
