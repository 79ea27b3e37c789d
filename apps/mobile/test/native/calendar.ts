import { codedError, freshState, installExpoModule, isIos } from "./install";
import { systemPermission } from "./permission";

export const eventStore = freshState(() => ({
  permission: systemPermission(),
  calendars: [],
  defaultId: null,
  events: new Map(),
  lastId: 0,
  /** Runs before each call with its name: to fail it, or to change the calendar under it. */
  before: (_call) => {},
}));

function enter(call) {
  if (!eventStore.permission.granted) throw codedError("E_MISSING_PERMISSIONS");
  eventStore.before(call);
}

function read(id) {
  const event = eventStore.events.get(id);
  if (!event)
    throw codedError(isIos ? "ERR_EVENT_NOT_FOUND" : "E_EVENT_NOT_FOUND");
  // iOS gives a zone's short name, and accepts only its identifier.
  const own = isIos ? { timeZone: "PDT" } : { location: null };
  return { id, notes: null, alarms: [], ...own, ...event };
}

function resetByIos(details) {
  if (details.id) read(details.id);
  if (details.timeZone === "PDT") throw codedError("ERR_INVALID_TIME_ZONE");
  const blank = {
    title: "",
    notes: "",
    location: "",
    alarms: [],
    allDay: false,
    availability: "notSupported",
  };
  if (Object.keys(blank).some((field) => details[field] === null))
    throw codedError("ERR_FIELD_REQUIRED");
  return blank;
}

const iosOnly = {
  async getDefaultCalendarAsync() {
    enter("default");
    if (!eventStore.defaultId)
      throw codedError("ERR_DEFAULT_CALENDAR_NOT_FOUND");
    return eventStore.calendars.find(({ id }) => id === eventStore.defaultId);
  },
};

installExpoModule("ExpoCalendar", {
  ...(isIos && iosOnly),
  getCalendarPermissionsAsync: async () => eventStore.permission.read(),
  async requestCalendarPermissionsAsync() {
    eventStore.permission.prompt();
    return eventStore.permission.read();
  },
  async getCalendarsAsync(type) {
    enter("calendars");
    if (isIos && type !== "event") throw new Error("No access to Reminders.");
    return eventStore.calendars.map((calendar) =>
      isIos
        ? calendar
        : {
            isPrimary: calendar.id === eventStore.defaultId,
            isVisible: true,
            ...calendar,
          },
    );
  },
  async getEventsAsync(from, to, calendarIds) {
    enter("list");
    return [...eventStore.events.keys()]
      .map(read)
      .filter(({ calendarId }) => calendarIds.includes(calendarId))
      .filter(({ startDate, endDate }) =>
        isIos
          ? startDate < to && endDate > from
          : startDate >= from && endDate <= to,
      );
  },
  async getEventByIdAsync(id) {
    enter("read");
    return read(id);
  },
  async saveEventAsync(details) {
    enter("save");
    const reset = isIos ? resetByIos(details) : { alarms: [] };
    const { id = String(++eventStore.lastId), ...given } = JSON.parse(
      JSON.stringify(details),
    );
    const { events, calendars } = eventStore;
    if (details.id && !events.has(id)) return id;
    const event = { ...events.get(id), ...reset, ...given };
    if (!calendars.some((calendar) => calendar.id === event.calendarId))
      throw new Error("No such calendar.");
    events.set(id, event);
    return id;
  },
  async deleteEventAsync({ id }) {
    enter("delete");
    if (!eventStore.events.delete(id) && !isIos)
      throw codedError("E_EVENT_NOT_DELETED");
  },
});
