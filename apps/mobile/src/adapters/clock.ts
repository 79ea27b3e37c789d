import type { Clock } from "@daylark/platform";
import { getCalendars, Weekday } from "expo-localization";

// The settings are null only in browsers.
export function createClock(): Clock {
  return {
    now: () => new Date(),
    timeZone: () => getCalendars()[0].timeZone ?? "UTC",
    uses24Hour: () => getCalendars()[0].uses24hourClock === true,
    firstWeekday: () =>
      (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
