import type { Day, DayRange } from "../day/day";
import { type ByDay, onDay } from "../records/byDay";
import type { MoodTotal } from "./moodChange";
import { CAUSES, type Cause, type MoodEntry } from "./moodSchema";
import { moodTotals } from "./moodSummary";
import { positivityIndex } from "./positivityIndex";

export type ExtremeDay = { date: Day; index: number | null; causes: Cause[] };

/** `worst` is null when there is one day, or all days are equal. */
export type MoodExtremes = {
  best: ExtremeDay;
  worst: ExtremeDay | null;
  days: number;
};

function mostFrequentCauses(entries: readonly MoodEntry[]): Cause[] {
  const counts = CAUSES.map(
    (cause) => entries.filter(({ causes }) => causes.includes(cause)).length,
  );
  const most = Math.max(1, ...counts);
  return CAUSES.filter((_, i) => counts[i] === most);
}

/** Cross-multiplied, so that equal means compare as equal. */
function compareMeans(a: MoodTotal, b: MoodTotal): number {
  return a.sum * b.count - b.sum * a.count;
}

/** Ties go to more entries, then to the later day. */
function furthest(totals: MoodTotal[], direction: 1 | -1): MoodTotal {
  return totals.reduce((held, next) =>
    (direction * compareMeans(next, held) || next.count - held.count) >= 0
      ? next
      : held,
  );
}

export function moodExtremes(
  moods: ByDay<MoodEntry>,
  range: DayRange,
): MoodExtremes | null {
  const totals = moodTotals(moods, range);
  if (totals.length === 0) return null;
  const describe = ({ date, sum, count }: MoodTotal): ExtremeDay => ({
    date,
    index: positivityIndex(sum, count),
    causes: mostFrequentCauses(onDay(moods, date)),
  });
  const best = furthest(totals, 1);
  const worst = furthest(totals, -1);
  return {
    best: describe(best),
    worst: compareMeans(best, worst) === 0 ? null : describe(worst),
    days: totals.length,
  };
}
