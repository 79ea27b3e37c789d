import type { Column } from "./column";
import { chanceOf, type Effect } from "./evidence";
import { type Projection, withoutAll } from "./projection";
import { allowForUnevenDays, fitEffect } from "./regression";

type Candidate = { flags: Column; routine: Column[] };
type Link = Candidate & { effect: Effect };

export type LinkSearch = {
  view: Projection;
  moods: Column;
  candidates: Candidate[];
  /** A link is clear when chance gives its like no more often than this. */
  bar: number;
};

const MAX_LEADERS = 4;
const TWIN_CORRELATION = 0.85;
const TWIN_BAR = 0.05;

function measure(
  { view, moods }: LinkSearch,
  { flags, routine }: Candidate,
): Link {
  return {
    flags,
    routine,
    effect: fitEffect(withoutAll(view, routine), moods, flags),
  };
}

function confirm({ view, moods, bar }: LinkSearch, link: Link): Link | null {
  if (chanceOf(link.effect) > bar) return null;
  const effect = allowForUnevenDays(
    withoutAll(view, link.routine),
    moods,
    link.flags,
    link.effect,
  );
  return chanceOf(effect) <= bar ? { ...link, effect } : null;
}

function apartFrom(search: LinkSearch, others: Candidate[]): LinkSearch {
  return {
    ...search,
    view: withoutAll(
      search.view,
      others.map(({ flags }) => flags),
    ),
  };
}

function strength({ effect }: Link): number {
  return Math.abs(effect.size) / effect.error;
}

/** Twins come on so nearly the same days that the diary cannot choose. */
function areTwins(search: LinkSearch, leader: Link, other: Candidate): boolean {
  const { product } = search.view;
  const spread = Math.sqrt(
    product(leader.flags)(leader.flags) * product(other.flags)(other.flags),
  );
  return (
    Math.abs(product(leader.flags)(other.flags)) >= TWIN_CORRELATION * spread &&
    chanceOf(measure(apartFrom(search, [other]), leader).effect) > TWIN_BAR
  );
}

function apartFromRivals(
  search: LinkSearch,
  leaders: Link[],
  candidate: Candidate,
): LinkSearch {
  return apartFrom(
    search,
    leaders.filter((leader) => !areTwins(search, leader, candidate)),
  );
}

/** The strongest links, each found with the ones before it taken out. */
export function findLeaders(search: LinkSearch, room = MAX_LEADERS): Link[] {
  if (room === 0) return [];
  const ranked = search.candidates
    .map((candidate) => measure(search, candidate))
    .sort((a, b) => strength(b) - strength(a));
  for (const link of ranked) {
    if (confirm(search, link)) {
      return [link, ...findLeaders(apartFrom(search, [link]), room - 1)];
    }
  }
  return [];
}

/** The candidates still worth a second look once the leaders are known. */
export function shortlist(search: LinkSearch, leaders: Link[]): Candidate[] {
  return search.candidates.filter((candidate) => {
    const rest = apartFromRivals(search, leaders, candidate);
    return chanceOf(measure(rest, candidate).effect) <= search.bar;
  });
}

/** The links that are clear with every leader but their own twins taken out. */
export function linksBeside(search: LinkSearch, leaders: Link[]): Link[] {
  return search.candidates.flatMap((candidate) => {
    const rest = apartFromRivals(search, leaders, candidate);
    return confirm(rest, measure(rest, candidate)) ?? [];
  });
}
