import { launchApp, usedPhone } from "@daylark/test/launchApp";
import { activityOn, feelingOn, moodOn } from "@daylark/test/sampleRecords";
import { breakStorage } from "@daylark/test/storageFaults";
import { dumpRecords, EVERYTHING } from "@daylark/test/storedRecords";
import { expect, onTestFinished, test, vi } from "vitest";

const TODAY = "2027-01-20";
const OLD = moodOn("2026-05-05", "old");

test("400 moods outlive a failed read at launch, and one more makes 401", async () => {
  const moods = Array.from({ length: 400 }, (_, i) => moodOn(TODAY, `m${i}`));
  const phone = await usedPhone(TODAY, { moods });
  const mend = breakStorage(phone.storage, "get", /^moods$/);
  const first = await launchApp(phone);
  expect(first.store.getState().phase).toBe("failed");

  mend();
  await first.launch();
  await first.actions.saveMood("new", feelingOn(TODAY));
  await first.idle();
  first.stop();

  const second = await launchApp(phone);
  expect(second.store.getState().records.moods[TODAY]).toHaveLength(401);
});

test.each([
  ["the keys cannot be listed", "keys", () => Promise.reject(new Error())],
  ["a read fails", "get", () => Promise.reject(new Error())],
  ["a listed key comes back empty", "get", async () => null],
])(
  "when %s, launch shows the error and touches nothing",
  async (_, method, fault) => {
    const phone = await usedPhone(TODAY, { moods: [OLD] });
    phone.clock.set("2027-01-21T06:00");
    const stored = new Map(phone.storage.values);
    const scheduled = phone.scheduler.scheduled();
    vi.spyOn(phone.storage, method).mockImplementationOnce(fault);

    const app = await launchApp(phone);
    expect(app.store.getState()).toMatchObject({
      phase: "failed",
      failure: expect.stringContaining("could not be read"),
    });
    expect(phone.storage.values).toEqual(stored);
    expect(phone.scheduler.scheduled()).toEqual(scheduled);
  },
);

test("a month that cannot be read is not shown as empty, and takes no change", async () => {
  const phone = await usedPhone(TODAY, { moods: [OLD] });
  const app = await launchApp(phone);
  const mend = breakStorage(phone.storage, "get", /^moods:/);

  await expect(app.load(EVERYTHING)).rejects.toThrow();
  expect(app.holds(EVERYTHING)).toBe(false);
  expect(await app.actions.saveMood("new", feelingOn(OLD.date))).toBeNull();
  expect(app.store.getState().notices).toEqual([
    expect.stringContaining("was not made"),
  ]);

  mend();
  await app.idle();
  expect(await dumpRecords(phone.storage)).toMatchObject({
    moods: [OLD],
    scoreEvents: [],
  });
});

test("a failed write is shown, stays in memory, and is tried again by itself", async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const phone = await usedPhone(TODAY);
  const app = await launchApp(phone);
  const mend = breakStorage(phone.storage, "set", /./);
  await app.actions.saveMood("new", feelingOn(TODAY));
  await vi.advanceTimersByTimeAsync(12_000);
  expect(app.store.getState()).toMatchObject({
    saveFailed: true,
    records: { moods: { [TODAY]: [{ id: "new" }] } },
  });

  mend();
  await vi.advanceTimersByTimeAsync(5000);
  expect(app.store.getState().saveFailed).toBe(false);
  expect((await dumpRecords(phone.storage)).moods).toMatchObject([
    { id: "new" },
  ]);
});

test("a journal whose write failed, yet landed, does not undo the next change", async () => {
  const phone = await usedPhone(TODAY, {
    activities: [activityOn(TODAY, "run")],
  });
  const app = await launchApp(phone);
  const mend = breakStorage(phone.storage, "set", /^journal/, { lands: true });
  await app.actions.setDone("run", true);
  await app.idle();
  mend();
  await app.actions.setDone("run", false);
  await app.idle();
  expect(await dumpRecords(phone.storage)).toMatchObject({
    activities: [{ status: "planned" }],
    scoreEvents: [],
  });
});

test("a mood deleted while its move waits for a slow read goes with its points", async () => {
  const phone = await usedPhone(TODAY, { moods: [OLD] });
  const app = await launchApp(phone);
  await app.actions.saveMood("new", feelingOn(TODAY));
  const [entry] = app.store.getState().records.moods[TODAY];
  app.actions.saveMood("new", feelingOn(OLD.date));
  app.actions.deleteMood(entry);
  await app.idle();
  expect(await dumpRecords(phone.storage)).toMatchObject({
    moods: [OLD],
    scoreEvents: [],
  });
});
