import { queueCalendarJob } from "../calendar/calendarJobs";
import { findById } from "../records/byDay";
import {
  type ChangeContext,
  type Records,
  withoutRecords,
  withRecord,
} from "../records/records";
import { awardCompletion, awardPoints, withdrawPoints } from "../score/awards";
import type { ActivityPlan, DayActivity } from "./activitySchema";
import { isDone, settled } from "./activityStatus";

export type ActivityEdit = {
  id: string;
  plan: ActivityPlan;
  inCalendar: boolean;
};

/** Creates the activity or, when its id exists, edits it; so saving twice saves once. */
export function putActivity(
  records: Records,
  { id, plan, inCalendar }: ActivityEdit,
  context: ChangeContext,
): Records {
  const before = findById(records.activities, id);
  const stamp = context.now.at.toISOString();
  const activity = settled(
    {
      id,
      status: "planned",
      completedAt: null,
      calendarEventId: null,
      notificationId: null,
      createdAt: stamp,
      ...before,
      ...plan,
      // A tick can land while a move is being saved, and its points are filed under this date.
      date: before && isDone(before) ? before.date : plan.date,
      updatedAt: stamp,
    },
    context.now.day,
  );
  const next = queueCalendarJob(
    withRecord(records, "activities", activity, before),
    activity,
    inCalendar,
  );
  return before ? next : awardPoints(next, "activity_planned", id, context);
}

/** Sets rather than toggles: a time marks the activity done, null opens it again. */
export function setCompletion(
  records: Records,
  activity: DayActivity,
  completedAt: string | null,
  context: ChangeContext,
): Records {
  if (isDone(activity) === (completedAt !== null)) return records;
  const changed = settled(
    {
      ...activity,
      status: completedAt ? "done" : "planned",
      completedAt,
      updatedAt: context.now.at.toISOString(),
    },
    context.now.day,
  );
  const next = withRecord(records, "activities", changed, activity);
  if (completedAt) return awardCompletion(next, activity, context);
  return withoutRecords(
    next,
    "scoreEvents",
    activity.date,
    ({ source, refId }) => source === "activity_done" && refId === activity.id,
  );
}

export function dropActivity(records: Records, activity: DayActivity): Records {
  const next = withoutRecords(
    records,
    "activities",
    activity.date,
    ({ id }) => id === activity.id,
  );
  return withdrawPoints(queueCalendarJob(next, activity, false), activity.id);
}
