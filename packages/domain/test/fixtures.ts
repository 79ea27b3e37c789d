import fc from "fast-check";

import { putActivity, setCompletion } from "../activity/activityChanges";
import { momentOf } from "../day/moment";
import { fileByDay, findById } from "../records/byDay";
import { NO_RECORDS } from "../records/records";

/** Zones, each with the days of 2027 on which its clocks change. */
const CLOCK_CHANGES = {
  "Europe/London": ["2027-03-28", "2027-10-31"],
  "America/Los_Angeles": ["2027-03-14", "2027-11-07"],
  // By half an hour.
  "Australia/Lord_Howe": ["2027-04-04", "2027-10-03"],
  // At midnight: Santiago repeats the hour before it, Havana the hour after.
  "America/Santiago": ["2027-04-04", "2027-09-05"],
  "America/Havana": ["2027-03-14", "2027-11-07"],
  // No changes, so a new year and a leap day stand in.
  "Pacific/Kiritimati": ["2027-01-01", "2028-02-29"],
  "Pacific/Pago_Pago": ["2027-01-01", "2028-02-29"],
};

export const anyZone = fc.constantFrom(...Object.keys(CLOCK_CHANGES));

/** A zone, and an instant within two days of a change of its clocks. */
export const nearClockChange = fc
  .tuple(anyZone, fc.nat(1), fc.noBias(fc.integer({ min: -576, max: 576 })))
  .map(([zone, which, steps]) => ({
    zone,
    at: new Date(Date.parse(CLOCK_CHANGES[zone][which]) + steps * 300_000),
  }));

const formats = new Map();

/** "2027-01-20 22:00", worked out without the code under test. */
export function wallClock(at, timeZone) {
  const style = { timeZone, dateStyle: "short", timeStyle: "short" };
  if (!formats.has(timeZone))
    formats.set(timeZone, new Intl.DateTimeFormat("sv-SE", style));
  return formats.get(timeZone).format(at);
}

function itemsOf(kind) {
  return Array.from({ length: 130 }, (_, i) => {
    const id = `${kind}-${i}`;
    return { id, kind, text: `${id}.`, author: null, topic: "work" };
  });
}

export const catalogue = {
  quotes: itemsOf("quote"),
  tips: itemsOf("tip"),
  byId: new Map(["quote", "tip"].flatMap(itemsOf).map((it) => [it.id, it])),
};

let ids = 0;

/** Takes an instant, or a local time such as "2027-05-03T09:00". */
export function contextAt(time) {
  return { now: momentOf(new Date(time)), newId: () => `id-${ids++}` };
}

export function onboarded(settings = {}) {
  return {
    ...NO_RECORDS,
    settings: { ...NO_RECORDS.settings, onboarded: true, ...settings },
  };
}

function planOf(fields) {
  return {
    title: "Run",
    date: "2027-05-03",
    startTime: "18:00",
    durationMin: 30,
    category: "Other",
    note: "",
    reminderOffsetMin: null,
    ...fields,
  };
}

export function activityOf(fields) {
  return { id: `id-${ids++}`, status: "planned", ...planOf(fields) };
}

export function plan(records, id, context, fields = {}) {
  const chosen = planOf({ title: id, date: context.now.day, ...fields });
  return putActivity(records, { id, plan: chosen, inCalendar: false }, context);
}

export function tick(records, id, context, done = true) {
  const at = done ? context.now.at.toISOString() : null;
  return setCompletion(records, findById(records.activities, id), at, context);
}

export function moodOf(date, value, fields = {}) {
  return { date, value, time: "12:00", causes: [], note: "", ...fields };
}

/** From each day's values, such as `{ "2027-06-01": [5, 3] }`. */
export function moodsOf(values) {
  return fileByDay(
    Object.entries(values).flatMap(([date, ofDay]) =>
      ofDay.map((value) => moodOf(date, value)),
    ),
  );
}
