import dayjs from "dayjs";

import { type Day, type DayRange, dayNumber } from "./day";
import type { Month } from "./month";

export function timeLabel(time: string, uses24Hour: boolean): string {
  if (uses24Hour) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? "AM" : "PM"}`;
}

export function minutesLabel(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  const rest = minutes % 60;
  return `${Math.floor(minutes / 60)} h${rest ? ` ${rest} min` : ""}`;
}

/** "7 Jan" */
export function dateLabel(day: Day): string {
  return dayjs(day).format("D MMM");
}

/** "Thu 7 Jan", with the year when it is not the year of `today`. */
export function dayLabel(day: Day, today: Day): string {
  const sameYear = day.slice(0, 4) === today.slice(0, 4);
  return dayjs(day).format(sameYear ? "ddd D MMM" : "ddd D MMM YYYY");
}

export function nearDayName(day: Day, today: Day): string | undefined {
  return ["Yesterday", "Today", "Tomorrow"][
    dayNumber(day) - dayNumber(today) + 1
  ];
}

/** "Today, Thu 7 Jan" for the three nearest days, otherwise "Mon 4 Jan". */
export function dayHeading(day: Day, today: Day): string {
  const name = nearDayName(day, today);
  return name ? `${name}, ${dayLabel(day, today)}` : dayLabel(day, today);
}

export function rangeLabel({ from, to }: DayRange): string {
  const format = dayNumber(to) - dayNumber(from) > 180 ? "D MMM YYYY" : "D MMM";
  return `${dayjs(from).format(format)}–${dayjs(to).format(format)}`;
}

export function monthLabel(month: Month, format = "MMMM YYYY"): string {
  return dayjs(`${month}-01`).format(format);
}
