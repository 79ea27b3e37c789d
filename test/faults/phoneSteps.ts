import { vi } from "vitest";

import { comeToRest, finishReads, relaunch } from "./drive";
import { CALL_KINDS } from "./gate";
import { ticked } from "./model";
import { type Step, todayIn, type World, ZONES } from "./world";

const DAY_MINUTES = 24 * 60;

/** The app learns of a change by coming to the foreground, from its timers, or not yet. */
function maybeWake({ dice, phone, run }: World): void {
  run.isBehind = true;
  dice.pick([phone.device.foreground, vi.runOnlyPendingTimers, () => {}])();
}

async function moveClock(world: World): Promise<void> {
  await finishReads(world);
  const { dice, phone } = world;
  const reach = dice.pick([90, DAY_MINUTES, 3 * DAY_MINUTES, 45 * DAY_MINUTES]);
  const minutes = dice.between(1, reach) * (dice.chance(0.3) ? -1 : 1);
  phone.clock.set(new Date(phone.clock.now().getTime() + minutes * 60_000));
  for (const tick of world.witness.ticks) tick.clockWentBack ||= minutes < 0;
  world.note("clock changes", phone.clock.now().toString());
  maybeWake(world);
}

function tickOnWatch(world: World): void {
  const { dice, phone, witness, run } = world;
  const date = todayIn(world);
  const day = phone.container.snapshot()?.days.find((it) => it.date === date);
  const activity = dice.pick(day?.activities ?? []);
  if (!activity) return;
  const tick = { actionId: phone.device.newId(), activityId: activity.id };
  world.note("watch ticks", activity.id);
  witness.ticks.push({ ...tick, date });
  for (let copies = dice.pick([1, 1, 2]); copies > 0; copies -= 1)
    phone.container.queueDone({ ...tick, doneAt: phone.clock.now() });
  if (dice.chance(0.1)) phone.container.queueDone("not a tick");
  if (dice.chance(0.7)) phone.container.announce();
  else run.isBehind = true;
}

async function tapNotification(world: World): Promise<void> {
  await finishReads(world);
  const { dice, phone, run, witness } = world;
  const { store } = run.session;
  phone.scheduler.scheduled();
  const { id } = dice.pick(phone.scheduler.state.getState().tray) ?? {};
  if (!id || store.getState().phase !== "ready") return;

  const activityId = dice.chance(0.7) ? id.split(":")[2] : undefined;
  world.note("notification taps", id);
  store.setState({ wantedTab: null, notices: [] });
  const unsubscribe = store.subscribe(({ wantedTab, notices }) => {
    if (!wantedTab) return;
    unsubscribe();
    run.checked = undefined;
    if (activityId && !/was not made/.test(notices.join()))
      witness.confirm(ticked(activityId, true));
  });
  phone.scheduler.tap({ id, action: activityId ? "done" : "open" });
  await finishReads(world);
  unsubscribe();
}

function changePermission(world: World): void {
  const { dice, phone } = world;
  const permission = dice.pick(["granted", "granted", "denied"] as const);
  if (dice.chance(0.5)) phone.calendar.state.setState({ permission });
  else phone.scheduler.state.setState({ permission });
  maybeWake(world);
}

function removeEventByHand(world: World): void {
  const { calendar } = world.phone;
  const event = world.dice.pick(calendar.events());
  if (!event?.activityId) return;
  const { [event.id]: _gone, ...events } = calendar.state.getState().events;
  world.witness.unlinked.add(event.activityId);
  calendar.state.setState({ events });
}

function travel(world: World): void {
  world.zone = world.dice.pick(ZONES);
  world.note("zone changes", world.zone);
  maybeWake(world);
}

function startFailing({ dice, failureRates }: World): void {
  const kind = dice.pick(["write", "calendar", ...CALL_KINDS] as const);
  failureRates[kind] = dice.pick([0.05, 0.3, 0.3, 1]);
}

function stopFailing(world: World): void {
  world.failureRates = {};
}

async function relaunchAndRest(world: World): Promise<void> {
  await relaunch(world);
  await comeToRest(world);
}

/** What can happen whatever the app is doing, each with its weight. */
export const PHONE_STEPS: Record<string, Step> = {
  moveClock: [8, moveClock],
  travel: [2, travel],
  tickOnWatch: [4, tickOnWatch],
  tapNotification: [3, tapNotification],
  changePermission: [2, changePermission],
  removeEventByHand: [1, removeEventByHand],
  maybeWake: [2, maybeWake],
  startFailing: [8, startFailing],
  stopFailing: [2, stopFailing],
  relaunch: [5, relaunch],
  relaunchAndRest: [4, relaunchAndRest],
  comeToRest: [2, comeToRest],
};
