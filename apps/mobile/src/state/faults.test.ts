import { playSequence, sequences } from "@daylark/test/faults/sequence";
import fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";

const { FAULT_SEQUENCES, FAULT_SEED } = process.env;

test("no sequence of actions, failures and kills loses or garbles data", {
  timeout: 0,
}, async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());
  const tally = {};

  await fc.assert(
    fc.asyncProperty(sequences, (sequence) => playSequence(sequence, tally)),
    { numRuns: Number(FAULT_SEQUENCES ?? 100), seed: Number(FAULT_SEED ?? 1) },
  );

  if (FAULT_SEQUENCES) console.table(tally);
  expect(Object.keys(tally)).toEqual(
    expect.arrayContaining([
      "kills during a write",
      "writes of parts",
      "failed calls: read",
      "failed calls: write",
      "finished erases",
      "watch ticks",
      "notification taps",
    ]),
  );
});
