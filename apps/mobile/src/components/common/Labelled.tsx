import type { ReactElement, ReactNode } from "react";

import { View } from "react-native";

import { Cell } from "./Cell";
import { Txt } from "./Txt";
import { useAnnouncement } from "./useAnnouncement";

export type LabelProps = {
  label: string;
  /** A unit or "optional", after the label. */
  aside?: string;
  hint?: string;
  error?: string;
};

export function Labelled({
  label,
  aside,
  hint,
  error,

  children,
}: LabelProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-x-1">
        <Txt variant="label">{label}</Txt>
        {aside && <Txt variant="small" tone="muted">{`(${aside})`}</Txt>}
      </View>
      {children}
      {error && (
        <Txt role="alert" variant="small" tone="danger">
          {error}
        </Txt>
      )}
      {hint && !error && (
        <Txt variant="caption" tone="muted">
          {hint}
        </Txt>
      )}
    </View>
  );
}

/** Two fields side by side while there is room. */
export function FieldRow({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      <Cell least={152}>{first}</Cell>
      <Cell least={152}>{second}</Cell>
    </View>
  );
}
