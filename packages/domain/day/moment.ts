import dayjs from "dayjs";

import type { Day } from "./day";

/** An instant with the day and HH:mm that the phone's wall clock shows for it. */
export type Moment = { at: Date; day: Day; time: string };

export const MINUTE_MS = 60_000;

export function momentOf(at: Date): Moment {
  const local = dayjs(at).format("YYYY-MM-DDTHH:mm");
  return { at, day: local.slice(0, 10), time: local.slice(11) };
}

/** A time that a clock change skips moves forward by the length of the change. */
export function instantOf(day: Day, time: string, plusMinutes = 0): Date {
  return new Date(dayjs(`${day}T${time}`).valueOf() + plusMinutes * MINUTE_MS);
}

export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function timeAtMinute(minute: number): string {
  return new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
}
