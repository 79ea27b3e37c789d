import type { ReactElement } from "react";

import {
  REMINDER_OFFSETS,
  type ReminderOffset,
} from "@daylark/domain/activity/activitySchema";

import { ChipChoice } from "./Chips";

function offsetName(offset: ReminderOffset): string {
  if (offset === null) return "None";
  return offset === 0 ? "At start" : `${offset} min`;
}

type Props = {
  label: string;
  value: ReminderOffset;
  onChange(offset: ReminderOffset): void;
};

export function ReminderChoice({
  label,
  value,
  onChange,
}: Props): ReactElement {
  return (
    <ChipChoice
      label={label}
      options={REMINDER_OFFSETS}
      chosen={[value]}
      nameOf={offsetName}
      onChoose={onChange}
    />
  );
}
