import type { ReactElement } from "react";

import { View, type ViewProps } from "react-native";

export const CARD = "rounded-2xl border border-line bg-card";
export const ROW_CARD = "rounded-xl border border-line bg-card";

export function Panel({ className = "", ...rest }: ViewProps): ReactElement {
  return <View className={`${CARD} gap-3 p-4 ${className}`} {...rest} />;
}

export function Hairline(): ReactElement {
  return <View className="border-t border-line" />;
}
