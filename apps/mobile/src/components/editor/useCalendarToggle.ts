import { useState } from "react";

import { calendarChoices } from "../../sync/calendarChoices";
import { useServices } from "../shell/services";

export type CalendarToggle = {
  isOn: boolean;
  refusal: string | undefined;
  turn(on: boolean): Promise<void>;
};

/** Asks for access when it is turned on, and stays off, with the reason, if no event could be added. */
export function useCalendarToggle(initial: boolean): CalendarToggle {
  const { calendar } = useServices().ports;
  const [isOn, setOn] = useState(initial);
  const [refusal, setRefusal] = useState<string>();
  return {
    isOn,
    refusal,
    async turn(on) {
      const obstacle = on
        ? (await calendarChoices(calendar, calendar.requestPermission)).obstacle
        : undefined;
      setOn(on && !obstacle);
      setRefusal(obstacle);
    },
  };
}
