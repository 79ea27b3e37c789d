import { type ReactElement, useEffect } from "react";

import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Txt } from "../common/Txt";
import { useAnnouncement } from "../common/useAnnouncement";
import { useServices, useSessionState } from "./services";

const SHOWN_MS = 3000;
const ABOVE_TAB_BAR = 84;

export function ToastLine(): ReactElement {
  const { store } = useServices().session;
  const toast = useSessionState((state) => state.toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => store.setState({ toast: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, store]);

  return (
    <View
      role="status"
      className="absolute left-4 right-4 items-center"
      style={{ bottom: insets.bottom + ABOVE_TAB_BAR, pointerEvents: "none" }}
    >
      {toast && (
        <View className="rounded-3xl bg-primary px-4 py-2.5">
          <Txt variant="label" tone="inverse" className="text-center">
            {toast.text}
          </Txt>
        </View>
      )}
    </View>
  );
}
