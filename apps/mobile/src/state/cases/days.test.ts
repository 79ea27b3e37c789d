import { createPhoneStandIn } from "@daylark/test/phoneStandIn";
import { afterEach, expect, test, vi } from "vitest";

import { openApp } from "../test/openApp";

afterEach(() => vi.useRealTimers());

test("an evening in Los Angeles belongs to its own day, not to UTC's", async () => {
  const app = await openApp("2027-02-12T17:00", {
    zone: "America/Los_Angeles",
  });
  await app.save("Run", { startTime: "18:00", reminderOffsetMin: 15 });

  expect(await app.stored()).toMatchObject({
    activities: [{ date: "2027-02-12", startTime: "18:00", status: "planned" }],
    scoreEvents: [{ date: "2027-02-12", points: 2 }],
  });
  expect(app.pending("reminder")).toMatchObject([
    { fireAt: "2027-02-13T01:45:00.000Z" },
  ]);
});

test.each([
  ["while the app stays open", () => vi.advanceTimersByTimeAsync(120_000)],
  ["on foreground", (app) => app.returnAt("2027-01-15T00:02")],
  ["at launch", (app) => app.relaunchAt("2027-01-15T00:02")],
])("the day turns %s", async (_, passMidnight) => {
  vi.useFakeTimers();
  const phone = createPhoneStandIn(() => Date.now());
  const app = await openApp("2027-01-13T20:00", { phone });
  await app.save("Open", { date: "2027-01-14" });
  await app.returnAt("2027-01-14T23:58");
  await app.complete("A", "B");
  app.session().store.setState({ shownDay: "2027-01-14" });
  const { quote } = app.content();

  await app.act(() => passMidnight(app));
  expect(app.state()).toMatchObject({
    now: { day: "2027-01-15" },
    shownDay: null,
  });
  expect(app.activity("Open").status).toBe("skipped");
  expect(app.content().quote.text).not.toBe(quote.text);
  expect(phone.container.snapshot()).toMatchObject({
    date: "2027-01-15",
    points: 0,
  });

  await app.logMood(4);
  expect([app.score("2027-01-14"), app.score()]).toEqual([24, 3]);
});

test("an action just after midnight turns the day before the timer does", async () => {
  const app = await openApp("2027-01-31T23:59");
  app.phone.clock.set("2027-02-01T00:00");
  await app.act((actions) => actions.openContent());
  expect([app.score("2027-01-31"), app.score("2027-02-01")]).toEqual([0, 2]);
});

test("turning twice writes nothing", async () => {
  const app = await openApp("2027-01-31T12:00");
  await app.save("Open");
  await app.returnAt("2027-02-01T08:00");

  const write = vi.spyOn(app.phone.storage, "set");
  await app.returnAt("2027-02-01T09:00");
  await app.relaunchAt("2027-02-01T10:00");
  expect(write).not.toHaveBeenCalled();
});

test("only today's and yesterday's activities can be ticked or unticked", async () => {
  const app = await openApp("2027-04-29T09:00");
  const days = ["2027-04-29", "2027-04-30", "2027-05-01", "2027-05-02"];
  await app.complete("Old");
  for (const date of days) await app.save(date, { date });
  await app.relaunchAt("2027-05-01T09:00");

  async function statusesAfter(done) {
    for (const id of ["Old", ...days]) await app.tick(id, done);
    return ["Old", ...days].map((id) => app.activity(id).status).join(" ");
  }
  expect(await statusesAfter(true)).toBe("done skipped done done planned");
  expect(await statusesAfter(false)).toBe(
    "done skipped skipped planned planned",
  );
});
