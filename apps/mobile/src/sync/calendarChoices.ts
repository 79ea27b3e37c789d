import type {
  CalendarPort,
  Permission,
  WritableCalendar,
} from "@daylark/platform";

export const CALENDAR_OBSTACLES = {
  access:
    "Calendar access is off. Give Daylark permission in your phone's settings.",
  none: "This phone has no calendar that takes new events. Add one in your calendar app.",
  failure: "The calendar did not answer.",
};

/** `obstacle` says why no event can be added. */
export type CalendarChoices = {
  calendars: WritableCalendar[];
  permission?: Permission;
  obstacle?: string;
};

export async function calendarChoices(
  calendar: CalendarPort,
  ask: () => Promise<Permission>,
): Promise<CalendarChoices> {
  try {
    const permission = await ask();
    if (permission !== "granted")
      return { calendars: [], permission, obstacle: CALENDAR_OBSTACLES.access };
    const calendars = await calendar.writableCalendars();
    return {
      calendars,
      permission,
      obstacle: calendars.length === 0 ? CALENDAR_OBSTACLES.none : undefined,
    };
  } catch {
    return { calendars: [], obstacle: CALENDAR_OBSTACLES.failure };
  }
}

/** The phone's default stands in until one is chosen, and when the chosen one is gone. */
export function chosenCalendar(
  calendars: readonly WritableCalendar[],
  calendarId?: string | null,
): WritableCalendar | undefined {
  return calendars.find(({ id }) => id === calendarId) ?? calendars[0];
}
