import { dayActivitySchema } from "@daylark/domain/activity/activitySchema";
import { calendarJobSchema } from "@daylark/domain/calendar/calendarJobSchema";
import {
  dailyContentSchema,
  favoriteSchema,
} from "@daylark/domain/content/contentSchema";
import type { Day } from "@daylark/domain/day/day";
import { moodEntrySchema } from "@daylark/domain/mood/moodSchema";
import { fileByDay } from "@daylark/domain/records/byDay";
import { deviceMarksSchema } from "@daylark/domain/records/deviceMarks";
import {
  type DatedName,
  NO_RECORDS,
  type Records,
} from "@daylark/domain/records/records";
import {
  achievementSchema,
  goalLogSchema,
  scoreEventSchema,
} from "@daylark/domain/score/scoreSchema";
import { preferencesSchema } from "@daylark/domain/settings/settingsSchema";
import { z } from "zod";

export type CollectionName = keyof Records;

const DATED_SCHEMAS: Record<DatedName, z.ZodType> = {
  activities: z.compile(dayActivitySchema),
  moods: z.compile(moodEntrySchema),
  scoreEvents: z.compile(scoreEventSchema),
  achievements: z.compile(achievementSchema),
  dailyContent: z.compile(dailyContentSchema),
};

export const SCHEMAS: Record<CollectionName, z.ZodType> = {
  ...DATED_SCHEMAS,
  settings: preferencesSchema,
  favorites: z.compile(favoriteSchema),
  goalLog: goalLogSchema,
  calendarJobs: calendarJobSchema,
  deviceMarks: deviceMarksSchema,
};

export const COLLECTIONS = Object.keys(SCHEMAS) as CollectionName[];
export const DATED = Object.keys(DATED_SCHEMAS) as DatedName[];

export function isDated(name: string): name is DatedName {
  return name in DATED_SCHEMAS;
}

/** A collection without dates as a list. A single row, such as the settings, is a list of one. */
export function rowsOf(
  records: Records,
  name: Exclude<CollectionName, DatedName>,
): readonly unknown[] {
  return [records[name]].flat();
}

/** Takes in stored rows. A day that is already in memory is newer, and stays. */
export function withRows(
  records: Records,
  name: CollectionName,
  rows: readonly unknown[],
): Records {
  if (isDated(name)) {
    return {
      ...records,
      [name]: { ...fileByDay(rows as { date: Day }[]), ...records[name] },
    };
  }
  const empty = NO_RECORDS[name];
  return {
    ...records,
    [name]: Array.isArray(empty) ? rows : (rows[0] ?? empty),
  };
}
