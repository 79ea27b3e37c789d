import { mean, sum, sumsqrd } from "jstat";

import { type DayRange, dayNumber } from "../day/day";
import { positivityIndex } from "./positivityIndex";
import { chanceOf } from "./stats/evidence";
import { fitSwings } from "./stats/fitSwings";
import {
  createSwingFilter,
  LEAST_VARIANCE,
  swingVarianceOf,
} from "./stats/swings";

/** A logged day's entries: how many, and what their values add up to. */
export type MoodTotal = { date: string; sum: number; count: number };

type Period = {
  days: Set<MoodTotal>;
  entries: number;
  average: number;
  index: number | null;
};

/** Logged days needed in each period. */
export const MIN_DAYS_TO_COMPARE = 3;

const FALSE_CHANGE_BUDGET = 0.06;

function periodOf(days: MoodTotal[], { from, to }: DayRange): Period {
  const inside = days.filter(({ date }) => date >= from && date <= to);
  const total = sum(inside.map((day) => day.sum));
  const entries = sum(inside.map((day) => day.count));
  return {
    days: new Set(inside),
    entries,
    average: total / entries,
    index: positivityIndex(total, entries),
  };
}

function moodOf(day: MoodTotal): number {
  return day.sum / day.count;
}

function weightIn(period: Period, day: MoodTotal): number {
  return period.days.has(day) ? day.count / period.entries : 0;
}

/** The standard error that this person's swings give the gap between two periods. */
function ordinaryGap(days: MoodTotal[], now: Period, then: Period): number {
  const times = days.map((day) => dayNumber(day.date));
  // The change in question must not count as one of the ordinary swings.
  const shift =
    mean(Array.from(now.days, moodOf)) - mean(Array.from(then.days, moodOf));
  const moods = days.map(
    (day) => moodOf(day) - (now.days.has(day) ? shift : 0),
  );
  const swings = fitSwings(times, moods);
  const squares = sumsqrd(createSwingFilter(times, swings).surprises(moods));
  const variance = Math.max(LEAST_VARIANCE, squares / (days.length - 2));
  const weights = days.map((day) => weightIn(now, day) - weightIn(then, day));
  return Math.sqrt(variance * swingVarianceOf(times, weights, swings));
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
  if (Math.min(now.days.size, then.days.size) < MIN_DAYS_TO_COMPARE)
    return "tooFew";
  if (now.index === then.index) return "same";

  const size = now.average - then.average;
  const error = ordinaryGap(logged, now, then);
  const chance = chanceOf({ size, error, freedom: logged.length - 2 });
  if (chance > FALSE_CHANGE_BUDGET) return "same";
  return size > 0 ? "up" : "down";
}
