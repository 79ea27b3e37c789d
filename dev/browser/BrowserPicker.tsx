import type { ReactElement } from "react";

import type { MomentPickerProps } from "@daylark/platform";

export function BrowserPicker({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  disabled,
}: MomentPickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={min}
      max={max}
      disabled={disabled}
      onChange={(event) => onChange(event.target.value)}
      style={{ colorScheme: "light dark" }}
      className="box-border min-h-12 w-full min-w-0 rounded-lg border border-solid border-edge bg-card px-3 font-regular text-base text-ink disabled:opacity-60"
    />
  );
}
