import { type Day, type DayRange, daysIn } from "../day/day";
import type { Moment } from "../day/moment";
import { within } from "../records/byDay";
import type { Records } from "../records/records";
import { sumOf } from "../records/sumOf";
import { goalOn } from "../score/dailyGoal";
import { scoreOn } from "../score/points";
import { reachedOn } from "../score/streak";
import {
  type CategoryCompletion,
  type Completion,
  completionByCategory,
  completionOf,
} from "./completion";

export type DayScore = {
  date: Day;
  points: number;
  goal: number;
  reached: boolean;
};

export type PeriodReport = {
  scores: DayScore[];
  points: number;
  goalDays: number;
  completion: Completion;
  categories: CategoryCompletion[];
};

export function periodReport(
  records: Records,
  range: DayRange,
  now: Moment,
): PeriodReport {
  const activities = within(records.activities, range);
  const scores = daysIn(range).map((date) => ({
    date,
    points: scoreOn(records.scoreEvents, date),
    goal: goalOn(records, date, now.day),
    reached: reachedOn(records.goalLog, date),
  }));
  return {
    scores,
    points: sumOf(scores, ({ points }) => points),
    goalDays: scores.filter(({ reached }) => reached).length,
    completion: completionOf(activities, now),
    categories: completionByCategory(activities, now),
  };
}
