import dayjs from "dayjs";

import type { Day, DayRange } from "./day";

/** YYYY-MM */
export type Month = string;

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function shiftMonth(month: Month, by: number): Month {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + by);
  return monthOf(first.toISOString());
}

export function monthRange(month: Month): DayRange {
  const from = `${month}-01`;
  return { from, to: `${month}-${dayjs(from).daysInMonth()}` };
}
