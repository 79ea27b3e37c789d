import type { ReactElement } from "react";

import { View } from "react-native";

import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
};

/** The whole row is the switch, so it is easy to hit and is read as one control. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
}: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1 gap-0.5">
        <Txt variant="label">{label}</Txt>
        {hint && (
          <Txt variant="caption" tone="muted">
            {hint}
          </Txt>
        )}
      </View>
      <View
        className={`w-12 rounded-full p-0.5 ${value ? "items-end bg-amber" : "items-start bg-edge"}`}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
