import { expect, test, vi } from "vitest";

import { openApp } from "../test/openApp";

/** Some of everything, part of it in a month that is no longer in memory. */
async function usedApp() {
  const app = await openApp("2027-01-10T09:00", { dailyGoal: 10 });
  await app.save("Old", { inCalendar: true });
  await app.complete("Run");
  await app.logMood(2, { note: "Private" });
  await app.act((actions) => actions.setFavorite(app.content().tip.id, true));
  await app.returnAt("2027-05-10T09:00");
  await app.save("New", { inCalendar: true });
  await app.relaunchAt();
  return app;
}

test("erasing removes the events first, then all else, and returns to onboarding", async () => {
  const app = await usedApp();
  const { calendar, scheduler, container, storage } = app.phone;
  container.queueDone({
    actionId: "1",
    activityId: "New",
    doneAt: "2027-05-10T08:00:00Z",
  });
  const calls = [
    vi.spyOn(calendar, "remove"),
    vi.spyOn(scheduler, "cancelAll"),
    vi.spyOn(container, "publishSnapshot"),
    vi.spyOn(container, "acknowledge"),
  ];
  await app.eraseAll();

  for (const [i, call] of calls.slice(1).entries())
    expect(call).toHaveBeenCalledAfter(calls[i]);
  expect(app.state()).toMatchObject({ phase: "ready", notices: [] });
  expect(app.records().settings).toMatchObject({
    onboarded: false,
    dailyGoal: 50,
  });

  await app.returnAt("2027-05-11T09:00");
  expect(calendar.events()).toEqual([]);
  expect(scheduler.state.getState()).toMatchObject({ pending: [], tray: [] });
  expect(container.state.getState()).toMatchObject({ json: null, queue: [] });
  expect(await storage.keys()).toEqual([]);
});

test("after an erase, everything can be earned again", async () => {
  const app = await usedApp();
  await app.tick("New");
  await app.eraseAll();
  await app.saveSettings({ onboarded: true, dailyGoal: 10 });
  await app.complete("First");
  expect(app.pending("morning")).toHaveLength(7);
  expect(await app.stored()).toMatchObject({
    activities: [{ id: "First" }],
    achievements: [{ type: "first_activity" }, { type: "goal_reached" }],
  });
});

test.each([
  ["calendar", "remove", /^2 calendar events could not be erased/],
  ["scheduler", "cancelAll", /^Notifications could not/],
  ["container", "publishSnapshot", /^The widget and the watch could not/],
  ["container", "queuedTicks", /^Ticks waiting from the watch could not/],
])(
  "when the %s fails to %s, the rest goes and a notice says what stays",
  async (port, call, notice) => {
    const app = await usedApp();
    vi.spyOn(app.phone[port], call).mockRejectedValue(new Error("Busy"));
    await app.eraseAll();
    expect(app.state().notices).toEqual([expect.stringMatching(notice)]);
    expect(await app.stored()).toMatchObject({
      activities: [],
      moods: [],
      settings: { onboarded: false },
    });
  },
);

test("when the stored keys stay, the app says so, and Retry finishes", async () => {
  const app = await usedApp();
  const broken = vi
    .spyOn(app.phone.storage, "remove")
    .mockRejectedValue(new Error("Busy"));
  await app.eraseAll();
  expect(app.state().phase).toBe("failed");
  expect(app.state().failure).toContain("could not all be erased");

  broken.mockRestore();
  await app.act(() => app.session().launch());
  expect(app.state().phase).toBe("ready");
  expect(await app.phone.storage.keys()).toEqual([]);
});
