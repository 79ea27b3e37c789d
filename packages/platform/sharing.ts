import type { View } from "react-native";

/** Closing the share sheet counts as success. Both calls reject where sharing is unavailable. */
export type SharingPort = {
  shareText(text: string): Promise<void>;
  /** Captures a mounted view as a PNG. `name` has no extension. */
  shareImage(view: View, name: string): Promise<void>;
};
