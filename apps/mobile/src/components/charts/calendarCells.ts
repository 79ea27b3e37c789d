import {
  type Day,
  type DayRange,
  daysIn,
  weekdayOf,
} from "@daylark/domain/day/day";

export type CalendarCell = { day: Day; row: number; column: number };

export function calendarCells(
  range: DayRange,
  firstWeekday: number,
): CalendarCell[] {
  const lead = (weekdayOf(range.from) - firstWeekday + 7) % 7;
  return daysIn(range).map((day, i) => ({
    day,
    row: Math.floor((lead + i) / 7),
    column: (lead + i) % 7,
  }));
}
