import { sortedBy } from "@daylark/domain/records/sortedBy";
import type { CalendarEntry, CalendarPort } from "@daylark/platform";
// The same functions in the package's main entry throw.
import * as Calendar from "expo-calendar/legacy";
import { z } from "zod";

import { hasMark, withMark } from "./calendarMark";
import { permissionOf } from "./permissionOf";

const LONGER_THAN_ANY_ACTIVITY_MS = 24 * 60 * 60_000;

const notFoundSchema = z.object({
  code: z.enum(["ERR_EVENT_NOT_FOUND", "E_EVENT_NOT_FOUND"]),
});

// Without the entity type, iOS asks for access to Reminders too.
function allCalendars(): Promise<Calendar.Calendar[]> {
  return Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
}

/** After a restore, a stored id can name somebody else's event. */
async function ownEvent(
  eventId: string,
  activityId: string,
): Promise<Calendar.Event | null> {
  try {
    const event = await Calendar.getEventAsync(eventId);
    return hasMark(event, activityId) ? event : null;
  } catch (error) {
    if (notFoundSchema.safeParse(error).success) return null;
    throw error;
  }
}

function fieldsOf(entry: CalendarEntry): Partial<Calendar.Event> {
  return {
    title: entry.title,
    startDate: entry.start,
    endDate: entry.end,
    allDay: false,
    notes: withMark(entry.notes, entry.activityId),
  };
}

export function createCalendar(): CalendarPort {
  return {
    permission: () => Calendar.getCalendarPermissionsAsync().then(permissionOf),
    requestPermission: () =>
      Calendar.requestCalendarPermissionsAsync().then(permissionOf),

    async writableCalendars() {
      const writable = (await allCalendars()).filter(
        ({ allowsModifications }) => allowsModifications,
      );
      // iOS may have no default. Android never has one, only a primary calendar for each account.
      const usual = await Calendar.getDefaultCalendarAsync().catch(() => null);
      return sortedBy(writable, ({ id, isPrimary, isVisible }) => {
        if (isVisible === false) return 2;
        return isPrimary || id === usual?.id ? 0 : 1;
      }).map(({ id, title, source }) => ({ id, title, account: source.name }));
    },

    async find(activityId, from, to) {
      const ids = (await allCalendars()).map(({ id }) => id);
      if (ids.length === 0) return null;
      // Android lists the events that lie wholly in the range; iOS, all that touch it.
      const end = new Date(to.getTime() + LONGER_THAN_ANY_ACTIVITY_MS);
      const events = await Calendar.getEventsAsync(ids, from, end);
      const found = events.find((event) => {
        const start = new Date(event.startDate);
        return start >= from && start <= to && hasMark(event, activityId);
      });
      return found?.id ?? null;
    },

    create: (calendarId, entry) =>
      Calendar.createEventAsync(calendarId, fieldsOf(entry)),

    async update(eventId, entry) {
      const event = await ownEvent(eventId, entry.activityId);
      if (!event) return "vanished";
      // These are reset if left out. The rest stay out: iOS can refuse the zone name that it gave.
      const { alarms, availability, location } = event;
      try {
        await Calendar.updateEventAsync(eventId, {
          alarms,
          availability,
          location,
          ...fieldsOf(entry),
        });
        return "updated";
      } catch (error) {
        if (await ownEvent(eventId, entry.activityId)) throw error;
        return "vanished";
      }
    },

    async remove(eventId, activityId) {
      if (!(await ownEvent(eventId, activityId))) return;
      try {
        await Calendar.deleteEventAsync(eventId);
      } catch (error) {
        // Android has one code for "already gone" and for a real failure.
        if (await ownEvent(eventId, activityId)) throw error;
      }
    },
  };
}
