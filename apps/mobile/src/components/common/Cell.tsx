import type { ReactElement } from "react";

import {
  type DimensionValue,
  Platform,
  useWindowDimensions,
  View,
  type ViewProps,
} from "react-native";

/** A length that grows with the user's text size. */
export function useTextLength(points: number): DimensionValue {
  const { fontScale } = useWindowDimensions();
  return Platform.OS === "web"
    ? (`${points / 16}rem` as DimensionValue)
    : points * fontScale;
}

/** Shares a wrapping row evenly, and moves to the next row when it would get less than `least` points. */
export function Cell({
  least,
  className = "",
  ...rest
}: ViewProps & { least: number }): ReactElement {
  return (
    <View
      className={`max-w-full grow ${className}`}
      style={{ flexBasis: useTextLength(least) }}
      {...rest}
    />
  );
}
