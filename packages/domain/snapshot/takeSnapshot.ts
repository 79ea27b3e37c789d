import { agendaOf } from "../activity/activityLists";
import { isDone } from "../activity/activityStatus";
import { contentOn, DAYS_AHEAD } from "../content/dailyPicks";
import { type Day, daysIn, shiftDay } from "../day/day";
import { timeLabel } from "../day/dayLabels";
import type { Records } from "../records/records";
import type { Surroundings } from "../reminder/notificationPlan";
import { POINT_RULES, scoreOn } from "../score/points";
import type { SnapshotDay, WidgetSnapshot } from "./snapshotSchema";

// The watch receives the snapshot as one message, whose size is limited.
const MAX_ACTIVITIES_A_DAY = 50;

function snapshotDay(
  records: Records,
  date: Day,
  { catalogue, uses24Hour }: Surroundings,
): SnapshotDay {
  const { quote } = contentOn(records.dailyContent, date, catalogue);
  const agenda = agendaOf(records.activities, date);
  return {
    date,
    points: scoreOn(records.scoreEvents, date),
    goal: records.settings.dailyGoal,
    quoteText: quote?.text ?? "",
    quoteAuthor: quote?.author ?? null,
    idleText: agenda.length > 0 ? "All done for today" : "Nothing planned yet",
    activities: agenda
      .filter((activity) => !isDone(activity))
      .slice(0, MAX_ACTIVITIES_A_DAY)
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
  const [next] = today.activities;
  const coming = daysIn({
    from: shiftDay(day, 1),
    to: shiftDay(day, DAYS_AHEAD),
  });
  return {
    date: day,
    points: today.points,
    goal: today.goal,
    quoteText: today.quoteText,
    nextActivityId: next?.id ?? null,
    nextActivityTitle: next?.title ?? null,
    nextActivityTime: next?.time ?? null,
    pointsPerActivity: POINT_RULES.activity_done.points,
    days: [
      today,
      ...coming.map((date) => snapshotDay(records, date, surroundings)),
    ],
    appliedTicks: records.deviceMarks.appliedTicks,
  };
}
