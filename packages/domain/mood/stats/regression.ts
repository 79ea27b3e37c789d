import type { Column } from "./column";
import type { Effect } from "./evidence";
import { NOTHING_LEFT, type Projection } from "./projection";
import { LEAST_VARIANCE } from "./swings";

/** The least-squares slope of mood on a factor. */
export function fitEffect(
  view: Projection,
  moods: Column,
  flags: Column,
): Effect {
  const freedom = view.freedom - 1;
  const weight = view.product(flags)(flags);
  if (weight < NOTHING_LEFT || freedom < 1)
    return { size: 0, error: 1, freedom: 1 };
  const size = view.product(moods)(flags) / weight;
  const squares = view.product(moods)(moods) - size * size * weight;
  const variance = Math.max(LEAST_VARIANCE, squares / freedom);
  return { size, error: Math.sqrt(variance / weight), freedom };
}

/**
 * A rare factor's own days may swing more than the rest, or include one awful
 * day, so the sandwich error replaces the pooled one where it is larger.
 */
export function allowForUnevenDays(
  view: Projection,
  moods: Column,
  flags: Column,
  { size, error, freedom }: Effect,
): Effect {
  const restOfMoods = view.restOf(moods);
  const restOfFlags = view.restOf(flags);
  let squares = 0;
  for (let day = flags.length - 1; day >= 0; day--) {
    const flag = restOfFlags[day] ?? 0;
    const pull = flag * ((restOfMoods[day] ?? 0) - size * flag);
    squares += pull * pull;
  }
  const sandwich =
    Math.sqrt((squares * flags.length) / freedom) / view.product(flags)(flags);
  return { size, error: Math.max(error, sandwich), freedom };
}
