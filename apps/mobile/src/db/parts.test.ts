import { daysIn } from "@daylark/domain/day/day";
import { monthRange } from "@daylark/domain/day/month";
import { launchApp, usedPhone } from "@daylark/test/launchApp";
import { activityOn, LONGEST_NOTE } from "@daylark/test/sampleRecords";
import { breakStorage } from "@daylark/test/storageFaults";
import { createStorageStandIn } from "@daylark/test/storageStandIn";
import { dumpRecords, EVERYTHING } from "@daylark/test/storedRecords";
import { expect, test, vi } from "vitest";
import { z } from "zod";

import { openLists } from "./lists";

const rowOf = (id) => ({ id, text: "x".repeat(100_000) });
const manyRows = (count) => Array.from({ length: count }, (_, i) => rowOf(i));

async function storedIds(storage) {
  const { rows } = await (await openLists(storage)).read("list", z.any());
  return rows.map(({ id }) => id);
}

test("in a month of 80 activities a day with full Japanese notes, keys stay small and a tick rewrites only its own part", async () => {
  const text = { title: "走".repeat(80), note: "語".repeat(500) };
  const activities = daysIn(monthRange("2027-01")).flatMap((day) =>
    Array.from({ length: 80 }, (_, i) => activityOn(day, `${day}/${i}`, text)),
  );
  const phone = await usedPhone("2027-01-16", { activities });
  const { values } = phone.storage;
  const largest = () =>
    Math.max(...[...values.values()].map((value) => Buffer.byteLength(value)));
  expect(JSON.parse(values.get("activities")).parts.length).toBeGreaterThan(9);

  const app = await launchApp(phone);
  const set = vi.spyOn(phone.storage, "set");
  for (const day of ["2027-01-15", "2027-01-16"]) {
    for (let i = 0; i < 80; i += 1) {
      set.mockClear();
      await app.actions.setDone(`${day}/${i}`, true);
      await app.idle();
      const parts = set.mock.calls.filter(([key]) => key.includes("#"));
      // A part whose first row changes is cut afresh, together with the part before it.
      expect(Buffer.byteLength(parts.join())).toBeLessThan(1_001_000);
    }
  }
  expect(largest()).toBeLessThanOrEqual(500_000);

  phone.clock.set("2027-02-01T08:00");
  phone.device.foreground();
  await app.idle();
  const stored = (await dumpRecords(phone.storage)).activities;
  expect(stored.map(({ id }) => id)).toEqual(activities.map(({ id }) => id));
  expect(stored.every(({ note }) => note === text.note)).toBe(true);
  expect(stored.filter(({ status }) => status === "done")).toHaveLength(160);
  expect([...values.keys()].join()).not.toContain("activities#");
  expect(largest()).toBeLessThanOrEqual(500_000);
});

test("one day can outgrow a key, in the journal too", async () => {
  const activities = Array.from({ length: 100 }, (_, i) =>
    activityOn("2027-01-16", `a${i}`, { note: LONGEST_NOTE }),
  );
  const phone = await usedPhone("2027-01-16", { activities });
  const app = await launchApp(phone);
  const set = vi.spyOn(phone.storage, "set");
  await app.actions.setDone("a50", true);
  await app.idle();

  const sizes = set.mock.calls.map(([, value]) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(500_000);
  expect((await dumpRecords(phone.storage)).activities[50].status).toBe("done");
});

test("a list that grows row by row does not splinter, and goes back into one key when it shrinks", async () => {
  const storage = createStorageStandIn();
  const lists = await openLists(storage);
  const rows = manyRows(30);
  for (let count = 1; count <= 30; count += 1)
    await lists.write("list", rows.slice(0, count));
  expect(storage.values.size).toBeLessThanOrEqual(11);
  expect(await storedIds(storage)).toEqual([...rows.keys()]);

  await lists.write("list", rows.slice(0, 2));
  expect(await storage.keys()).toEqual(["list"]);
});

test.each([/^list$/, /^list#1$/])(
  "retries of a write that fails at %s take no more room",
  async (failing) => {
    const storage = createStorageStandIn();
    const lists = await openLists(storage);
    const rows = manyRows(8);
    breakStorage(storage, "set", failing);
    for (let tries = 0; tries < 5; tries += 1)
      await expect(lists.write("list", rows)).rejects.toThrow();
    expect(storage.values.size).toBeLessThanOrEqual(2);
  },
);

test("a part whose removal failed, yet happened, is not pointed to again", async () => {
  const storage = createStorageStandIn();
  const lists = await openLists(storage);
  const rows = manyRows(12);
  await lists.write("list", rows);
  const mend = breakStorage(storage, "remove", /#/, { lands: true });
  await expect(lists.write("list", rows.slice(0, 8))).rejects.toThrow();
  mend();
  await lists.write("list", rows);
  expect(await storedIds(storage)).toEqual([...rows.keys()]);
});

async function loadAppWithOrphanedParts() {
  const phone = await usedPhone("2027-01-16", {
    activities: [activityOn("2026-03-05", "old")],
  });
  for (const key of ["journal#0", "moods#3", "activities:2026-03#1"])
    phone.storage.values.set(key, '{"version":1,"rows":["deleted"]}');
  const app = await launchApp(phone);
  await app.load(EVERYTHING);
  await app.idle();
  return { app, phone };
}

test("orphaned parts are removed once their key is read", async () => {
  const { phone } = await loadAppWithOrphanedParts();
  expect([...phone.storage.values.values()].join()).not.toContain("deleted");
});

test("orphaned parts are not reported as damaged records", async () => {
  const { app } = await loadAppWithOrphanedParts();
  expect(app.store.getState().notices).toEqual([]);
});
