import fc from "fast-check";
import { expect, test } from "vitest";

import { shiftDay } from "../day/day";
import { momentOf } from "../day/moment";
import { turnDay } from "../day/turnDay";
import { fileByDay } from "../records/byDay";
import {
  activityOf,
  catalogue,
  nearClockChange,
  onboarded,
} from "../test/fixtures";
import { targetOf } from "./notificationIds";
import { planNotifications } from "./notificationPlan";

// Mostly the hours around midnight and the clock changes.
const anyTime = fc
  .tuple(
    fc.constantFrom("00", "01", "02", "07", "18", "23"),
    fc.constantFrom("00", "10", "30", "59"),
  )
  .map((parts) => parts.join(":"));

const anyPlans = fc.array(
  fc.record({
    inDays: fc.integer({ min: -2, max: 5 }),
    startTime: anyTime,
    reminderOffsetMin: fc.constantFrom(null, 0, 5, 15, 30, 60),
    status: fc.constantFrom("planned", "planned", "planned", "done"),
  }),
  { maxLength: 300, size: "max" },
);
const anySettings = fc.record({
  morningTime: anyTime,
  morningEnabled: fc.boolean(),
});

function comingAfter(at, notifications) {
  return notifications.filter(({ ms }) => ms > at).sort((a, b) => a.ms - b.ms);
}

function everyReminder(activities) {
  return activities
    .filter((it) => it.status !== "done" && it.reminderOffsetMin !== null)
    .map(({ id, title, date, startTime, reminderOffsetMin }) => ({
      ms: new Date(`${date}T${startTime}`) - reminderOffsetMin * 60_000,
      title,
      target: { kind: "reminder", date, activityId: id },
    }));
}

function everyMorning({ settings, dailyContent }) {
  if (!settings.morningEnabled) return [];
  return Object.values(dailyContent).map(([{ date, quoteId }]) => ({
    ms: Date.parse(`${date}T${settings.morningTime}`),
    body: catalogue.byId.get(quoteId).text,
  }));
}

test("the plan is the next seven mornings and the soonest reminders, 60 at most", () => {
  let crowded = 0;
  fc.assert(
    fc.property(
      nearClockChange,
      anyPlans,
      anySettings,
      ({ zone, at }, plans, settings) => {
        process.env.TZ = zone;
        const now = momentOf(at);
        const activities = [...plans]
          .sort((a, b) => a.inDays - b.inDays)
          .map(({ inDays, ...fields }, i) =>
            activityOf({
              ...fields,
              title: `${i}`,
              date: shiftDay(now.day, inDays),
            }),
          );
        const records = turnDay(
          { ...onboarded(settings), activities: fileByDay(activities) },
          now.day,
          catalogue,
        );
        const mornings = comingAfter(at, everyMorning(records)).slice(0, 7);
        const reminders = comingAfter(at, everyReminder(activities));
        if (reminders.length > 60) crowded += 1;

        const planned = planNotifications(records, {
          now,
          catalogue,
          uses24Hour: true,
        });
        expect(mornings).toHaveLength(settings.morningEnabled ? 7 : 0);
        expect(new Set(planned.map(({ id }) => id)).size).toBe(planned.length);
        expect(
          planned.map(({ id, kind, fireAt, title, body }) => ({
            ms: fireAt.getTime(),
            ...(kind === "morning"
              ? { body }
              : { title, target: targetOf(id) }),
          })),
        ).toEqual([...reminders.slice(0, 60 - mornings.length), ...mornings]);
      },
    ),
    { numRuns: 150, endOnFailure: true },
  );
  expect(crowded).toBeGreaterThan(30);
});
