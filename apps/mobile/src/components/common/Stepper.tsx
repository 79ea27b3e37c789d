import type { ReactElement } from "react";

import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { useTextLength } from "./Cell";
import { GlyphButton } from "./GlyphButton";
import { Txt } from "./Txt";

type Props = {
  label: string;
  unit: "day" | "month";
  level?: number;
  isFirst?: boolean;
  isLast?: boolean;
  onStep(by: 1 | -1): void;
};

export function Stepper({
  label,
  unit,
  level = 2,
  isFirst,
  isLast,
  onStep,
}: Props): ReactElement {
  return (
    <View className="flex-row items-center justify-center">
      <GlyphButton
        name={`Previous ${unit}`}
        icon={ChevronLeft}
        disabled={isFirst}
        onPress={() => onStep(-1)}
      />
      {/* Wide enough for any label, so the chevrons stay under the thumb. */}
      <View
        aria-live="polite"
        style={{ width: useTextLength(200) }}
        className="shrink rounded-3xl bg-primary px-3 py-2"
      >
        <Txt
          role="heading"
          aria-level={level}
          variant="label"
          tone="inverse"
          className="text-center"
        >
          {label}
        </Txt>
      </View>
      <GlyphButton
        name={`Next ${unit}`}
        icon={ChevronRight}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
