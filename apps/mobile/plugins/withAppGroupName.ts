import type { ExpoConfig } from "expo/config";
import { withInfoPlist, withXcodeProject } from "expo/config-plugins";

import { appGroupOf } from "./appleTarget";

/** Swift cannot read its own entitlements, so each Info.plist takes the group from one build setting. */
export default function withAppGroupName(config: ExpoConfig): ExpoConfig {
  const withSetting = withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty(
      "DAYLARK_APP_GROUP",
      `"${appGroupOf(mod)}"`,
    );
    return mod;
  });
  return withInfoPlist(withSetting, (mod) => {
    mod.modResults.DaylarkAppGroup = "$(DAYLARK_APP_GROUP)";
    return mod;
  });
}
