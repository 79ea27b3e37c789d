import type { Device } from "@daylark/platform";
import { reloadAppAsync } from "expo";
import { getRandomValues } from "expo-crypto";
import { openSettings } from "expo-linking";
import { hide } from "expo-splash-screen";
import { AppState } from "react-native";
import { v4 } from "uuid";

export function createDevice(): Device {
  return {
    // Hermes has no global `crypto`.
    newId: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
    // iOS says "inactive" while the app opens, and behind a system prompt.
    isInForeground: () =>
      ["active", "inactive"].includes(AppState.currentState),
    onForeground(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") listener();
      });
      return () => subscription.remove();
    },
    openSettings,
    restart: () => reloadAppAsync(),
    hideSplash: hide,
  };
}
