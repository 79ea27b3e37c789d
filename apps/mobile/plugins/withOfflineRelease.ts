import { join } from "node:path";

import type { ExpoConfig } from "expo/config";
import { withDangerousMod, XML } from "expo/config-plugins";

const DEBUG_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

/** A debug build needs these for Metro and its overlays, so only the release manifest removes them. */
export default function withOfflineRelease(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      await XML.writeXMLAsync({
        path: join(
          mod.modRequest.platformProjectRoot,
          "app/src/release/AndroidManifest.xml",
        ),
        xml: {
          manifest: {
            $: {
              "xmlns:android": "http://schemas.android.com/apk/res/android",
              "xmlns:tools": "http://schemas.android.com/tools",
            },
            "uses-permission": DEBUG_PERMISSIONS.map((name) => ({
              $: { "android:name": name, "tools:node": "remove" },
            })),
          },
        },
      });
      return mod;
    },
  ]);
}
