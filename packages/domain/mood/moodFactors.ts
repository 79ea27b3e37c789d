import {
  CATEGORIES,
  type Category,
  type DayActivity,
} from "../activity/activitySchema";
import { isDone } from "../activity/activityStatus";
import type { DayRange } from "../day/day";
import { onDay } from "../records/byDay";
import type { Records } from "../records/records";
import { sortedBy } from "../records/sortedBy";
import { sumOf } from "../records/sumOf";
import { type FactorReading, weighFactors } from "./moodLinks";
import { CAUSES, type Cause, type MoodEntry } from "./moodSchema";
import { moodTotals } from "./moodSummary";
import { positivityIndex } from "./positivityIndex";

export type MoodFactor =
  | { kind: "cause"; name: Cause }
  | { kind: "category"; name: Category }
  | { kind: "plan"; name: "finished" };

export type FactorFigures = MoodFactor &
  FactorReading & { indexWith: number | null; indexWithout: number | null };

// The score is left out on purpose: logging a mood earns points.
const FACTORS = new Map(
  [
    ...CAUSES.map((name): MoodFactor => ({ kind: "cause", name })),
    ...CATEGORIES.map((name): MoodFactor => ({ kind: "category", name })),
    { kind: "plan", name: "finished" } as const,
  ].map((factor) => [`${factor.kind}:${factor.name}`, factor]),
);

function factorsOn(
  entries: readonly MoodEntry[],
  activities: readonly DayActivity[],
): string[] {
  const present = new Set<string>();
  const done = activities.filter(isDone);
  for (const { causes } of entries)
    for (const cause of causes) present.add(`cause:${cause}`);
  for (const { category } of done) present.add(`category:${category}`);
  if (done.length > 0 && done.length === activities.length)
    present.add("plan:finished");
  return [...present];
}

/** A link weighs days and its figures weigh entries, so one busy day can set them at odds. */
function withoutContradiction(figures: FactorFigures): FactorFigures {
  const shown = (figures.indexWith ?? 0) - (figures.indexWithout ?? 0);
  return isClearLink(figures) && shown * figures.difference <= 0
    ? { ...figures, verdict: "unclear" }
    : figures;
}

/** Every factor seen on a logged day: clear links first and largest first, then those with most days to compare. */
export function moodFactors(
  { moods, activities }: Pick<Records, "moods" | "activities">,
  range: DayRange,
): FactorFigures[] {
  const days = moodTotals(moods, range).map(({ date, sum, count }) => ({
    date,
    sum,
    count,
    mood: sum / count,
    factors: factorsOn(onDay(moods, date), onDay(activities, date)),
  }));
  const allSum = sumOf(days, (day) => day.sum);
  const allCount = sumOf(days, (day) => day.count);

  const figures = weighFactors(days).flatMap((reading): FactorFigures[] => {
    const factor = FACTORS.get(reading.factor);
    if (!factor) return [];
    const present = days.filter(({ factors }) =>
      factors.includes(reading.factor),
    );
    const sum = sumOf(present, (day) => day.sum);
    const count = sumOf(present, (day) => day.count);
    return [
      withoutContradiction({
        ...factor,
        ...reading,
        indexWith: positivityIndex(sum, count),
        indexWithout: positivityIndex(allSum - sum, allCount - count),
      }),
    ];
  });
  return [
    ...sortedBy(
      figures.filter(isClearLink),
      ({ difference }) => -Math.abs(difference),
    ),
    ...sortedBy(
      figures.filter((factor) => !isClearLink(factor)),
      ({ daysWith, daysWithout }) => -Math.min(daysWith, daysWithout),
    ),
  ];
}

export function isClearLink({ verdict }: FactorReading): boolean {
  return verdict === "clear";
}
