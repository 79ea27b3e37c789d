import { canTickOn, isDone } from "../activity/activityStatus";
import type { Day } from "../day/day";
import { onDay } from "../records/byDay";
import type { Records } from "../records/records";
import { countOf } from "../text/countOf";
import { goalOn } from "./dailyGoal";
import { eventsFrom, POINT_RULES, scoreOn } from "./points";
import { reachedOn } from "./streak";

const PER_TICK = POINT_RULES.activity_done.points;

/** A new activity earns for being planned too, until that cap is used up. */
function newActivitiesFor(
  missing: number,
  records: Records,
  today: Day,
): number {
  const { points, cap } = POINT_RULES.activity_planned;
  const room =
    cap - eventsFrom(records.scoreEvents, "activity_planned", today).length;
  return Math.ceil(
    Math.max(
      missing / (PER_TICK + points),
      (missing - room * points) / PER_TICK,
    ),
  );
}

/** One kind line about where a day stands. */
export function encouragementFor(
  records: Records,
  day: Day,
  today: Day,
): string {
  const activities = onDay(records.activities, day);
  const done = activities.filter(isDone).length;
  const open = activities.length - done;
  const missing =
    goalOn(records, day, today) - scoreOn(records.scoreEvents, day);
  const ticks = Math.ceil(missing / PER_TICK);

  if (day > today) {
    return open > 0
      ? `${countOf(open, "activity")} lined up, worth ${open * PER_TICK} points.`
      : "An open day. What would make it a good one?";
  }
  if (missing <= 0 || reachedOn(records.goalLog, day)) {
    if (day < today) return "You made your goal on this day.";
    return open > 0
      ? "Today counts. The rest is a bonus."
      : "Today counts. Enjoy the rest of it.";
  }
  if (day < today) {
    if (open > 0 && canTickOn(day, today))
      return "Forgot a tick? It still counts for yesterday.";
    return done > 0
      ? `${countOf(done, "activity")} done. Every step counts.`
      : "A quiet day. Those count too.";
  }
  if (ticks <= open)
    return `${countOf(ticks, "more activity")} and you reach your goal.`;
  if (open > 0)
    return `Your plan is worth ${open * PER_TICK} more points. Take one step.`;
  if (done > 0)
    return `Plan complete. ${countOf(newActivitiesFor(missing, records, today), "more activity")} would reach your goal.`;
  return "One small plan is a good start.";
}
