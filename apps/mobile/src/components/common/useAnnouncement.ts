import { useEffect } from "react";

import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader speak the text. A browser relies on the element's role. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
