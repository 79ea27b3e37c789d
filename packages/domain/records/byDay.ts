import type { Day, DayRange } from "../day/day";

/** Records filed under their date. A day that loses its last record keeps an empty list. */
export type ByDay<T> = Readonly<Record<Day, readonly T[]>>;

const NONE: readonly never[] = [];

export function onDay<T>(byDay: ByDay<T>, day: Day): readonly T[] {
  return byDay[day] ?? NONE;
}

/** The days of a range that hold a record, in order. */
export function filledDays(
  byDay: ByDay<unknown>,
  { from, to }: DayRange,
): Day[] {
  return Object.keys(byDay)
    .filter((day) => day >= from && day <= to && onDay(byDay, day).length > 0)
    .sort();
}

export function within<T>(byDay: ByDay<T>, range: DayRange): T[] {
  return filledDays(byDay, range).flatMap((day) => onDay(byDay, day));
}

export function fileByDay<T extends { date: Day }>(
  list: readonly T[],
): ByDay<T> {
  const byDay: Record<Day, T[]> = {};
  for (const record of list) {
    const day = byDay[record.date];
    if (day) day.push(record);
    else byDay[record.date] = [record];
  }
  return byDay;
}

export function findById<T extends { id: string }>(
  byDay: ByDay<T>,
  id: string,
): T | undefined {
  for (const list of Object.values(byDay)) {
    const match = list.find((record) => record.id === id);
    if (match) return match;
  }
  return undefined;
}
