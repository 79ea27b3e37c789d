import type { Moment } from "../day/moment";
import { findById } from "../records/byDay";
import {
  type ChangeContext,
  type Records,
  withoutRecords,
  withRecord,
} from "../records/records";
import { awardPoints, withdrawPoints } from "../score/awards";
import { type CheckedForm, checkForm } from "../text/checkForm";
import {
  type Feeling,
  feelingSchema,
  type MoodEntry,
  type MoodValue,
} from "./moodSchema";

export type FeelingDraft = Omit<Feeling, "value"> & { value: MoodValue | null };

export function checkFeeling(
  draft: FeelingDraft,
  existing: MoodEntry | undefined,
  now: Moment,
): CheckedForm<Feeling> {
  const checked = checkForm(feelingSchema, draft);
  // After flying west, a saved entry can lie ahead of the clock and must stay editable.
  const unmoved = draft.date === existing?.date && draft.time === existing.time;
  if (unmoved || `${draft.date} ${draft.time}` <= `${now.day} ${now.time}`)
    return checked;
  const error =
    draft.date > now.day
      ? { date: "Choose today or an earlier day." }
      : { time: "Choose a time that has passed." };
  return { value: null, errors: { ...error, ...checked.errors } };
}

/** Creates the entry or, when its id exists, edits it; so saving twice saves once. */
export function putMood(
  records: Records,
  id: string,
  feeling: Feeling,
  context: ChangeContext,
): Records {
  const before = findById(records.moods, id);
  const entry = {
    id,
    recordedAt: context.now.at.toISOString(),
    ...before,
    ...feeling,
  };
  const next = withRecord(records, "moods", entry, before);
  return before ? next : awardPoints(next, "mood_logged", id, context);
}

export function dropMood(records: Records, entry: MoodEntry): Records {
  return withdrawPoints(
    withoutRecords(records, "moods", entry.date, ({ id }) => id === entry.id),
    entry.id,
  );
}
