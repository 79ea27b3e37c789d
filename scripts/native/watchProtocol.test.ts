import fc from "fast-check";
import { expect, test } from "vitest";

import { applyWatchTicks } from "../../packages/domain/snapshot/watchTicks";
import {
  evening,
  recordsWith,
  snapshotOf,
  withDone,
} from "../../packages/domain/test/snapshotFixtures";
import { readText } from "./files";

// The phone's real rules against a model of targets/_shared/{Snapshot,TickLog}.swift.
// This tests the protocol; it does not run the Swift.
const confirmedLimit = Number(
  readText(__dirname, "../../apps/mobile/targets/_shared/TickLog.swift").match(
    /confirmedLimit = (\d+)/,
  )[1],
);

function createWatch(records) {
  let snapshot = snapshotOf(records);
  let confirmed = [];
  const isListed = (tick) => snapshot.appliedTicks.includes(tick.actionId);
  const watch = {
    waiting: [],
    face() {
      const [{ points, activities }] = snapshot.days;
      const ticked = [...confirmed, ...watch.waiting]
        .filter((tick) => !isListed(tick))
        .map((tick) => tick.activityId);
      const open = activities
        .map(({ id }) => id)
        .filter((id) => !ticked.includes(id));
      return {
        open,
        points:
          points +
          (activities.length - open.length) * snapshot.pointsPerActivity,
      };
    },
    tapDone() {
      const [activityId] = watch.face().open;
      if (activityId)
        watch.waiting.push({
          actionId: evening.newId(),
          activityId,
          doneAt: "2027-01-20T22:00:00Z",
        });
    },
    receive(next) {
      snapshot = snapshotOf(next);
      confirmed = [...confirmed, ...watch.waiting.filter(isListed)].slice(
        -confirmedLimit,
      );
      watch.waiting = watch.waiting.filter((tick) => !isListed(tick));
    },
  };
  return watch;
}

const planned = recordsWith({ title: "A" }, { title: "B" });
const MOVED_ON = { open: ["B"], points: 14 };

function afterTickingA() {
  const watch = createWatch(planned);
  watch.tapDone();
  return {
    watch,
    ticks: [...watch.waiting],
    applied: applyWatchTicks(planned, watch.waiting, evening),
  };
}

test("the watch moves on at once and stays there, whichever snapshot arrives", () => {
  const { watch, applied } = afterTickingA();
  expect(watch.face()).toEqual(MOVED_ON);
  for (const records of [planned, withDone(planned, "A"), applied, planned]) {
    watch.receive(records);
    expect(watch.face()).toEqual(MOVED_ON);
  }
});

test("a tick waits until a snapshot lists it", () => {
  const { watch, ticks, applied } = afterTickingA();
  watch.receive(planned);
  expect(watch.waiting).toEqual(ticks);
  watch.receive(applied);
  expect(watch.waiting).toEqual([]);
});

test("unticking on the phone brings the activity back, even if the tick arrives again", () => {
  const { watch, ticks, applied } = afterTickingA();
  watch.receive(applyWatchTicks(withDone(applied, "A", false), ticks, evening));
  expect(watch.face()).toEqual({ open: ["A", "B"], points: 4 });
});

test("a tick for a deleted activity earns nothing and stops waiting", () => {
  const { watch, ticks } = afterTickingA();
  watch.receive(applyWatchTicks(recordsWith({ title: "B" }), ticks, evening));
  expect(watch.face()).toEqual({ open: ["B"], points: 2 });
  expect(watch.waiting).toEqual([]);
});

test("the watch forgets an undone tick before the phone does", () => {
  const watch = createWatch(planned);
  let phone = planned;
  for (let round = 0; round < 150; round++) {
    watch.tapDone();
    phone = withDone(
      applyWatchTicks(phone, watch.waiting, evening),
      "A",
      false,
    );
    watch.receive(phone);
    expect(watch.face().open).toEqual(["A", "B"]);
  }
});

test("lost and repeated ticks and snapshots in any order never change what a tap earned", () => {
  const titles = ["A", "B", "C", "D", "E"];
  const step = fc.tuple(fc.constantFrom("tap", "deliver", "receive"), fc.nat());
  fc.assert(
    fc.property(fc.array(step, { minLength: 10, maxLength: 30 }), (steps) => {
      const history = [recordsWith(...titles.map((title) => ({ title })))];
      const watch = createWatch(history[0]);
      let taps = 0;
      for (const [action, pick] of steps) {
        if (action === "tap") {
          watch.tapDone();
          taps = Math.min(taps + 1, titles.length);
        } else if (action === "deliver") {
          const arriving = watch.waiting.filter((_, i) => (pick >> i) & 1);
          history.push(applyWatchTicks(history.at(-1), arriving, evening));
        } else watch.receive(history[pick % history.length]);
        expect(watch.face()).toEqual({
          open: titles.slice(taps),
          points: 10 + 10 * taps,
        });
      }
      const phone = applyWatchTicks(history.at(-1), watch.waiting, evening);
      expect(snapshotOf(phone).points).toBe(watch.face().points);
    }),
  );
});
