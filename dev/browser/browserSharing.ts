import type { SharingPort } from "@daylark/platform";
import { captureRef } from "react-native-view-shot";

export const browserSharing: SharingPort = {
  // Rejects in a browser without a share sheet.
  shareText: async (text) =>
    navigator.share({ text }).catch((error: Error) => {
      if (error.name !== "AbortError") throw error;
    }),
  async shareImage(view, name) {
    const link = document.createElement("a");
    link.href = await captureRef(view, { format: "png", result: "data-uri" });
    link.download = `${name}.png`;
    link.click();
  },
};
