import { activityCaption } from "@daylark/domain/activity/activityCaption";
import { draftOf } from "@daylark/domain/activity/activityDraft";
import { agendaOf } from "@daylark/domain/activity/activityLists";
import { afterEach, expect, test, vi } from "vitest";

import { openApp } from "../test/openApp";

afterEach(() => vi.useRealTimers());

test("a 12-hour phone lists times in the order of the day", async () => {
  const app = await openApp("2027-05-03T00:00");
  for (const startTime of ["19:00", "12:05", "07:00", "00:05"])
    await app.save(startTime, { startTime });
  app.phone.clock.uses24Hour = () => false;
  await app.returnAt();

  const times = agendaOf(app.records().activities, "2027-05-03").map(
    (activity) =>
      activityCaption(activity, app.state().uses24Hour).split(" · ")[0],
  );
  expect(times).toEqual(["12:05 AM", "7:00 AM", "12:05 PM", "7:00 PM"]);
  expect(app.pending("reminder").at(-1).body).toContain("7:00 PM");
});

test("titles with an emoji save whole; 81 letters and three spaces are refused", async () => {
  const app = await openApp("2027-05-03T09:00");
  const titled = ["🏃🏽‍♀️", `${"a".repeat(79)}👨‍👩‍👧‍👦`].map((title) => ({
    title,
  }));
  for (const [i, { title }] of titled.entries())
    await app.save(`${i}`, { title, inCalendar: true });
  await expect(app.save("long", { title: "a".repeat(81) })).rejects.toThrow(
    "80 characters",
  );
  await expect(app.save("blank", { title: "   " })).rejects.toThrow(
    "Enter a title.",
  );

  await app.relaunchAt();
  expect((await app.stored()).activities).toMatchObject(titled);
  expect(app.pending("reminder")).toMatchObject(titled);
  expect(app.phone.calendar.events()).toMatchObject(titled);
  expect(app.phone.container.snapshot().days[0].activities).toMatchObject(
    titled,
  );
});

test.each([0, 200])(
  "with slow writes, two taps %i ms apart save once",
  async (gap) => {
    vi.useFakeTimers();
    const app = await openApp("2027-05-02T09:00");
    await app.save("Missed", { startTime: "19:00", inCalendar: true });
    await app.returnAt("2027-05-03T09:00");
    const original = app.activity("Missed");
    const { set } = app.phone.storage;
    app.phone.storage.set = async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      await set(key, value);
    };

    const feeling = {
      value: 4,
      causes: [],
      note: "",
      date: "2027-05-03",
      time: "09:00",
    };
    const again = {
      ...draftOf(original),
      date: "2027-05-03",
      inCalendar: true,
    };
    for (const tap of [
      () => app.save("Run", { startTime: "18:00", inCalendar: true }),
      () => app.act((actions) => actions.saveMood("mood", feeling)),
      () => app.save("Copy", again),
    ]) {
      tap();
      if (gap > 0) await vi.advanceTimersByTimeAsync(gap);
      await Promise.all([tap(), vi.advanceTimersByTimeAsync(20_000)]);
    }

    expect(original.status).toBe("skipped");
    expect(await app.stored()).toMatchObject({
      activities: [original, { id: "Run" }, { id: "Copy", status: "planned" }],
      moods: [feeling],
      scoreEvents: ["Missed", "Run", "mood", "Copy"].map((refId) => ({
        refId,
      })),
    });
    expect(app.pending("reminder")).toMatchObject([
      { title: "Run" },
      { title: "Missed" },
    ]);
    expect(app.phone.calendar.events().map(({ id }) => id)).toEqual(
      ["Missed", "Run", "Copy"].map((id) => app.activity(id).calendarEventId),
    );
  },
);
