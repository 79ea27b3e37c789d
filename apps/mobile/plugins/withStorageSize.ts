import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

/** AsyncStorage stops at 6 MB on Android. This raises the ceiling and reserves no space. */
export default function withStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      "512",
    );
    return mod;
  });
}
