import { doneOn } from "../activity/activityLists";
import type { DayActivity } from "../activity/activitySchema";
import type { Day, DayRange } from "../day/day";
import { filledDays, onDay } from "../records/byDay";
import type { Records } from "../records/records";
import { scoreOn } from "../score/points";
import type { Achievement } from "../score/scoreSchema";

export type DiaryDay = {
  date: Day;
  points: number;
  done: DayActivity[];
  achievements: readonly Achievement[];
};

/** The days with a completed activity or an achievement, latest first. */
export function diaryDays(records: Records, range: DayRange): DiaryDay[] {
  const days = new Set([
    ...filledDays(records.activities, range),
    ...filledDays(records.achievements, range),
  ]);
  return [...days]
    .sort()
    .reverse()
    .map((date) => ({
      date,
      points: scoreOn(records.scoreEvents, date),
      done: doneOn(records.activities, date),
      achievements: onDay(records.achievements, date),
    }))
    .filter(({ done, achievements }) => done.length + achievements.length > 0);
}
