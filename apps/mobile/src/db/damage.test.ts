import { draftOf } from "@daylark/domain/activity/activityDraft";
import { launchApp, phoneHolding, usedPhone } from "@daylark/test/launchApp";
import { activityOn, feelingOn, moodOn } from "@daylark/test/sampleRecords";
import { breakStorage, recordKillPoints } from "@daylark/test/storageFaults";
import { dumpRecords, EVERYTHING } from "@daylark/test/storedRecords";
import { expect, test } from "vitest";

const TODAY = "2027-01-20";
const [A, B, C] = ["a", "b", "c"].map((id) => moodOn(TODAY, id));
const RUN = activityOn(TODAY, "run");
const CUT = '{"version":1,"rows":[{"note":"half a rec';
const rows = (...list) => JSON.stringify({ version: 1, rows: list });
const parts = (...list) => JSON.stringify({ version: 1, parts: list });
const CLEAR = { op: "clear", name: "moods", days: [TODAY] };

async function phoneWith(values, lists = {}) {
  const phone = await usedPhone(TODAY, { activities: [RUN], ...lists });
  for (const [key, value] of Object.entries(values))
    phone.storage.values.set(key, value);
  return phone;
}

function setAside(values) {
  return [...values].flatMap(([key, value]) =>
    key.startsWith("unreadable:") ? value : [],
  );
}

test.each([
  ["text that is cut short", { moods: CUT }, "moods", []],
  ["an empty value", { moods: "" }, "moods", []],
  ["JSON of another shape", { moods: JSON.stringify([A]) }, "moods", []],
  [
    "invalid rows",
    { moods: rows(A, { ...B, value: 9 }, null, C) },
    "moods",
    [A, C],
  ],
  [
    "a damaged archive",
    { moods: rows(A), "moods:2026-05": CUT },
    "moods:2026-05",
    [A],
  ],
  [
    "a damaged part",
    {
      moods: parts(0, 1, 2),
      "moods#0": rows(A),
      "moods#1": CUT,
      "moods#2": rows(C),
    },
    "moods#1",
    [A, C],
  ],
  [
    "an invalid row in a part",
    { moods: parts(0, 1), "moods#0": rows(A), "moods#1": rows(B, {}) },
    "moods#1",
    [A, B],
  ],
  ["a missing part", { moods: parts(0, 1), "moods#1": rows(C) }, null, [C]],
  [
    "a damaged list of parts",
    {
      moods: CUT,
      "moods#0": rows(A, B),
      "moods#1": rows(C),
      "moods#2": rows(C),
    },
    "moods",
    [A, B, C],
  ],
  ["a damaged journal", { moods: rows(A), journal: CUT }, "journal", [A]],
  [
    "a journal with an invalid line",
    {
      moods: rows(A),
      journal: rows(CLEAR, { op: "add", name: "moods", row: {} }),
    },
    "journal",
    [A],
  ],
  [
    "a journal with a missing part",
    { moods: rows(A), journal: parts(0, 1), "journal#0": rows(CLEAR) },
    null,
    [A],
  ],
])(
  "%s: the rest opens, the bytes are kept, and the user is told once",
  async (_, values, damagedKey, moods) => {
    const phone = await phoneWith(values);
    const app = await launchApp(phone);
    await app.load(EVERYTHING);
    await app.idle();
    app.stop();

    expect(app.store.getState().notices).toEqual([
      expect.stringContaining("set aside"),
    ]);
    expect(await dumpRecords(phone.storage)).toMatchObject({
      moods,
      activities: [RUN],
    });
    expect(setAside(phone.storage.values)).toEqual(
      damagedKey ? [values[damagedKey]] : [],
    );

    const next = await launchApp(phone);
    await next.load(EVERYTHING);
    expect(next.store.getState().notices).toEqual([]);
  },
);

test("damaged bytes outlive a kill at every write, and later damage to the same key", async () => {
  const phone = await phoneWith({
    moods: CUT,
    "unreadable:moods:1": "earlier",
  });
  const points = recordKillPoints(phone.storage);
  await launchApp(phone);
  for (const point of points) {
    const killed = phoneHolding(TODAY, point);
    await launchApp(killed);
    expect(new Set(setAside(killed.storage.values))).toEqual(
      new Set(["earlier", CUT]),
    );
  }
});

test("damaged bytes are not written over while they cannot be set aside", async () => {
  const phone = await phoneWith({ moods: CUT });
  breakStorage(phone.storage, "set", /^unreadable/);
  const app = await launchApp(phone);
  await app.actions.saveMood("new", feelingOn(TODAY));
  await app.idle();
  expect(app.store.getState().saveFailed).toBe(true);
  expect(phone.storage.values.get("moods")).toBe(CUT);
});

test("a damaged goal log is rebuilt from the achievements", async () => {
  const achievements = [{ id: "g", type: "goal_reached", date: "2026-05-03" }];
  const app = await launchApp(
    await phoneWith({ goalLog: CUT }, { achievements }),
  );
  expect(app.store.getState().records.goalLog.reached).toEqual({
    "2026-05": 0b100,
  });
});

test("damaged settings lead to onboarding, with the records still there", async () => {
  const app = await launchApp(await phoneWith({ settings: CUT }));
  expect(app.store.getState().records).toMatchObject({
    settings: { onboarded: false },
    activities: { [TODAY]: [RUN] },
  });
});

test("saved text that a form would now refuse is not damage", async () => {
  const wordy = { ...RUN, title: "x".repeat(81) };
  const app = await launchApp(await phoneWith({ activities: rows(wordy) }));
  const { records, notices } = app.store.getState();
  expect(records.activities[TODAY].map(draftOf)).toMatchObject([
    { title: wordy.title },
  ]);
  expect(notices).toEqual([]);
});
