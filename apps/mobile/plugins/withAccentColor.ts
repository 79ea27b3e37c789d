import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from "expo/config-plugins";

import { PALETTE } from "../src/theme/palette";

const { Colors, Styles } = AndroidConfig;
const name = "colorAccent";

/** Colours Android's pickers and text cursor. The date picker's own plugin would force a light dialog. */
export default function withAccentColor(config: ExpoConfig): ExpoConfig {
  let next = withAndroidStyles(config, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    });
    return mod;
  });
  for (const [withColors, { accent }] of [
    [withAndroidColors, PALETTE.light],
    [withAndroidColorsNight, PALETTE.dark],
  ] as const) {
    next = withColors(next, (mod) => {
      mod.modResults = Colors.assignColorValue(mod.modResults, {
        name,
        value: accent,
      });
      return mod;
    });
  }
  return next;
}
