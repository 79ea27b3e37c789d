import { daysAround, onwardFrom } from "@daylark/domain/day/day";
import { findById } from "@daylark/domain/records/byDay";
import { watchTickSchema } from "@daylark/domain/snapshot/snapshotSchema";
import { applyWatchTicks } from "@daylark/domain/snapshot/watchTicks";
import { jsonIn } from "@daylark/domain/text/jsonIn";
import type { SharedContainer } from "@daylark/platform";

import type { Need } from "../db/recordStore";
import { unchanged, type Workbench } from "./workbench";

/** Applies the watch's ticks, and clears them from the queue only once they are stored. */
export async function drainWatchQueue(
  container: SharedContainer,
  bench: Workbench,
): Promise<void> {
  const queue = await container.queuedTicks();
  if (queue.length === 0) return;

  if (bench.records().settings.onboarded) {
    const ticks = queue.flatMap(
      ({ json }) => watchTickSchema.safeParse(jsonIn(json)).data ?? [],
    );
    await bench.change(
      unchanged,
      ticks.map(({ doneAt }): Need => ["activities", daysAround(doneAt)]),
    );
    const needs = ticks
      .flatMap(
        ({ activityId }) =>
          findById(bench.records().activities, activityId) ?? [],
      )
      .flatMap(({ date }): Need[] => [
        ["scoreEvents", { from: date, to: date }],
        ["achievements", onwardFrom(date)],
      ]);
    await bench.change(
      (records, context) => applyWatchTicks(records, ticks, context),
      needs,
    );
  }
  if (await bench.save())
    await container.acknowledge(queue.map(({ key }) => key));
}
