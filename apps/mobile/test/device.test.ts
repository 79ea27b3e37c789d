import { Linking } from "react-native";
import { version } from "uuid";

import { createClock } from "../src/adapters/clock";
import { createDevice } from "../src/adapters/device";
import { moveAppTo, phone } from "./native/device";

const clock = createClock();
const device = createDevice();

test.each([
  ["America/New_York", false, 1, 0],
  ["Europe/Rome", true, 2, 1],
  ["Africa/Cairo", false, 7, 6],
])(
  "the clock follows the phone to %s",
  (timeZone, uses24hourClock, firstWeekday, expected) => {
    Object.assign(phone, { timeZone, uses24hourClock, firstWeekday });
    expect(clock.timeZone()).toBe(timeZone);
    expect(clock.uses24Hour()).toBe(uses24hourClock);
    expect(clock.firstWeekday()).toBe(expected);
  },
);

test("ids are distinct UUIDs, made without a global crypto", () => {
  globalThis.crypto = undefined;
  const ids = Array.from({ length: 100 }, device.newId);
  expect(new Set(ids).size).toBe(100);
  expect(new Set(ids.map(version))).toEqual(new Set([4]));
});

test("reports each return to the foreground until told to stop", () => {
  const listener = jest.fn();
  const stop = device.onForeground(listener);
  const seen = ["inactive", "background", "active"].map((state) => {
    moveAppTo(state);
    return device.isInForeground();
  });
  stop();
  moveAppTo("background");
  moveAppTo("active");
  expect(seen).toEqual([true, false, true]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("opens the settings, restarts and hides the splash", async () => {
  await device.openSettings();
  await device.restart();
  device.hideSplash();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(phone).toMatchObject({ reloads: 1, splash: "hidden" });
});
