import { launchApp, usedPhone } from "@daylark/test/launchApp";
import { activityOn } from "@daylark/test/sampleRecords";
import { breakStorage } from "@daylark/test/storageFaults";
import { dumpRecords } from "@daylark/test/storedRecords";
import { expect, test } from "vitest";

async function phoneWithTick(today) {
  const activities = [activityOn("2027-05-11", "run")];
  const phone = await usedPhone(today, { activities });
  phone.container.queueDone({
    actionId: "tick",
    activityId: "run",
    doneAt: phone.clock.now(),
  });
  return phone;
}

test("a tick made in Sydney counts in Honolulu, where its day has not begun", async () => {
  process.env.TZ = "Australia/Sydney";
  const phone = await phoneWithTick("2027-05-11");
  process.env.TZ = "Pacific/Honolulu";
  const app = await launchApp(phone);
  expect(app.store.getState().now.day).toBe("2027-05-10");
  expect(await dumpRecords(phone.storage)).toMatchObject({
    activities: [{ status: "done" }],
    scoreEvents: [{ date: "2027-05-11", points: 10 }],
  });
});

test("without travel, a tick does not complete tomorrow's activity", async () => {
  const phone = await phoneWithTick("2027-05-10");
  await launchApp(phone);
  expect((await dumpRecords(phone.storage)).scoreEvents).toEqual([]);
});

test("a tick stays queued until it is stored", async () => {
  const phone = await phoneWithTick("2027-05-11");
  breakStorage(phone.storage, "set", /./);
  await launchApp(phone);
  expect(await phone.container.queuedTicks()).toHaveLength(1);
});
