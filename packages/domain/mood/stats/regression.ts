import { createSwingFilter, LEAST_VARIANCE, type Swings } from "./swings";

/** One number for each logged day. */
export type Column = number[];

/** A size in mood steps, its standard error and their degrees of freedom. */
export type Effect = { size: number; error: number; freedom: number };

export type Regression = {
  /** The same regression, comparing only days that are alike in `columns`. */
  holding: (columns: Column[]) => Regression;
  effectOf: (column: Column) => Effect;
};

const NOTHING_LEFT = 1e-6;
const NO_EFFECT: Effect = { size: 0, error: 1, freedom: 1 };

// jStat's dot copies both vectors first, which is slow without a JIT.
function dot(left: Column, right: Column): number {
  let total = 0;
  for (let day = left.length - 1; day >= 0; day--) {
    total += (left[day] ?? 0) * (right[day] ?? 0);
  }
  return total;
}

export function subtractShare(from: Column, share: number, of: Column): Column {
  return from.map((value, day) => value - share * (of[day] ?? 0));
}

function slope(moods: Column, column: Column, freedom: number): Effect {
  const weight = dot(column, column);
  if (weight < NOTHING_LEFT || freedom < 1) return NO_EFFECT;
  const size = dot(column, moods) / weight;
  let squares = 0;
  let tellingSquares = 0;
  for (let day = column.length - 1; day >= 0; day--) {
    const value = column[day] ?? 0;
    const miss = (moods[day] ?? 0) - size * value;
    squares += miss * miss;
    tellingSquares += miss * miss * value * value;
  }
  // A rare factor's own days may swing more than the rest, or hold one awful
  // day, so the larger of the pooled and the sandwich variance counts.
  const sandwich = (tellingSquares / weight) * column.length;
  const variance =
    Math.max(squares, sandwich, LEAST_VARIANCE * freedom) / freedom;
  return { size, error: Math.sqrt(variance / weight), freedom };
}

function regressionOn(
  moods: Column,
  clean: (column: Column) => Column,
  freedom: number,
): Regression {
  const cleaned = new Map<Column, Column>();

  function rest(column: Column): Column {
    const result = cleaned.get(column) ?? clean(column);
    cleaned.set(column, result);
    return result;
  }

  function holding([first, ...others]: Column[]): Regression {
    if (!first) return regression;
    const held = rest(first);
    const weight = dot(held, held);
    if (weight < NOTHING_LEFT) return holding(others);
    const withoutHeld = (column: Column): Column =>
      subtractShare(rest(column), dot(rest(column), held) / weight, held);
    return regressionOn(moods, withoutHeld, freedom - 1).holding(others);
  }

  const regression: Regression = {
    holding,
    effectOf: (column) => slope(rest(moods), rest(column), freedom - 1),
  };
  return regression;
}

/** Generalised least squares of the moods, with `swings` as the noise. */
export function createRegression(
  times: number[],
  moods: Column,
  swings: Swings,
): Regression {
  const { surprises } = createSwingFilter(times, swings);
  return regressionOn(moods, surprises, moods.length - 1);
}
