import { NativeModules, Platform } from "react-native";

export const isIos = Platform.OS === "ios";

const core = require("expo-modules-core");
const installed = new Map([["ExpoGo", null]]);

// jest-expo's own mocks accept anything, and win over those in `expo.modules`.
for (const lookUp of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const lenient = core[lookUp];
  core[lookUp] = (name) =>
    installed.has(name) ? installed.get(name) : lenient(name);
}

/** Replaces the native half of an Expo library. Its JavaScript half runs as on a phone. */
export function installExpoModule(name, functions = {}) {
  const module = Object.assign(new core.NativeModule(), functions, {
    __expo_module_name__: name,
  });
  installed.set(name, module);
  return module;
}

/** The same for a React Native module. */
export function installTurboModule(name, value) {
  Object.defineProperty(NativeModules, name, { value, configurable: true });
}

/** What a mock holds. It starts afresh for each test. */
export function freshState(create) {
  const state = create();
  beforeEach(() => {
    Object.assign(state, create());
  });
  return state;
}

export function codedError(code) {
  return Object.assign(new Error(code), { code });
}
