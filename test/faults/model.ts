// The rules, stated a second time. This file takes only types from the app.
import type { ActivityEdit } from "@daylark/domain/activity/activityChanges";
import type { ActivityPlan } from "@daylark/domain/activity/activitySchema";
import type { Feeling } from "@daylark/domain/mood/moodSchema";
import type { Preferences } from "@daylark/domain/settings/settingsSchema";

type Table<Row = unknown> = Record<string, Row & { date: string }>;

/** What the user would say that the app holds. */
export type Facts = {
  activities: Table<ActivityPlan & { done: boolean; inCalendar: boolean }>;
  moods: Table<Feeling>;
  /** By source and what earned it. */
  scoreEvents: Table<{ source: string; points: number }>;
  /** Days whose goal was reached, and the first completion. */
  achievements: Table;
  /** Days whose content was opened. */
  dailyContent: Table;
  favorites: string[];
  settings: Preferences;
  /** The goal that held until each day on which it was changed. */
  goalsUntil: Record<string, number>;
  watchTicks: string[];
};

export type Deed = (facts: Facts, today: string) => Facts;

export const NO_FACTS: Facts = {
  activities: {},
  moods: {},
  scoreEvents: {},
  achievements: {},
  dailyContent: {},
  favorites: [],
  settings: {
    dailyGoal: 50,
    morningTime: "07:30",
    morningEnabled: true,
    defaultReminderMin: 15,
    calendarId: null,
    onboarded: false,
  },
  goalsUntil: {},
  watchTicks: [],
};

const POINTS_AND_CAP = {
  activity_done: [10, Number.POSITIVE_INFINITY],
  activity_planned: [2, 5],
  mood_logged: [3, 3],
  content_opened: [2, 1],
  favorite_saved: [1, 5],
} as const;

export const TABLES = [
  "activities",
  "moods",
  "scoreEvents",
  "achievements",
  "dailyContent",
] as const;
type TableName = (typeof TABLES)[number];

function put<Name extends TableName>(
  facts: Facts,
  name: Name,
  key: string,
  row: Facts[Name][string],
): Facts {
  return { ...facts, [name]: { ...facts[name], [key]: row } };
}

function drop(facts: Facts, name: TableName, key: string): Facts {
  const { [key]: _gone, ...rest } = facts[name];
  return { ...facts, [name]: rest };
}

export function scoreOf(facts: Facts, day: string): number {
  return Object.values(facts.scoreEvents)
    .filter(({ date }) => date === day)
    .reduce((sum, { points }) => sum + points, 0);
}

function goalUntil(facts: Facts, ends: (day: string) => boolean): number {
  const [end = ""] = Object.keys(facts.goalsUntil).filter(ends).sort();
  return facts.goalsUntil[end] ?? facts.settings.dailyGoal;
}

function judge(facts: Facts, date: string, today: string): Facts {
  const goal = goalUntil(facts, (end) => date < today && date < end);
  return scoreOf(facts, date) >= goal
    ? put(facts, "achievements", date, { date })
    : facts;
}

function earn(
  facts: Facts,
  source: keyof typeof POINTS_AND_CAP,
  ref: string,
  today: string,
  date = today,
): Facts {
  const [points, cap] = POINTS_AND_CAP[source];
  const earned = Object.values(facts.scoreEvents).filter(
    (event) => event.date === date && event.source === source,
  );
  const next =
    earned.length < cap
      ? put(facts, "scoreEvents", `${source} ${ref}`, { date, source, points })
      : facts;
  return judge(next, date, today);
}

export function planned({ id, plan, inCalendar }: ActivityEdit): Deed {
  return (facts, today) => {
    const old = facts.activities[id];
    const next = put(facts, "activities", id, {
      ...plan,
      date: old?.done ? old.date : plan.date,
      done: old?.done ?? false,
      inCalendar,
    });
    return old ? next : earn(next, "activity_planned", id, today);
  };
}

/** However late it comes, as from the watch. */
export function completed(id: string): Deed {
  return (facts, today) => {
    const activity = facts.activities[id];
    if (!activity || activity.done) return facts;
    const first = facts.achievements.first ?? { date: activity.date };
    const done = put(facts, "activities", id, { ...activity, done: true });
    const next = put(done, "achievements", "first", first);
    return earn(next, "activity_done", id, today, activity.date);
  };
}

export function ticked(id: string, done: boolean): Deed {
  return (facts, today) => {
    const activity = facts.activities[id];
    if (!activity || ![today, dayAfter(today, -1)].includes(activity.date))
      return facts;
    if (done) return completed(id)(facts, today);
    const next = put(facts, "activities", id, { ...activity, done });
    return drop(next, "scoreEvents", `activity_done ${id}`);
  };
}

export function deleted(name: "activities" | "moods", id: string): Deed {
  return (facts) =>
    Object.keys(POINTS_AND_CAP).reduce(
      (next, source) => drop(next, "scoreEvents", `${source} ${id}`),
      drop(facts, name, id),
    );
}

export function felt(id: string, feeling: Feeling): Deed {
  return (facts, today) => {
    const next = put(facts, "moods", id, feeling);
    return facts.moods[id] ? next : earn(next, "mood_logged", id, today);
  };
}

export function openedContent(facts: Facts, today: string): Facts {
  if (facts.dailyContent[today]) return facts;
  const next = put(facts, "dailyContent", today, { date: today });
  return earn(next, "content_opened", today, today);
}

export function hearted(id: string, isOn: boolean): Deed {
  return (facts, today) => {
    if (facts.favorites.includes(id) === isOn) return facts;
    const others = facts.favorites.filter((other) => other !== id);
    const next = { ...facts, favorites: isOn ? [...others, id] : others };
    return isOn
      ? earn(next, "favorite_saved", id, today)
      : drop(next, "scoreEvents", `favorite_saved ${id}`);
  };
}

export function adjusted(changes: Partial<Preferences>): Deed {
  return (facts, today) => {
    const { onboarded, dailyGoal } = facts.settings;
    const next = { ...facts, settings: { ...facts.settings, ...changes } };
    if (!onboarded || next.settings.dailyGoal === dailyGoal) return next;
    const goalsUntil = Object.fromEntries([
      ...Object.entries(facts.goalsUntil).filter(([end]) => end < today),
      [today, goalUntil(facts, (end) => end >= today)],
    ]);
    return judge({ ...next, goalsUntil }, today, today);
  };
}

export function dayAfter(day: string, count: number): string {
  const date = new Date(day);
  date.setUTCDate(date.getUTCDate() + count);
  return date.toISOString().slice(0, 10);
}
