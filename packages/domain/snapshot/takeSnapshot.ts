import { agendaOf } from "../activity/activityLists";
import { isDone } from "../activity/activityStatus";
import { contentOn, DAYS_AHEAD } from "../content/dailyPicks";
import { type Day, daysIn, shiftDay } from "../day/day";
import { timeLabel } from "../day/dayLabels";
import type { Records } from "../records/records";
import type { Surroundings } from "../reminder/notificationPlan";
import { POINT_RULES, scoreOn } from "../score/points";
import type { SnapshotDay, WidgetSnapshot } from "./snapshotSchema";

function snapshotDay(
  records: Records,
  date: Day,
  { catalogue, uses24Hour }: Surroundings,
): SnapshotDay {
  return {
    date,
    points: scoreOn(records.scoreEvents, date),
    goal: records.settings.dailyGoal,
    quoteText:
      contentOn(records.dailyContent, date, catalogue).quote?.text ?? "",
    activities: agendaOf(records.activities, date)
      .filter((activity) => !isDone(activity))
      .map(({ id, title, startTime }) => ({
        id,
        title,
        time: startTime,
        timeLabel: timeLabel(startTime, uses24Hour),
      })),
  };
}

export function takeSnapshot(
  records: Records,
  surroundings: Surroundings,
): WidgetSnapshot {
  const { day } = surroundings.now;
  const today = snapshotDay(records, day, surroundings);
  const {
    activities: [next],
    ...figures
  } = today;
  const coming = daysIn({
    from: shiftDay(day, 1),
    to: shiftDay(day, DAYS_AHEAD),
  });
  return {
    ...figures,
    nextActivityId: next?.id ?? null,
    nextActivityTitle: next?.title ?? null,
    nextActivityTime: next?.time ?? null,
    pointsPerActivity: POINT_RULES.activity_done.points,
    days: [
      today,
      ...coming.map((date) => snapshotDay(records, date, surroundings)),
    ],
  };
}
