import { type Day, type DayRange, shiftDay } from "../day/day";
import { type ByDay, onDay, within } from "../records/byDay";
import { sortedBy } from "../records/sortedBy";
import type { Category, DayActivity } from "./activitySchema";
import { isDone } from "./activityStatus";

const SUGGESTIONS = 8;

export function agendaOf(
  activities: ByDay<DayActivity>,
  day: Day,
): DayActivity[] {
  return sortedBy(onDay(activities, day), (activity) => activity.startTime);
}

export function doneOn(
  activities: ByDay<DayActivity>,
  day: Day,
): DayActivity[] {
  return agendaOf(activities, day).filter(isDone);
}

export function routineRange(today: Day): DayRange {
  return { from: shiftDay(today, -28), to: shiftDay(today, 7) };
}

/** The latest activity of each recent title, with those not yet planned on `day` first. */
export function routineActivities(
  activities: ByDay<DayActivity>,
  day: Day,
  today: Day,
  category?: Category,
): DayActivity[] {
  const latest = new Map<string, DayActivity>();
  for (const activity of within(activities, routineRange(today)).reverse()) {
    if (category && activity.category !== category) continue;
    if (!latest.has(activity.title)) latest.set(activity.title, activity);
  }
  const planned = new Set(onDay(activities, day).map(({ title }) => title));
  return sortedBy([...latest.values()], ({ title }) =>
    Number(planned.has(title)),
  ).slice(0, SUGGESTIONS);
}
