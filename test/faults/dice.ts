import { randomLcg } from "d3-random";

export type Dice = {
  chance(probability: number): boolean;
  /** Both ends are included. */
  between(min: number, max: number): number;
  pick<T>(items: readonly [T, ...T[]]): T;
  pick<T>(items: readonly T[]): T | undefined;
};

export function createDice(seed: number): Dice {
  const random = randomLcg(seed);
  const between = (min: number, max: number): number =>
    min + Math.floor(random() * (max - min + 1));
  return {
    chance: (probability) => random() < probability,
    between,
    pick: <T>(items: readonly T[]) => items[between(0, items.length - 1)] as T,
  };
}
