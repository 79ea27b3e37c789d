import { sum } from "jstat";

import { type Column, countSwitches } from "./column";

export type Week = { weekdays: Column; weekends: Column; sizes: number[] };

// Chi-squared values that a factor without a routine seldom reaches.
const WEEKEND_BAR = 5.4;
const WEEKDAY_BAR = 14;
const TURNING_POINT_BAR = 12;

function countByWeekday(weekdays: Column): number[] {
  const counts = [0, 0, 0, 0, 0, 0, 0];
  for (const weekday of weekdays) counts[weekday] = (counts[weekday] ?? 0) + 1;
  return counts;
}

function isWeekend(weekday: number): boolean {
  return weekday === 0 || weekday === 6;
}

function splitAtWeekend(counts: number[]): number[] {
  const weekend = sum(counts.filter((_, weekday) => isWeekend(weekday)));
  return [weekend, sum(counts) - weekend];
}

function unevenness(counts: number[], sizes: number[]): number {
  const share = sum(counts) / sum(sizes);
  const squares = sizes.map(
    (size, group) => ((counts[group] ?? 0) - share * size) ** 2 / (size || 1),
  );
  return sum(squares) / (share * (1 - share));
}

/** How common the factor is on each day's weekday, if that varies. */
function weeklyPattern(
  flags: Column,
  { weekdays, weekends, sizes }: Week,
): Column[] {
  const counts = countByWeekday(weekdays.filter((_, day) => flags[day]));
  if (unevenness(counts, sizes) > WEEKDAY_BAR) {
    return [weekdays.map((day) => (counts[day] ?? 0) / (sizes[day] ?? 1))];
  }
  const split = unevenness(splitAtWeekend(counts), splitAtWeekend(sizes));
  return split > WEEKEND_BAR ? [weekends] : [];
}

/** The days after the factor became much more or less common, if it did. */
function turningPoint(flags: Column): Column[] {
  const count = flags.length;
  const share = sum(flags) / count;
  let surplus = 0;
  let explained = 0;
  let turn = 0;
  for (let day = 1; day < count; day++) {
    surplus += (flags[day - 1] ?? 0) - share;
    const squares = (surplus * surplus * count) / (day * (count - day));
    if (squares > explained) {
      explained = squares;
      turn = day;
    }
  }
  const left = count * share * (1 - share) - explained;
  // Runs make lopsided halves by chance, so they raise the bar.
  const clumping = Math.max(1, (4 * left) / countSwitches(flags) - 1);
  return explained * count > TURNING_POINT_BAR * left * clumping
    ? [flags.map((_, day) => Number(day >= turn))]
    : [];
}

export function describeWeek(weekdays: Column): Week {
  return {
    weekdays,
    weekends: weekdays.map((weekday) => Number(isWeekend(weekday))),
    sizes: countByWeekday(weekdays),
  };
}

/**
 * The calendar patterns that a factor follows. Mood may follow them too, so
 * they are taken out when that factor is tested, at no cost to the others.
 */
export function routineOf(flags: Column, week: Week): Column[] {
  return [...weeklyPattern(flags, week), ...turningPoint(flags)];
}
