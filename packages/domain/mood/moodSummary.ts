import type { Day, DayRange } from "../day/day";
import { type ByDay, filledDays, onDay, within } from "../records/byDay";
import { sortedBy } from "../records/sortedBy";
import { sumOf } from "../records/sumOf";
import type { MoodTotal } from "./moodChange";
import type { MoodEntry, MoodValue } from "./moodSchema";
import { positivityIndex } from "./positivityIndex";

export type MoodSummary = {
  index: number | null;
  /** The entries' values added up. */
  sum: number;
  count: number;
  days: number;
  faces: Record<MoodValue, number>;
};

export function summariseMoods(entries: readonly MoodEntry[]): MoodSummary {
  const faces = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
  const days = new Set<Day>();
  let sum = 0;
  for (const { value, date } of entries) {
    faces[value] += 1;
    days.add(date);
    sum += value;
  }
  return {
    index: positivityIndex(sum, entries.length),
    sum,
    count: entries.length,
    days: days.size,
    faces,
  };
}

/** The average value to one decimal, halves rounded up like the index. */
export function averageText({ sum, count }: MoodSummary): string {
  return count === 0 ? "—" : (Math.round((sum * 10) / count) / 10).toFixed(1);
}

export function moodTotals(
  moods: ByDay<MoodEntry>,
  range: DayRange,
): MoodTotal[] {
  return filledDays(moods, range).map((date) => {
    const entries = onDay(moods, date);
    return {
      date,
      sum: sumOf(entries, ({ value }) => value),
      count: entries.length,
    };
  });
}

/** In the order in which they were felt. */
export function moodsInOrder(
  moods: ByDay<MoodEntry>,
  range: DayRange,
): MoodEntry[] {
  return sortedBy(within(moods, range), ({ date, time }) => date + time);
}
