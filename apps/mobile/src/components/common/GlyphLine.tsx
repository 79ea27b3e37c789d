import type { ReactElement } from "react";

import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { Glyph } from "./Glyph";
import { type Tone, Txt } from "./Txt";

type Props = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  caption?: string | null;
};

export function GlyphLine({
  icon,
  tone = "accent",
  title,
  caption,
}: Props): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Glyph icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Txt variant="label">{title}</Txt>
        {caption && (
          <Txt variant="caption" tone="muted">
            {caption}
          </Txt>
        )}
      </View>
    </View>
  );
}
