import type { ReactElement, ReactNode } from "react";

import { TextInput, type TextInputProps, View } from "react-native";

import { useColors } from "../../theme/useColors";
import { Labelled, type LabelProps } from "./Labelled";

type Props = LabelProps & TextInputProps & { button?: ReactNode };

export function TextField({
  label,
  aside,
  hint,
  error,
  button,
  ...input
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Labelled {...{ label, aside, hint, error }}>
      <View className="flex-row gap-2">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={aside}
          placeholderTextColor={colors.faint}
          // A growing field lets the page, not the field, keep the caret above the keyboard.
          scrollEnabled={input.multiline ? false : undefined}
          textAlignVertical={input.multiline ? "top" : "center"}
          className={`min-w-0 flex-1 rounded-lg border bg-card px-3 py-2.5 font-regular text-[1rem] text-ink ${input.multiline ? "min-h-18" : "min-h-12"} ${error ? "border-danger" : "border-edge"}`}
          {...input}
        />
        {button}
      </View>
    </Labelled>
  );
}
