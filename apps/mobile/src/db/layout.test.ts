import { shiftDay } from "@daylark/domain/day/day";
import { launchApp, usedPhone } from "@daylark/test/launchApp";
import {
  activityOn,
  feelingOn,
  moodOn,
  planOn,
} from "@daylark/test/sampleRecords";
import { dumpRecords, EVERYTHING } from "@daylark/test/storedRecords";
import { expect, test, vi } from "vitest";

const idsUnder = (phone, key) =>
  JSON.parse(phone.storage.values.get(key)).rows.map(({ id }) => id);

test("a collection's key holds this month and later, and a finished month moves to its own key", async () => {
  const days = ["2027-01-31", "2027-02-01", "2029-06-01"];
  const activities = days.map((day) => activityOn(day, day));
  const phone = await usedPhone("2027-01-31", { activities });
  expect(idsUnder(phone, "activities")).toEqual(days);

  phone.clock.set("2027-02-01T00:00");
  await launchApp(phone);
  expect(idsUnder(phone, "activities:2027-01")).toEqual(days.slice(0, 1));
  expect(idsUnder(phone, "activities")).toEqual(days.slice(1));
});

test("a finished month is read only when it is needed, and once", async () => {
  const moods = [moodOn("2026-03-05", "march"), moodOn("2026-04-05", "april")];
  const phone = await usedPhone("2027-01-20", { moods });
  const get = vi.spyOn(phone.storage, "get");
  const archivesRead = () =>
    get.mock.calls.flat().filter((key) => key.startsWith("moods:"));

  const app = await launchApp(phone);
  expect(archivesRead()).toEqual([]);
  expect(app.monthsOf(["moods"])).toEqual(["2026-03", "2026-04"]);

  const march = [["moods", { from: "2026-03-01", to: "2026-03-31" }]];
  expect(app.holds(march)).toBe(false);
  await Promise.all([app.load(march), app.load(march)]);
  expect(archivesRead()).toEqual(["moods:2026-03"]);
  expect(app.store.getState().records.moods).toEqual({
    "2026-03-05": [moods[0]],
  });
});

test("a mood backdated into an unread month joins what is there", async () => {
  const phone = await usedPhone("2027-01-20", {
    moods: [moodOn("2026-03-05", "old")],
  });
  const app = await launchApp(phone);
  await app.actions.saveMood("new", feelingOn("2026-03-05"));
  await app.idle();
  expect(idsUnder(phone, "moods:2026-03")).toEqual(["old", "new"]);
});

test.each(["stays open", "is relaunched"])(
  "the clock goes back into a finished month while the app %s",
  async (how) => {
    const activities = [
      activityOn("2027-01-31", "january"),
      activityOn("2027-03-15", "march"),
    ];
    const phone = await usedPhone("2027-03-15", { activities });
    if (how === "is relaunched") phone.clock.set("2027-01-31T12:00");
    const app = await launchApp(phone);
    phone.clock.set("2027-01-31T12:00");

    await app.actions.setDone("january", true);
    await app.actions.saveActivity({
      id: "new",
      plan: planOn("2027-01-31"),
      inCalendar: false,
    });
    phone.clock.set("2027-04-01T12:00");
    phone.device.foreground();
    await app.idle();

    expect((await dumpRecords(phone.storage)).activities).toMatchObject([
      { id: "january", status: "done" },
      { id: "new", status: "skipped" },
      { id: "march", status: "skipped" },
    ]);
  },
);

test("6,000 activities and one more survive a store that cannot read a key over 2 MB", async () => {
  const activities = Array.from({ length: 6000 }, (_, i) =>
    activityOn(shiftDay("2027-01-20", -Math.floor(i / 8)), `old-${i}`, {
      note: "Bring water. ".repeat(10).trim(),
    }),
  );
  const phone = await usedPhone("2027-01-20", { activities });
  await phone.storage.set("in one key", JSON.stringify(activities));
  await expect(phone.storage.get("in one key")).rejects.toThrow("too big");

  const first = await launchApp(phone);
  await first.actions.saveActivity({
    id: "new",
    plan: planOn("2027-01-20"),
    inCalendar: false,
  });
  await first.idle();
  first.stop();

  const second = await launchApp(phone);
  await second.load(EVERYTHING);
  const all = Object.values(second.store.getState().records.activities).flat();
  expect(all).toHaveLength(6001);
  expect(new Set(all.map(({ id }) => id)).size).toBe(6001);
});

test("an ordinary tick adds and removes no key, which on iOS would rewrite the list of all keys", async () => {
  const activities = ["first", "second"].map((id) =>
    activityOn("2027-01-20", id),
  );
  const phone = await usedPhone("2027-01-20", { activities });
  const app = await launchApp(phone);
  await app.actions.setDone("first", true);
  await app.idle();

  const keys = await phone.storage.keys();
  const remove = vi.spyOn(phone.storage, "remove");
  await app.actions.setDone("second", true);
  await app.idle();
  expect(await phone.storage.keys()).toEqual(keys);
  expect(remove).not.toHaveBeenCalled();
});
