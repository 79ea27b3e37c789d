import type { ReactElement, ReactNode } from "react";

import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { Glyph } from "../common/Glyph";
import { Panel } from "../common/Panel";
import { Txt } from "../common/Txt";

type Props = {
  icon: LucideIcon;
  title: string;
  text: string;
  testID?: string;
  children?: ReactNode;
};

export function Finding({
  icon,
  title,
  text,
  testID,
  children,
}: Props): ReactElement {
  return (
    <Panel testID={testID}>
      <View className="flex-row items-center gap-3">
        <View className="rounded-full bg-glow p-2.5">
          <Glyph icon={icon} tone="accent" />
        </View>
        <Txt variant="strong" className="flex-1">
          {title}
        </Txt>
      </View>
      <Txt variant="small" tone="muted">
        {text}
      </Txt>
      {children}
    </Panel>
  );
}
