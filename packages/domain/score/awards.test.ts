import fc from "fast-check";
import { expect, test } from "vitest";

import { dropActivity } from "../activity/activityChanges";
import {
  addFavorite,
  dropFavorite,
  markContentOpened,
} from "../content/contentChanges";
import { ALL_TIME, shiftDay } from "../day/day";
import { turnDay } from "../day/turnDay";
import { dropMood, putMood } from "../mood/moodEntries";
import { within } from "../records/byDay";
import { changeSettings } from "../settings/settingsChanges";
import {
  anyZone,
  catalogue,
  contextAt,
  moodOf,
  nearClockChange,
  onboarded,
  plan,
  tick,
  wallClock,
} from "../test/fixtures";
import { createScoreModel } from "../test/scoreModel";
import { goalOn } from "./dailyGoal";
import { scoreOn } from "./points";

/** Each does one thing to both the model and the records, and returns the new records. */
const STEPS = {
  plan({ records, model, context, today, n }) {
    const id = context.newId();
    model.earn("planned", id, today);
    return plan(records, id, context, { date: shiftDay(today, n % 2) });
  },
  move({ records, context, today, activity, n }) {
    if (!activity) return records;
    return plan(records, activity.id, context, {
      date: shiftDay(today, n % 2),
    });
  },
  toggle({ records, model, context, today, activity }) {
    if (!activity || activity.date > today) return records;
    const done = activity.status !== "done";
    if (done) model.earn("done", activity.id, today, activity.date);
    else model.lose(activity.id, "done");
    return tick(records, activity.id, context, done);
  },
  deleteActivity({ records, model, activity }) {
    if (!activity) return records;
    model.lose(activity.id);
    return dropActivity(records, activity);
  },
  logMood({ records, model, context, today, entry, n }) {
    const id = entry && n % 4 === 0 ? entry.id : context.newId();
    if (id !== entry?.id) model.earn("mood", id, today);
    const feeling = moodOf(shiftDay(today, -(n % 3)), 1 + (n % 5));
    return putMood(records, id, feeling, context);
  },
  deleteMood({ records, model, entry }) {
    if (!entry) return records;
    model.lose(entry.id);
    return dropMood(records, entry);
  },
  openContent({ records, model, context, today }) {
    if (!records.dailyContent[today][0].openedAt)
      model.earn("opened", today, today);
    return markContentOpened(records, context);
  },
  heart({ records, model, context, today, n }) {
    const id = `quote-${n % 12}`;
    if (records.favorites.some(({ contentId }) => contentId === id)) {
      model.lose(id);
      return dropFavorite(records, id);
    }
    model.earn("favourite", id, today);
    return addFavorite(addFavorite(records, id, context), id, context);
  },
  changeGoal({ records, model, context, today, n }) {
    model.setGoal(10 + n, today);
    return changeSettings(records, { dailyGoal: 10 + n }, context);
  },
};

const anyVisit = fc.record({
  afterMinutes: fc.oneof(fc.constant(0), fc.nat(120), fc.nat(1200)),
  flyTo: fc.oneof({ arbitrary: fc.constant(null), weight: 5 }, anyZone),
  step: fc.constantFrom(...Object.keys(STEPS), "plan", "toggle"),
  times: fc.array(fc.nat(40), { minLength: 1, maxLength: 7 }),
});

function pickFrom(byDay, n) {
  const all = within(byDay, ALL_TIME);
  return all.at(-1 - (n % all.length));
}

test("scores, goals and goal days match a plain model through clock changes and flights", () => {
  const visits = fc.array(anyVisit, { maxLength: 40, size: "max" });
  fc.assert(
    fc.property(nearClockChange, visits, ({ zone, at }, list) => {
      const model = createScoreModel(30);
      const lived = new Set();
      let records = onboarded({ dailyGoal: 30 });

      for (const { afterMinutes, flyTo, step, times } of list) {
        zone = flyTo ?? zone;
        at = new Date(at.getTime() + afterMinutes * 60_000);
        if (process.env.TZ !== zone) process.env.TZ = zone;
        const today = wallClock(at, zone).slice(0, 10);
        const context = contextAt(at);
        records = turnDay(records, context.now.day, catalogue);
        for (const n of times) {
          const activity = pickFrom(records.activities, n);
          const entry = pickFrom(records.moods, n);
          const world = { records, model, context, today, activity, entry, n };
          records = STEPS[step](world);
        }

        const days = [...lived.add(today).add(shiftDay(today, 1))];
        expect({
          scores: days.map((day) => scoreOn(records.scoreEvents, day)),
          goals: days.map((day) => goalOn(records, day, today)),
          reached: within(records.achievements, ALL_TIME)
            .filter(({ type }) => type === "goal_reached")
            .map(({ date }) => date),
        }).toEqual({
          scores: days.map(model.score),
          goals: days.map((day) => model.goal(day, today)),
          reached: model.reachedDays(),
        });
      }
    }),
    { numRuns: 120, endOnFailure: true },
  );
});
