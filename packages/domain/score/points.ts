import type { Day } from "../day/day";
import { type ByDay, onDay } from "../records/byDay";
import { sumOf } from "../records/sumOf";
import type { PointSource, ScoreEvent } from "./scoreSchema";

/** `cap` is how many times a day the action earns its points. */
export const POINT_RULES: Record<PointSource, { points: number; cap: number }> =
  {
    activity_done: { points: 10, cap: Number.POSITIVE_INFINITY },
    activity_planned: { points: 2, cap: 5 },
    mood_logged: { points: 3, cap: 3 },
    content_opened: { points: 2, cap: 1 },
    favorite_saved: { points: 1, cap: 5 },
  };

export function pointsOf(events: readonly ScoreEvent[]): number {
  return sumOf(events, (event) => event.points);
}

export function scoreOn(events: ByDay<ScoreEvent>, day: Day): number {
  return pointsOf(onDay(events, day));
}

export function eventsFrom(
  events: ByDay<ScoreEvent>,
  source: PointSource,
  day: Day,
): ScoreEvent[] {
  return onDay(events, day).filter((event) => event.source === source);
}
