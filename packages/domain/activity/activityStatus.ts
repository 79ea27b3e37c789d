import { type Day, shiftDay } from "../day/day";
import { instantOf } from "../day/moment";
import type { Records } from "../records/records";
import { reminderId } from "../reminder/notificationIds";
import type { DayActivity } from "./activitySchema";

export function isDone(activity: DayActivity): boolean {
  return activity.status === "done";
}

export function canTickOn(date: Day, today: Day): boolean {
  return date === today || date === shiftDay(today, -1);
}

export function endOf({ date, startTime, durationMin }: DayActivity): Date {
  return instantOf(date, startTime, durationMin);
}

function statusOn(activity: DayActivity, today: Day): DayActivity["status"] {
  if (isDone(activity)) return "done";
  return activity.date < today ? "skipped" : "planned";
}

/** Sets the two fields that follow from the others and from today's date. */
export function settled(activity: DayActivity, today: Day): DayActivity {
  const status = statusOn(activity, today);
  const reminds = status === "planned" && activity.reminderOffsetMin !== null;
  return {
    ...activity,
    status,
    notificationId: reminds ? reminderId(activity) : null,
  };
}

export function settleActivities(records: Records, today: Day): Records {
  const changed: Record<Day, DayActivity[]> = {};
  for (const [day, list] of Object.entries(records.activities)) {
    if (
      list.some((activity) => activity.status !== statusOn(activity, today))
    ) {
      changed[day] = list.map((activity) => settled(activity, today));
    }
  }
  if (Object.keys(changed).length === 0) return records;
  return { ...records, activities: { ...records.activities, ...changed } };
}
