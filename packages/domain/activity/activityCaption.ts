import { minutesLabel, timeLabel } from "../day/dayLabels";
import type { DayActivity } from "./activitySchema";

export function activityCaption(
  { startTime, durationMin, category }: DayActivity,
  uses24Hour: boolean,
): string {
  return `${timeLabel(startTime, uses24Hour)} · ${minutesLabel(durationMin)} · ${category}`;
}
