import { inv, sum } from "jstat";
import { describe, expect, it } from "vitest";

import { dotProduct } from "./column";
import { createProjection } from "./projection";
import { fitEffect } from "./regression";
import { createSwingFilter, swingVarianceOf } from "./swings";

const times = [0, 1, 2, 4, 5, 9, 10, 11, 30, 31];
const moods = [3, 4.5, 2, 3, 5, 1, 2.5, 4, 3, 2];
const flags = [0, 1, 0, 0, 1, 0, 1, 1, 0, 0];
const other = [1, 1, 0, 0, 0, 1, 0, 1, 1, 0];
const swings = { lingering: 0.6, carryOver: 0.5, drift: 0.02 };

const covariance = (drift) =>
  times.map((a) =>
    times.map(
      (b) =>
        (a === b ? 1 : 0.6 * 0.5 ** Math.abs(a - b)) + drift * Math.min(a, b),
    ),
  );
const through = (matrix, left, right) =>
  sum(matrix.map((row, n) => left[n] * dotProduct(row, right)));

describe("the fast recursions against full matrices", () => {
  it("give the generalised least-squares slope and error", () => {
    const precision = inv(covariance(swings.drift));
    const columns = [flags, other, times.map(() => 1)];
    const spread = inv(
      columns.map((a) => columns.map((b) => through(precision, a, b))),
    );
    const pulls = columns.map((column) => through(precision, column, moods));
    const squares =
      through(precision, moods, moods) - through(spread, pulls, pulls);

    const { surprises } = createSwingFilter(times, swings);
    const view = createProjection(surprises, 9).without(other);
    expect(fitEffect(view, moods, flags)).toEqual({
      size: expect.closeTo(dotProduct(spread[0], pulls), 5),
      error: expect.closeTo(Math.sqrt((spread[0][0] * squares) / 7), 5),
      freedom: 7,
    });
  });

  it("give the variance of a weighted sum", () => {
    const weights = moods.map((mood) => mood - 3);
    expect(swingVarianceOf(times, weights, swings)).toBeCloseTo(
      through(covariance(0), weights, weights),
      9,
    );
  });
});
