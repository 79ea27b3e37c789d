import { timeSchema } from "@daylark/domain/day/day";

import type { LabelProps } from "./Labelled";

export function morningField(
  value: string,
): LabelProps & { mode: "time"; value: string } {
  return {
    mode: "time",
    label: "Good-morning time",
    hint: "The day's quote arrives then.",
    value,
    error: timeSchema.safeParse(value).error?.issues[0]?.message,
  };
}
