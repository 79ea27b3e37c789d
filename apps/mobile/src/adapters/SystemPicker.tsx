import type { ReactElement } from "react";

import type { MomentPicker, MomentPickerProps } from "@daylark/platform";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { Platform, Pressable, View } from "react-native";

import { Txt } from "../components/common/Txt";
import { useColors } from "../theme/useColors";
import { pickerOptions } from "./pickerOptions";

function CompactPicker(props: MomentPickerProps): ReactElement {
  const colors = useColors();
  return (
    <View className="min-h-11 items-start justify-center">
      <DateTimePicker
        {...pickerOptions(props)}
        display="compact"
        accentColor={colors.accent}
        accessibilityLabel={props.label}
        disabled={props.disabled}
      />
    </View>
  );
}

function DialogPicker(props: MomentPickerProps): ReactElement {
  const { label, display, disabled } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={display}
      disabled={disabled}
      onPress={() => DateTimePickerAndroid.open(pickerOptions(props))}
      className="min-h-11 justify-center rounded-lg border border-edge bg-card px-3 active:opacity-60"
    >
      <Txt tone={disabled ? "muted" : "ink"}>{display}</Txt>
    </Pressable>
  );
}

export const SystemPicker: MomentPicker =
  Platform.OS === "ios" ? CompactPicker : DialogPicker;
