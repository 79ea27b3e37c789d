import type { Day } from "@daylark/domain/day/day";
import { unbrokenRuns } from "@daylark/domain/mood/moodTrend";
import { curveMonotoneX, line } from "d3-shape";

export type ChartPoint = { date: Day; x: number; y: number };

const curve = line<ChartPoint>(
  ({ x }) => x,
  ({ y }) => y,
).curve(curveMonotoneX);

/** A line through the points that stops wherever more than `bridge` days have none. */
export function linePath(
  points: readonly ChartPoint[],
  bridge: number,
): string {
  return unbrokenRuns(points, bridge)
    .map((run) => curve(run))
    .join("");
}
