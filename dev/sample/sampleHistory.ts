import { catalogue } from "@daylark/catalogue";
import {
  putActivity,
  setCompletion,
} from "@daylark/domain/activity/activityChanges";
import { isDone } from "@daylark/domain/activity/activityStatus";
import {
  addFavorite,
  markContentOpened,
} from "@daylark/domain/content/contentChanges";
import {
  contentOn,
  earliestRelevantPick,
  fillPicks,
} from "@daylark/domain/content/dailyPicks";
import {
  type Day,
  daysIn,
  lastDays,
  onwardFrom,
  weekdayOf,
} from "@daylark/domain/day/day";
import { instantOf, type Moment } from "@daylark/domain/day/moment";
import { putMood } from "@daylark/domain/mood/moodEntries";
import type { MoodValue } from "@daylark/domain/mood/moodSchema";
import { fileByDay, onDay, within } from "@daylark/domain/records/byDay";
import {
  type ChangeContext,
  NO_RECORDS,
  type Records,
} from "@daylark/domain/records/records";
import { sumOf } from "@daylark/domain/records/sumOf";
import { DATED } from "@daylark/mobile/src/db/collections";
import type { RecordLists } from "@daylark/test/storedRecords";
import { randomLcg, randomNormal } from "d3-random";

import { INFLUENCES, MOOD_NOTES, ROUTINES } from "./routines";

/** A `busy` history has 8 activities and 3 moods on every day. Otherwise days vary, and some are missed. */
export type SampleOptions = {
  days: number;
  now: Moment;
  seed?: number;
  busy?: boolean;
};

/** Drops the picks that no longer matter, so that ten years stay quick to make. */
function withPicks(records: Records, date: Day): Records {
  if (date in records.dailyContent) return records;
  const recent = within(
    records.dailyContent,
    onwardFrom(earliestRelevantPick(date)),
  );
  return fillPicks(
    { ...records, dailyContent: fileByDay(recent) },
    date,
    catalogue,
  );
}

/** Lives through each day by the app's own rules, so caps, goals and streaks are all real. */
export function sampleHistory({
  days,
  now,
  seed = 11,
  busy = false,
}: SampleOptions): RecordLists {
  const random = randomLcg(seed);
  const noise = randomNormal.source(random)(0, 0.45);
  const happens = (chance: number): boolean => random() < chance;
  let ids = 0;
  const newId = (): string =>
    `5a3b1e00-0000-4000-8000-${String(++ids).padStart(12, "0")}`;
  const at = (day: Day, time: string): ChangeContext => ({
    now: { at: instantOf(day, time), day, time },
    newId,
  });
  const hasPassed = (day: Day, time: string): boolean =>
    day < now.day || time <= now.time;

  function liveActivities(records: Records, date: Day): Records {
    const dawn = at(date, "00:00");
    let next = records;
    for (const { chance, ...routine } of ROUTINES) {
      if (!busy && !happens(chance)) continue;
      next = putActivity(
        next,
        {
          id: newId(),
          plan: { ...routine, date, reminderOffsetMin: 15 },
          inCalendar: false,
        },
        dawn,
      );
    }
    for (const activity of onDay(next.activities, date)) {
      if (!happens(0.84) || !hasPassed(date, activity.startTime)) continue;
      const context = at(date, activity.startTime);
      next = setCompletion(
        next,
        activity,
        context.now.at.toISOString(),
        context,
      );
    }
    return next;
  }

  function liveMoods(records: Records, date: Day): Records {
    const influences = INFLUENCES.filter(({ chance }) => happens(chance));
    const didSport = onDay(records.activities, date).some(
      (activity) => activity.category === "Sport" && isDone(activity),
    );
    const level =
      3.2 +
      sumOf(influences, ({ lift }) => lift) +
      (didSport ? 0.8 : 0) +
      (weekdayOf(date) % 6 === 0 ? 0.3 : 0) +
      noise();
    let next = records;
    for (const time of ["08:15", "13:40", "20:50"]) {
      if ((!busy && !happens(0.65)) || !hasPassed(date, time)) continue;
      const value = Math.min(
        5,
        Math.max(1, Math.round(level + noise())),
      ) as MoodValue;
      const note = MOOD_NOTES[Math.floor(random() * 16)] ?? "";
      next = putMood(
        next,
        newId(),
        {
          value,
          causes: influences.map(({ cause }) => cause),
          note,
          date,
          time,
        },
        at(date, time),
      );
    }
    return next;
  }

  function liveContent(records: Records, date: Day): Records {
    const context = at(date, "00:00");
    const next = markContentOpened(withPicks(records, date), context);
    const { quote } = contentOn(next.dailyContent, date, catalogue);
    return quote && happens(0.08) ? addFavorite(next, quote.id, context) : next;
  }

  let records: Records = {
    ...NO_RECORDS,
    settings: { ...NO_RECORDS.settings, onboarded: true },
  };
  const lists = {
    activities: [],
    moods: [],
    scoreEvents: [],
    achievements: [],
    dailyContent: [],
  };
  for (const date of daysIn(lastDays(days, now.day))) {
    if (!busy && date < now.day && happens(0.08)) continue;
    const { settings, favorites, goalLog, dailyContent } = records;
    records = liveMoods(
      liveActivities(
        liveContent(
          { ...NO_RECORDS, settings, favorites, goalLog, dailyContent },
          date,
        ),
        date,
      ),
      date,
    );
    for (const name of DATED)
      (lists[name] as unknown[]).push(...onDay<unknown>(records[name], date));
  }
  return { ...lists, settings: records.settings, favorites: records.favorites };
}
