import { type ReactElement, type ReactNode, useEffect, useRef } from "react";

import { useIsFocused } from "@react-navigation/native";
import { Platform, View } from "react-native";

/**
 * Does for a browser's keyboard what phones do by themselves: screens that lie behind are out of
 * its reach, and the screen in front takes the focus, where it last had it.
 */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const isInFront = useIsFocused();
  const frame = useRef<View & HTMLElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isInFront || !frame.current) return;
    function takeFocus(target: HTMLElement | null): void {
      const held = document.activeElement;
      if (held === document.body || held?.closest("[aria-hidden=true]"))
        target?.focus({ preventScroll: true });
    }
    takeFocus(lastFocused.current);
    takeFocus(frame.current);
    // The control that holds the focus can be removed, like the row of a deleted activity.
    const removals = new MutationObserver(() => takeFocus(frame.current));
    removals.observe(frame.current, { childList: true, subtree: true });
    return () => removals.disconnect();
  }, [isInFront]);

  return (
    <View
      ref={frame}
      tabIndex={-1}
      className={`flex-1 web:outline-none ${isInFront ? "" : "web:invisible"}`}
      onFocus={() => {
        lastFocused.current = document.activeElement as HTMLElement;
      }}
    >
      {children}
    </View>
  );
}

export function sceneLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return Platform.OS === "web" ? <Scene>{children}</Scene> : children;
}
