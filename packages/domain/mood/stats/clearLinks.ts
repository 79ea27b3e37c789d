import { type Day, dayNumber, weekdayOf } from "../../day/day";
import { type Column, countSwitches, subtractShare } from "./column";
import { chanceOf, soberSize } from "./evidence";
import { fitDriftingSwings } from "./fitSwings";
import {
  findLeaders,
  type LinkSearch,
  linksBeside,
  shortlist,
} from "./linkSearch";
import { createProjection } from "./projection";
import { fitEffect } from "./regression";
import { describeWeek, routineOf } from "./routine";
import { createSwingFilter } from "./swings";

/** A single holiday or illness is one event, however many days it lasts. */
const MIN_SWITCHES = 4;
const WEEKEND_MOOD_BAR = 0.01;

/**
 * The share of people with no link who may be shown one on a given day. Every
 * look is another chance of one, so little is spent in the first weeks, when a
 * real link can hardly show, or late on, when it shows anyway.
 */
function falseLinkBudget(loggedDays: number): number {
  return 0.012 * Math.min((loggedDays / 22) ** 3, 1, 60 / loggedDays);
}

/** The size in mood steps of each factor that clearly goes with mood. */
export function sizeClearLinks(
  dates: Day[],
  moods: Column,
  factors: Column[],
): Map<Column, number> {
  const week = describeWeek(dates.map(weekdayOf));
  const candidates = factors
    .filter((flags) => countSwitches(flags) >= MIN_SWITCHES)
    .map((flags) => ({ flags, routine: routineOf(flags, week) }));
  if (candidates.length === 0) return new Map();
  const bar = falseLinkBudget(dates.length) / candidates.length;
  const times = dates.map(dayNumber);

  function searchWithSwingsOf(values: Column): LinkSearch {
    const filter = createSwingFilter(times, fitDriftingSwings(times, values));
    const plain = createProjection(filter.surprises, times.length - 1);
    const weekendsDiffer =
      chanceOf(fitEffect(plain, moods, week.weekends)) <= WEEKEND_MOOD_BAR;
    const view = weekendsDiffer ? plain.without(week.weekends) : plain;
    return { view, moods, candidates, bar };
  }

  const search = searchWithSwingsOf(moods);
  const leaders = findLeaders(search);
  if (leaders.length === 0) return new Map();

  // Strong links hide the carry-over, so it is measured again without them
  // and each link must pass a second time.
  const unexplained = leaders.reduce(
    (rest, { effect, flags }) => subtractShare(rest, effect.size, flags),
    moods,
  );
  const links = linksBeside(
    {
      ...searchWithSwingsOf(unexplained),
      candidates: shortlist(search, leaders),
    },
    leaders,
  );
  return new Map(
    links.map(({ flags, effect }) => [flags, soberSize(effect, bar)]),
  );
}
