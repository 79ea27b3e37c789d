import { corrcoeff } from "jstat";

import { type Day, dayNumber, weekdayOf } from "../../day/day";
import { chanceOf, soberSize } from "./evidence";
import { fitSwings } from "./fitSwings";
import {
  type Column,
  createRegression,
  type Effect,
  type Regression,
  subtractShare,
} from "./regression";
import { countSwitches, routineOf } from "./routine";

type Candidate = { flags: Column; routine: Column[] };
type Leader = Candidate & { effect: Effect };

/** A single holiday or illness is one event, however many days it lasts. */
const MIN_SWITCHES = 4;
const MAX_LEADERS = 4;
const DAYS_TO_AFFORD_WEEKENDS = 45;
const TWIN_CORRELATION = 0.75;

/** The share of people with no link who may be shown one on a given day. */
function falseLinkBudget(loggedDays: number): number {
  return 0.014 * Math.min(1, 60 / loggedDays);
}

function effectIn(regression: Regression, candidate: Candidate): Effect {
  return regression.holding(candidate.routine).effectOf(candidate.flags);
}

/** The strongest links, each found with the ones before it held. */
function findLeaders(
  regression: Regression,
  candidates: Candidate[],
  bar: number,
  room = MAX_LEADERS,
): Leader[] {
  if (room === 0) return [];
  const [best] = candidates
    .map((candidate) => {
      const effect = effectIn(regression, candidate);
      return { ...candidate, effect, chance: chanceOf(effect) };
    })
    .sort((a, b) => a.chance - b.chance);
  if (!best || best.chance > bar) return [];
  const next = regression.holding([best.flags]);
  return [best, ...findLeaders(next, candidates, bar, room - 1)];
}

/** Twins come on so nearly the same days that the diary cannot choose. */
function isTwin(
  regression: Regression,
  leader: Leader,
  flags: Column,
): boolean {
  return (
    Math.abs(corrcoeff(leader.flags, flags)) >= TWIN_CORRELATION &&
    chanceOf(effectIn(regression.holding([flags]), leader)) > 0.05
  );
}

/** The size in mood steps of each factor that clearly goes with mood. */
export function sizeClearLinks(
  dates: Day[],
  moods: Column,
  factors: Column[],
): Map<Column, number> {
  const sizes = new Map<Column, number>();
  const times = dates.map(dayNumber);
  const weekdays = dates.map(weekdayOf);
  const weekends = weekdays.map((day) => Number(day === 0 || day === 6));
  const candidates = factors
    .filter((flags) => countSwitches(flags) >= MIN_SWITCHES)
    .map((flags) => ({
      flags,
      routine: routineOf(flags, { weekdays, weekends }),
    }));
  if (candidates.length === 0) return sizes;

  const bar = falseLinkBudget(dates.length) / candidates.length;
  const withSwingsOf = (values: Column): Regression =>
    createRegression(times, moods, fitSwings(times, values)).holding(
      dates.length >= DAYS_TO_AFFORD_WEEKENDS ? [weekends] : [],
    );
  const leaders = findLeaders(withSwingsOf(moods), candidates, bar);
  if (leaders.length === 0) return sizes;

  // A strong link hides the carry-over, so it is measured again without them.
  const regression = withSwingsOf(
    leaders.reduce(
      (rest, { effect, flags }) => subtractShare(rest, effect.size, flags),
      moods,
    ),
  );
  for (const candidate of candidates) {
    const others = leaders
      .filter((leader) => !isTwin(regression, leader, candidate.flags))
      .map((leader) => leader.flags);
    const effect = effectIn(regression.holding(others), candidate);
    if (chanceOf(effect) <= bar)
      sizes.set(candidate.flags, soberSize(effect, bar));
  }
  return sizes;
}
