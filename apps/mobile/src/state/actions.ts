import { catalogue } from "@daylark/catalogue";
import {
  type ActivityEdit,
  dropActivity,
  putActivity,
  setCompletion,
} from "@daylark/domain/activity/activityChanges";
import type { DayActivity } from "@daylark/domain/activity/activitySchema";
import { canTickOn } from "@daylark/domain/activity/activityStatus";
import {
  addFavorite,
  dropFavorite,
  favoriteOf,
  markContentOpened,
} from "@daylark/domain/content/contentChanges";
import { type Day, daysAround } from "@daylark/domain/day/day";
import { turnDay } from "@daylark/domain/day/turnDay";
import { dropMood, putMood } from "@daylark/domain/mood/moodEntries";
import type { Feeling, MoodEntry } from "@daylark/domain/mood/moodSchema";
import { findById } from "@daylark/domain/records/byDay";
import type { DatedName } from "@daylark/domain/records/records";
import { scoreOn } from "@daylark/domain/score/points";
import { changeSettings } from "@daylark/domain/settings/settingsChanges";
import type { Preferences } from "@daylark/domain/settings/settingsSchema";

import type { Need } from "../db/recordStore";
import type { Rule } from "../sync/workbench";
import type { Engine } from "./engine";
import { addNotice, type SessionStore } from "./sessionState";

/** The points that an action earned today, or null when it failed and a notice says so. */
export type Outcome = { points: number } | null;

/** What the user can do. Each resolves once memory has changed; storing follows by itself. */
export type UserActions = {
  saveActivity(edit: ActivityEdit): Promise<Outcome>;
  setDone(id: string, done: boolean): Promise<Outcome>;
  deleteActivity(activity: DayActivity): Promise<Outcome>;
  saveMood(id: string, feeling: Feeling): Promise<Outcome>;
  deleteMood(entry: MoodEntry): Promise<Outcome>;
  openContent(): Promise<Outcome>;
  setFavorite(contentId: string, favorite: boolean): Promise<Outcome>;
  saveSettings(changes: Partial<Preferences>): Promise<Outcome>;
};

function dayOf(name: DatedName, day: Day): Need {
  return [name, { from: day, to: day }];
}

/** Points were filed under the day on which the user acted, in a zone that is no longer known. */
function pointsEarnedAt(instant: string): Need {
  return ["scoreEvents", daysAround(instant)];
}

export function createUserActions(
  store: SessionStore,
  engine: () => Engine,
): UserActions {
  async function act(rule: Rule, ...needs: Need[]): Promise<Outcome> {
    let outcome: Outcome = null;
    try {
      await engine().change((records, context) => {
        const next = rule(records, context);
        const { day } = context.now;
        outcome = {
          points:
            scoreOn(next.scoreEvents, day) - scoreOn(records.scoreEvents, day),
        };
        return next;
      }, needs);
      return outcome;
    } catch {
      addNotice(
        store,
        "That change was not made, because your saved history could not be read. Please try again.",
      );
      return null;
    }
  }

  return {
    saveActivity: (edit) =>
      act(
        (records, context) => putActivity(records, edit, context),
        dayOf("activities", edit.plan.date),
      ),
    setDone: (id, done) =>
      act((records, context) => {
        const activity = findById(records.activities, id);
        if (!activity || !canTickOn(activity.date, context.now.day))
          return records;
        return setCompletion(
          records,
          activity,
          done ? context.now.at.toISOString() : null,
          context,
        );
      }),
    deleteActivity: ({ id, date, createdAt }) =>
      act(
        (records) => {
          const activity = findById(records.activities, id);
          return activity ? dropActivity(records, activity) : records;
        },
        dayOf("activities", date),
        dayOf("scoreEvents", date),
        pointsEarnedAt(createdAt),
      ),
    saveMood: (id, feeling) =>
      act(
        (records, context) => putMood(records, id, feeling, context),
        dayOf("moods", feeling.date),
      ),
    deleteMood: (entry) =>
      act(
        (records) =>
          dropMood(records, findById(records.moods, entry.id) ?? entry),
        dayOf("moods", entry.date),
        pointsEarnedAt(entry.recordedAt),
      ),
    openContent: () => act(markContentOpened),
    setFavorite(contentId, favorite) {
      if (favorite)
        return act((records, context) =>
          addFavorite(records, contentId, context),
        );
      const saved = favoriteOf(engine().records().favorites, contentId);
      return act(
        (records) => dropFavorite(records, contentId),
        ...(saved ? [pointsEarnedAt(saved.savedAt)] : []),
      );
    },
    // Finishing onboarding is a change of settings, and the first picks follow it.
    saveSettings: (changes) =>
      act((records, context) =>
        turnDay(
          changeSettings(records, changes, context),
          context.now.day,
          catalogue,
        ),
      ),
  };
}
