import { sum } from "jstat";

import type { Column } from "./regression";

// Chi-squared values that a factor without a routine passes about 1 time in 50.
const WEEKEND_BAR = 5.4;
const WEEKDAY_BAR = 14;
const TURNING_POINT_BAR = 10.5;

export function countSwitches(flags: Column): number {
  return flags.filter((flag, day) => day > 0 && flag !== flags[day - 1]).length;
}

/** How common the factor is in each day's group, and how unevenly. */
function sharesBy(
  groups: number[],
  flags: Column,
): { shares: Column; unevenness: number } {
  const sizes = [0, 0, 0, 0, 0, 0, 0];
  const counts = [...sizes];
  groups.forEach((group, day) => {
    sizes[group] = (sizes[group] ?? 0) + 1;
    counts[group] = (counts[group] ?? 0) + (flags[day] ?? 0);
  });
  const overall = sum(counts) / flags.length;
  const shares = counts.map((count, group) => count / (sizes[group] || 1));
  const squares = shares.map(
    (share, group) => (sizes[group] ?? 0) * (share - overall) ** 2,
  );
  return {
    shares: groups.map((group) => shares[group] ?? 0),
    unevenness: sum(squares) / (overall * (1 - overall)),
  };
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

/**
 * The calendar patterns that a factor follows. Mood may follow them too, so
 * they are held when that factor is tested, and cost other factors nothing.
 */
export function routineOf(
  flags: Column,
  { weekdays, weekends }: { weekdays: Column; weekends: Column },
): Column[] {
  const byWeekday = sharesBy(weekdays, flags);
  const byWeekend = sharesBy(weekends, flags);
  return [
    ...(byWeekend.unevenness > WEEKEND_BAR ? [weekends] : []),
    ...(byWeekday.unevenness > WEEKDAY_BAR ? [byWeekday.shares] : []),
    ...turningPoint(flags),
  ];
}
