import type { ReactElement } from "react";

import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Settings from "lucide-react-native/icons/settings";
import Smile from "lucide-react-native/icons/smile";
import Sparkles from "lucide-react-native/icons/sparkles";
import Sun from "lucide-react-native/icons/sun";
import { View } from "react-native";

import { Glyph } from "../components/common/Glyph";
import { Touchable } from "../components/common/Touchable";
import { Txt } from "../components/common/Txt";
import { useKeyboardShown } from "../components/common/useKeyboardShown";
import type { TabRoutes } from "./routes";

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Today: Sun,
  Inspire: Sparkles,
  Mood: Smile,
  Progress: ChartColumn,
  Settings,
};

export function BottomBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  if (useKeyboardShown()) return null;
  return (
    <View
      className="border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-page flex-row self-center">
        {state.routes.map(({ key, name, params }, index) => {
          const isChosen = index === state.index;
          const tone = isChosen ? "accent" : "muted";
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isChosen}
              className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
              onPress={() => navigation.navigate(name, params)}
            >
              <Glyph
                icon={ICONS[name as keyof TabRoutes]}
                size={24}
                tone={tone}
              />
              <Txt variant="tag" tone={tone}>
                {name}
              </Txt>
              <View
                className={`h-[3px] w-4 rounded-full ${isChosen ? "bg-amber" : "bg-card"}`}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
