import type { SharingPort } from "@daylark/platform";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

export function createSharing(): SharingPort {
  let openSheet: Promise<unknown> | null = null;

  // A phone shows one share sheet at a time, so a double tap waits for the first.
  async function inOneSheet(share: () => Promise<unknown>): Promise<void> {
    openSheet ??= share().finally(() => {
      openSheet = null;
    });
    await openSheet;
  }

  return {
    shareText: (message) => inOneSheet(() => Share.share({ message })),
    shareImage: (view, fileName) =>
      inOneSheet(async () => {
        const path = await captureRef(view, { format: "png", fileName });
        // iOS gives a bare path, with a file name of its own.
        const url = path.startsWith("file://") ? path : `file://${path}`;
        await shareAsync(url, { mimeType: "image/png", UTI: "public.png" });
      }),
  };
}
