import { sum, sumsqrd } from "jstat";

import { createSwingFilter, LEAST_VARIANCE, type Swings } from "./swings";

type Pattern = Swings & { prior: number };

const STEADY: Pattern[] = [
  { lingering: 0.3, carryOver: 0.1, drift: 0, prior: 2 },
  { lingering: 0.65, carryOver: 0.35, drift: 0, prior: 4 },
  { lingering: 0.7, carryOver: 0.6, drift: 0, prior: 4 },
  { lingering: 0.75, carryOver: 0.84, drift: 0, prior: 2 },
];
const DRIFTING: Pattern[] = [
  { lingering: 0.55, carryOver: 0.3, drift: 0.003, prior: 3 },
  { lingering: 0.55, carryOver: 0.3, drift: 0.025, prior: 2 },
  { lingering: 0.75, carryOver: 0.65, drift: 0.012, prior: 4 },
];

/**
 * Blends the patterns by how well each explains the moods. A few weeks cannot
 * tell them apart, and then the blend stays near a moderate carry-over.
 */
function blendPatterns(
  patterns: Pattern[],
  times: number[],
  moods: number[],
): Swings {
  const fits = patterns.map((pattern) => {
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

/** Swings around a level that may wander. */
export function fitDriftingSwings(times: number[], moods: number[]): Swings {
  return blendPatterns([...STEADY, ...DRIFTING], times, moods);
}

/** Swings around a fixed level, so that slow waves count as swings too. */
export function fitSteadySwings(times: number[], moods: number[]): Swings {
  return blendPatterns(STEADY, times, moods);
}
