import { expect, test } from "vitest";

import { openApp } from "../test/openApp";

/** A run at 00:05 on 28 February, whose reminder fires the evening before. */
async function tapAt(time, action) {
  const app = await openApp("2027-02-26T09:00");
  await app.save("Run", { date: "2027-02-28", startTime: "00:05" });
  const [{ id }] = app.pending("reminder");
  app.phone.clock.set(time);
  await app.act(() => {
    app.phone.scheduler.tap({ id, action });
    app.phone.device.foreground();
    // Android can deliver a response twice.
    app.phone.scheduler.tap({ id, action });
  });
  return app;
}

test.each([
  ["a tap only opens the day", "02-28T00:01", "open", "planned", 0],
  ["Done ticks the activity, once", "02-28T00:40", "done", "done", 10],
  ["Done counts for yesterday", "03-01T08:00", "done", "done", 10],
  [
    "Done for tomorrow only opens that day",
    "02-27T23:51",
    "done",
    "planned",
    0,
  ],
  ["Done for an older day only opens it", "03-02T08:00", "done", "skipped", 0],
])("%s", async (_, time, action, status, score) => {
  const app = await tapAt(`2027-${time}`, action);
  const { wantedTab, shownDay, now } = app.state();
  expect([wantedTab, shownDay ?? now.day]).toEqual(["Today", "2027-02-28"]);
  expect([app.activity("Run").status, app.score("2027-02-28")]).toEqual([
    status,
    score,
  ]);
});

test("a fired reminder leaves the tray with its activity, and a last Done on it does nothing", async () => {
  const app = await openApp("2027-02-26T09:00");
  await app.save("Run", { startTime: "18:00" });
  const [{ id }] = app.pending("reminder");
  await app.returnAt("2027-02-26T17:50");
  expect(await app.phone.scheduler.deliveredIds()).toEqual([id]);

  await app.remove("Run");
  expect(await app.phone.scheduler.deliveredIds()).toEqual([]);
  await app.act(() => app.phone.scheduler.tap({ id, action: "done" }));
  expect([app.score(), app.state().notices]).toEqual([0, []]);
});

test("a good morning opens Inspire", async () => {
  const app = await openApp("2027-02-26T09:00");
  const [{ id, fireAt }] = app.pending("morning");
  app.phone.clock.set(fireAt);
  await app.act(() => app.phone.scheduler.tap({ id, action: "open" }));
  expect(app.state()).toMatchObject({
    wantedTab: "Inspire",
    now: { day: "2027-02-27" },
  });
});
