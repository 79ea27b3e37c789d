import { launchApp, phoneHolding, usedPhone } from "@daylark/test/launchApp";
import {
  activityOn,
  feelingOn,
  LONGEST_NOTE,
} from "@daylark/test/sampleRecords";
import {
  dumpRecords,
  EVERYTHING,
  openWhole,
} from "@daylark/test/storedRecords";
import { expect, test } from "vitest";

// Phones hold data like this. Never edit it: give a new format a file of its own.
import VERSION_1 from "./test/version1.json";

const TODAY = "2027-01-20";
const NEWER = '{"version":2,"records":{}}';

const phoneOfVersion1 = (changes) =>
  phoneHolding(TODAY, Object.entries({ ...VERSION_1, ...changes }));
const rowsIn = (...keys) =>
  keys.flatMap((key) => JSON.parse(VERSION_1[key]).rows);

test("format version 1 opens whole, with its pending journal applied", async () => {
  const { storage } = phoneOfVersion1();
  const [ticked, itsPoints] = rowsIn("journal").flatMap(({ row }) => row ?? []);
  const [_unticked, ...current] = rowsIn("activities#2", "activities#0");

  expect(await dumpRecords(storage)).toMatchObject({
    activities: [...rowsIn("activities:2026-12"), ticked, ...current],
    moods: rowsIn("moods:2026-12", "moods"),
    scoreEvents: [
      ...rowsIn("scoreEvents:2026-12"),
      itsPoints,
      ...rowsIn("scoreEvents"),
    ],
    achievements: rowsIn("achievements:2026-12"),
    dailyContent: rowsIn("dailyContent:2026-12", "dailyContent"),
  });
  expect((await openWhole(storage)).records()).toMatchObject({
    settings: rowsIn("settings")[0],
    favorites: rowsIn("favorites"),
    goalLog: rowsIn("goalLog")[0],
    calendarJobs: rowsIn("calendarJobs"),
    deviceMarks: rowsIn("deviceMarks")[0],
  });
});

test("the app carries on from format version 1, and does the work that was owed", async () => {
  const phone = phoneOfVersion1();
  const { activities, dailyContent, ...untouched } = await dumpRecords(
    phone.storage,
  );
  const app = await launchApp(phone);
  await app.load(EVERYTHING);
  await app.idle();

  expect(app.store.getState()).toMatchObject({ phase: "ready", notices: [] });
  const after = await dumpRecords(phone.storage);
  expect(after).toMatchObject(untouched);
  expect(after.dailyContent).toEqual(expect.arrayContaining(dailyContent));
  expect(after.activities).toMatchObject(
    activities.map(({ calendarEventId, ...rest }) => rest),
  );
  expect(phone.calendar.events()).toMatchObject([
    { title: "Report" },
    { title: "Exam" },
  ]);
  expect(phone.container.snapshot()).toMatchObject({
    points: 8,
    goal: 30,
    nextActivityTitle: "Swim 🏊",
  });
  expect(phone.storage.values.has("unreadable:moods:1")).toBe(true);
});

test("an erase begun under format version 1 is finished", async () => {
  const phone = phoneOfVersion1({ erasing: '{"version":1,"rows":[]}' });
  await launchApp(phone);
  expect(await phone.storage.keys()).toEqual([]);
});

test("every stored value carries the format version", async () => {
  const activities = Array.from({ length: 30 }, (_, i) =>
    activityOn("2026-12-05", `a${i}`, { note: LONGEST_NOTE }),
  );
  const { values } = (await usedPhone(TODAY, { activities })).storage;
  expect(values.has("activities:2026-12#0")).toBe(true);
  for (const value of values.values())
    expect(JSON.parse(value).version).toBe(1);
});

test.each(["settings", "journal", "activities#0"])(
  "a newer format in %s asks for an update, and nothing is written",
  async (key) => {
    const phone = phoneOfVersion1({ [key]: NEWER });
    const stored = new Map(phone.storage.values);
    const app = await launchApp(phone);
    expect(app.store.getState()).toMatchObject({
      phase: "failed",
      failure: expect.stringContaining("newer version"),
    });
    expect(phone.storage.values).toEqual(stored);
  },
);

test("a finished month in a newer format is not written over", async () => {
  const phone = phoneOfVersion1({ "moods:2026-12": NEWER });
  const app = await launchApp(phone);
  expect(await app.actions.saveMood("new", feelingOn("2026-12-05"))).toBeNull();
  await app.idle();
  expect(phone.storage.values.get("moods:2026-12")).toBe(NEWER);
});
