import type { Permission } from "./device";

export type WritableCalendar = { id: string; title: string; account: string };

export type CalendarEntry = {
  activityId: string;
  title: string;
  start: Date;
  end: Date;
  notes: string;
};

/** An event is marked with its activity's id. One without that mark is never changed or removed. */
export type CalendarPort = {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** The phone's default comes first. A phone may have none. */
  writableCalendars(): Promise<WritableCalendar[]>;
  /** The id of the activity's event that starts between two instants, in any calendar. */
  find(activityId: string, from: Date, to: Date): Promise<string | null>;
  create(calendarId: string, entry: CalendarEntry): Promise<string>;
  update(
    eventId: string,
    entry: CalendarEntry,
  ): Promise<"updated" | "vanished">;
  /** Succeeds when the event is already gone. */
  remove(eventId: string, activityId: string): Promise<void>;
};
