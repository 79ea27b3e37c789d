import type { Config } from "@bacons/apple-targets/app.plugin";
import type { ExpoConfig } from "expo/config";

import { type Colors, PALETTE } from "../src/theme/palette";

const APP_GROUPS = "com.apple.security.application-groups";

const COLOR_ASSETS: Record<string, keyof Colors> = {
  $accent: "amber",
  $widgetBackground: "card",
  amber: "amber",
  amberText: "accent",
  card: "card",
  danger: "danger",
  done: "done",
  ink: "ink",
  muted: "muted",
};

export function appGroupOf(config: ExpoConfig): string {
  return config.ios?.entitlements?.[APP_GROUPS][0];
}

/** What the widget, the watch app and the complication have in common. */
export function appleTarget(
  config: ExpoConfig,
  device: "phone" | "watch",
): Omit<Config, "type"> {
  const { dark } = PALETTE;
  // A watch is always dark, yet it reads a colour's default variant.
  const light = device === "watch" ? dark : PALETTE.light;
  return {
    displayName: config.name,
    deploymentTarget: device === "watch" ? "9.4" : "16.4",
    entitlements: { [APP_GROUPS]: [appGroupOf(config)] },
    colors: Object.fromEntries(
      Object.entries(COLOR_ASSETS).map(([asset, role]) => [
        asset,
        { light: light[role], dark: dark[role] },
      ]),
    ),
  };
}
