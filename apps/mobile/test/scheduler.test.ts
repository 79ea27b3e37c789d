import { AndroidImportance } from "expo-notifications";

import { createScheduler } from "../src/adapters/scheduler";
import { isIos } from "./native/install";
import {
  buttonsOn,
  centre,
  deliverResponse,
  fire,
  push,
  tap,
} from "./native/notifications";

const NOW = new Date("2027-02-12T17:00Z");
const SOON = new Date("2027-02-12T17:45Z");

let scheduler = createScheduler();

function plan(id, fireAt = SOON, kind = "reminder") {
  return scheduler.schedule(id, fireAt, "Run 5 km", "Time to start.", kind);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  scheduler = createScheduler();
});

describe("permission", () => {
  test("is undetermined until the user agrees", async () => {
    expect(await scheduler.permission()).toBe("undetermined");
    expect(await scheduler.requestPermission()).toBe("granted");
    expect(push.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });

  test("is denied once the system stops prompting, and nothing is scheduled", async () => {
    centre.permission.userAgrees = false;
    expect(await scheduler.requestPermission()).toBe(
      isIos ? "denied" : "undetermined",
    );
    expect(await scheduler.requestPermission()).toBe("denied");
    await plan("a");
    expect(await scheduler.pendingIds()).toEqual([]);
  });

  if (isIos) {
    test("is granted for quiet delivery", async () => {
      centre.provisional = true;
      expect(await scheduler.permission()).toBe("granted");
    });
  } else {
    test("is denied while the app's notifications are switched off", async () => {
      await scheduler.requestPermission();
      centre.switchedOff = true;
      expect(await scheduler.permission()).toBe("denied");
    });

    test("is denied while the channel is switched off", async () => {
      await scheduler.requestPermission();
      centre.channels.get("reminders").importance = AndroidImportance.NONE;
      expect(await scheduler.permission()).toBe("denied");
    });
  }

  test("to fire on time needs a setting on Android alone", async () => {
    expect(await scheduler.firesOnTime()).toBe(isIos);
    await scheduler.openAlarmSettings();
    expect(centre.alarmSettingsOpened).toBe(isIos ? 0 : 1);
    centre.exactAlarms = true;
    expect(await scheduler.firesOnTime()).toBe(true);
  });
});

describe("scheduling", () => {
  beforeEach(() => centre.permission.prompt());

  test("the same id replaces", async () => {
    await plan("a", new Date("2027-02-13T09:00Z"));
    await plan("a");
    expect([...centre.pending.values()]).toMatchObject([
      {
        identifier: "a",
        content: { title: "Run 5 km", body: "Time to start.", sound: true },
        trigger: { type: "date", timestamp: +SOON, channelId: "reminders" },
      },
    ]);
    expect(centre.channels.has("reminders")).toBe(!isIos);
  });

  test("a time that has passed changes nothing", async () => {
    await plan("a");
    await plan("a", NOW);
    expect(centre.pending.get("a").trigger.timestamp).toBe(+SOON);
  });

  test("a time that passes during the call is no failure", async () => {
    centre.beforeScheduling = () => jest.setSystemTime(SOON);
    await plan("a");
    expect(await scheduler.pendingIds()).toEqual([]);
  });

  test("a real failure rejects", async () => {
    centre.beforeScheduling = () => {
      throw new Error("Too many alarms.");
    };
    await expect(plan("a")).rejects.toThrow("Too many alarms.");
  });

  test("only a reminder has Done, which opens the app", async () => {
    await plan("a");
    await plan("b", SOON, "morning");
    fire("a");
    fire("b");
    expect(buttonsOn("a")).toMatchObject([
      { buttonTitle: "Done", options: { opensAppToForeground: true } },
    ]);
    expect(buttonsOn("b")).toEqual([]);
  });

  test("a reminder shows while the app is open", async () => {
    await plan("a");
    fire("a", { appIsOpen: true });
    await jest.advanceTimersByTimeAsync(0);
    expect(await scheduler.deliveredIds()).toEqual(["a"]);
  });

  test("cancels and dismisses one, then all", async () => {
    const lists = () =>
      Promise.all([scheduler.pendingIds(), scheduler.deliveredIds()]);
    for (const id of ["a", "b", "c", "d"]) await plan(id);
    fire("c");
    fire("d");
    await scheduler.cancel("a");
    await scheduler.dismiss("c");
    expect(await lists()).toEqual([["b"], ["d"]]);
    await scheduler.cancelAll();
    expect(await lists()).toEqual([[], []]);
  });
});

describe("taps", () => {
  let stop = () => {};

  function listen() {
    const taps = [];
    stop = scheduler.onTap((heard) => taps.push(heard));
    return taps;
  }

  beforeEach(async () => {
    centre.permission.prompt();
    await plan("a");
    fire("a");
  });
  afterEach(() => stop());

  test.each([
    ["open", undefined],
    ["done", "Done"],
  ])("%s is reported and clears the tray", async (action, button) => {
    const taps = listen();
    tap("a", button);
    expect(taps).toEqual([{ id: "a", action }]);
    expect(await scheduler.deliveredIds()).toEqual([]);
  });

  test("the launching tap is reported once, though it comes twice", () => {
    const response = tap("a", "Done");
    const taps = listen();
    expect(taps).toHaveLength(1);
    deliverResponse(response);
    expect(taps).toEqual([{ id: "a", action: "done" }]);
  });

  test("a restart does not repeat a tap", () => {
    listen();
    tap("a", "Done");
    stop();
    scheduler = createScheduler();
    expect(listen()).toEqual([]);
  });

  test("a tap that nobody heard waits for the next listener", () => {
    const early = listen();
    stop();
    tap("a");
    expect(early).toEqual([]);
    expect(listen()).toEqual([{ id: "a", action: "open" }]);
  });

  test("a reminder that fires again can be tapped again", async () => {
    const taps = listen();
    tap("a");
    await plan("a");
    jest.setSystemTime(SOON);
    fire("a");
    tap("a");
    expect(taps).toHaveLength(2);
  });
});
