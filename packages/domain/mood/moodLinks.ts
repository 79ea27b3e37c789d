import { sizeClearLinks } from "./stats/clearLinks";
import type { Column } from "./stats/column";
import { POINTS_A_STEP } from "./stats/evidence";

/** A logged day: `mood` is the mean of its entries, from 1 to 5. */
export type MoodDay = { date: string; mood: number; factors: string[] };

export type FactorReading = {
  factor: string;
  /** "early" means too few days on one side to test. */
  verdict: "clear" | "unclear" | "early";
  /**
   * Index points, with minus without: the best estimate for a clear link,
   * otherwise the plain difference of day means, or 0 when a side is empty.
   */
  difference: number;
  daysWith: number;
  daysWithout: number;
  /** Further days needed on each side before the factor can be tested. */
  needWith: number;
  needWithout: number;
};

const MIN_DAYS_A_SIDE = 5;

function flagsByFactor(days: MoodDay[]): Map<string, Column> {
  const columns = new Map<string, Column>();
  days.forEach(({ factors }, day) => {
    for (const factor of factors) {
      const flags = columns.get(factor) ?? days.map(() => 0);
      flags[day] = 1;
      columns.set(factor, flags);
    }
  });
  return columns;
}

function plainReading(
  factor: string,
  flags: Column,
  moods: Column,
): FactorReading {
  let daysWith = 0;
  let sumWith = 0;
  let sumWithout = 0;
  // Summing from the first mood keeps all-equal moods at exactly 0.
  const origin = moods[0] ?? 0;
  moods.forEach((mood, day) => {
    if (flags[day]) {
      daysWith++;
      sumWith += mood - origin;
    } else sumWithout += mood - origin;
  });
  const daysWithout = moods.length - daysWith;
  const needWith = Math.max(0, MIN_DAYS_A_SIDE - daysWith);
  const needWithout = Math.max(0, MIN_DAYS_A_SIDE - daysWithout);
  const steps =
    daysWithout === 0 ? 0 : sumWith / daysWith - sumWithout / daysWithout;
  return {
    factor,
    verdict: needWith + needWithout > 0 ? "early" : "unclear",
    difference: POINTS_A_STEP * steps,
    daysWith,
    daysWithout,
    needWith,
    needWithout,
  };
}

/** A reading for every factor seen in `days`, which are in date order. */
export function weighFactors(days: MoodDay[]): FactorReading[] {
  const moods = days.map((day) => day.mood);
  const factors = Array.from(flagsByFactor(days), ([factor, flags]) => ({
    flags,
    plain: plainReading(factor, flags, moods),
  }));
  const sizes = sizeClearLinks(
    days.map((day) => day.date),
    moods,
    factors
      .filter(({ plain }) => plain.verdict !== "early")
      .map(({ flags }) => flags),
  );
  return factors.map(({ flags, plain }) => {
    const points = POINTS_A_STEP * (sizes.get(flags) ?? 0);
    const difference = Math.max(-100, Math.min(100, points));
    // The rounded with and without figures beside a link must show its sign.
    const agrees = Math.sign(difference) * plain.difference >= 1;
    return agrees ? { ...plain, verdict: "clear", difference } : plain;
  });
}

/** The clear links only, largest first. */
export function findMoodLinks(days: MoodDay[]): FactorReading[] {
  return weighFactors(days)
    .filter((reading) => reading.verdict === "clear")
    .sort((a, b) => Math.abs(b.difference) - Math.abs(a.difference));
}
