import type { ReactElement, ReactNode } from "react";

import { ScrollView, type ScrollViewProps, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useKeyboardShown } from "./useKeyboardShown";

export const COLUMN = "w-full max-w-page self-center px-4";

/** Props for whatever scrolls a whole screen. */
export function usePageScroll(gap: number): ScrollViewProps {
  const { bottom } = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: "handled",
    tabIndex: 0,
    style: { flex: 1 },
    contentContainerStyle: {
      width: "100%",
      maxWidth: 768,
      alignSelf: "center",
      gap,
      paddingHorizontal: 16,
      paddingTop: 4,
      paddingBottom: 24 + bottom,
    },
  };
}

function PageFooter({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useKeyboardShown() ? 0 : bottom;
  return (
    <View className="border-t border-line bg-card" style={{ paddingBottom }}>
      <View className={`${COLUMN} flex-row flex-wrap gap-2 py-3`}>
        {children}
      </View>
    </View>
  );
}

type Props = { header?: ReactNode; footer?: ReactNode; children: ReactNode };

/** A scrolling screen between a header and a footer that stay in view. */
export function Page({ header, footer, children }: Props): ReactElement {
  return (
    <View className="flex-1">
      {header}
      <ScrollView {...usePageScroll(24)}>{children}</ScrollView>
      {footer && <PageFooter>{footer}</PageFooter>}
    </View>
  );
}
