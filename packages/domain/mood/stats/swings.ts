/**
 * How a person's mood moves by itself. A day's swing has variance 1: the share
 * `lingering` fades by `carryOver` a day and the rest is gone by tomorrow.
 * Beneath it the usual level wanders, with variance `drift` a day.
 */
export type Swings = { lingering: number; carryOver: number; drift: number };

export type SwingFilter = {
  /** What earlier days did not foretell of each value, on a common scale. */
  surprises: (values: number[]) => number[];
  /** The log of the product of the scales that were divided out. */
  logSpread: number;
};

const UNKNOWN_LEVEL = 1e7;

/** The variance that rounding to a face gives the mean of two entries. */
export const LEAST_VARIANCE = 1 / 24;

/** A Kalman filter over day numbers, so a gap fades what came before it. */
export function createSwingFilter(
  times: number[],
  { lingering, carryOver, drift }: Swings,
): SwingFilter {
  let swingVariance = lingering;
  let levelVariance = UNKNOWN_LEVEL;
  let covariance = 0;
  let logSpread = 0;
  let previous = times[0] ?? 0;

  const steps = times.map((time) => {
    const gap = Math.abs(time - previous);
    const fade = carryOver ** gap;
    previous = time;
    swingVariance = lingering + fade * fade * (swingVariance - lingering);
    levelVariance += drift * gap;
    covariance *= fade;
    const ofSwing = swingVariance + covariance;
    const ofLevel = levelVariance + covariance;
    const variance = ofSwing + ofLevel + 1 - lingering;
    const swingGain = ofSwing / variance;
    const levelGain = ofLevel / variance;
    const spread = Math.sqrt(variance);
    swingVariance -= swingGain * ofSwing;
    levelVariance -= levelGain * ofLevel;
    covariance -= swingGain * ofLevel;
    logSpread += Math.log(spread);
    return { fade, swingGain, levelGain, spread };
  });

  function surprises(values: number[]): number[] {
    let swing = 0;
    let level = values[0] ?? 0;
    return steps.map((step, day) => {
      const carried = swing * step.fade;
      const surprise = (values[day] ?? 0) - level - carried;
      swing = carried + step.swingGain * surprise;
      level += step.levelGain * surprise;
      return surprise / step.spread;
    });
  }

  return { surprises, logSpread };
}

/** The variance that swings, drift aside, give a weighted sum of days. */
export function swingVarianceOf(
  times: number[],
  weights: number[],
  { lingering, carryOver }: Swings,
): number {
  let variance = 0;
  let carried = 0;
  times.forEach((time, day) => {
    const weight = weights[day] ?? 0;
    carried *= carryOver ** Math.abs(time - (times[day - 1] ?? time));
    variance += weight * (weight + 2 * lingering * carried);
    carried += weight;
  });
  return variance;
}
