import assert from "node:assert/strict";

import type { DatedName, Records } from "@daylark/domain/records/records";

import type { World } from "./world";

/** The goal log is a summary of the achievements, stored under another key. */
export function checkRecords({ achievements, goalLog }: Records): void {
  const all = Object.values(achievements).flat();
  const reached: Record<string, number> = {};
  for (const { type, date } of all) {
    const month = date.slice(0, 7);
    if (type === "goal_reached")
      reached[month] = (reached[month] ?? 0) + 2 ** (Number(date.slice(8)) - 1);
  }
  assert.deepEqual(goalLog.reached, reached);
  assert.equal(
    goalLog.hasFirstActivity,
    all.some(({ type }) => type === "first_activity"),
  );
}

/** At rest the journal is empty, no value is too large, and no stray part keeps deleted text. */
export function checkStorage({ phone, run }: World): void {
  const { values } = phone.storage;
  for (const [key, value] of values) {
    assert.doesNotMatch(key, /^(erasing|unreadable)/);
    if (key === "journal") assert.deepEqual(JSON.parse(value).rows, []);
    assert(Buffer.byteLength(value) <= 500_000, `${key} is too large`);

    const [head = "", part] = key.split("#");
    const [name, month] = head.split(":");
    const day = `${month}-01`;
    const isOpen = (): boolean =>
      !month ||
      run.session.holds([[name as DatedName, { from: day, to: day }]]);
    if (part && isOpen()) {
      const { parts = [] } = JSON.parse(values.get(head) ?? "{}");
      assert(parts.includes(Number(part)), `${key} is a stray part`);
    }
  }
}
