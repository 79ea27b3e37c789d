import { type Day, type DayRange, dayNumber, lastDays } from "../day/day";
import type { ByDay } from "../records/byDay";
import { sumOf } from "../records/sumOf";
import type { MoodEntry } from "./moodSchema";
import { moodTotals } from "./moodSummary";
import { positivityIndex } from "./positivityIndex";

export type DayIndex = { date: Day; index: number };

/** For each logged day, the index of the `window` days that end on it. Other days have no value. */
export function indexByDay(
  moods: ByDay<MoodEntry>,
  range: DayRange,
  window: number,
): DayIndex[] {
  const totals = moodTotals(moods, {
    ...range,
    from: lastDays(window, range.from).from,
  }).map((total) => ({
    ...total,
    number: dayNumber(total.date),
  }));
  return totals.flatMap(({ date, number }, i) => {
    const days = totals
      .slice(Math.max(0, i + 1 - window), i + 1)
      .filter((day) => day.number > number - window);
    const index = positivityIndex(
      sumOf(days, ({ sum }) => sum),
      sumOf(days, ({ count }) => count),
    );
    return date >= range.from && index !== null ? [{ date, index }] : [];
  });
}

/** Splits dated points wherever more than `bridge` days in a row have none. */
export function unbrokenRuns<T extends { date: Day }>(
  points: readonly T[],
  bridge: number,
): T[][] {
  const runs: T[][] = [];
  let last = Number.NEGATIVE_INFINITY;
  for (const point of points) {
    const number = dayNumber(point.date);
    if (number - last > bridge + 1) runs.push([]);
    runs.at(-1)?.push(point);
    last = number;
  }
  return runs;
}
