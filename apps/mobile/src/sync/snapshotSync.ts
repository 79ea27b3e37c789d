import type { Records } from "@daylark/domain/records/records";
import type { Surroundings } from "@daylark/domain/reminder/notificationPlan";
import { takeSnapshot } from "@daylark/domain/snapshot/takeSnapshot";
import type { SharedContainer } from "@daylark/platform";

/** Returns the routine that keeps the widgets' and the watch's snapshot current. It never rejects. */
export function createSnapshotSync(
  container: SharedContainer,
): (records: Records, surroundings: Surroundings) => Promise<void> {
  let published: string | null | undefined;
  return async (records, surroundings) => {
    const json = records.settings.onboarded
      ? JSON.stringify(takeSnapshot(records, surroundings))
      : null;
    if (json === published) return;
    // After a failure the container's content is unknown, so the next change writes it again.
    published = await container.publishSnapshot(json).then(
      () => json,
      () => undefined,
    );
  };
}
