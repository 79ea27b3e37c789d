import { launchApp, usedPhone } from "@daylark/test/launchApp";
import { moodOn } from "@daylark/test/sampleRecords";
import { breakStorage } from "@daylark/test/storageFaults";
import { dumpRecords } from "@daylark/test/storedRecords";
import { expect, test, vi } from "vitest";

const moods = [moodOn("2027-01-20", "kept")];

async function openedApp() {
  const phone = await usedPhone("2027-01-20", { moods });
  return { phone, app: await launchApp(phone) };
}

test("an erase that was refused, though its mark landed, does not happen at the next launch", async () => {
  const { phone, app } = await openedApp();
  const mend = breakStorage(phone.storage, "set", /./, { lands: true });
  await app.eraseAll();
  app.stop();
  expect(app.store.getState().notices).toEqual([
    expect.stringContaining("Nothing was erased"),
  ]);

  mend();
  await launchApp(phone);
  expect(await dumpRecords(phone.storage)).toMatchObject({ moods });
});

test("when that mark cannot be taken back, the user is told, and the next save takes it back", async () => {
  const { phone, app } = await openedApp();
  breakStorage(phone.storage, "set", /erasing/, { lands: true });
  const mend = breakStorage(phone.storage, "remove", /./);
  await app.eraseAll();
  expect(app.store.getState().notices.join()).toContain("may still go ahead");

  mend();
  app.catchUp();
  await app.idle();
  app.stop();
  await launchApp(phone);
  expect(await dumpRecords(phone.storage)).toMatchObject({ moods });
});

test("launching an open app again reads nothing", async () => {
  const { phone, app } = await openedApp();
  const state = app.store.getState();
  const get = vi.spyOn(phone.storage, "get");
  await app.launch();
  expect(get).not.toHaveBeenCalled();
  expect(app.store.getState()).toBe(state);
});

test("a launch or a second erase during an erase does not open the data twice", async () => {
  const { phone, app } = await openedApp();
  const overlapping = [];
  const onForeground = vi.spyOn(phone.device, "onForeground");
  vi.spyOn(phone.scheduler, "cancelAll").mockImplementationOnce(async () => {
    overlapping.push(app.launch(), app.eraseAll());
  });
  await app.eraseAll();
  await Promise.all(overlapping);
  await app.idle();
  expect(onForeground).toHaveBeenCalledOnce();
  expect(await phone.storage.keys()).toEqual([]);
});
