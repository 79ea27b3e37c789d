import type { ReactElement, ReactNode } from "react";

import { View } from "react-native";

import { Txt } from "./Txt";
import { useAnnouncement } from "./useAnnouncement";

export type LabelProps = {
  label: string;
  /** A unit or "optional", after the label. */
  aside?: string;
  hint?: string;
  error?: string;
  /** Shares a `FieldRow` with another field while there is room. */
  half?: boolean;
};

export function Labelled({
  label,
  aside,
  hint,
  error,
  half,
  children,
}: LabelProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View className={`max-w-full gap-1.5 ${half ? "grow basis-[9.5rem]" : ""}`}>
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

export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-x-3 gap-y-4">{children}</View>;
}
