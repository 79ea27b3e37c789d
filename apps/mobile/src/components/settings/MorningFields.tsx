import { type ReactElement, useState } from "react";

import { MomentField } from "../common/MomentField";
import { morningField } from "../common/morningField";
import { SwitchRow } from "../common/SwitchRow";
import type { SettingProps } from "./settingProps";

export function MorningFields({ settings, save }: SettingProps): ReactElement {
  const [time, setTime] = useState(settings.morningTime);

  function change(morningTime: string): void {
    setTime(morningTime);
    if (!morningField(morningTime).error) save({ morningTime });
  }

  return (
    <>
      <SwitchRow
        label="Good-morning message"
        value={settings.morningEnabled}
        onChange={(morningEnabled) => save({ morningEnabled })}
      />
      {settings.morningEnabled && (
        <MomentField {...morningField(time)} onChange={change} />
      )}
    </>
  );
}
