import { putActivity, setCompletion } from "../activity/activityChanges";
import { momentOf } from "../day/moment";
import { turnDay } from "../day/turnDay";
import { findById } from "../records/byDay";
import { NO_RECORDS } from "../records/records";
import { takeSnapshot } from "../snapshot/takeSnapshot";

const [quotes, tips] = ["quote", "tip"].map((kind) =>
  Array.from({ length: 30 }, (_, i) => ({
    id: `${kind}-${i}`,
    kind,
    text: `Text of ${kind} ${i}.`,
    author: `Author ${i}`,
    topic: "work",
  })),
);
const catalogue = {
  quotes,
  tips,
  byId: new Map([...quotes, ...tips].map((item) => [item.id, item])),
};

let ids = 0;
/** 20 January 2027 at 22:00. */
export const evening = {
  now: momentOf(new Date(2027, 0, 20, 22)),
  newId: () => `id-${ids++}`,
};

/** An onboarded user's records. Each activity's title is also its id. */
export function recordsWith(...plans) {
  const onboarded = {
    ...NO_RECORDS,
    settings: { ...NO_RECORDS.settings, onboarded: true },
  };
  const usual = {
    note: "",
    date: evening.now.day,
    startTime: "09:00",
    durationMin: 30,
    reminderOffsetMin: null,
    category: "Work",
  };
  return plans.reduce(
    (records, plan) =>
      putActivity(
        records,
        { id: plan.title, plan: { ...usual, ...plan }, inCalendar: false },
        evening,
      ),
    turnDay(onboarded, evening.now.day, catalogue),
  );
}

export function withDone(records, id, done = true) {
  return setCompletion(
    records,
    findById(records.activities, id),
    done ? evening.now.at.toISOString() : null,
    evening,
  );
}

export function snapshotOf(records, uses24Hour = true) {
  return takeSnapshot(records, { now: evening.now, catalogue, uses24Hour });
}

export function quoteOn(records, date) {
  return catalogue.byId.get(records.dailyContent[date][0].quoteId);
}

/** 54 points on 20 January with one activity open, and two planned for the 21st. */
export function lateRecords() {
  const records = ["A", "B", "C", "D"].reduce(
    (next, id) => withDone(next, id),
    recordsWith(
      ...["A", "B", "C", "D"].map((title) => ({ title })),
      { title: "Read", startTime: "22:30", note: "a private note" },
      { title: "Lunch", date: "2027-01-21", startTime: "12:30" },
      { title: "Swim", date: "2027-01-21", startTime: "08:00" },
    ),
  );
  const { day: date } = evening.now;
  const others = [
    { id: "e1", date, source: "mood_logged", points: 3, refId: "m" },
    { id: "e2", date, source: "favorite_saved", points: 1, refId: "f" },
  ];
  return {
    ...records,
    scoreEvents: { [date]: [...records.scoreEvents[date], ...others] },
  };
}
