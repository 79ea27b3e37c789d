import { useState } from "react";

import {
  type ActivityDraft,
  blankDraft,
  checkDraft,
  draftOf,
} from "@daylark/domain/activity/activityDraft";
import type { DayActivity } from "@daylark/domain/activity/activitySchema";
import { isInCalendar } from "@daylark/domain/calendar/calendarJobs";
import type { Day } from "@daylark/domain/day/day";
import { dayLabel, nearDayName } from "@daylark/domain/day/dayLabels";
import { instantOf } from "@daylark/domain/day/moment";
import { findById } from "@daylark/domain/records/byDay";
import { shallow } from "zustand/shallow";

import type { StackRoutes } from "../../navigation/routes";
import { type FormExit, useFormExit } from "../common/useFormExit";
import { useServices, useSessionState } from "../shell/services";
import { type CalendarToggle, useCalendarToggle } from "./useCalendarToggle";

export type EditorModel = {
  existing: DayActivity | undefined;
  today: Day;
  draft: ActivityDraft;
  errors: Partial<Record<keyof ActivityDraft, string>>;
  canSave: boolean;
  reminderHasPassed: boolean;
  initialDate: Day;
  calendar: CalendarToggle;
  exit: FormExit;
  edit(changes: Partial<ActivityDraft>): void;
  fillFrom(routine: DayActivity): void;
  save(): void;
  planAgain(): void;
  remove(): void;
};

export function useEditorScreen({
  activity,
  date,
  category,
}: StackRoutes["Activity"]): EditorModel {
  const {
    ports,
    session: { actions, store },
  } = useServices();
  const now = useSessionState((state) => state.now);
  const existing = useSessionState(
    ({ records }) =>
      activity && (findById(records.activities, activity.id) ?? activity),
  );

  const [start] = useState(() => {
    const { records } = store.getState();
    const blank = blankDraft(
      date ?? now.day,
      records.settings.defaultReminderMin,
      now,
    );
    return {
      newId: ports.device.newId(),
      draft: existing
        ? draftOf(existing)
        : { ...blank, category: category ?? blank.category },
      inCalendar: existing ? isInCalendar(records, existing) : false,
    };
  });
  const [changes, setChanges] = useState<Partial<ActivityDraft>>({});
  const draft = { ...start.draft, ...changes };
  const calendar = useCalendarToggle(start.inCalendar);
  const exit = useFormExit(
    !shallow(draft, start.draft) || calendar.isOn !== start.inCalendar,
  );
  const { value: plan, errors } = checkDraft(draft, existing, now.day);

  function commit(id: string, day: Day): void {
    if (!plan) return;
    const when =
      nearDayName(day, now.day)?.toLowerCase() ?? dayLabel(day, now.day);
    const edit = {
      id,
      plan: { ...plan, date: day },
      inCalendar: calendar.isOn,
    };
    exit.finish(
      () => actions.saveActivity(edit),
      id === existing?.id && day === existing.date
        ? "Changes saved"
        : `Planned for ${when}`,
    );
  }

  return {
    existing,
    today: now.day,
    draft,
    // A title that has not been touched yet is not a mistake.
    errors: "title" in changes ? errors : { ...errors, title: undefined },
    canSave: plan !== null,
    reminderHasPassed:
      (existing?.status ?? "planned") === "planned" &&
      draft.reminderOffsetMin !== null &&
      !errors.date &&
      !errors.startTime &&
      instantOf(draft.date, draft.startTime, -draft.reminderOffsetMin) <=
        now.at,
    initialDate: start.draft.date,
    calendar,
    exit,
    edit: (more) => setChanges((held) => ({ ...held, ...more })),
    fillFrom: (routine) =>
      setChanges({ ...draftOf(routine), date: draft.date }),
    save: () => commit(existing?.id ?? start.newId, draft.date),
    planAgain() {
      store.setState({ shownDay: null });
      commit(start.newId, now.day);
    },
    remove: () =>
      existing &&
      exit.finish(() => actions.deleteActivity(existing), "Activity deleted"),
  };
}
