import type { ComponentType } from "react";

export type MomentPickerProps = {
  mode: "date" | "time";
  /** The accessible name. The caller draws the visible label and any error. */
  label: string;
  /** YYYY-MM-DD or HH:mm. A picker that can be cleared reports "". */
  value: string;
  /** The value in words, for a picker that opens from a button. */
  display: string;
  onChange(value: string): void;
  /** Days, for dates only. */
  min?: string;
  max?: string;
  disabled?: boolean;
};

export type MomentPicker = ComponentType<MomentPickerProps>;
