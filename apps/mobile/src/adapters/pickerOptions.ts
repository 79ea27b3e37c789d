import {
  instantOf,
  MINUTE_MS,
  momentOf,
  timeAtMinute,
} from "@daylark/domain/day/moment";
import type { MomentPickerProps } from "@daylark/platform";

type PickerOptions = {
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName?: string;
  onValueChange(event: unknown, picked: Date): void;
};

export function pickerOptions({
  mode,
  value,
  min,
  max,
  onChange,
}: MomentPickerProps): PickerOptions {
  if (mode === "time") {
    return {
      mode,
      // In UTC no clock change skips a time, and `Date` cannot disagree with the phone's zone.
      timeZoneName: "UTC",
      value: new Date(`2000-01-01T${value}:00Z`),
      onValueChange: (_, picked) =>
        onChange(timeAtMinute(picked.getTime() / MINUTE_MS)),
    };
  }
  return {
    mode,
    value: instantOf(value, "12:00"),
    // The limits stretch to hold the value, or iOS would show a limit in its place.
    minimumDate: min
      ? instantOf(value < min ? value : min, "00:00")
      : undefined,
    maximumDate: max
      ? instantOf(value > max ? value : max, "23:59")
      : undefined,
    onValueChange: (_, picked) => onChange(momentOf(picked).day),
  };
}
