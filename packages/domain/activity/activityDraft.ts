import type { Day } from "../day/day";
import { type Moment, minuteOfDay, timeAtMinute } from "../day/moment";
import { type CheckedForm, checkForm } from "../text/checkForm";
import { onOneLine } from "../text/userText";
import { typedNumber } from "../text/wholeNumber";
import {
  type ActivityPlan,
  activityPlanSchema,
  type DayActivity,
  type ReminderOffset,
} from "./activitySchema";
import { isDone } from "./activityStatus";

/** The editor's fields, as typed. */
export type ActivityDraft = Omit<ActivityPlan, "durationMin"> & {
  durationMin: string;
};

const LAST_MINUTE = 24 * 60 - 1;

/** The next half hour whose reminder is still ahead. */
function nextSlot(now: Moment, reminder: ReminderOffset): string {
  const earliest = minuteOfDay(now.time) + (reminder ?? 0) + 5;
  return timeAtMinute(Math.min(Math.ceil(earliest / 30) * 30, LAST_MINUTE));
}

export function blankDraft(
  day: Day,
  reminder: ReminderOffset,
  now: Moment,
): ActivityDraft {
  const isLater = day > now.day;
  return {
    title: "",
    note: "",
    date: isLater ? day : now.day,
    startTime: isLater ? "09:00" : nextSlot(now, reminder),
    durationMin: "30",
    reminderOffsetMin: reminder,
    category: "Other",
  };
}

export function draftOf(activity: DayActivity): ActivityDraft {
  const { title, note, date, startTime, reminderOffsetMin, category } =
    activity;
  return {
    title,
    note,
    date,
    startTime,
    durationMin: String(activity.durationMin),
    reminderOffsetMin,
    category,
  };
}

function dateProblem(
  date: Day,
  existing: DayActivity | undefined,
  today: Day,
): string | undefined {
  if (date === existing?.date) return undefined;
  if (existing && isDone(existing)) return "A done activity keeps its date.";
  return date < today ? "Choose today or a later day." : undefined;
}

export function checkDraft(
  draft: ActivityDraft,
  existing: DayActivity | undefined,
  today: Day,
): CheckedForm<ActivityPlan> {
  const checked = checkForm(activityPlanSchema, {
    ...draft,
    title: onOneLine(draft.title),
    durationMin: typedNumber(draft.durationMin),
  });
  const date = checked.errors.date ?? dateProblem(draft.date, existing, today);
  return date ? { value: null, errors: { ...checked.errors, date } } : checked;
}
