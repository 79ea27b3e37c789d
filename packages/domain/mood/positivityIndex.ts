import type { MoodValue } from "./moodSchema";

/**
 * round((average − 1) / 4 × 100) for `count` entries whose values add up to `sum`.
 * It divides once, at the end, so that halves round up exactly.
 */
export function positivityIndex(sum: number, count: number): number | null {
  return count === 0 ? null : Math.round((25 * (sum - count)) / count);
}

export function indexText(index: number | null): string {
  return index === null ? "—" : String(index);
}

/** The face that an index lies closest to. */
export function nearestFace(index: number): MoodValue {
  return (Math.round(index / 25) + 1) as MoodValue;
}

const RANGE_WORDS: Record<MoodValue, string> = {
  1: "Very low",
  2: "Low",
  3: "Okay",
  4: "Good",
  5: "Great",
};

export function indexWord(index: number): string {
  return RANGE_WORDS[nearestFace(index)];
}
