import type { Preferences } from "@daylark/domain/settings/settingsSchema";

import type { UserActions } from "../../state/actions";

export type SettingProps = {
  settings: Preferences;
  save: UserActions["saveSettings"];
};
