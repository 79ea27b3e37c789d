import { memo, type ReactElement } from "react";

import type { LucideIcon } from "lucide-react-native";

import { useColors } from "../../theme/useColors";
import type { Tone } from "./Txt";

type Props = { icon: LucideIcon; size?: number; tone?: Tone; filled?: boolean };

export const Glyph = memo(function Glyph({
  icon: Icon,
  size = 20,
  tone = "muted",
  filled = false,
}: Props): ReactElement {
  const color = useColors()[tone];
  return (
    <Icon
      aria-hidden
      size={size}
      color={color}
      fill={filled ? color : "none"}
      style={{ flexShrink: 0 }}
    />
  );
});
