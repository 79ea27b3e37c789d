import type { DayActivity } from "../activity/activitySchema";
import { type Day, onwardFrom } from "../day/day";
import { findById, within } from "../records/byDay";
import { type Records, withRecord } from "../records/records";
import type { CalendarJob } from "./calendarJobSchema";

function jobFor(
  { calendarJobs }: Records,
  id: string,
): CalendarJob | undefined {
  return calendarJobs.find(({ activityId }) => activityId === id);
}

function withJob(
  records: Records,
  id: string,
  job: CalendarJob | null,
): Records {
  const others = records.calendarJobs.filter(
    ({ activityId }) => activityId !== id,
  );
  return { ...records, calendarJobs: job ? [...others, job] : others };
}

export function isInCalendar(records: Records, activity: DayActivity): boolean {
  return (
    jobFor(records, activity.id)?.wanted ?? activity.calendarEventId !== null
  );
}

export function calendarJobOf(
  { id, date, calendarEventId }: DayActivity,
  wanted: boolean,
  earlierDates: readonly Day[] = [],
): CalendarJob {
  const dates = [...new Set([...earlierDates, date])];
  return {
    activityId: id,
    eventId: calendarEventId,
    wanted,
    dates,
    explained: false,
  };
}

export function queueCalendarJob(
  records: Records,
  activity: DayActivity,
  wanted: boolean,
): Records {
  const waiting = jobFor(records, activity.id);
  if (!wanted && !waiting && activity.calendarEventId === null) return records;
  const job = calendarJobOf(activity, wanted, waiting?.dates);
  const afresh = waiting?.afresh || (wanted && waiting?.wanted === false);
  return withJob(records, activity.id, afresh ? { ...job, afresh } : job);
}

/** Notes the event that `job` left. A newer job for the same activity stays, and learns of it. */
export function finishCalendarJob(
  records: Records,
  job: CalendarJob,
  eventId: string | null,
): Records {
  const latest = jobFor(records, job.activityId);
  const next = withJob(
    records,
    job.activityId,
    latest && latest !== job ? { ...latest, eventId } : null,
  );
  const activity = findById(records.activities, job.activityId);
  if (!activity || activity.calendarEventId === eventId) return next;
  return withRecord(
    next,
    "activities",
    { ...activity, calendarEventId: eventId },
    activity,
  );
}

export function markJobExplained(records: Records, job: CalendarJob): Records {
  if (jobFor(records, job.activityId) !== job) return records;
  return withJob(records, job.activityId, { ...job, explained: true });
}

/** Activities follow the wall clock but events are instants, so travel moves the coming ones. */
export function followTimeZone(
  records: Records,
  timeZone: string,
  today: Day,
): Records {
  if (records.deviceMarks.timeZone === timeZone) return records;
  const deviceMarks = { ...records.deviceMarks, timeZone };
  if (records.deviceMarks.timeZone === null) return { ...records, deviceMarks };
  const marked: Records = {
    ...records,
    deviceMarks: { ...deviceMarks, travelledOn: today },
  };
  return within(records.activities, onwardFrom(today))
    .filter((activity) => isInCalendar(records, activity))
    .reduce((next, activity) => queueCalendarJob(next, activity, true), marked);
}
