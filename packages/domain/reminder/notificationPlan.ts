import type { DayActivity } from "../activity/activitySchema";
import { isDone } from "../activity/activityStatus";
import type { Catalogue } from "../content/contentItem";
import { contentOn, DAYS_AHEAD } from "../content/dailyPicks";
import { withAuthor } from "../content/withAuthor";
import { dayNumber, daysIn, onwardFrom, shiftDay } from "../day/day";
import { timeLabel } from "../day/dayLabels";
import { instantOf, type Moment, minuteOfDay } from "../day/moment";
import { filledDays, onDay } from "../records/byDay";
import type { Records } from "../records/records";
import { sortedBy } from "../records/sortedBy";
import { morningId, reminderId } from "./notificationIds";

export type PlannedNotification = {
  id: string;
  kind: "reminder" | "morning";
  fireAt: Date;
  title: string;
  body: string;
};

/** What, beside the records, decides the things shown outside the app. */
export type Surroundings = {
  now: Moment;
  uses24Hour: boolean;
  catalogue: Catalogue;
};

// iOS keeps 64 pending notifications and drops the rest silently.
const MAX_PENDING = 60;

const CHEERS = [
  "You've got this.",
  "Starting is the hardest part.",
  "One more step towards your goal.",
  "You planned this for a reason.",
  "Give it five minutes and see.",
  "It will feel good to tick this off.",
  "Small steps add up.",
];

function reminderFor(
  activity: DayActivity,
  { now, uses24Hour }: Surroundings,
): PlannedNotification[] {
  const { date, startTime, title, reminderOffsetMin: offset } = activity;
  if (offset === null || isDone(activity)) return [];
  const fireAt = instantOf(date, startTime, -offset);
  if (fireAt <= now.at) return [];
  const when =
    offset === 0
      ? "Time to start."
      : `Starts at ${timeLabel(startTime, uses24Hour)}.`;
  const cheer =
    CHEERS[(dayNumber(date) + minuteOfDay(startTime)) % CHEERS.length];
  return [
    {
      id: reminderId(activity),
      kind: "reminder",
      fireAt,
      title,
      body: `${when} ${cheer}`,
    },
  ];
}

function soonestReminders(
  { activities }: Records,
  room: number,
  surroundings: Surroundings,
): PlannedNotification[] {
  const found: PlannedNotification[] = [];
  for (const day of filledDays(activities, onwardFrom(surroundings.now.day))) {
    // A reminder can fall on the evening before, so look one day past the last one needed.
    const hadEnough = found.length >= room;
    for (const activity of onDay(activities, day))
      found.push(...reminderFor(activity, surroundings));
    if (hadEnough) break;
  }
  return sortedBy(found, ({ fireAt }) => fireAt.getTime()).slice(0, room);
}

function mornings(
  { settings, dailyContent }: Records,
  { now, catalogue }: Surroundings,
): PlannedNotification[] {
  if (!settings.morningEnabled) return [];
  return daysIn({ from: now.day, to: shiftDay(now.day, DAYS_AHEAD) })
    .flatMap((day): PlannedNotification[] => {
      const fireAt = instantOf(day, settings.morningTime);
      const { quote } = contentOn(dailyContent, day, catalogue);
      if (!quote || fireAt <= now.at) return [];
      return [
        {
          id: morningId(day),
          kind: "morning",
          fireAt,
          title: "Good morning",
          body: withAuthor(quote),
        },
      ];
    })
    .slice(0, DAYS_AHEAD);
}

/** All that should be scheduled at this moment. */
export function planNotifications(
  records: Records,
  surroundings: Surroundings,
): PlannedNotification[] {
  if (!records.settings.onboarded) return [];
  const greetings = mornings(records, surroundings);
  return [
    ...soonestReminders(records, MAX_PENDING - greetings.length, surroundings),
    ...greetings,
  ];
}
