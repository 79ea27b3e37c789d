import { type Day, type DayRange, lastDays, shiftDay } from "../day/day";
import { type ByDay, within } from "../records/byDay";
import { judgeMoodChange } from "./moodChange";
import { type MoodGroup, moodByDayPart, moodByWeekday } from "./moodGroups";
import type { MoodEntry } from "./moodSchema";
import { type MoodSummary, moodTotals, summariseMoods } from "./moodSummary";
import { type DayIndex, indexByDay } from "./moodTrend";

const YEAR = 365;
export const PERIODS = [7, 30, 90, YEAR];

export type PositivityReport = {
  range: DayRange;
  summary: MoodSummary;
  before: MoodSummary;
  change: ReturnType<typeof judgeMoodChange>;
  trend: DayIndex[];
  weekdays: MoodGroup[];
  dayParts: MoodGroup[];
};

/** Links rest on the last year, whatever the period. */
export function linkRange(today: Day): DayRange {
  return lastDays(YEAR, today);
}

/** The days of mood that a report reads: both periods, and a year to know the ordinary swings. */
export function reportReach(period: number, today: Day): DayRange {
  return lastDays(Math.max(YEAR, 2 * period), today);
}

export function positivityReport(
  moods: ByDay<MoodEntry>,
  period: number,
  today: Day,
  firstWeekday: number,
): PositivityReport {
  const range = lastDays(period, today);
  const earlier = lastDays(period, shiftDay(range.from, -1));
  const entries = within(moods, range);
  return {
    range,
    summary: summariseMoods(entries),
    before: summariseMoods(within(moods, earlier)),
    change: judgeMoodChange(
      moodTotals(moods, reportReach(period, today)),
      range,
      earlier,
    ),
    trend: indexByDay(moods, range, 7),
    weekdays: moodByWeekday(entries, firstWeekday),
    dayParts: moodByDayPart(entries),
  };
}
