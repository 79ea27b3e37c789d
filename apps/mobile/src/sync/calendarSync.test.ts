import { launchApp, usedPhone } from "@daylark/test/launchApp";
import { planOn } from "@daylark/test/sampleRecords";
import { breakStorage } from "@daylark/test/storageFaults";
import { expect, test, vi } from "vitest";

const TODAY = "2027-01-20";

async function openedApp() {
  const phone = await usedPhone(TODAY);
  const app = await launchApp(phone);
  async function save(inCalendar, date = TODAY) {
    await app.actions.saveActivity({
      id: date,
      plan: planOn(date),
      inCalendar,
    });
    await app.idle();
  }
  return { phone, app, save };
}

/** The call takes effect, but access goes before it answers. */
function loseAccessDuring({ calendar }, method) {
  const real = calendar[method];
  vi.spyOn(calendar, method).mockImplementationOnce(async (...args) => {
    await real(...args);
    calendar.state.setState({ permission: "denied" });
    throw new Error("No answer.");
  });
  return () => calendar.state.setState({ permission: "granted" });
}

test("no event is made for an activity that is not stored", async () => {
  const { phone, save } = await openedApp();
  breakStorage(phone.storage, "set", /./);
  await save(true);
  expect(phone.calendar.events()).toEqual([]);
});

test("an event whose id never came back is found again, not made twice", async () => {
  const { phone, app, save } = await openedApp();
  const restore = loseAccessDuring(phone, "create");
  await save(true);
  app.stop();
  restore();
  const { records } = (await launchApp(phone)).store.getState();
  expect(phone.calendar.events()).toMatchObject([
    { id: records.activities[TODAY][0].calendarEventId },
  ]);
});

test("switching the calendar off and on again gives an event, though the removal went unconfirmed", async () => {
  const { phone, save } = await openedApp();
  await save(true);
  const restore = loseAccessDuring(phone, "remove");
  await save(false);
  restore();
  await save(true);
  expect(phone.calendar.events()).toHaveLength(1);
});

test("switching it off once more removes that event, though its creation went unconfirmed too", async () => {
  const { phone, save } = await openedApp();
  await save(true);
  for (const method of ["remove", "create"]) {
    const restore = loseAccessDuring(phone, method);
    await save(method === "create");
    restore();
  }
  await save(false);
  expect(phone.calendar.events()).toEqual([]);
});

test("an erase owns up to an event that it could not look for", async () => {
  const { phone, app, save } = await openedApp();
  loseAccessDuring(phone, "create");
  await save(true);
  await app.eraseAll();
  expect(app.store.getState().notices).toEqual([
    expect.stringContaining("may still be in your calendar"),
  ]);
});

test("a month that cannot be read does not keep the other months' events from being erased", async () => {
  const { phone, app, save } = await openedApp();
  await save(true, "2027-01-20");
  await save(true, "2027-02-20");
  app.stop();
  phone.clock.set("2027-06-20T12:00");
  (await launchApp(phone)).stop();

  const later = await launchApp(phone);
  breakStorage(phone.storage, "get", /^activities:2027-01/);
  await later.eraseAll();
  expect(phone.calendar.events()).toMatchObject([{ activityId: "2027-01-20" }]);
  expect(later.store.getState().notices).toHaveLength(1);
});
