import {
  CATEGORIES,
  type Category,
  type DayActivity,
} from "../activity/activitySchema";
import { endOf, isDone } from "../activity/activityStatus";
import { shiftDay } from "../day/day";
import type { Moment } from "../day/moment";
import { sumOf } from "../records/sumOf";

/** `due` counts what is done or has ended. `rate` is a percentage of that, so planning never lowers it. */
export type Completion = {
  done: number;
  due: number;
  toCome: number;
  minutes: number;
  rate: number | null;
};

export type CategoryCompletion = Completion & { category: Category };

export function completionOf(
  activities: readonly DayActivity[],
  now: Moment,
): Completion {
  const yesterday = shiftDay(now.day, -1);
  const done = activities.filter(isDone);
  // No activity lasts a day, so only the latest need the slow look at the clock.
  const toCome = activities.filter(
    (activity) =>
      !isDone(activity) &&
      activity.date >= yesterday &&
      (activity.date > now.day || endOf(activity) > now.at),
  ).length;
  const due = activities.length - toCome;
  return {
    done: done.length,
    due,
    toCome,
    minutes: sumOf(done, ({ durationMin }) => durationMin),
    rate: due === 0 ? null : Math.round((100 * done.length) / due),
  };
}

export function completionByCategory(
  activities: readonly DayActivity[],
  now: Moment,
): CategoryCompletion[] {
  return CATEGORIES.map((category) => ({
    category,
    ...completionOf(
      activities.filter((activity) => activity.category === category),
      now,
    ),
  }));
}

/** Most done, then most minutes done, then the order of the categories. */
export function topCategory(
  categories: readonly CategoryCompletion[],
): CategoryCompletion | undefined {
  return categories
    .filter(({ done }) => done > 0)
    .sort((a, b) => b.done - a.done || b.minutes - a.minutes)[0];
}

export function rateText({ rate }: Completion): string {
  return rate === null ? "—" : `${rate}%`;
}

export function countsText({ done, due, toCome }: Completion): string {
  const parts = [
    due > 0 && `${done} of ${due} done`,
    toCome > 0 && `${toCome} to come`,
  ];
  return parts.filter(Boolean).join(" · ") || "Nothing planned";
}
