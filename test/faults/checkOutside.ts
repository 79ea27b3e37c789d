import assert from "node:assert/strict";

import { catalogue } from "@daylark/catalogue";

import { dayAfter, scoreOf } from "./model";
import { todayIn, type World } from "./world";

function instant(day: string, time: string, plusMinutes = 0): string {
  const start = new Date(`${day}T${time}`).getTime();
  return new Date(start + plusMinutes * 60_000).toISOString();
}

function comingDays(world: World): string[] {
  return Array.from({ length: 8 }, (_, i) => dayAfter(todayIn(world), i));
}

function quoteOn({ run }: World, day: string): string {
  const [pick] = run.session.store.getState().records.dailyContent[day] ?? [];
  const quote = catalogue.byId.get(pick?.quoteId ?? "");
  assert(quote, `${day} has no quote`);
  return quote.text;
}

function checkNotifications(world: World): void {
  const { scheduler, clock } = world.phone;
  const { activities, settings } = world.witness.facts();
  const pending = scheduler.scheduled();
  const { permission, tray } = scheduler.state.getState();
  for (const { id, kind } of [...pending, ...tray]) {
    const activity = activities[id.split(":")[2] ?? ""];
    assert(kind === "morning" || activity?.done === false, `${id} is stale`);
  }
  if (permission !== "granted") return;

  const isAhead = (line: string): boolean =>
    line.slice(0, 24) > clock.now().toISOString();
  const mornings = comingDays(world)
    .map((day) => `${instant(day, settings.morningTime)} Good morning`)
    .filter(isAhead)
    .slice(0, settings.onboarded && settings.morningEnabled ? 7 : 0);
  const reminders = Object.values(activities)
    .flatMap(({ done, date, startTime, reminderOffsetMin: offset, title }) =>
      done || offset === null
        ? []
        : `${instant(date, startTime, -offset)} ${title}`,
    )
    .filter(isAhead)
    .sort();

  // Of reminders that tie for the last place any will do, so the times are compared apart.
  assert.deepEqual(
    pending.map(({ fireAt }) => fireAt),
    [...mornings, ...reminders]
      .slice(0, 60)
      .map((line) => line.slice(0, 24))
      .sort(),
  );
  const wanted = new Set([...mornings, ...reminders]);
  for (const { id, fireAt, title, kind, body } of pending) {
    assert(wanted.delete(`${fireAt} ${title}`), `${id} is out of date`);
    if (kind === "morning")
      assert(body.includes(quoteOn(world, id.slice(-10))), `${id} misquotes`);
  }
}

function checkCalendar(world: World): void {
  const { phone, witness, foreignEvents } = world;
  const { activities } = witness.facts();
  assert(phone.calendar.state.getState().events.dentist, "The dentist is gone");
  const events = phone.calendar
    .events()
    .filter(({ id }) => !foreignEvents.has(id));
  const placed = events.map(({ activityId }) => activityId);
  assert.deepEqual(
    placed.sort(),
    Object.keys(activities)
      .filter((id) => activities[id]?.inCalendar)
      .filter((id) => placed.includes(id) || !witness.unlinked.has(id))
      .sort(),
  );
  for (const { activityId, title, notes, start, end } of events) {
    const activity = activities[activityId ?? ""];
    assert(activity);
    assert.deepEqual(
      [title, notes, (Date.parse(end) - Date.parse(start)) / 60_000],
      [activity.title, activity.note, activity.durationMin],
    );
    if (activity.date >= world.travelledOn)
      assert.equal(start, instant(activity.date, activity.startTime));
  }
}

function checkContainer(world: World): void {
  const { container } = world.phone;
  const facts = world.witness.facts();
  assert.deepEqual(container.state.getState().queue, []);
  for (const { actionId, activityId } of world.witness.ticks)
    if (facts.activities[activityId])
      assert(facts.watchTicks.includes(actionId), `${actionId} was lost`);

  const days = container.snapshot()?.days.map((day) => ({
    figures: [day.date, day.points, day.goal, day.quoteText],
    times: day.activities.map(({ time }) => time),
  }));
  const expected = (date: string): unknown => ({
    figures: [
      date,
      scoreOf(facts, date),
      facts.settings.dailyGoal,
      quoteOn(world, date),
    ],
    times: Object.values(facts.activities)
      .filter((activity) => activity.date === date && !activity.done)
      .map(({ startTime }) => startTime)
      .sort()
      .slice(0, 50),
  });
  assert.deepEqual(
    days,
    facts.settings.onboarded ? comingDays(world).map(expected) : undefined,
  );
  for (const day of container.snapshot()?.days ?? [])
    for (const { id, title } of day.activities)
      assert.equal(title, facts.activities[id]?.title);
}

/** Notifications, calendar, snapshot and watch queue must agree with the model. */
export function checkOutside(world: World): void {
  checkNotifications(world);
  checkCalendar(world);
  checkContainer(world);
}
