import { type ReactElement, useCallback, useState } from "react";

import { useFocusEffect } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import {
  type CalendarChoices,
  calendarChoices,
  chosenCalendar,
} from "../../sync/calendarChoices";
import { Button } from "../common/Button";
import { Glyph } from "../common/Glyph";
import { Panel } from "../common/Panel";
import { Touchable } from "../common/Touchable";
import { Txt } from "../common/Txt";
import { useServices } from "../shell/services";
import type { SettingProps } from "./settingProps";

export function CalendarPanel({ settings, save }: SettingProps): ReactElement {
  const { calendar, device } = useServices().ports;
  const [{ calendars, permission, obstacle }, setChoices] =
    useState<CalendarChoices>({ calendars: [] });
  const chosen = chosenCalendar(calendars, settings.calendarId);

  useFocusEffect(
    useCallback(() => {
      const refresh = (): void =>
        void calendarChoices(calendar, calendar.permission).then(setChoices);
      refresh();
      return device.onForeground(refresh);
    }, [calendar, device]),
  );

  return (
    <Panel>
      <Txt variant="small" tone="muted">
        {obstacle && permission !== "undetermined"
          ? obstacle
          : "Choose where “Add to calendar” puts new events."}
      </Txt>
      {permission === "undetermined" && (
        <Button
          kind="secondary"
          label="Allow calendar access"
          onPress={() =>
            calendarChoices(calendar, calendar.requestPermission).then(
              setChoices,
            )
          }
        />
      )}
      {permission === "denied" && (
        <Button
          kind="secondary"
          label="Open settings"
          onPress={device.openSettings}
        />
      )}
      {chosen && (
        <View role="radiogroup" aria-label="Calendar for events">
          {calendars.map(({ id, title, account }) => (
            <Touchable
              key={id}
              role="radio"
              aria-checked={id === chosen.id}
              onPress={() => save({ calendarId: id })}
              className="flex-row items-center gap-3 border-t border-line py-2"
            >
              <View className="flex-1">
                <Txt variant="label">{title}</Txt>
                <Txt variant="caption" tone="muted">
                  {account}
                </Txt>
              </View>
              {id === chosen.id && <Glyph icon={Check} tone="accent" />}
            </Touchable>
          ))}
        </View>
      )}
    </Panel>
  );
}
