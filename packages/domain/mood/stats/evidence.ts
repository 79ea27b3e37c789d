import { normal, studentt } from "jstat";

/** A size in mood steps, its standard error and their degrees of freedom. */
export type Effect = { size: number; error: number; freedom: number };

/** Index points between one face and the next. */
export const POINTS_A_STEP = 25;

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
