import { createCalendar } from "../src/adapters/calendar";
import { eventStore } from "./native/calendar";
import { codedError, isIos } from "./native/install";

const calendar = createCalendar();

const RUN = {
  activityId: "run",
  title: "Run 5 km",
  start: new Date("2027-05-03T23:30Z"),
  end: new Date("2027-05-04T01:00Z"),
  notes: "By the river",
};

function addCalendar(id, more = {}) {
  eventStore.calendars.push({
    id,
    title: id.toUpperCase(),
    source: { name: "Personal" },
    allowsModifications: true,
    ...more,
  });
}

function justBefore(call, happen) {
  eventStore.before = (name) => name === call && happen();
}

function fail(call, code) {
  justBefore(call, () => {
    throw codedError(code);
  });
}

function findOn(day, activityId) {
  return calendar.find(activityId, new Date(day), new Date(`${day}T23:59Z`));
}

describe("permission", () => {
  test("is undetermined until the user agrees", async () => {
    expect(await calendar.permission()).toBe("undetermined");
    expect(await calendar.requestPermission()).toBe("granted");
  });

  test("is denied once the system stops prompting", async () => {
    eventStore.permission.userAgrees = false;
    expect(await calendar.requestPermission()).toBe(
      isIos ? "denied" : "undetermined",
    );
    expect(await calendar.requestPermission()).toBe("denied");
  });
});

describe("calendars", () => {
  beforeEach(() => eventStore.permission.prompt());

  test("only writable ones are listed, the default first", async () => {
    addCalendar("holidays", { allowsModifications: false });
    addCalendar("work");
    addCalendar("home");
    eventStore.defaultId = "home";
    expect(await calendar.writableCalendars()).toEqual([
      { id: "home", title: "HOME", account: "Personal" },
      { id: "work", title: "WORK", account: "Personal" },
    ]);
  });

  test("a phone may have none", async () => {
    expect(await calendar.writableCalendars()).toEqual([]);
    expect(await findOn("2027-05-03", "run")).toBeNull();
  });

  if (!isIos) {
    test("a hidden one comes last", async () => {
      addCalendar("old", { isPrimary: true, isVisible: false });
      addCalendar("home");
      expect(await calendar.writableCalendars()).toMatchObject([
        { id: "home" },
        { id: "old" },
      ]);
    });
  }
});

describe("an event", () => {
  let id = "";

  beforeEach(async () => {
    eventStore.permission.prompt();
    addCalendar("work");
    addCalendar("home");
    id = await calendar.create("home", RUN);
  });

  test("holds the activity and its mark", () => {
    expect(eventStore.events.get(id)).toMatchObject({
      calendarId: "home",
      title: "Run 5 km",
      startDate: "2027-05-03T23:30:00.000Z",
      endDate: "2027-05-04T01:00:00.000Z",
      notes: "By the river\n\nPlanned in Daylark (run)",
    });
  });

  test("is found by its activity and its start, wherever it ends", async () => {
    expect(await findOn("2027-05-03", "run")).toBe(id);
    expect(await findOn("2027-05-04", "run")).toBeNull();
    expect(await findOn("2027-05-03", "ru")).toBeNull();
  });

  test("is not confused with one whose note quotes its mark", async () => {
    const { notes } = eventStore.events.get(id);
    await calendar.remove(id, "run");
    const swim = await calendar.create("home", {
      ...RUN,
      activityId: "swim",
      notes,
    });
    expect(await findOn("2027-05-03", "run")).toBeNull();
    expect(await findOn("2027-05-03", "swim")).toBe(swim);
  });

  test("keeps what the user added when it is updated", async () => {
    const added = {
      calendarId: "work",
      location: "The park",
      alarms: [{ relativeOffset: -10 }],
      availability: "free",
    };
    Object.assign(eventStore.events.get(id), added);
    const start = new Date("2027-05-03T22:00Z");
    const edited = { ...RUN, title: "Run 10 km", notes: "", start };
    expect(await calendar.update(id, edited)).toBe("updated");
    expect(eventStore.events.get(id)).toMatchObject({
      ...added,
      title: "Run 10 km",
      startDate: start.toISOString(),
      notes: "Planned in Daylark (run)",
    });
  });

  test.each([null, "Bring the forms"])(
    "is left alone if its id names another, with notes %p",
    async (notes) => {
      const dentist = { calendarId: "home", title: "Dentist", notes };
      eventStore.events.set(id, { ...dentist });
      expect(await calendar.update(id, RUN)).toBe("vanished");
      await calendar.remove(id, "run");
      expect(eventStore.events.get(id)).toEqual(dentist);
    },
  );

  test("may have vanished", async () => {
    eventStore.events.clear();
    expect(await calendar.update(id, RUN)).toBe("vanished");
    await expect(calendar.remove(id, "run")).resolves.toBeUndefined();
  });

  test("may vanish while it is updated, which Android does not report", async () => {
    justBefore("save", () => eventStore.events.clear());
    expect(await calendar.update(id, RUN)).toBe(isIos ? "vanished" : "updated");
  });

  test("may vanish while it is removed", async () => {
    justBefore("delete", () => eventStore.events.clear());
    await expect(calendar.remove(id, "run")).resolves.toBeUndefined();
  });

  test("has not vanished because a call failed", async () => {
    fail("save", "E_EVENT_NOT_SAVED");
    await expect(calendar.update(id, RUN)).rejects.toThrow("NOT_SAVED");
    fail("delete", "E_EVENT_NOT_DELETED");
    await expect(calendar.remove(id, "run")).rejects.toThrow("NOT_DELETED");
    eventStore.permission.granted = false;
    await expect(calendar.update(id, RUN)).rejects.toThrow("PERMISSIONS");
    await expect(calendar.remove(id, "run")).rejects.toThrow("PERMISSIONS");
  });
});
