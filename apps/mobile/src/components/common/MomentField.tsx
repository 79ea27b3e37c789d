import type { ReactElement } from "react";

import { dayLabel, timeLabel } from "@daylark/domain/day/dayLabels";
import type { MomentPickerProps } from "@daylark/platform";

import { useCurrentDay, useServices, useSessionState } from "../shell/services";
import { Labelled, type LabelProps } from "./Labelled";

type Props = LabelProps & Omit<MomentPickerProps, "display">;

export function MomentField({
  aside,
  hint,
  error,
  ...picker
}: Props): ReactElement {
  const { Picker } = useServices().ports;
  const uses24Hour = useSessionState((state) => state.uses24Hour);
  const today = useCurrentDay();
  const display =
    picker.mode === "date"
      ? dayLabel(picker.value, today)
      : timeLabel(picker.value, uses24Hour);
  return (
    <Labelled label={picker.label} {...{ aside, hint, error }}>
      <Picker display={display} {...picker} />
    </Labelled>
  );
}
