import { isDeepStrictEqual } from "node:util";

import { catalogue } from "@daylark/catalogue";
import { launchApp, phoneHolding, usedPhone } from "@daylark/test/launchApp";
import {
  activityOn,
  feelingOn,
  LONGEST_NOTE,
  moodOn,
  planOn,
} from "@daylark/test/sampleRecords";
import { recordKillPoints } from "@daylark/test/storageFaults";
import { dumpRecords, EVERYTHING } from "@daylark/test/storedRecords";
import { describe, expect, test } from "vitest";

const TODAY = "2027-01-31";
const OLD_MOOD = moodOn("2026-11-05", "old");
const [{ id: TIP }, { id: OTHER_TIP }] = catalogue.tips;
const EDIT = { id: "run", plan: planOn(TODAY), inCalendar: false };

const ACTIONS = {
  planning: (app) => app.actions.saveActivity({ ...EDIT, id: "new" }),
  "moving an activity out of a finished month": (app) =>
    app.actions.saveActivity({ ...EDIT, id: "missed" }),
  "a tick that reaches the goal": (app) => app.actions.setDone("run", true),
  "deleting an activity": (app) =>
    app.actions.deleteActivity(activityOn(TODAY, "run")),
  "a backdated mood": (app) =>
    app.actions.saveMood("new", feelingOn("2026-11-05")),
  "moving a mood between finished months": (app) =>
    app.actions.saveMood("old", feelingOn("2026-12-05")),
  "deleting an old mood": (app) => app.actions.deleteMood(OLD_MOOD),
  "opening content": (app) => app.actions.openContent(),
  "saving a favourite": (app) => app.actions.setFavorite(OTHER_TIP, true),
  "unsaving a favourite": (app) => app.actions.setFavorite(TIP, false),
  "a change of goal": (app) => app.actions.saveSettings({ dailyGoal: 20 }),
  "an erase": (app) => app.eraseAll(),
};

async function openedApp(longNotes) {
  const activities = Array.from({ length: longNotes }, (_, i) =>
    activityOn(TODAY, `long-${i}`, { note: LONGEST_NOTE }),
  );
  const phone = await usedPhone(TODAY, {
    activities: [activityOn("2026-12-05", "missed"), ...activities],
    moods: [OLD_MOOD],
  });
  const app = await launchApp(phone);
  await app.load(EVERYTHING);
  await app.actions.saveSettings({ dailyGoal: 10 });
  await app.actions.saveActivity(EDIT);
  await app.actions.setFavorite(TIP, true);
  await app.idle();
  return { phone, app };
}

function strayParts(values) {
  return [...values.keys()].filter((key) => {
    const [head, part] = key.split("#");
    return (
      part &&
      !JSON.parse(values.get(head) ?? "{}").parts?.includes(Number(part))
    );
  });
}

/** What a launch makes of a kill point. Killed at any write of its own, it must end the same. */
async function relaunched(day, values, killsLeft) {
  const phone = phoneHolding(day, values);
  const points = recordKillPoints(phone.storage);
  const app = await launchApp(phone);
  expect(app.store.getState()).toMatchObject({ phase: "ready", notices: [] });
  expect(strayParts(phone.storage.values)).toEqual([]);

  const records = await dumpRecords(phone.storage);
  for (const point of killsLeft ? points.slice(1) : [])
    expect(await relaunched(day, point, killsLeft - 1)).toEqual(records);
  return records;
}

describe.each([
  ["small values, and again during recovery", 0, 1],
  ["values in parts", 24, 0],
])("a kill at every write, with %s", (_, longNotes, moreKills) => {
  test.each(Object.keys(ACTIONS))("leaves all of %s or none", async (name) => {
    const { phone, app } = await openedApp(longNotes);
    const before = await dumpRecords(phone.storage);
    const points = recordKillPoints(phone.storage);
    await ACTIONS[name](app);
    await app.idle();
    const after = await dumpRecords(phone.storage);

    const found = [];
    for (const point of points) {
      const records = await relaunched(TODAY, point, moreKills);
      if (isDeepStrictEqual(records, before)) found.push("none");
      else found.push(isDeepStrictEqual(records, after) ? "all" : "half");
    }
    expect(found.join(" ")).toMatch(/^(none )+(all ?)+$/);
  });

  test("loses nothing in a month's rollover", async () => {
    const { phone, app } = await openedApp(longNotes);
    const points = recordKillPoints(phone.storage);
    phone.clock.set("2027-02-01T12:00");
    phone.device.foreground();
    await app.idle();
    const after = await dumpRecords(phone.storage);

    expect(phone.storage.values.has("activities:2027-01")).toBe(true);
    expect(after.activities).toHaveLength(longNotes + 2);
    for (const point of points)
      expect(await relaunched("2027-02-01", point, moreKills)).toEqual(after);
  });
});
