import type { ReactElement } from "react";

import { View } from "react-native";

import { Cell } from "./Cell";
import { Labelled } from "./Labelled";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

type ChipProps = {
  label: string;
  role?: "radio" | "checkbox";
  chosen?: boolean;
  onPress(): void;
};

export function Chip({
  label,
  role,
  chosen,
  onPress,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      className={`justify-center rounded-3xl py-1 ${role ? "" : "max-w-[250px]"}`}
    >
      <View
        className={`items-center rounded-3xl border py-2 ${role ? "px-1" : "px-3.5"} ${chosen ? "border-primary bg-primary" : "border-edge bg-card"}`}
      >
        <Txt
          variant="label"
          tone={chosen ? "inverse" : "ink"}
          numberOfLines={role ? undefined : 1}
        >
          {label}
        </Txt>
      </View>
    </Touchable>
  );
}

type ChoiceProps<T> = {
  label: string;
  options: readonly T[];
  /** Several may be chosen. */
  multiple?: boolean;
  chosen: readonly T[];
  nameOf?(option: T): string;
  onChoose(option: T): void;
};

export function ChipChoice<T>({
  label,
  options,
  multiple,
  chosen,
  nameOf = String,
  onChoose,
}: ChoiceProps<T>): ReactElement {
  return (
    <Labelled label={label}>
      <View
        role={multiple ? "group" : "radiogroup"}
        aria-label={label}
        className="-my-1 flex-row flex-wrap gap-x-2"
      >
        {options.map((option) => (
          <Cell
            key={String(option)}
            least={multiple ? 64 : 80}
            className={multiple ? "min-w-[22%]" : "min-w-[30%]"}
          >
            <Chip
              label={nameOf(option)}
              role={multiple ? "checkbox" : "radio"}
              chosen={chosen.includes(option)}
              onPress={() => onChoose(option)}
            />
          </Cell>
        ))}
      </View>
    </Labelled>
  );
}
