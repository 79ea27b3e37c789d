import { z } from "zod";

/** A local calendar day as YYYY-MM-DD. Days compare correctly as strings. */
export type Day = string;
export type DayRange = { from: Day; to: Day };

export const daySchema = z.iso.date("Choose a date.");
export const timeSchema = z.iso.time({
  precision: -1,
  error: "Choose a time.",
});
export const instantSchema = z.iso.datetime({ offset: true });

export const ALL_TIME: DayRange = { from: "0000-01-01", to: "9999-12-31" };

const DAY_MS = 86_400_000;

// Day arithmetic runs in UTC, where every day lasts 24 hours.
export function dayNumber(day: Day): number {
  return Date.parse(day) / DAY_MS;
}

function dayAt(number: number): Day {
  return new Date(number * DAY_MS).toISOString().slice(0, 10);
}

export function shiftDay(day: Day, by: number): Day {
  return dayAt(dayNumber(day) + by);
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

export function lastDays(count: number, to: Day): DayRange {
  return { from: shiftDay(to, 1 - count), to };
}

export function onwardFrom(from: Day): DayRange {
  return { from, to: ALL_TIME.to };
}

export function countDays({ from, to }: DayRange): number {
  return dayNumber(to) - dayNumber(from) + 1;
}

export function daysIn(range: DayRange): Day[] {
  const first = dayNumber(range.from);
  return Array.from({ length: countDays(range) }, (_, i) => dayAt(first + i));
}

/** Every local day that an instant can fall on, whatever the time zone. */
export function daysAround(instant: string): DayRange {
  const number = Math.floor(Date.parse(instant) / DAY_MS);
  return { from: dayAt(number - 1), to: dayAt(number + 1) };
}

export const WEEKDAYS = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];

export function weekFrom(firstWeekday: number): string[] {
  return [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)];
}
