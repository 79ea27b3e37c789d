import type { ReactElement } from "react";

import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { Button } from "./Button";
import { Glyph } from "./Glyph";
import { GlyphButton } from "./GlyphButton";
import { Txt } from "./Txt";
import { useAnnouncement } from "./useAnnouncement";

type Props = {
  icon: LucideIcon;
  text: string;
  isProblem?: boolean;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  testID?: string;
};

export function Banner({
  icon,
  text,
  isProblem,
  action,
  onDismiss,
  testID,
}: Props): ReactElement {
  useAnnouncement(text);
  return (
    <View
      testID={testID}
      className={`min-h-12 flex-row items-center gap-2.5 rounded-xl border pl-3 ${isProblem ? "border-danger bg-card" : "border-amber bg-glow"}`}
    >
      <Glyph icon={icon} tone={isProblem ? "danger" : "accent"} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between">
        <Txt
          role="alert"
          variant="label"
          className={`py-2 ${onDismiss ? "" : "pr-3"}`}
        >
          {text}
        </Txt>
        {action && <Button kind="quiet" className="-ml-4" {...action} />}
      </View>
      {onDismiss && (
        <GlyphButton name="Dismiss" icon={X} size={18} onPress={onDismiss} />
      )}
    </View>
  );
}
