import { expect, test, vi } from "vitest";

import { calendarChoices } from "../../sync/calendarChoices";
import { openApp } from "../test/openApp";

const inCalendar = true;

test("an event follows its activity's edits, and its toggle", async () => {
  const app = await openApp("2027-02-03T09:00");
  const { events } = app.phone.calendar;
  await app.save("Run");
  expect(events()).toEqual([]);

  await app.save("Run", { inCalendar });
  const [{ id }] = events();
  await app.save("Run", {
    title: "Swim",
    note: "Goggles\nTowel",
    date: "2027-02-04",
    startTime: "07:00",
    durationMin: "45",
  });
  expect(events()).toMatchObject([
    {
      id,
      title: "Swim",
      notes: "Goggles\nTowel",
      start: "2027-02-04T07:00:00.000Z",
      end: "2027-02-04T07:45:00.000Z",
    },
  ]);

  await app.save("Run", { inCalendar: false });
  expect([events(), app.activity("Run").calendarEventId]).toEqual([[], null]);
});

test("a deleted, a vanished and an erased event each go quietly, and other events stay", async () => {
  const app = await openApp("2027-02-03T09:00");
  const { calendar } = app.phone;
  const dentist = {
    id: "dentist",
    activityId: null,
    title: "Dentist",
    start: "2027-02-03T10:00:00.000Z",
  };
  calendar.state.setState({ events: { dentist } });
  await app.save("A", { inCalendar });
  await app.save("B", { inCalendar });
  await app.save("C", { inCalendar, startTime: "23:30", durationMin: "90" });

  await app.remove("A");
  await calendar.remove(app.activity("B").calendarEventId, "B");
  await app.save("B", { title: "Edited" });
  expect(app.activity("B")).toMatchObject({
    title: "Edited",
    calendarEventId: null,
  });
  expect(calendar.events()).toMatchObject([
    dentist,
    { title: "C", end: "2027-02-04T01:00:00.000Z" },
  ]);
  expect(app.state().notices).toEqual([]);

  await app.eraseAll();
  expect(calendar.events()).toEqual([dentist]);
});

test("new events go to the chosen calendar, or to the phone's default when it is gone", async () => {
  const app = await openApp("2027-02-03T09:00");
  const { state, events } = app.phone.calendar;
  await app.save("A", { inCalendar });
  await app.saveSettings({ calendarId: "office" });
  await app.save("B", { inCalendar });
  state.setState(({ calendars }) => ({ calendars: calendars.slice(0, 1) }));
  await app.save("C", { inCalendar });
  expect(events().map(({ calendarId }) => calendarId)).toEqual([
    "home",
    "office",
    "home",
  ]);
});

const OBSTACLES = [
  ["refused access", /access is off/, "permission", async () => "denied"],
  ["no calendar", /no calendar/, "writableCalendars", async () => []],
  [
    "a failure",
    /did not answer/,
    "writableCalendars",
    () => Promise.reject(new Error("Busy")),
  ],
];

test.each(OBSTACLES)(
  "%s is explained once, loses no activity and is made good later",
  async (_, why, call, answer) => {
    const app = await openApp("2027-02-03T09:00");
    const { calendar } = app.phone;
    const obstacle = vi.spyOn(calendar, call).mockImplementation(answer);
    expect(
      (await calendarChoices(calendar, calendar.permission)).obstacle,
    ).toMatch(why);

    await app.save("Run", { inCalendar });
    expect(app.state().notices).toEqual([expect.stringMatching(why)]);
    await app.relaunchAt();
    expect([app.state().notices, calendar.events()]).toEqual([[], []]);

    obstacle.mockRestore();
    await app.returnAt();
    expect(calendar.events()).toMatchObject([
      { id: app.activity("Run").calendarEventId },
    ]);
  },
);

test("an event that could not be removed goes once access is back", async () => {
  const app = await openApp("2027-02-03T09:00");
  const { state, events } = app.phone.calendar;
  await app.save("Run", { inCalendar });
  state.setState({ permission: "denied" });
  await app.remove("Run");
  expect(app.state().notices).toEqual([
    expect.stringContaining("could not be removed"),
  ]);

  state.setState({ permission: "granted" });
  await app.relaunchAt("2027-04-03T09:00");
  expect(events()).toEqual([]);
});

test("access is not asked for while the toggle has never been on", async () => {
  const app = await openApp("2027-02-03T09:00");
  app.phone.calendar.state.setState({ permission: "undetermined" });
  await app.relaunchAt();
  await app.complete("Run", "Read");
  await app.remove("Run");
  await app.eraseAll();
  expect(await app.phone.calendar.permission()).toBe("undetermined");
});
