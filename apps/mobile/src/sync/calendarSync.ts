import type { DayActivity } from "@daylark/domain/activity/activitySchema";
import { endOf } from "@daylark/domain/activity/activityStatus";
import type { CalendarJob } from "@daylark/domain/calendar/calendarJobSchema";
import {
  finishCalendarJob,
  markJobExplained,
} from "@daylark/domain/calendar/calendarJobs";
import { shiftDay } from "@daylark/domain/day/day";
import { instantOf } from "@daylark/domain/day/moment";
import { findById } from "@daylark/domain/records/byDay";
import type { CalendarEntry, CalendarPort } from "@daylark/platform";

import type { Need } from "../db/recordStore";
import { CALENDAR_OBSTACLES, chosenCalendar } from "./calendarChoices";
import { unchanged, type Workbench } from "./workbench";

const NO_ACCESS = new Error(CALENDAR_OBSTACLES.access);
const NO_CALENDAR = new Error(CALENDAR_OBSTACLES.none);

function entryOf(activity: DayActivity): CalendarEntry {
  const { id, title, note, date, startTime } = activity;
  return {
    activityId: id,
    title,
    notes: note,
    start: instantOf(date, startTime),
    end: endOf(activity),
  };
}

/** The job's event, even if the app was killed between creating it and storing its id. */
async function eventOf(
  calendar: CalendarPort,
  job: CalendarJob,
): Promise<string | null> {
  if (job.eventId && !job.afresh) return job.eventId;
  for (const date of job.dates) {
    const found = await calendar.find(
      job.activityId,
      new Date(shiftDay(date, -1)),
      new Date(shiftDay(date, 3)),
    );
    if (found) return found;
  }
  return null;
}

/** Makes the calendar match `activity`, or hold no event without one. Returns the event's id. */
export async function runCalendarJob(
  calendar: CalendarPort,
  job: CalendarJob,
  activity?: DayActivity,
  calendarId?: string | null,
): Promise<string | null> {
  if ((await calendar.permission()) !== "granted") throw NO_ACCESS;
  if (job.afresh && job.eventId)
    await calendar.remove(job.eventId, job.activityId);
  const eventId = await eventOf(calendar, job);
  if (!activity) {
    if (eventId) await calendar.remove(eventId, job.activityId);
    return null;
  }
  if (eventId)
    return (await calendar.update(eventId, entryOf(activity))) === "updated"
      ? eventId
      : null;

  const target = chosenCalendar(await calendar.writableCalendars(), calendarId);
  if (!target) throw NO_CALENDAR;
  return calendar.create(target.id, entryOf(activity));
}

function explanation(job: CalendarJob, error: unknown): string {
  const what = job.wanted
    ? "Your activity is saved, but your calendar is not up to date."
    : "An event could not be removed from your calendar.";
  const why =
    [NO_ACCESS, NO_CALENDAR].find((known) => known === error)?.message ??
    CALENDAR_OBSTACLES.failure;
  return `${what} ${why} Daylark will try again.`;
}

export async function syncCalendar(
  calendar: CalendarPort,
  bench: Workbench,
  tell: (text: string) => void,
): Promise<void> {
  const dates = bench.records().calendarJobs.flatMap((job) => job.dates);
  if (dates.length === 0) return;
  await bench.change(
    unchanged,
    dates.map((date): Need => ["activities", { from: date, to: date }]),
  );
  const { calendarJobs, activities, settings } = bench.records();
  // Only a stored job may run, or a kill would leave an event that nothing knows of.
  if (!(await bench.save())) return;

  for (const job of calendarJobs) {
    const activity = job.wanted
      ? findById(activities, job.activityId)
      : undefined;
    try {
      const eventId = await runCalendarJob(
        calendar,
        job,
        activity,
        settings.calendarId,
      );
      await bench.change((records) => finishCalendarJob(records, job, eventId));
    } catch (error) {
      if (job.explained) continue;
      if (job.wanted || job.eventId) tell(explanation(job, error));
      await bench.change((records) => markJobExplained(records, job));
    }
  }
}
