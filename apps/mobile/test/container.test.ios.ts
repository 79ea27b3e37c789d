import { createContainer } from "../src/adapters/container";
import { registerAndroidWidget } from "../src/widget/registerAndroidWidget";
import { appGroup, receiveFromWatch } from "./native/container";

test("the snapshot goes to the App Group, and erasing empties it", async () => {
  const container = createContainer();
  await container.publishSnapshot('{"points":2}');
  expect(appGroup.snapshot).toBe('{"points":2}');
  await container.publishSnapshot(null);
  expect(appGroup.snapshot).toBe("");
});

test("a tick stays queued until it is acknowledged", async () => {
  const container = createContainer();
  receiveFromWatch("1", "first");
  expect(await container.queuedTicks()).toEqual([{ key: "1", json: "first" }]);
  receiveFromWatch("2", "second");
  await container.acknowledge(["1"]);
  expect(await container.queuedTicks()).toEqual([{ key: "2", json: "second" }]);
});

test("a listener hears of ticks until it unsubscribes", () => {
  const listener = jest.fn();
  const unsubscribe = createContainer().onTick(listener);
  receiveFromWatch("1", "");
  unsubscribe();
  receiveFromWatch("2", "");
  expect(listener.mock.calls).toEqual([[]]);
});

test("every call rejects while the App Group is unreachable", async () => {
  const container = createContainer();
  appGroup.reachable = false;
  await expect(container.publishSnapshot("{}")).rejects.toThrow("unreachable");
  await expect(container.queuedTicks()).rejects.toThrow("unreachable");
  await expect(container.acknowledge([])).rejects.toThrow("unreachable");
});

test("registering the Android widget does no harm", () => {
  expect(registerAndroidWidget).not.toThrow();
});
