import type { ReactElement, ReactNode } from "react";

import { View } from "react-native";

import { Txt } from "./Txt";

type Props = { title: string; aside?: ReactNode; children?: ReactNode };

/** A section of a screen, under its small label. */
export function Group({ title, aside, children }: Props): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Txt role="heading" aria-level={2} variant="overline" tone="muted">
          {title}
        </Txt>
        {aside}
      </View>
      {children}
    </View>
  );
}
