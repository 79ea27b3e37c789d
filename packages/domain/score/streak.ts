import { type Day, shiftDay } from "../day/day";
import { monthOf } from "../day/month";
import type { Achievement, GoalLog } from "./scoreSchema";

function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

function bitsOf(log: GoalLog, day: Day): number {
  return log.reached[monthOf(day)] ?? 0;
}

export function reachedOn(log: GoalLog, day: Day): boolean {
  return ((bitsOf(log, day) >> (dayOfMonth(day) - 1)) & 1) === 1;
}

export function logAchievement(
  log: GoalLog,
  { type, date }: Achievement,
): GoalLog {
  if (type === "first_activity") return { ...log, hasFirstActivity: true };
  if (type !== "goal_reached") return log;
  const bits = bitsOf(log, date) | (1 << (dayOfMonth(date) - 1));
  return { ...log, reached: { ...log.reached, [monthOf(date)]: bits } };
}

/** Goal days in a row just before `day`, counted a month at a step. */
export function runBefore(log: GoalLog, day: Day): number {
  let run = 0;
  for (;;) {
    const last = shiftDay(day, -run - 1);
    const inMonth = Math.clz32(~(bitsOf(log, last) << (32 - dayOfMonth(last))));
    run += inMonth;
    if (inMonth < dayOfMonth(last)) return run;
  }
}

export function runAfter(log: GoalLog, day: Day): number {
  let run = 0;
  while (reachedOn(log, shiftDay(day, run + 1))) run += 1;
  return run;
}

/** Counts back from today, or from yesterday while today's goal is still open. */
export function streakOn(log: GoalLog, today: Day): number {
  return runBefore(log, today) + Number(reachedOn(log, today));
}
