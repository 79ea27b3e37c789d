import type { DayActivity } from "../activity/activitySchema";
import type { Day } from "../day/day";
import { shiftDay } from "../day/day";
import {
  type ChangeContext,
  type Records,
  withoutRecords,
  withRecord,
} from "../records/records";
import { meetsGoal } from "./dailyGoal";
import { eventsFrom, POINT_RULES } from "./points";
import type { Achievement, PointSource } from "./scoreSchema";
import { logAchievement, reachedOn, runAfter, runBefore } from "./streak";

const STREAK_LENGTHS = [3, 7, 30] as const;

function achieve(
  records: Records,
  type: Achievement["type"],
  date: Day,
  { newId }: ChangeContext,
): Records {
  const achievement = { id: newId(), type, date };
  return {
    ...withRecord(records, "achievements", achievement),
    goalLog: logAchievement(records.goalLog, achievement),
  };
}

export function checkGoal(
  records: Records,
  day: Day,
  context: ChangeContext,
): Records {
  const { goalLog } = records;
  if (reachedOn(goalLog, day) || !meetsGoal(records, day, context.now.day)) {
    return records;
  }
  let next = achieve(records, "goal_reached", day, context);
  // A late tick can join the run before its day to the run after it.
  const before = runBefore(goalLog, day);
  const after = runAfter(goalLog, day);
  for (const length of STREAK_LENGTHS) {
    if (Math.max(before, after) < length && before + 1 + after >= length) {
      next = achieve(
        next,
        `streak_${length}`,
        shiftDay(day, length - 1 - before),
        context,
      );
    }
  }
  return next;
}

/** Points belong to the day on which the user acts, unless `date` says otherwise. */
export function awardPoints(
  records: Records,
  source: PointSource,
  refId: string,
  context: ChangeContext,
  date: Day = context.now.day,
): Records {
  const { points, cap } = POINT_RULES[source];
  const next =
    eventsFrom(records.scoreEvents, source, date).length < cap
      ? withRecord(records, "scoreEvents", {
          id: context.newId(),
          date,
          source,
          points,
          refId,
        })
      : records;
  return checkGoal(next, date, context);
}

export function awardCompletion(
  records: Records,
  { id, date }: DayActivity,
  context: ChangeContext,
): Records {
  const next = records.goalLog.hasFirstActivity
    ? records
    : achieve(records, "first_activity", date, context);
  return awardPoints(next, "activity_done", id, context, date);
}

/** Removes all that a deleted record earned. Achievements stay. */
export function withdrawPoints(records: Records, id: string): Records {
  return Object.keys(records.scoreEvents).reduce(
    (next, day) =>
      withoutRecords(next, "scoreEvents", day, ({ refId }) => refId === id),
    records,
  );
}
