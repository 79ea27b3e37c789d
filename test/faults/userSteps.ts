import assert from "node:assert/strict";

import { catalogue } from "@daylark/catalogue";
import type { ActivityPlan } from "@daylark/domain/activity/activitySchema";
import type { ByDay } from "@daylark/domain/records/byDay";
import type { Records } from "@daylark/domain/records/records";
import type { Preferences } from "@daylark/domain/settings/settingsSchema";
import type { Outcome, UserActions } from "@daylark/mobile/src/state/actions";

import { LONGEST_NOTE } from "../sampleRecords";
import * as model from "./model";
import { type Step, todayIn, type World } from "./world";

const TIMES = ["00:00", "00:20", "07:30", "12:05", "18:00", "23:45"] as const;

/** Starts an action, sometimes with a double tap, and does not wait for it. */
function attempt(
  world: World,
  deed: model.Deed,
  action: (actions: UserActions) => Promise<Outcome>,
): void {
  const { run, witness, dice } = world;
  const { failedReads } = run;
  for (let taps = dice.chance(0.1) ? 2 : 1; taps > 0; taps -= 1) {
    world.note("actions");
    action(run.session.actions).then((outcome) => {
      const mayRefuse = run.failedReads > failedReads || world.erase !== "no";
      run.checked = undefined;
      if (outcome) witness.confirm(deed);
      else if (!mayRefuse)
        witness.confirm(() => assert.fail("Refused, though nothing failed"));
    });
  }
}

function shown({ run }: World): Records {
  return run.session.store.getState().records;
}

function anyOf<T>({ dice }: World, byDay: ByDay<T>): T | undefined {
  return dice.pick(Object.values(byDay).flat());
}

function plan(world: World, id: string, fixed: Partial<ActivityPlan>): void {
  const { dice } = world;
  const edit = {
    id,
    inCalendar: dice.chance(0.5),
    plan: {
      title: `Task ${dice.between(0, 1e9)}`,
      note: dice.pick(["", 'A "quoted"\nnote 🏃']),
      date: model.dayAfter(todayIn(world), dice.pick([0, 0, 0, 1, 2, 35])),
      startTime: dice.pick(TIMES),
      durationMin: dice.between(5, 720),
      reminderOffsetMin: dice.pick([null, 0, 15, 60] as const),
      category: dice.pick(["Work", "Sport"] as const),
      ...fixed,
    },
  };
  world.note("plans", `${id} ${edit.plan.date}, calendar: ${edit.inCalendar}`);
  attempt(world, model.planned(edit), (app) => app.saveActivity(edit));
}

function feel(world: World, id: string): void {
  const { dice } = world;
  const feeling = {
    value: dice.pick([1, 2, 3, 4, 5] as const),
    causes: [dice.pick(["Sleep", "Work"] as const)],
    note: `Mood ${dice.between(0, 1e9)}`,
    date: model.dayAfter(todayIn(world), -dice.pick([0, 0, 1, 9, 40, 400])),
    time: "00:00",
  };
  attempt(world, model.felt(id, feeling), (app) => app.saveMood(id, feeling));
}

export function adjust(world: World, changes: Partial<Preferences>): void {
  attempt(world, model.adjusted(changes), (app) => app.saveSettings(changes));
}

/** What a user can do on an open app, each with its weight. */
export const USER_STEPS: Record<string, Step> = {
  plan: [12, (world) => plan(world, world.phone.device.newId(), {})],
  // Enough for a value in parts; twice is enough to pass the limit on notifications.
  planMany: [
    2,
    (world) => {
      for (let count = 0; count < 45; count += 1)
        plan(world, world.phone.device.newId(), { note: LONGEST_NOTE });
    },
  ],
  edit: [
    9,
    (world) => {
      const activity = anyOf(world, shown(world).activities);
      if (!activity) return;
      const stays = activity.status === "done" || world.dice.chance(0.5);
      plan(world, activity.id, stays ? { date: activity.date } : {});
    },
  ],
  tick: [
    10,
    (world) => {
      const { id = "gone" } = anyOf(world, shown(world).activities) ?? {};
      const done = world.dice.chance(0.7);
      attempt(world, model.ticked(id, done), (app) => app.setDone(id, done));
    },
  ],
  deleteActivity: [
    4,
    (world) => {
      const activity = anyOf(world, shown(world).activities);
      if (activity)
        attempt(world, model.deleted("activities", activity.id), (app) =>
          app.deleteActivity(activity),
        );
    },
  ],
  logMood: [5, (world) => feel(world, world.phone.device.newId())],
  editMood: [
    3,
    (world) => {
      const entry = anyOf(world, shown(world).moods);
      if (entry) feel(world, entry.id);
    },
  ],
  deleteMood: [
    3,
    (world) => {
      const entry = anyOf(world, shown(world).moods);
      if (entry)
        attempt(world, model.deleted("moods", entry.id), (app) =>
          app.deleteMood(entry),
        );
    },
  ],
  openContent: [
    2,
    (world) => attempt(world, model.openedContent, (app) => app.openContent()),
  ],
  heart: [
    4,
    (world) => {
      const { id = "" } = world.dice.pick(catalogue.tips.slice(0, 3)) ?? {};
      const on = world.dice.chance(0.6);
      attempt(world, model.hearted(id, on), (app) => app.setFavorite(id, on));
    },
  ],
  changeSettings: [
    3,
    (world) => {
      const { dice } = world;
      const changes = dice.pick<Partial<Preferences>>([
        { dailyGoal: dice.pick([10, 15, 30]) },
        { morningTime: dice.pick(TIMES), morningEnabled: dice.chance(0.7) },
        { calendarId: dice.pick(["office", "gone"]), defaultReminderMin: 5 },
      ]);
      adjust(world, changes);
    },
  ],
  lookBack: [
    5,
    (world) => {
      const { dice, run } = world;
      const to = todayIn(world);
      const from = model.dayAfter(to, -dice.pick([7, 30, 90, 3650]));
      const names = model.TABLES.filter(() => dice.chance(0.6));
      run.session
        .load(names.map((name) => [name, { from, to }]))
        .catch(() => world.note("failed looks back"));
    },
  ],
  erase: [
    1,
    (world) => {
      const { store, eraseAll } = world.run.session;
      if (world.erase === "asked") return;
      world.erase = "asked";
      store.setState({ notices: [] });
      eraseAll().then(() => {
        if (world.erase !== "asked") return;
        const { notices } = store.getState();
        world.erase = /may still go ahead/.test(notices.join())
          ? "unsure"
          : "no";
      });
    },
  ],
};
