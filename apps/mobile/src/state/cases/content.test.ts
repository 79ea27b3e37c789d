import { dayNumber, daysIn, lastDays, shiftDay } from "@daylark/domain/day/day";
import fc from "fast-check";
import { expect, test } from "vitest";

import { openApp } from "../test/openApp";

test("seven mornings keep their time through a clock change, each with the quote that Inspire then shows", async () => {
  const app = await openApp("2027-09-29T09:00", {
    zone: "Australia/Lord_Howe",
  });
  const seen = [];
  for (const { fireAt, body } of app.pending("morning")) {
    await app.relaunchAt(fireAt);
    expect(body).toContain(app.content().quote.text);
    expect(app.pending("morning")).toHaveLength(7);
    seen.push(app.state().now);
  }
  expect(seen).toMatchObject(
    daysIn(lastDays(7, "2027-10-06")).map((day) => ({ day, time: "07:30" })),
  );
  expect((await app.stored()).scoreEvents).toEqual([]);
});

test("mornings follow their time and their switch", async () => {
  const app = await openApp("2027-02-03T09:00");
  await app.saveSettings({ morningTime: "10:15" });
  expect(app.pending("morning").map(({ fireAt }) => fireAt)).toEqual(
    daysIn(lastDays(7, "2027-02-09")).map((day) => `${day}T10:15:00.000Z`),
  );
  await app.saveSettings({ morningEnabled: false });
  expect(app.pending("morning")).toEqual([]);
});

test("over three years of irregular use, no day's content changes and none repeats within 60 days", async () => {
  // Mostly daily, with lapses, long absences and the odd flight back into yesterday.
  const anyGap = fc.oneof(
    { arbitrary: fc.constant(1), weight: 40 },
    { arbitrary: fc.integer({ min: -1, max: 16 }), weight: 10 },
    fc.integer({ min: 17, max: 70 }),
  );
  const gaps = fc.sample(fc.noBias(anyGap), 1200);
  const app = await openApp("2027-01-01T12:00");
  const shown = new Map();

  for (
    let today = "2027-01-01";
    today < "2030";
    today = shiftDay(today, gaps.pop())
  ) {
    await app.relaunchAt(`${today}T12:00`);
    for (const day of daysIn({
      from: shiftDay(today, -6),
      to: shiftDay(today, 7),
    })) {
      const { quote, tip } = app.content(day);
      if (shown.has(day))
        expect([quote.text, tip.text]).toEqual(shown.get(day));
      shown.set(day, [quote.text, tip.text]);
    }
  }

  const lastShown = new Map();
  for (const day of [...shown.keys()].sort()) {
    for (const text of shown.get(day)) {
      expect(dayNumber(day) - (lastShown.get(text) ?? 0), day).toBeGreaterThan(
        60,
      );
      lastShown.set(text, dayNumber(day));
    }
  }
  expect(shown.size).toBeGreaterThan(730);
  expect(lastShown.size).toBeGreaterThan(600);
});
