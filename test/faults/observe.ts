import assert from "node:assert/strict";
import { setImmediate } from "node:timers/promises";

import { factsOf } from "./factsOf";
import { todayIn, type World } from "./world";

function followErase(world: World): void {
  const { phone, run, witness, foreignEvents } = world;
  const { phase, notices } = run.session.store.getState();
  if (phase === "erasing") {
    assert.notEqual(world.erase, "no", "The data is being erased unasked");
    world.erase = "begun";
    witness.forgetAll();
    if (/could not be erased|may still be in your cal/.test(notices.join()))
      for (const { id } of phone.calendar.events()) foreignEvents.add(id);
  }
  if (phase === "ready" && world.erase === "begun") {
    world.erase = "no";
    world.note("finished erases");
    const keys = [...phone.storage.values.keys()];
    assert.deepEqual(keys, [], `The erase left ${keys}`);
  }
}

/** Lets the app run until it waits for the phone again, and checks what it then shows. */
export async function observe(world: World): Promise<void> {
  await setImmediate();
  const { run, witness } = world;
  const { phase, records, saveFailed, notices } = run.session.store.getState();
  followErase(world);
  if (phase !== "ready") return;
  assert.doesNotMatch(notices.join(), /damaged/);

  if (records !== run.checked)
    witness.see(factsOf(records), todayIn(world), (name, day) =>
      run.session.holds([[name, { from: day, to: day }]]),
    );
  run.checked = records;
  if (world.isArriving && todayIn(world) > world.travelledOn)
    world.travelledOn = todayIn(world);

  // With no write under way and no error on show, the user may take it all for saved.
  const isWriting = [...run.held].some(({ kind }) => kind === "write");
  if (run.wantsRestart || (!isWriting && !saveFailed)) {
    witness.markSaved();
    world.isArriving = false;
    if (world.erase === "unsure") world.erase = "no";
  }
}
