import type { DayActivity } from "../activity/activitySchema";
import type { CalendarJob } from "../calendar/calendarJobSchema";
import type { DailyContent, Favorite } from "../content/contentSchema";
import type { Day } from "../day/day";
import type { Moment } from "../day/moment";
import type { MoodEntry } from "../mood/moodSchema";
import type { Achievement, GoalLog, ScoreEvent } from "../score/scoreSchema";
import { FIRST_SETTINGS, type Preferences } from "../settings/settingsSchema";
import { type ByDay, onDay } from "./byDay";
import type { DeviceMarks } from "./deviceMarks";

export type DatedRecord = {
  activities: DayActivity;
  moods: MoodEntry;
  scoreEvents: ScoreEvent;
  achievements: Achievement;
  dailyContent: DailyContent;
};
export type DatedName = keyof DatedRecord;
type DatedRecords = { [Name in DatedName]: ByDay<DatedRecord[Name]> };

/** The user's data, immutable: a rule returns new records that share every untouched day. */
export type Records = DatedRecords & {
  settings: Preferences;
  favorites: readonly Favorite[];
  goalLog: GoalLog;
  calendarJobs: readonly CalendarJob[];
  deviceMarks: DeviceMarks;
};

export type ChangeContext = { now: Moment; newId: () => string };

export const NO_RECORDS: Records = {
  activities: {},
  moods: {},
  scoreEvents: {},
  achievements: {},
  dailyContent: {},
  settings: FIRST_SETTINGS,
  favorites: [],
  goalLog: { reached: {}, earlierGoals: [], hasFirstActivity: false },
  calendarJobs: [],
  deviceMarks: { timeZone: null, appliedTicks: [] },
};

/** Adds a record, or puts it in the place of the one it `replaces`. */
export function withRecord<Name extends DatedName>(
  records: Records,
  name: Name,
  record: DatedRecord[Name],
  replaces?: DatedRecord[Name],
): Records {
  if (replaces && replaces.date !== record.date) {
    return withRecord(
      withoutRecords(
        records,
        name,
        replaces.date,
        (other) => other === replaces,
      ),
      name,
      record,
    );
  }
  const byDay = (records as DatedRecords)[name];
  const list = onDay(byDay, record.date);
  const next = replaces
    ? list.map((other) => (other === replaces ? record : other))
    : [...list, record];
  return { ...records, [name]: { ...byDay, [record.date]: next } };
}

export function withoutRecords<Name extends DatedName>(
  records: Records,
  name: Name,
  day: Day,
  matches: (record: DatedRecord[Name]) => boolean,
): Records {
  const byDay = (records as DatedRecords)[name];
  const list = onDay(byDay, day);
  if (!list.some(matches)) return records;
  return {
    ...records,
    [name]: { ...byDay, [day]: list.filter((record) => !matches(record)) },
  };
}
