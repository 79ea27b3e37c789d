import {
  type Day,
  type DayRange,
  daysIn,
  WEEKDAYS,
  weekdayOf,
} from "@daylark/domain/day/day";
import { dateLabel, monthLabel } from "@daylark/domain/day/dayLabels";
import { monthOf } from "@daylark/domain/day/month";

/** Labels that fit under a chart on a narrow phone: weekdays, four dates, or every other month. */
export function dayTicks(
  range: DayRange,
): { day: Day; label: string | undefined }[] {
  const days = daysIn(range);
  if (days.length <= 7) {
    return days.map((day) => ({
      day,
      label: WEEKDAYS[weekdayOf(day)]?.slice(0, 3),
    }));
  }
  if (days.length <= 31) {
    return days
      .filter((_, i) => i % 8 === 2)
      .map((day) => ({ day, label: dateLabel(day) }));
  }
  const firsts = days.filter((day) => day.endsWith("-01"));
  if (firsts.length <= 4)
    return firsts.map((day) => ({ day, label: dateLabel(day) }));
  return firsts
    .filter((_, i) => i % 2 === 0)
    .map((day) => ({ day, label: monthLabel(monthOf(day), "MMM") }));
}
