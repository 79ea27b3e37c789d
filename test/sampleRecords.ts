import type {
  ActivityPlan,
  DayActivity,
} from "@daylark/domain/activity/activitySchema";
import type { Day } from "@daylark/domain/day/day";
import type { Feeling, MoodEntry } from "@daylark/domain/mood/moodSchema";

/** The most bytes that a note can take: 500 Thai letters under 15 tone marks each, 24 KB. */
export const LONGEST_NOTE = `ก${"\u0e49".repeat(15)}`.repeat(500);

export function planOn(date: Day): ActivityPlan {
  return {
    title: "Run",
    note: "",
    date,
    startTime: "18:00",
    durationMin: 30,
    reminderOffsetMin: null,
    category: "Sport",
  };
}

export function activityOn(
  date: Day,
  id: string,
  more: Partial<DayActivity> = {},
): DayActivity {
  return {
    ...planOn(date),
    id,
    status: "planned",
    completedAt: null,
    calendarEventId: null,
    notificationId: null,
    createdAt: `${date}T08:00:00.000Z`,
    updatedAt: `${date}T08:00:00.000Z`,
    ...more,
  };
}

export function feelingOn(date: Day): Feeling {
  return { value: 4, causes: [], note: "", date, time: "08:00" };
}

export function moodOn(date: Day, id: string): MoodEntry {
  return { ...feelingOn(date), id, recordedAt: `${date}T08:00:00.000Z` };
}
