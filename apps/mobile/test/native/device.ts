import { randomFillSync } from "node:crypto";

import { DeviceEventEmitter } from "react-native";

import { freshState, installExpoModule, installTurboModule } from "./install";

jest.unmock("react-native/Libraries/AppState/AppState");

export const phone = freshState(() => ({
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24hourClock: true,
  /** 1 is Sunday. */
  firstWeekday: 2,
  splash: "hides by itself",
  reloads: 0,
}));

installExpoModule("ExpoLocalization", {
  getCalendars() {
    const { timeZone, uses24hourClock, firstWeekday } = phone;
    return [{ calendar: "gregory", timeZone, uses24hourClock, firstWeekday }];
  },
});

installExpoModule("ExpoCrypto", { getRandomValues: randomFillSync });

installExpoModule("ExpoSplashScreen", {
  async preventAutoHideAsync() {
    phone.splash = "held";
  },
  hide() {
    phone.splash = "hidden";
  },
});

globalThis.expo.reloadAppAsync = async () => {
  phone.reloads += 1;
};

installTurboModule("AppState", {
  getConstants: () => ({ initialAppState: "active" }),
  getCurrentAppState() {},
  addListener() {},
  removeListeners() {},
});

export function moveAppTo(state) {
  DeviceEventEmitter.emit("appStateDidChange", { app_state: state });
}
