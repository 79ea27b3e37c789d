import { requireNativeModule } from "expo";
import { Platform } from "react-native";

type ExactAlarms = {
  areAllowed(): Promise<boolean>;
  openSettings(): Promise<void>;
};

/** The native side is in modules/exact-alarms. iOS has no such setting. */
export const exactAlarms: ExactAlarms =
  Platform.OS === "android"
    ? requireNativeModule<ExactAlarms>("ExactAlarms")
    : { areAllowed: async () => true, openSettings: async () => {} };
