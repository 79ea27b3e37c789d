import {
  type ActivityDraft,
  blankDraft,
  checkDraft,
  draftOf,
} from "@daylark/domain/activity/activityDraft";
import { isInCalendar } from "@daylark/domain/calendar/calendarJobs";
import type { Feeling, MoodValue } from "@daylark/domain/mood/moodSchema";
import { findById } from "@daylark/domain/records/byDay";
import type { Preferences } from "@daylark/domain/settings/settingsSchema";
import type { PhoneStandIn } from "@daylark/test/phoneStandIn";

import type { UserActions } from "../actions";
import type { AppSession } from "../session";
import type { Readings } from "./readings";

type EditorFields = Partial<ActivityDraft> & { inCalendar?: boolean };

export type UserSteps = {
  act(step: (actions: UserActions) => unknown): Promise<void>;
  /** Saves the editor, or rejects with its inline errors. A new activity's title is its id. */
  save(id: string, fields?: EditorFields): Promise<void>;
  tick(id: string, done?: boolean): Promise<void>;
  /** Plans each activity for today and ticks it. */
  complete(...ids: string[]): Promise<void>;
  remove(id: string): Promise<void>;
  logMood(value: MoodValue, fields?: Partial<Feeling>): Promise<void>;
  saveSettings(changes: Partial<Preferences>): Promise<void>;
  eraseAll(): Promise<void>;
};

export function userStepsOf(
  phone: PhoneStandIn,
  session: () => AppSession,
  { state, activity }: Readings,
): UserSteps {
  const steps: UserSteps = {
    async act(step) {
      await step(session().actions);
      await session().idle();
    },
    async save(id, { inCalendar, ...typed } = {}) {
      const { records, now } = state();
      const existing = findById(records.activities, id);
      const blank = blankDraft(
        now.day,
        records.settings.defaultReminderMin,
        now,
      );
      const draft = existing ? draftOf(existing) : { ...blank, title: id };
      const { value: plan, errors } = checkDraft(
        { ...draft, ...typed },
        existing,
        now.day,
      );
      if (!plan) throw new Error(Object.values(errors).join(" "));
      const wasInCalendar = existing ? isInCalendar(records, existing) : false;
      const edit = { id, plan, inCalendar: inCalendar ?? wasInCalendar };
      await steps.act((actions) => actions.saveActivity(edit));
    },
    tick: (id, done = true) =>
      steps.act((actions) => actions.setDone(id, done)),
    async complete(...ids) {
      for (const id of ids) {
        await steps.save(id);
        await steps.tick(id);
      }
    },
    remove: (id) =>
      steps.act((actions) => actions.deleteActivity(activity(id))),
    logMood(value, fields) {
      const { day: date, time } = state().now;
      const feeling = { value, causes: [], note: "", date, time, ...fields };
      return steps.act((actions) =>
        actions.saveMood(phone.device.newId(), feeling),
      );
    },
    saveSettings: (changes) =>
      steps.act((actions) => actions.saveSettings(changes)),
    eraseAll: () => steps.act(() => session().eraseAll()),
  };
  return steps;
}
