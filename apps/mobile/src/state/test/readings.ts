import { catalogue } from "@daylark/catalogue";
import type { DayActivity } from "@daylark/domain/activity/activitySchema";
import { contentOn, type DayContent } from "@daylark/domain/content/dailyPicks";
import type { Day } from "@daylark/domain/day/day";
import { findById } from "@daylark/domain/records/byDay";
import type { Records } from "@daylark/domain/records/records";
import { scoreOn } from "@daylark/domain/score/points";
import { streakOn } from "@daylark/domain/score/streak";
import type { NotificationKind } from "@daylark/platform";
import type { PhoneStandIn } from "@daylark/test/phoneStandIn";
import type { HeldNotification } from "@daylark/test/schedulerStandIn";
import { dumpRecords, type RecordLists } from "@daylark/test/storedRecords";

import type { AppSession } from "../session";
import type { SessionState } from "../sessionState";

/** What the screens and the phone would show. A day left out is today. */
export type Readings = {
  state(): SessionState;
  records(): Records;
  stored(): Promise<RecordLists>;
  activity(id: string): DayActivity;
  score(day?: Day): number;
  streak(): number;
  content(day?: Day): DayContent;
  pending(kind: NotificationKind): HeldNotification[];
};

export function readingsOf(
  phone: PhoneStandIn,
  session: () => AppSession,
): Readings {
  const state = (): SessionState => session().store.getState();
  const records = (): Records => state().records;
  const today = (): Day => state().now.day;
  return {
    state,
    records,
    stored: () => dumpRecords(phone.storage),
    activity(id) {
      const activity = findById(records().activities, id);
      if (!activity) throw new Error(`There is no activity ${id}.`);
      return activity;
    },
    score: (day = today()) => scoreOn(records().scoreEvents, day),
    streak: () => streakOn(records().goalLog, today()),
    content: (day = today()) =>
      contentOn(records().dailyContent, day, catalogue),
    pending: (kind) =>
      phone.scheduler.scheduled().filter((held) => held.kind === kind),
  };
}
