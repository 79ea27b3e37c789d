import { calendarJobOf } from "@daylark/domain/calendar/calendarJobs";
import { ALL_TIME } from "@daylark/domain/day/day";
import { monthRange } from "@daylark/domain/day/month";
import { within } from "@daylark/domain/records/byDay";
import { countOf } from "@daylark/domain/text/countOf";
import type { CalendarPort, HeadlessPorts } from "@daylark/platform";

import type { RecordStore } from "../db/recordStore";
import { runCalendarJob } from "./calendarSync";

const MAYBE_LEFT =
  "Some of Daylark's events could not be looked up, so they may still be in your calendar.";

async function removeEvents(
  calendar: CalendarPort,
  db: RecordStore,
  tell: (text: string) => void,
): Promise<void> {
  // One by one, so that a month that cannot be read does not hide the others' events.
  for (const month of db.monthsOf(["activities"]))
    await db
      .load([["activities", monthRange(month)]])
      .catch(() => tell(MAYBE_LEFT));

  const { activities, calendarJobs } = db.records();
  const waiting = new Set(calendarJobs.map(({ activityId }) => activityId));
  const placed = within(activities, ALL_TIME).filter(
    ({ id, calendarEventId }) => calendarEventId && !waiting.has(id),
  );
  let stuck = 0;
  for (const job of [
    ...calendarJobs,
    ...placed.map((activity) => calendarJobOf(activity, false)),
  ]) {
    await runCalendarJob(calendar, job).catch(() => {
      if (job.eventId) stuck += 1;
      else tell(MAYBE_LEFT);
    });
  }
  if (stuck > 0)
    tell(
      `${countOf(stuck, "calendar event")} could not be erased. Use your calendar app to delete what is left.`,
    );
}

/** Removes what Daylark has put outside its own storage, and reports whatever stays. */
export async function eraseTraces(
  { calendar, scheduler, container }: HeadlessPorts,
  db: RecordStore,
  tell: (text: string) => void,
): Promise<void> {
  await removeEvents(calendar, db, tell);
  await scheduler
    .cancelAll()
    .catch(() =>
      tell("Notifications could not be cancelled. Daylark will try again."),
    );
  await container
    .publishSnapshot(null)
    .catch(() =>
      tell(
        "The widget and the watch could not be cleared. Daylark will try again.",
      ),
    );
  await container
    .queuedTicks()
    .then((queue) => container.acknowledge(queue.map(({ key }) => key)))
    .catch(() =>
      tell(
        "Ticks waiting from the watch could not be cleared. Daylark will try again.",
      ),
    );
}
