import { sum, sumsqrd } from "jstat";

import { createSwingFilter, LEAST_VARIANCE, type Swings } from "./swings";

const MEMORIES = [
  { lingering: 0.3, carryOver: 0.1, prior: 0.15 },
  { lingering: 0.65, carryOver: 0.35, prior: 0.35 },
  { lingering: 0.7, carryOver: 0.6, prior: 0.35 },
  { lingering: 0.8, carryOver: 0.82, prior: 0.15 },
];
const DRIFTS = [
  { drift: 0, prior: 0.5 },
  { drift: 0.003, prior: 0.3 },
  { drift: 0.025, prior: 0.2 },
];
const PATTERNS = MEMORIES.flatMap((memory) =>
  DRIFTS.map(({ drift, prior }) => ({
    ...memory,
    drift,
    prior: prior * memory.prior,
  })),
);

/**
 * Blends the patterns by how well each explains the moods. A few weeks cannot
 * tell them apart, and then the blend stays near a moderate carry-over.
 */
export function fitSwings(times: number[], moods: number[]): Swings {
  const fits = PATTERNS.map((pattern) => {
    const { surprises, logSpread } = createSwingFilter(times, pattern);
    const squares = sumsqrd(surprises(moods)) + LEAST_VARIANCE;
    const fit = -logSpread - ((moods.length - 1) / 2) * Math.log(squares);
    return { pattern, fit };
  });
  const best = Math.max(...fits.map(({ fit }) => fit));
  const weighed = fits.map(({ pattern, fit }) => ({
    pattern,
    weight: pattern.prior * Math.exp(fit - best),
  }));
  const total = sum(weighed.map(({ weight }) => weight));
  const blend = (key: keyof Swings): number =>
    sum(weighed.map(({ pattern, weight }) => pattern[key] * weight)) / total;
  return {
    lingering: blend("lingering"),
    carryOver: blend("carryOver"),
    drift: blend("drift"),
  };
}
