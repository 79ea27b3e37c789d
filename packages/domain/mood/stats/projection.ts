import { type Column, dotProduct, perColumn, subtractShare } from "./column";

/** A view of columns with some patterns taken out of them all. */
export type Projection = {
  restOf: (column: Column) => Column;
  /** The dot product of two columns' rests, found without building either. */
  product: (left: Column) => (right: Column) => number;
  without: (pattern: Column) => Projection;
  freedom: number;
};

/** Below this sum of squares, the patterns taken out explain a column fully. */
export const NOTHING_LEFT = 1e-6;

function takeOut(parent: Projection, pattern: Column): Projection {
  const overlap = parent.product(pattern);
  const weight = overlap(pattern);
  if (weight < NOTHING_LEFT) return parent;
  return remembering(
    (column) =>
      subtractShare(
        parent.restOf(column),
        overlap(column) / weight,
        parent.restOf(pattern),
      ),
    (left, right) =>
      parent.product(left)(right) - (overlap(left) * overlap(right)) / weight,
    parent.freedom - 1,
  );
}

function remembering(
  restOf: (column: Column) => Column,
  product: (left: Column, right: Column) => number,
  freedom: number,
): Projection {
  const projection: Projection = {
    restOf: perColumn(restOf),
    product: perColumn((left) => perColumn((right) => product(left, right))),
    without: perColumn((pattern) => takeOut(projection, pattern)),
    freedom,
  };
  return projection;
}

/** Starts from a linear `filter` that leaves `freedom` degrees of freedom. */
export function createProjection(
  filter: (column: Column) => Column,
  freedom: number,
): Projection {
  const restOf = perColumn(filter);
  return remembering(
    restOf,
    (left, right) => dotProduct(restOf(left), restOf(right)),
    freedom,
  );
}

export function withoutAll(
  projection: Projection,
  patterns: Column[],
): Projection {
  return patterns.reduce((view, pattern) => view.without(pattern), projection);
}
