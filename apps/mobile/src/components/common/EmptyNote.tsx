import type { ReactElement, ReactNode } from "react";

import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { Glyph } from "./Glyph";
import { CARD } from "./Panel";
import { Txt } from "./Txt";

type Props = { icon: LucideIcon; text: string; children?: ReactNode };

export function EmptyNote({ icon, text, children }: Props): ReactElement {
  return (
    <View className={`${CARD} items-center gap-3 p-6`}>
      <View className="rounded-full bg-glow p-3">
        <Glyph icon={icon} size={24} tone="accent" />
      </View>
      <Txt variant="small" tone="muted" className="text-center">
        {text}
      </Txt>
      {children}
    </View>
  );
}
