import type { Day } from "../day/day";
import { jsonIn } from "../text/jsonIn";
import { type SnapshotDay, widgetSnapshotSchema } from "./snapshotSchema";

/** What a reader shows on `date`. Undefined when the snapshot is missing, unreadable or ends too soon. */
export function dayInSnapshot(
  json: string | null,
  date: Day,
): SnapshotDay | undefined {
  const { data } = widgetSnapshotSchema.safeParse(json && jsonIn(json));
  return data?.days.find((day) => day.date === date);
}
