import { isDone } from "@daylark/domain/activity/activityStatus";
import { onDay } from "@daylark/domain/records/byDay";
import type { Records } from "@daylark/domain/records/records";
import { targetOf } from "@daylark/domain/reminder/notificationIds";
import {
  type PlannedNotification,
  planNotifications,
  type Surroundings,
} from "@daylark/domain/reminder/notificationPlan";
import type { Clock, Scheduler } from "@daylark/platform";

export type ReminderHealth =
  "on" | "denied" | "undetermined" | "late" | "failing";

function isOpenReminder(records: Records, id: string): boolean {
  const target = targetOf(id);
  return (
    target.kind === "reminder" &&
    onDay(records.activities, target.date).some(
      (activity) => activity.id === target.activityId && !isDone(activity),
    )
  );
}

function isSame(
  a: PlannedNotification,
  b: PlannedNotification | undefined,
): boolean {
  return (
    a.title === b?.title &&
    a.body === b.body &&
    a.fireAt.getTime() === b.fireAt.getTime()
  );
}

/** Returns the one routine that brings the scheduler into line with the records. It never rejects. */
export function createNotificationSync(
  scheduler: Scheduler,
  clock: Clock,
): (records: Records, surroundings: Surroundings) => Promise<ReminderHealth> {
  // Starts empty, so a launch schedules everything afresh: Android still lists alarms lost to a force-stop.
  const sent = new Map<string, PlannedNotification>();
  let sentOnTime = true;

  async function reconcile(
    records: Records,
    surroundings: Surroundings,
  ): Promise<ReminderHealth> {
    const [permission, pending, delivered, onTime] = await Promise.all([
      scheduler.permission(),
      scheduler.pendingIds(),
      scheduler.deliveredIds(),
      scheduler.firesOnTime(),
    ]);
    const plan = planNotifications(records, surroundings);
    const wanted = new Map(plan.map((item) => [item.id, item]));
    const calls: Promise<void>[] = [];

    for (const id of pending) {
      const [last, next] = [sent.get(id), wanted.get(id)];
      // An inexact Android alarm is still on its way after its time.
      const isOnItsWay =
        last &&
        last.fireAt <= surroundings.now.at &&
        isOpenReminder(records, id);
      // Without permission nothing would replace it, and it would fire once permission is back.
      const isOutdated = last && next && !isSame(next, last);
      if (next ? isOutdated : !isOnItsWay) calls.push(scheduler.cancel(id));
    }
    for (const id of delivered) {
      if (targetOf(id).kind === "reminder" && !isOpenReminder(records, id))
        calls.push(scheduler.dismiss(id));
    }
    // Cancelling comes first, to stay under the limit on pending notifications.
    const cleared = await Promise.allSettled(calls);
    if (permission !== "granted") return permission;

    // Android makes an alarm exact or inexact when it is scheduled.
    if (onTime !== sentOnTime) for (const id of wanted.keys()) sent.delete(id);
    sentOnTime = onTime;

    const due = plan.filter(
      (item) => !pending.includes(item.id) || !isSame(item, sent.get(item.id)),
    );
    const scheduled = await Promise.allSettled(
      due.map(async (item) => {
        sent.delete(item.id);
        await scheduler.schedule(
          item.id,
          item.fireAt,
          item.title,
          item.body,
          item.kind,
        );
        // If its time passed meanwhile, the call did nothing, and an older one may be pending.
        if (item.fireAt > clock.now()) sent.set(item.id, item);
      }),
    );
    if ([...cleared, ...scheduled].some(({ status }) => status === "rejected"))
      return "failing";
    return onTime ? "on" : "late";
  }

  return (records, surroundings) =>
    reconcile(records, surroundings).catch(() => "failing");
}
