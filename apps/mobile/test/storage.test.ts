import { createStorage } from "../src/adapters/storage";
import { disk, relaunchStorage } from "./native/asyncStorage";
import { phone } from "./native/device";
import { isIos } from "./native/install";

const SHORT = JSON.stringify(["Run 🏃"]);
const LONG = JSON.stringify(["x".repeat(2000)]);
const VALUES = { nothing: null, short: SHORT, long: LONG };

function launch() {
  relaunchStorage();
  return createStorage();
}

async function launchWith(values) {
  disk.values.clear();
  disk.manifest.clear();
  const storage = launch();
  for (const [key, value] of Object.entries(values))
    if (value) await storage.set(key, value);
  return launch();
}

function failFrom(step) {
  let steps = 0;
  disk.fails = () => steps++ >= step;
}

test("values come back unchanged after a relaunch", async () => {
  const storage = await launchWith({ a: SHORT, b: LONG });
  expect(await storage.keys()).toEqual(["a", "b"]);
  expect(await storage.get("a")).toBe(SHORT);
  expect(await storage.get("b")).toBe(LONG);
  expect(await storage.get("c")).toBeNull();
});

test("removes no keys, or over a thousand at once", async () => {
  const keys = Array.from({ length: 1200 }, (_, i) => `month:${i}`);
  const storage = await launchWith(
    Object.fromEntries(["kept", ...keys].map((key) => [key, SHORT])),
  );
  await storage.remove([]);
  await storage.remove(keys);
  expect(await storage.keys()).toEqual(["kept"]);
  expect(await launch().keys()).toEqual(["kept"]);
  expect([...disk.values.keys()]).toEqual(["kept"]);
});

describe.each([
  ["nothing", "short"],
  ["nothing", "long"],
  ["short", "long"],
  ["long", "short"],
])("from %s to %s", (from, to) => {
  const [before, after] = [VALUES[from], VALUES[to]];

  test.each([0, 1, 2])("a kill at step %i leaves one of them", async (step) => {
    const storage = await launchWith({ key: before });
    failFrom(step);
    await Promise.allSettled([storage.set("key", after)]);
    expect([before, after]).toContain(await launch().get("key"));
  });

  test.each([0, 1])("a retry lasts after step %i failed", async (step) => {
    const storage = await launchWith({ key: before });
    await storage.keys();
    failFrom(step);
    await Promise.allSettled([storage.set("key", after)]);
    disk.fails = () => false;
    await storage.set("key", after);
    expect(await launch().get("key")).toBe(after);
  });
});

test.each([0, 1, 2, 3])(
  "a kill at step %i of a removal lists only keys with a value",
  async (step) => {
    const storage = await launchWith({ a: SHORT, b: SHORT, kept: SHORT });
    await storage.keys();
    failFrom(step);
    await Promise.allSettled([storage.remove(["a", "b"])]);
    const next = launch();
    const keys = await next.keys();
    expect(keys).toContain("kept");
    for (const key of keys) expect(await next.get(key)).toBe(SHORT);
  },
);

test("a failed listing rejects, and can be repeated", async () => {
  const storage = await launchWith({ moods: LONG });
  failFrom(0);
  await expect(storage.keys()).rejects.toThrow("The list failed.");
  disk.fails = () => false;
  expect(await storage.keys()).toEqual(["moods"]);
});

test("a failed read never passes for empty, and later writes do not lose the value", async () => {
  const storage = await launchWith({ moods: LONG, old: LONG, goal: LONG });
  const reads = jest.fn().mockReturnValueOnce(true);
  disk.fails = (step) => step === "read" && reads();

  const [first, second] = await Promise.allSettled([
    storage.get("moods"),
    storage.get("moods"),
    storage.set("new", SHORT),
    storage.remove(["old"]),
  ]);
  await storage.set("goal", SHORT);

  expect(first.status).toBe("rejected");
  expect(second).not.toEqual({ status: "fulfilled", value: null });
  expect(await storage.keys()).toContain("moods");
  expect(await launch().get("moods")).toBe(LONG);
  expect(await launch().get("goal")).toBe(SHORT);
});

test("repeating a failed read takes a restart on iOS alone", async () => {
  const storage = await launchWith({ moods: LONG });
  disk.fails = (step) => step === "read";
  await expect(storage.get("moods")).rejects.toThrow("The read failed.");
  expect(phone.reloads).toBe(0);
  disk.fails = () => false;
  const again = await storage.get("moods").catch(() => "rejected");
  expect([again, phone.reloads]).toEqual(isIos ? ["rejected", 1] : [LONG, 0]);
});

test("removes an unreadable key and its file without a restart", async () => {
  const storage = await launchWith({ unreadable: LONG, retained: LONG });
  disk.fails = (step) => step === "read";
  await expect(storage.get("unreadable")).rejects.toThrow("The read failed.");

  await storage.remove(["unreadable"]);

  expect(phone.reloads).toBe(0);
  expect(await launch().keys()).toEqual(["retained"]);
  expect([...disk.values.keys()]).toEqual(["retained"]);
});
