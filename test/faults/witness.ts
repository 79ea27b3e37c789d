import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";

import { completed, type Deed, type Facts, NO_FACTS, TABLES } from "./model";

type SentTick = {
  actionId: string;
  activityId: string;
  /** The day under which the watch showed the activity. */
  date: string;
  clockWentBack?: boolean;
};

type IsLoaded = (name: (typeof TABLES)[number], day: string) => boolean;

/** Follows the app with the model, and remembers the states that a relaunch may show. */
export type Witness = {
  facts(): Facts;
  ticks: SentTick[];
  /** Activities whose event the user removed in the calendar app. Daylark may or may not have noticed. */
  unlinked: Set<string>;
  /** The app has confirmed an action. */
  confirm(deed: Deed): void;
  /** What the app shows must follow from the confirmed actions and the watch's ticks. */
  see(shown: Facts, today: string, isLoaded: IsLoaded): void;
  markSaved(): void;
  /** What a kill left must be a state that was shown, no older than the last save. */
  recover(stored: Facts): void;
  forgetAll(): void;
};

/** Every chain of states through `deeds` in order, with the ticks arriving together at any point. */
function* chains(
  chain: Facts[],
  facts: Facts,
  deeds: Deed[],
  ticks: SentTick[],
  today: string,
): Generator<{ chain: Facts[]; end: Facts }> {
  const [deed, ...later] = deeds;
  const longer = [...chain, facts];
  if (deed) yield* chains(longer, deed(facts, today), later, ticks, today);
  if (ticks.length > 0)
    for (const next of afterTicks(facts, ticks, today))
      yield* chains(longer, next, deeds, [], today);
  else if (!deed) yield { chain, end: facts };
}

/** A tick may count or not if its activity has moved since, or the clock was set back to before its day. */
function afterTicks(start: Facts, ticks: SentTick[], today: string): Facts[] {
  return ticks.reduce(
    (states, { actionId, activityId, date, clockWentBack }) =>
      states.flatMap((facts) => {
        const heard = { ...facts, watchTicks: [...facts.watchTicks, actionId] };
        const done = completed(activityId)(heard, today);
        const mustCount =
          facts.activities[activityId]?.date === date &&
          !(clockWentBack && date > today);
        return done === heard || mustCount ? [done] : [heard, done];
      }),
    [start],
  );
}

export function createWitness(): Witness {
  const ticks: SentTick[] = [];
  const unlinked = new Set<string>();
  let current = NO_FACTS;
  let sinceSave: Facts[] = [];
  let confirmed: Deed[] = [];

  function comparable(facts: Facts, isLoaded: IsLoaded = () => true): unknown {
    const tables = TABLES.map((name) => {
      const rows = Object.entries(facts[name])
        .filter(([, row]) => isLoaded(name, row.date))
        .map(([id, row]) => [
          id,
          unlinked.has(id) ? { ...row, inCalendar: undefined } : row,
        ]);
      return [name, Object.fromEntries(rows)];
    });
    return { ...facts, ...Object.fromEntries(tables) };
  }

  function restartFrom(facts: Facts): void {
    current = facts;
    sinceSave = [];
    confirmed = [];
  }

  return {
    ticks,
    unlinked,
    facts: () => current,
    confirm: (deed) => void confirmed.push(deed),
    see(shown, today, isLoaded) {
      const arrived = shown.watchTicks
        .filter((id) => !current.watchTicks.includes(id))
        .flatMap((id) => ticks.find((tick) => tick.actionId === id) ?? []);
      const possible = [...chains([], current, confirmed, arrived, today)];
      const actual = comparable(shown);
      const fitting = possible.filter(({ end }) =>
        isDeepStrictEqual(actual, comparable(end, isLoaded)),
      );
      current = (fitting[0] ?? possible[0])?.end ?? current;
      if (fitting.length === 0)
        assert.deepEqual(actual, comparable(current, isLoaded));
      sinceSave.push(...fitting.flatMap(({ chain }) => chain));
      confirmed = [];
    },
    markSaved: () => restartFrom(current),
    recover(stored) {
      const actual = comparable(stored);
      const match = [current, ...sinceSave].find((facts) =>
        isDeepStrictEqual(actual, comparable(facts)),
      );
      if (!match) assert.deepEqual(actual, comparable(current));
      restartFrom(match ?? current);
    },
    forgetAll: () => restartFrom(NO_FACTS),
  };
}
