import { randomUUID } from "node:crypto";

import type { DayActivity } from "@daylark/domain/activity/activitySchema";
import { type Day, shiftDay } from "@daylark/domain/day/day";
import type { MoodEntry, MoodValue } from "@daylark/domain/mood/moodSchema";
import type {
  Achievement,
  ScoreEvent,
} from "@daylark/domain/score/scoreSchema";

/** The day on which a test runs unless it names another: a Wednesday, when London is on UTC. */
export const TODAY = "2027-03-17";

export function daysAgo(count: number): Day {
  return shiftDay(TODAY, -count);
}

export function times<T>(length: number, make: (index: number) => T): T[] {
  return Array.from({ length }, (_, index) => make(index));
}

export function planned(
  title: string,
  { date = TODAY, ...rest }: Partial<DayActivity> = {},
): DayActivity {
  return {
    id: randomUUID(),
    title,
    note: "",
    date,
    startTime: "18:00",
    durationMin: 30,
    reminderOffsetMin: 15,
    category: "Other",
    status: "planned",
    completedAt: null,
    calendarEventId: null,
    notificationId: null,
    createdAt: `${date}T06:00:00Z`,
    updatedAt: `${date}T06:00:00Z`,
    ...rest,
  };
}

export function completed(
  title: string,
  fields: Partial<DayActivity> = {},
): DayActivity {
  const activity = planned(title, fields);
  return { ...activity, status: "done", completedAt: activity.updatedAt };
}

export function felt(
  value: MoodValue,
  date: Day,
  fields: Partial<MoodEntry> = {},
): MoodEntry {
  return {
    id: randomUUID(),
    value,
    causes: [],
    note: "",
    date,
    time: "08:00",
    recordedAt: `${date}T08:00:00Z`,
    ...fields,
  };
}

export function scored(date: Day, points: number): ScoreEvent {
  const id = randomUUID();
  return { id, date, points, source: "activity_done", refId: id };
}

export function goalReached(date: Day): Achievement {
  return { id: randomUUID(), type: "goal_reached", date };
}

/** Ninety days in which scattered days with a run are two faces better, and the Work tag means nothing. */
export function historyWithSportLink() {
  const days = times(90, (ago) => ({
    ago,
    date: daysAgo(ago + 1),
    ran: [0, 3, 8].includes(ago % 11),
  }));
  return {
    moods: days.map(({ ago, date, ran }) =>
      felt((2 + Number(ago % 3 > 0) + (ran ? 2 : 0)) as MoodValue, date, {
        causes: ago % 2 ? ["Work"] : [],
      }),
    ),
    // Every day's plan is finished, so that only the category tells the days apart.
    activities: days.flatMap(({ date, ran }) => [
      completed("Read", { date }),
      ...(ran ? [completed("Run 5 km", { date, category: "Sport" })] : []),
    ]),
  };
}
