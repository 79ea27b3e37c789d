import assert from "node:assert/strict";

import type { ByDay } from "@daylark/domain/records/byDay";
import type { Records } from "@daylark/domain/records/records";

import type { Facts } from "./model";

function tableOf<T extends { date: string }, Row>(
  byDay: ByDay<T>,
  entryOf: (record: T) => [key: string, row: Row] | undefined,
): Record<string, Row & { date: string }> {
  const table: Record<string, Row & { date: string }> = {};
  for (const [date, list] of Object.entries(byDay)) {
    for (const record of list) {
      assert.equal(record.date, date);
      const entry = entryOf(record);
      if (!entry) continue;
      assert(!(entry[0] in table), `${entry[0]} is there twice`);
      table[entry[0]] = { ...entry[1], date };
    }
  }
  return table;
}

/** The app's records in the model's terms. */
export function factsOf(records: Records): Facts {
  const { favorites, calendarJobs, goalLog, settings, deviceMarks } = records;
  return {
    activities: tableOf(records.activities, (activity) => [
      activity.id,
      {
        title: activity.title,
        note: activity.note,
        startTime: activity.startTime,
        durationMin: activity.durationMin,
        reminderOffsetMin: activity.reminderOffsetMin,
        category: activity.category,
        done: activity.status === "done",
        inCalendar:
          calendarJobs.find((job) => job.activityId === activity.id)?.wanted ??
          activity.calendarEventId !== null,
      },
    ]),
    moods: tableOf(records.moods, ({ id, value, causes, note, time }) => [
      id,
      { value, causes, note, time },
    ]),
    scoreEvents: tableOf(records.scoreEvents, ({ source, refId, points }) => [
      `${source} ${favorites.find(({ id }) => id === refId)?.contentId ?? refId}`,
      { source, points },
    ]),
    achievements: tableOf(records.achievements, ({ type, date }) =>
      type.startsWith("streak")
        ? undefined
        : [type === "goal_reached" ? date : "first", {}],
    ),
    dailyContent: tableOf(records.dailyContent, ({ date, openedAt }) =>
      openedAt ? [date, {}] : undefined,
    ),
    favorites: favorites.map(({ contentId }) => contentId),
    settings,
    goalsUntil: Object.fromEntries(
      goalLog.earlierGoals.map(({ before, goal }) => [before, goal]),
    ),
    watchTicks: deviceMarks.appliedTicks,
  };
}
