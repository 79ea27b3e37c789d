import type { HeldEvent } from "@daylark/test/calendarStandIn";
import type { Page } from "@playwright/test";

import { TODAY } from "./support/records";
import { expect, test } from "./support/test";

const DENTIST: HeldEvent = {
  id: "dentist",
  calendarId: "home",
  activityId: null,
  title: "Dentist",
  start: `${TODAY}T15:00:00.000Z`,
  end: `${TODAY}T16:00:00.000Z`,
  notes: "",
};

/** Does what the user would do in the calendar app. The stand-in reads it at the next launch. */
function changeCalendar(
  page: Page,
  changes: { events?: Record<string, HeldEvent>; calendars?: [] },
) {
  return page.evaluate((state) => {
    const key = "stand-in:calendar";
    const held = JSON.parse(localStorage.getItem(key) ?? "{}");
    localStorage.setItem(key, JSON.stringify({ ...held, ...state }));
  }, changes);
}

test("deleting, a vanished event and erasing touch only Daylark's events", async ({
  page,
  phone,
  ui,
}) => {
  await phone.launchWith();
  await ui.plan({ title: "A", inCalendar: true });
  await ui.plan({ title: "B", inCalendar: true });
  await ui.plan({
    title: "C",
    time: "23:30",
    duration: "90",
    inCalendar: true,
  });
  await ui.remove("A");
  const events = await phone.calendarEvents();
  expect(events).toMatchObject([
    { title: "B" },
    { title: "C", end: "2027-03-18T01:00:00.000Z" },
  ]);

  const withoutB = [...events.slice(1), DENTIST];
  await changeCalendar(page, {
    events: Object.fromEntries(withoutB.map((event) => [event.id, event])),
  });
  await phone.restart();
  await ui.edit("B", { note: "Edited" });
  expect(await phone.calendarEvents()).toEqual(withoutB);
  expect((await phone.stored()).activities).toContainEqual(
    expect.objectContaining({ note: "Edited", calendarEventId: null }),
  );
  await expect(ui.alerts).toHaveCount(0);

  await ui.eraseAll();
  expect(await phone.calendarEvents()).toEqual([DENTIST]);
});

test("an edit moves the event, and the toggle removes it", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await ui.plan({ title: "Run", inCalendar: true });
  await ui.edit("Run", { title: "Swim", time: "20:00", duration: "45" });
  expect(await phone.calendarEvents()).toMatchObject([
    { title: "Swim", end: `${TODAY}T20:45:00.000Z` },
  ]);
  await ui.button("Edit Swim").click();
  await expect(ui.toggle("Add to calendar")).toBeChecked();
  await ui.toggle("Add to calendar").click();
  await ui.save();
  expect(await phone.calendarEvents()).toEqual([]);
});

test("with access withdrawn an edit is kept, explained, and sent once access is back", async ({
  phone,
  ui,
}) => {
  await phone.launchWith();
  await ui.plan({ title: "Run", inCalendar: true });
  expect(await phone.calendarEvents()).toHaveLength(1);
  await phone.setPermission("calendar", "denied");
  await ui.edit("Run", { title: "Swim" });
  await expect(ui.checkbox("Swim")).toBeVisible();
  await expect(ui.alerts).toContainText("your calendar is not up to date");

  await phone.setPermission("calendar", "granted");
  await phone.foreground();
  expect(await phone.calendarEvents()).toMatchObject([{ title: "Swim" }]);
});

test("a phone with no calendar says so", async ({ page, phone, ui }) => {
  await phone.launchWith();
  await changeCalendar(page, { calendars: [] });
  await phone.restart();
  await ui.button("Add activity").click();
  await ui.toggle("Add to calendar").click();
  await expect(ui.alerts).toContainText("no calendar that takes new events");
  await expect(ui.toggle("Add to calendar")).not.toBeChecked();
});
