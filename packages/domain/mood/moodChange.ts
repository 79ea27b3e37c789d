import { sum, sumsqrd } from "jstat";

import { type DayRange, dayNumber } from "../day/day";
import { positivityIndex } from "./positivityIndex";
import { type Column, dotProduct, subtractShare } from "./stats/column";
import { chanceOf, type Effect, POINTS_A_STEP } from "./stats/evidence";
import { fitSteadySwings } from "./stats/fitSwings";
import {
  createSwingFilter,
  LEAST_VARIANCE,
  swingVarianceOf,
} from "./stats/swings";

/** A logged day's entries: how many, and what their values add up to. */
export type MoodTotal = { date: string; sum: number; count: number };

type Period = { flags: Column; logged: number; index: number };

/** Logged days needed in each period. */
export const MIN_DAYS_TO_COMPARE = 3;

const FALSE_CHANGE_BUDGET = 0.05;

function periodOf(days: MoodTotal[], { from, to }: DayRange): Period | null {
  const flags = days.map(({ date }) => Number(date >= from && date <= to));
  const inside = days.filter((_, day) => flags[day]);
  const index = positivityIndex(
    sum(inside.map((day) => day.sum)),
    sum(inside.map((day) => day.count)),
  );
  return index === null || inside.length < MIN_DAYS_TO_COMPARE
    ? null
    : { flags, logged: inside.length, index };
}

/** Each day counts once here, so one day of many entries is not a change. */
function gapInDayMeans(days: MoodTotal[], now: Period, then: Period): Effect {
  const times = days.map((day) => dayNumber(day.date));
  const moods = days.map((day) => day.sum / day.count);
  const weights = subtractShare(
    now.flags.map((flag) => flag / now.logged),
    1 / then.logged,
    then.flags,
  );
  const size = dotProduct(weights, moods);

  // The change in question must not count as one of the ordinary swings.
  const ordinary = subtractShare(moods, size, now.flags);
  const swings = fitSteadySwings(times, ordinary);
  const squares = sumsqrd(createSwingFilter(times, swings).surprises(ordinary));
  const freedom = days.length - 2;
  const variance =
    Math.max(LEAST_VARIANCE, squares / freedom) *
    swingVarianceOf(times, weights, swings);
  return { size, error: Math.sqrt(variance), freedom };
}

/**
 * Whether the index moved between two periods by more than this person's
 * ordinary swings, which are measured on all of `days`, in date order.
 */
export function judgeMoodChange(
  days: MoodTotal[],
  period: DayRange,
  before: DayRange,
): "up" | "down" | "same" | "tooFew" {
  const logged = days.filter((day) => day.count > 0);
  const now = periodOf(logged, period);
  const then = periodOf(logged, before);
  if (!now || !then) return "tooFew";

  const shown = now.index - then.index;
  if (shown === 0) return "same";
  const gap = gapInDayMeans(logged, now, then);
  const indexesAgree = shown / (POINTS_A_STEP * gap.size) >= 0.5;
  if (!indexesAgree || chanceOf(gap) > FALSE_CHANGE_BUDGET) return "same";
  return shown > 0 ? "up" : "down";
}
