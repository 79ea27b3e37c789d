import fc from "fast-check";

import { EVERYTHING } from "../storedRecords";
import { createDice, type Dice } from "./dice";
import { comeToRest, finishReads, proceed, relaunch } from "./drive";
import { PHONE_STEPS } from "./phoneSteps";
import { adjust, USER_STEPS } from "./userSteps";
import { createWorld, type World } from "./world";

/** Each step has a seed of its own, so a failing sequence can be shortened. */
type Sequence = { seed: number; steps: number[] };

const seed = fc.noShrink(fc.nat());

export const sequences: fc.Arbitrary<Sequence> = fc.noBias(
  fc.record({ seed, steps: fc.array(seed, { maxLength: 120, size: "max" }) }),
);

/** Step names, each as often as it is likely. Every sequence favours some steps and omits others, so that rare pairs meet. */
function stepMix(dice: Dice): string[] {
  return Object.entries({ ...USER_STEPS, ...PHONE_STEPS }).flatMap(
    ([name, [weight]]) => {
      const isOmitted = dice.chance(name === "planMany" ? 0.92 : 0.2);
      return Array(isOmitted ? 0 : weight * dice.pick([1, 1, 5])).fill(name);
    },
  );
}

async function takeUserStep(world: World, name: string): Promise<void> {
  if (world.run.session.store.getState().phase === "failed")
    world.run.session.launch();
  if (world.run.session.store.getState().phase !== "ready")
    await finishReads(world);
  const { phase, records } = world.run.session.store.getState();
  if (phase !== "ready") return;
  if (records.settings.onboarded) await USER_STEPS[name]?.[1](world);
  else adjust(world, { onboarded: true, dailyGoal: 15 });
}

/** Throws, with all that happened, at the first broken promise. Counts what happens in `tally`. */
export async function playSequence(
  { seed, steps }: Sequence,
  tally: Record<string, number>,
): Promise<void> {
  const story: string[] = [];
  const world = createWorld(createDice(seed), (what, detail = "") => {
    tally[what] = (tally[what] ?? 0) + 1;
    story.push(`${what}: ${detail}`);
  });
  const mix = stepMix(world.dice);
  try {
    for (const stepSeed of steps) {
      world.dice = createDice(stepSeed);
      const name = world.dice.pick(["plan", ...mix]);
      world.note("steps", name);
      const [, happen] = PHONE_STEPS[name] ?? [];
      await (happen ? happen(world) : takeUserStep(world, name));
      const most = world.dice.pick([0, 4, 15, 60]);
      await proceed(world, world.dice.between(0, most));
    }
    await relaunch(world);
    await comeToRest(world);
    world.run.session.load(EVERYTHING);
    await comeToRest(world);
  } catch (cause) {
    throw new Error(story.join("\n"), { cause });
  } finally {
    world.run.session.stop();
  }
}
