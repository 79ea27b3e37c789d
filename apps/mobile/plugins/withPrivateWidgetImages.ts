import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

const PROVIDER = "com.reactnativeandroidwidget.RNWidgetImageProvider";

type Application = AndroidConfig.Manifest.ManifestApplication & {
  provider?: { $: Record<string, string> }[];
};

/**
 * The widget library offers its picture, and so the next activity's title, to
 * every app. This closes it; modules/widget-access lets the launchers back in.
 */
export default function withPrivateWidgetImages(
  config: ExpoConfig,
): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const application: Application =
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.provider = [
      ...(application.provider ?? []).filter(
        ({ $ }) => $["android:name"] !== PROVIDER,
      ),
      {
        $: {
          "android:name": PROVIDER,
          "android:authorities": `${mod.android?.package}.rnwidget.imageprovider`,
          "android:exported": "false",
          "android:grantUriPermissions": "true",
          "tools:replace": "android:exported",
        },
      },
    ];
    return mod;
  });
}
