import { normal, studentt } from "jstat";

import type { Effect } from "./regression";

/** How often chance alone gives an effect this large, up or down. */
export function chanceOf({ size, error, freedom }: Effect): number {
  return 2 * studentt.sf(Math.abs(size) / error, freedom);
}

/**
 * An effect that only just passed `bar` was probably helped over it by luck.
 * This takes off the average help, which vanishes as the evidence grows.
 */
export function soberSize(
  { size, error, freedom }: Effect,
  bar: number,
): number {
  const margin = Math.abs(size) / error - studentt.inv(1 - bar / 2, freedom);
  const help = normal.pdf(margin, 0, 1) / normal.cdf(margin, 0, 1);
  return size - Math.sign(size) * help * error;
}
