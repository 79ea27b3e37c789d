import { type Day, shiftDay } from "../day/day";
import type { Records } from "../records/records";
import { scoreOn } from "./points";
import type { GoalLog } from "./scoreSchema";

type Goals = Pick<Records, "settings" | "goalLog">;

/** An earlier day keeps the goal it had. */
export function goalOn(
  { settings, goalLog }: Goals,
  day: Day,
  today: Day,
): number {
  const earlier =
    day < today
      ? goalLog.earlierGoals.find(({ before }) => day < before)
      : undefined;
  return earlier?.goal ?? settings.dailyGoal;
}

export function meetsGoal(records: Records, day: Day, today: Day): boolean {
  return scoreOn(records.scoreEvents, day) >= goalOn(records, day, today);
}

/** Pins the goals of all days before today, so that today's can change. */
export function withGoalRetired(goals: Goals, today: Day): GoalLog {
  const older = goals.goalLog.earlierGoals.filter(
    ({ before }) => before < today,
  );
  const goal = goalOn(goals, shiftDay(today, -1), today);
  return {
    ...goals.goalLog,
    earlierGoals: [...older, { before: today, goal }],
  };
}
