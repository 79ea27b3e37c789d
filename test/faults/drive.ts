import assert from "node:assert/strict";

import { openWhole } from "../storedRecords";
import { checkOutside } from "./checkOutside";
import { checkRecords, checkStorage } from "./checkStored";
import { factsOf } from "./factsOf";
import type { CallKind, HeldCall } from "./gate";
import { observe } from "./observe";
import { startRun, todayIn, type World } from "./world";

/** Kills the app where it stands, checks what is stored, and starts the next launch. */
export async function relaunch(world: World): Promise<void> {
  const { phone, run, dice, witness } = world;
  world.note("kills");
  run.session.stop();
  for (const call of run.held) {
    const lands = dice.chance(0.5);
    if (lands) call.land(dice);
    if (call.kind === "write")
      world.note("kills during a write", `${call.label}, landed: ${lands}`);
  }

  const db = await openWhole(phone.storage);
  if (db.wasErasing) {
    assert.notEqual(world.erase, "no", "The next launch would erase unasked");
    world.erase = "begun";
  } else {
    witness.recover(factsOf(db.records()));
    checkRecords(db.records());
    if (world.erase !== "begun") world.erase = "no";
  }

  if (process.env.TZ !== world.zone) {
    process.env.TZ = world.zone;
    world.isArriving = true;
  }
  world.run = startRun(phone, () => world.zone);
  await observe(world);
}

async function release(world: World, call: HeldCall): Promise<void> {
  const { dice, run } = world;
  if (dice.chance(world.failureRates[call.kind] ?? 0)) {
    const lands = dice.chance(0.4);
    world.note(`failed calls: ${call.kind}`, `${call.label}, landed: ${lands}`);
    if (lands) call.land(dice);
    if (call.kind === "read") run.failedReads += 1;
    run.isBehind = true;
    call.fail();
  } else if (dice.chance(0.15)) {
    world.note("late answers", call.label);
    call.land();
  } else {
    const isPart = call.kind === "write" && call.label.includes("#");
    world.note(isPart ? "writes of parts" : "answered calls", call.label);
    call.answer();
  }
  await observe(world);
}

/** Lets up to `count` of the waiting calls go ahead, in any order. */
export async function proceed(
  world: World,
  count = Number.POSITIVE_INFINITY,
  only?: CallKind,
): Promise<void> {
  await observe(world);
  for (let done = 0; ; done += 1) {
    assert(done < 20_000, "The app never comes to rest");
    if (world.run.wantsRestart) await relaunch(world);
    const call = world.dice.pick(
      [...world.run.held].filter(({ kind }) => kind === (only ?? kind)),
    );
    if (!call || done >= count) return;
    await release(world, call);
  }
}

/** An action waits for nothing but reads, so after this none is half way. */
export function finishReads(world: World): Promise<void> {
  return proceed(world, Number.POSITIVE_INFINITY, "read");
}

/** Ends all failures, lets the app finish its work, and checks the whole phone. */
export async function comeToRest(world: World): Promise<void> {
  const calendar = world.phone.calendar.state;
  world.failureRates = {};
  await proceed(world);
  world.run.isBehind ||= calendar.getState().permission !== "granted";
  calendar.setState({ permission: "granted" });
  if (world.run.isBehind) {
    world.run.isBehind = false;
    world.run.session.launch();
    await proceed(world);
    world.phone.device.foreground();
    await proceed(world);
  }
  const { phase, saveFailed, now } = world.run.session.store.getState();
  assert.deepEqual(
    { phase, saveFailed, day: now.day },
    { phase: "ready", saveFailed: false, day: todayIn(world) },
  );
  world.note("checks of the whole phone");
  checkStorage(world);
  checkOutside(world);
}
