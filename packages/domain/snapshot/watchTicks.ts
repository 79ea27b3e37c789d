import { setCompletion } from "../activity/activityChanges";
import { type Day, daysAround } from "../day/day";
import { findById } from "../records/byDay";
import type { ChangeContext, Records } from "../records/records";
import type { WatchTick } from "./snapshotSchema";

/** A tick from before a flight west can belong to a day that has not begun here. */
function latestDayOf(
  doneAt: string,
  { deviceMarks: { travelledOn = "" } }: Records,
  { now }: ChangeContext,
): Day {
  const { from, to } = daysAround(doneAt);
  return from <= travelledOn && to > now.day ? to : now.day;
}

/** Applies each tick of the whole queue once, however often the queue is read. */
export function applyWatchTicks(
  records: Records,
  queue: readonly WatchTick[],
  context: ChangeContext,
): Records {
  const { deviceMarks } = records;
  const fresh = queue.filter(
    ({ actionId }) => !deviceMarks.appliedTicks.includes(actionId),
  );
  if (fresh.length === 0) return records;
  let next: Records = {
    ...records,
    deviceMarks: {
      ...deviceMarks,
      appliedTicks: rememberedIds(deviceMarks.appliedTicks, queue),
    },
  };
  for (const { activityId, doneAt } of fresh) {
    const activity = findById(next.activities, activityId);
    // The watch may not have heard that the activity was moved to a later day.
    if (activity && activity.date <= latestDayOf(doneAt, records, context))
      next = setCompletion(next, activity, doneAt, context);
  }
  return next;
}

// A few ids outlive their place in the queue, in case the watch delivers a tick twice.
const REMEMBERED = 50;

function rememberedIds(
  applied: readonly string[],
  queue: readonly WatchTick[],
): string[] {
  return [
    ...new Set([
      ...applied.slice(-REMEMBERED),
      ...queue.map(({ actionId }) => actionId),
    ]),
  ];
}
