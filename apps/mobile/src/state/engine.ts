import { catalogue } from "@daylark/catalogue";
import { followTimeZone } from "@daylark/domain/calendar/calendarJobs";
import { earliestRelevantPick } from "@daylark/domain/content/dailyPicks";
import {
  type Day,
  lastDays,
  onwardFrom,
  shiftDay,
} from "@daylark/domain/day/day";
import { momentOf } from "@daylark/domain/day/moment";
import { turnDay } from "@daylark/domain/day/turnDay";
import type { Records } from "@daylark/domain/records/records";
import { meetsGoal } from "@daylark/domain/score/dailyGoal";
import { reachedOn } from "@daylark/domain/score/streak";
import type { HeadlessPorts } from "@daylark/platform";
import pLimit from "p-limit";

import type { Need, RecordStore } from "../db/recordStore";
import type { Rule, Workbench } from "../sync/workbench";
import { type Aftercare, createAftercare } from "./aftercare";
import type { SessionStore } from "./sessionState";

/** The only way to change the records. */
export type Engine = Workbench & Aftercare & { db: RecordStore };

/** What Today and the everyday actions need. */
function everydayNeeds(today: Day): Need[] {
  const sinceYesterday = onwardFrom(shiftDay(today, -1));
  return [
    ["activities", sinceYesterday],
    ["scoreEvents", sinceYesterday],
    ["achievements", sinceYesterday],
    ["moods", onwardFrom(lastDays(7, today).from)],
    ["dailyContent", onwardFrom(earliestRelevantPick(today))],
  ];
}

function newlyReachedDay(
  before: Records,
  after: Records,
  today: Day,
): Day | undefined {
  return [today, shiftDay(today, -1)].find(
    (day) => reachedOn(after.goalLog, day) && !reachedOn(before.goalLog, day),
  );
}

export function createEngine(
  ports: HeadlessPorts,
  store: SessionStore,
  db: RecordStore,
  timeZone: string,
): Engine {
  const inTurn = pLimit(1);
  const aftercare = createAftercare(ports, store, db, change);
  let turnedTo: Day | undefined;

  async function apply(rule: Rule, ruleNeeds: readonly Need[]): Promise<void> {
    const now = momentOf(ports.clock.now());
    const isNewDay = now.day !== turnedTo;
    const needs = isNewDay
      ? [...everydayNeeds(now.day), ...ruleNeeds]
      : ruleNeeds;

    if (!db.holds(needs)) await db.load(needs);
    if (aftercare.isClosed()) return;

    const before = db.records();
    const hasLoaded = before !== store.getState().records;
    const turned =
      isNewDay || hasLoaded ? turnDay(before, now.day, catalogue) : before;
    const ruled = rule(turned, { now, newId: ports.device.newId });
    // Nothing is stored before onboarding, so an erase leaves no key.
    const records = ruled.settings.onboarded
      ? followTimeZone(ruled, timeZone, now.day)
      : ruled;
    db.stage(records);
    turnedTo = now.day;
    store.setState(({ celebration, shownDay }) => ({
      records,
      now,
      celebration:
        newlyReachedDay(before, records, now.day) ??
        (!isNewDay && celebration && meetsGoal(records, celebration, now.day)
          ? celebration
          : null),
      shownDay: isNewDay ? null : shownDay,
    }));
    if (isNewDay || records !== before) aftercare.catchUp();
    // What was read may need mending.
    else if (hasLoaded) aftercare.save();
  }

  function change(rule: Rule, needs: readonly Need[] = []): Promise<void> {
    return aftercare.track(inTurn(() => apply(rule, needs)));
  }

  return { ...aftercare, db, change, records: db.records };
}
