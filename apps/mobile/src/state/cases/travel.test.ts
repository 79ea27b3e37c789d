import { expect, test } from "vitest";

import { openApp } from "../test/openApp";

const zone = "America/New_York";

test("flying west brings back yesterday just as it was", async () => {
  const app = await openApp("2027-05-06T09:00", { zone, dailyGoal: 10 });
  for (const day of ["06", "07", "08", "09", "10"]) {
    await app.returnAt(`2027-05-${day}T09:00`);
    await app.complete(day);
  }
  await app.save("Late", { startTime: "22:00" });
  for (const value of [3, 4, 5]) await app.logMood(value);
  await app.act((actions) => actions.openContent());
  const content = app.content();

  await app.returnAt("2027-05-11T00:30");
  expect(app.activity("Late").status).toBe("skipped");
  process.env.TZ = "America/Los_Angeles";
  await app.returnAt();

  expect(app.state().now).toMatchObject({ day: "2027-05-10", time: "21:30" });
  expect([app.score(), app.streak(), app.content()]).toEqual([25, 5, content]);
  expect(app.activity("Late").status).toBe("planned");

  await app.logMood(4);
  await app.act((actions) => actions.openContent());
  await app.tick("Late");
  expect([app.score(), app.streak()]).toEqual([35, 5]);
  expect(app.state().celebration).toBeNull();
});

test("reminders, mornings and calendar events follow the wall clock", async () => {
  const app = await openApp("2027-06-13T09:00", { zone });
  await app.save("Run", {
    date: "2027-06-15",
    startTime: "18:00",
    reminderOffsetMin: 15,
    inCalendar: true,
  });

  process.env.TZ = "America/Los_Angeles";
  await app.returnAt("2027-06-14T12:00");

  expect(app.pending("reminder")).toMatchObject([
    { fireAt: "2027-06-16T00:45:00.000Z" },
  ]);
  expect(
    app.pending("morning").map(({ fireAt }) => fireAt.slice(11, 16)),
  ).toEqual(Array(7).fill("14:30"));
  expect(app.phone.calendar.events()).toMatchObject([
    { start: "2027-06-16T01:00:00.000Z" },
  ]);
});

test("a mood stays on the day and time at which it was felt, and takes its points when it goes", async () => {
  const app = await openApp("2027-06-01T00:30", { zone });
  await app.logMood(5);

  process.env.TZ = "America/Los_Angeles";
  await app.relaunchAt("2027-09-10T12:00");
  const { moods } = await app.stored();
  expect(moods).toMatchObject([{ date: "2027-06-01", time: "00:30" }]);

  await app.act((actions) => actions.deleteMood(moods[0]));
  expect(await app.stored()).toMatchObject({ moods: [], scoreEvents: [] });
});

test("a watch tick is applied when a zone change has moved its date into the future", async () => {
  const app = await openApp("2027-05-11T00:10", { zone });
  await app.save("Stretch", { startTime: "00:15" });
  app.phone.container.queueDone({
    actionId: "tick-1",
    activityId: "Stretch",
    doneAt: "2027-05-11T00:20:00-04:00",
  });

  process.env.TZ = "America/Los_Angeles";
  await app.relaunchAt("2027-05-10T23:00");

  expect(app.activity("Stretch")).toMatchObject({
    date: "2027-05-11",
    status: "done",
  });
});
