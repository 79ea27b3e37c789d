import type { ReactElement } from "react";

import { Pressable, type PressableProps } from "react-native";

type Props = Omit<PressableProps, "onPress"> & { onPress(): void };

/** Anything that can be tapped: at least 44 points each way, and dimmed while pressed. */
export function Touchable({
  role = "button",
  className = "",
  onPress,
  ...rest
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 active:opacity-60 ${rest.disabled ? "opacity-40" : ""} ${className}`}
      onPress={({ nativeEvent }) => {
        // A browser closes an editor at once, so a double click on Save would end on the tab beneath.
        const clicks =
          (nativeEvent as { detail?: number } | undefined)?.detail ?? 1;
        if (role !== "tab" || clicks < 2) onPress();
      }}
      onKeyDown={(event) => {
        // A browser's space bar presses only buttons by itself.
        if (event.key !== " " || role === "button" || rest.disabled) return;
        event.preventDefault();
        onPress();
      }}
      {...rest}
    />
  );
}
