import type {
  CalendarEntry,
  CalendarPort,
  Permission,
  WritableCalendar,
} from "@daylark/platform";
import { createStore, type StoreApi } from "zustand/vanilla";

import { permissionCalls } from "./permissionStandIn";

/** `activityId` is null for an event that is not Daylark's. */
export type HeldEvent = {
  id: string;
  calendarId: string;
  activityId: string | null;
  title: string;
  start: string;
  end: string;
  notes: string;
};

type CalendarState = {
  permission: Permission;
  calendars: WritableCalendar[];
  events: Record<string, HeldEvent>;
  created: number;
};

export type CalendarStandIn = CalendarPort & {
  state: StoreApi<CalendarState>;
  events(): HeldEvent[];
};

export function createCalendarStandIn(): CalendarStandIn {
  const state = createStore<CalendarState>(() => ({
    permission: "granted",
    calendars: [
      { id: "home", title: "Home", account: "On this phone" },
      { id: "office", title: "Office", account: "On this phone" },
    ],
    events: {},
    created: 0,
  }));

  function access(): CalendarState {
    if (state.getState().permission !== "granted")
      throw new Error("Calendar permission is required.");
    return state.getState();
  }

  function keep(id: string, calendarId: string, entry: CalendarEntry): void {
    const event = {
      ...entry,
      id,
      calendarId,
      start: entry.start.toISOString(),
      end: entry.end.toISOString(),
    };
    state.setState(({ events }) => ({ events: { ...events, [id]: event } }));
  }

  return {
    ...permissionCalls(state),
    state,
    events: () => Object.values(state.getState().events),
    writableCalendars: async () => access().calendars,
    find: async (activityId, from, to) =>
      Object.values(access().events).find(
        (event) =>
          event.activityId === activityId &&
          new Date(event.start) >= from &&
          new Date(event.start) <= to,
      )?.id ?? null,
    async create(calendarId, entry) {
      const { calendars, created } = access();
      if (!calendars.some(({ id }) => id === calendarId))
        throw new Error("No such calendar.");
      const id = `event-${created + 1}`;
      state.setState({ created: created + 1 });
      keep(id, calendarId, entry);
      return id;
    },
    async update(eventId, entry) {
      const event = access().events[eventId];
      if (event?.activityId !== entry.activityId) return "vanished";
      keep(eventId, event.calendarId, entry);
      return "updated";
    },
    async remove(eventId, activityId) {
      const { [eventId]: event, ...events } = access().events;
      if (event?.activityId === activityId) state.setState({ events });
    },
  };
}
