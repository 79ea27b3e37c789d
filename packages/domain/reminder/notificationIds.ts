import type { Day } from "../day/day";

export type NotificationTarget =
  { kind: "reminder"; date: Day; activityId: string } | { kind: "morning" };

export function reminderId({ date, id }: { date: Day; id: string }): string {
  return `reminder:${date}:${id}`;
}

export function morningId(day: Day): string {
  return `morning:${day}`;
}

export function targetOf(notificationId: string): NotificationTarget {
  const [, date, activityId] =
    /^reminder:([\d-]{10}):(.+)$/.exec(notificationId) ?? [];
  return date && activityId
    ? { kind: "reminder", date, activityId }
    : { kind: "morning" };
}
