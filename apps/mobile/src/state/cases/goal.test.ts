import { expect, test } from "vitest";

import { openApp } from "../test/openApp";

async function achievementsOf(app) {
  const { achievements } = await app.stored();
  return achievements.map(({ date, type }) => `${date.slice(5)} ${type}`);
}

test("the goal is stored and celebrated once, and stays when the score drops", async () => {
  const app = await openApp("2027-05-03T09:00", { dailyGoal: 30 });
  await app.complete("A", "B");
  expect([app.state().celebration, app.streak()]).toEqual([null, 0]);

  await app.complete("C");
  expect([app.state().celebration, app.streak()]).toEqual(["2027-05-03", 1]);

  await app.tick("C", false);
  expect([app.score(), app.streak()]).toEqual([26, 1]);
  await app.tick("C");
  expect(app.state().celebration).toBeNull();
  await app.relaunchAt();
  expect(app.state().celebration).toBeNull();
  expect(await achievementsOf(app)).toEqual([
    "05-03 first_activity",
    "05-03 goal_reached",
  ]);
});

test("the first completion is noted once, even when its activity is long gone", async () => {
  const app = await openApp("2027-01-03T09:00");
  await app.complete("A");
  await app.remove("A");
  await app.relaunchAt("2027-05-03T09:00");
  await app.relaunchAt();
  await app.complete("B");
  expect(await achievementsOf(app)).toEqual(["01-03 first_activity"]);
});

test("a tick at 01:00 scores for yesterday, which joins the streak", async () => {
  const app = await openApp("2027-05-01T09:00", { dailyGoal: 50 });
  await app.complete(..."abcde");
  await app.returnAt("2027-05-02T09:00");
  await app.complete(..."fghij");
  for (const id of "ABCDE")
    await app.save(id, { date: "2027-05-03", startTime: "23:30" });
  await app.returnAt("2027-05-03T22:00");
  for (const id of "ABCD") await app.tick(id);
  await app.returnAt("2027-05-04T01:00");
  expect([app.score("2027-05-03"), app.streak()]).toEqual([40, 0]);

  await app.tick("E");
  expect(app.activity("E").status).toBe("done");
  expect([app.score("2027-05-03"), app.score(), app.streak()]).toEqual([
    50, 0, 3,
  ]);
  expect(app.state().celebration).toBe("2027-05-03");
  expect(await achievementsOf(app)).toContain("05-03 streak_3");
});

test("the streak holds while today is open, and ends once a day is missed", async () => {
  const app = await openApp("2027-02-01T09:00", { dailyGoal: 10 });
  for (const day of "1234") {
    await app.returnAt(`2027-02-0${day}T09:00`);
    await app.complete(day);
  }
  await app.relaunchAt("2027-02-05T08:00");
  expect(app.streak()).toBe(4);
  await app.relaunchAt("2027-02-06T08:00");
  expect(app.streak()).toBe(0);
});

test("lowering the goal can reach it, and raising it takes nothing back", async () => {
  const app = await openApp("2027-05-03T09:00", { dailyGoal: 50 });
  await app.complete("A");
  await app.saveSettings({ dailyGoal: 12 });
  expect(app.state().celebration).toBe("2027-05-03");
  await app.saveSettings({ dailyGoal: 500 });
  expect(app.streak()).toBe(1);
});

test.each([
  [50, 10, 0],
  [10, 50, 1],
])(
  "yesterday keeps its goal of %i when today's becomes %i",
  async (old, dailyGoal, streak) => {
    const app = await openApp("2027-05-03T09:00", { dailyGoal: old });
    await app.save("A");
    await app.returnAt("2027-05-04T09:00");
    await app.saveSettings({ dailyGoal });
    await app.relaunchAt();
    await app.tick("A");
    expect([app.score("2027-05-03"), app.streak()]).toEqual([12, streak]);
  },
);
