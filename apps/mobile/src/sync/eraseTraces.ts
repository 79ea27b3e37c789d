import { calendarJobOf } from "@daylark/domain/calendar/calendarJobs";
import { ALL_TIME } from "@daylark/domain/day/day";
import { within } from "@daylark/domain/records/byDay";
import { countOf } from "@daylark/domain/text/countOf";
import type { CalendarPort, HeadlessPorts } from "@daylark/platform";

import type { RecordStore } from "../db/recordStore";
import { runCalendarJob } from "./calendarSync";

async function countStuckEvents(
  calendar: CalendarPort,
  db: RecordStore,
): Promise<number> {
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
    });
  }
  return stuck;
}

/** Removes what Daylark has put outside its own storage, and reports whatever stays. */
export async function eraseTraces(
  { calendar, scheduler, container }: HeadlessPorts,
  db: RecordStore,
  tell: (text: string) => void,
): Promise<void> {
  await db
    .load([["activities", ALL_TIME]])
    .catch(() =>
      tell(
        "Older activities could not be read, so their events may still be in your calendar.",
      ),
    );
  const stuck = await countStuckEvents(calendar, db);
  if (stuck > 0)
    tell(
      `${countOf(stuck, "calendar event")} could not be erased. Use your calendar app to delete what is left.`,
    );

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
