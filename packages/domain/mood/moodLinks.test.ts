import { randomLcg } from "d3-random";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { shiftDay } from "../day/day";
import { findMoodLinks, weighFactors } from "./moodLinks";

const SUNDAY = "2027-01-03";

function diary(length, dayOf) {
  const random = randomLcg(0.42);
  return Array.from({ length }, (_, n) => {
    const { mood, ...flags } = dayOf(n, random);
    const factors = Object.keys(flags).filter((name) => flags[name]);
    return { date: shiftDay(SUNDAY, n), mood, factors };
  });
}

const names = (days) => findMoodLinks(days).map((link) => link.factor);
const sporty = (length) =>
  diary(length, (n) => ({ mood: n % 3 ? 3 : 4, sport: n % 3 === 0 }));

describe("weighFactors", () => {
  it("has nothing to say of no days", () => {
    expect(weighFactors([])).toEqual([]);
  });

  it("says what one day lacks", () => {
    expect(weighFactors(sporty(1))).toEqual([
      {
        factor: "sport",
        verdict: "early",
        difference: 0,
        daysWith: 1,
        daysWithout: 0,
        needWith: 4,
        needWithout: 5,
      },
    ]);
  });

  it("gives the plain difference while it is early", () => {
    expect(weighFactors(sporty(12))).toMatchObject([
      { verdict: "early", difference: 25, needWith: 1, needWithout: 0 },
    ]);
  });

  it.each([1, 10 / 3, 5])("finds nothing when every mood is %d", (mood) => {
    const days = sporty(90).map((day) => ({ ...day, mood }));
    expect(weighFactors(days)).toMatchObject([
      { verdict: "unclear", difference: 0, needWith: 0, needWithout: 0 },
    ]);
  });

  it("takes any name, once a day", () => {
    const factors = ["__proto__", "constructor", "__proto__", ""];
    const days = sporty(60).map((day) =>
      day.mood === 4 ? { ...day, factors } : day,
    );
    expect(weighFactors(days)).toMatchObject(
      ["__proto__", "constructor", ""].map((factor) => ({
        factor,
        verdict: "clear",
        daysWith: 20,
      })),
    );
  });

  it("stays in range and never contradicts the plain figures", () => {
    const row = fc.record({
      gap: fc.constantFrom(1, 1, 1, 2, 7, 400),
      mood: fc.integer({ min: 1, max: 5 }),
      factors: fc.subarray(["a", "b", "c", "d"]),
    });
    const rows = fc.array(row, { maxLength: 120, size: "max" });
    const mean = (days) =>
      days.reduce((sum, day) => sum + day.mood, 0) / days.length;
    const property = fc.property(
      rows,
      fc.integer({ min: -4, max: 4 }),
      (drawn, lift) => {
        let date = SUNDAY;
        const days = drawn.map(({ gap, mood, factors }) => {
          date = shiftDay(date, gap);
          const felt = mood + (factors.includes("a") ? lift : -lift);
          return { date, factors, mood: Math.min(5, Math.max(1, felt)) };
        });
        for (const { factor, verdict, difference } of weighFactors(days)) {
          expect(Math.abs(difference)).toBeLessThanOrEqual(100);
          if (verdict !== "clear") continue;
          const side = (has) =>
            mean(days.filter((day) => day.factors.includes(factor) === has));
          expect(Math.sign(difference)).toBe(
            Math.sign(side(true) - side(false)),
          );
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe("findMoodLinks", () => {
  it.each([21, 90, 365])("sizes a noiseless link on %i days", (length) => {
    expect(findMoodLinks(sporty(length))).toMatchObject([
      { difference: expect.closeTo(25) },
    ]);
  });

  it("lists several links, largest first", () => {
    const days = diary(180, (_, random) => {
      const [walk, ill, friends, tea] = [0, 1, 2, 3].map(() => random() < 0.3);
      const mood = 2.5 + random() + 0.4 * walk - 1.2 * ill + 0.8 * friends;
      return { mood, walk, ill, friends, tea };
    });
    expect(names(days)).toEqual(["ill", "friends", "walk"]);
    expect(findMoodLinks(days)[0].difference).toBeCloseTo(-30, -1);
  });

  it("leaves out a factor that only travels with a real one", () => {
    const days = diary(180, (_, random) => {
      const sport = random() < 0.3;
      const shower = random() < (sport ? 0.85 : 0.1);
      return { mood: 2.5 + random() + sport, sport, shower };
    });
    expect(names(days)).toEqual(["sport"]);
  });

  it("does not blame a Monday meeting for Mondays", () => {
    const days = diary(365, (n, random) => {
      const meeting = n % 7 === 1;
      return { mood: 3 + random() - meeting, meeting };
    });
    expect(names(days)).toEqual([]);
  });

  it("finds a weekday-only link despite happier weekends", () => {
    const days = diary(365, (n, random) => {
      const weekend = n % 7 === 0 || n % 7 === 6;
      const gym = !weekend && random() < 0.4;
      return { mood: 2.5 + random() + weekend + gym, gym };
    });
    expect(findMoodLinks(days)).toMatchObject([
      { difference: expect.closeTo(25, -1) },
    ]);
  });

  it("takes one good holiday for one event", () => {
    const days = diary(90, (n, random) => {
      const holiday = n >= 40 && n < 54;
      return { mood: 2 + random() + 2 * holiday, holiday };
    });
    expect(names(days)).toEqual([]);
  });

  it("does not credit a habit that began when life got better", () => {
    const days = diary(180, (n, random) => ({
      mood: 2 + random() + (n >= 90 ? 1.5 : 0),
      yoga: n >= 90 && random() < 0.85,
    }));
    expect(names(days)).toEqual([]);
  });
});
