import type { ReactElement, ReactNode } from "react";

import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { View } from "react-native";

import { GlyphButton } from "./GlyphButton";
import { COLUMN } from "./Page";
import { Txt } from "./Txt";

type Props = { title: string; onBack?(): void; children?: ReactNode };

export function TitleBar({ title, onBack, children }: Props): ReactElement {
  return (
    <View
      className={`${COLUMN} min-h-15 flex-row flex-wrap content-center items-center justify-between py-2`}
    >
      <View
        className={`max-w-full flex-row items-center ${onBack ? "-ml-3" : ""}`}
      >
        {onBack && (
          <GlyphButton
            name="Back"
            icon={ArrowLeft}
            tone="ink"
            onPress={onBack}
          />
        )}
        <Txt role="heading" aria-level={1} variant="title" className="shrink">
          {title}
        </Txt>
      </View>
      {children}
    </View>
  );
}
