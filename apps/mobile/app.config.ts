// Lets this file, the plugins and the target configs import TypeScript.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";
import type { WithAndroidWidgetsParams } from "react-native-android-widget";

import stickers from "./assets/stickers/stickers.json";
import { version } from "./package.json";
import { UNUSED_PERMISSIONS } from "./plugins/unusedPermissions";
import { PALETTE } from "./src/theme/palette";
import { WIDGET_NAME } from "./src/widget/widgetName";

const bundleId = process.env.DAYLARK_BUNDLE_ID || "app.daylark.mobile";

const androidWidgets: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: WIDGET_NAME,
      label: "Today",
      description: "Your points, your next activity and the quote of the day.",
      minWidth: "110dp",
      minHeight: "110dp",
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: "horizontal|vertical",
      // The shortest period that Android allows. It turns the day while the app is closed.
      updatePeriodMillis: 30 * 60_000,
    },
  ],
};

const stickerPack = {
  name: "Daylark",
  icon: "./assets/stickers-icon.png",
  stickerBundleId: `${bundleId}.stickers`,
  // Two columns is the grid for stickers of 618 px.
  columns: 2,
  stickers: stickers.map(({ name, label }) => ({
    image: `./assets/stickers/${name}.png`,
    accessibilityLabel: label,
  })),
};

const config: ExpoConfig = {
  name: "Daylark",
  slug: "daylark",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: bundleId,
    appleTeamId: process.env.DAYLARK_APPLE_TEAM_ID || undefined,
    supportsTablet: false,
    entitlements: {
      "com.apple.security.application-groups": [`group.${bundleId}`],
    },
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      // Otherwise a phone restored from its backup starts empty.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: bundleId,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: PALETTE.dark.backdrop,
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  // Plugins edit a file in the reverse of this order, so the first has the last word.
  plugins: [
    "./plugins/withoutPush.ts",
    "./plugins/withAccentColor.ts",
    "./plugins/withAppGroupName.ts",
    "./plugins/withOfflineRelease.ts",
    "./plugins/withPrivateWidgetImages.ts",
    "./plugins/withStorageSize.ts",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: PALETTE.light.backdrop,
        dark: {
          image: "./assets/splash-icon.png",
          backgroundColor: PALETTE.dark.backdrop,
        },
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: PALETTE.light.accent },
    ],
    [
      "expo-calendar",
      {
        calendarPermission:
          "Daylark adds the activities you choose to your calendar and keeps those events up to date.",
        remindersPermission: false,
      },
    ],
    ["react-native-android-widget", androidWidgets],
    ["@config-plugins/ios-stickers", stickerPack],
    "@bacons/apple-targets",
  ],
};

export default config;
