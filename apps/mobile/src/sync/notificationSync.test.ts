import { launchApp, usedPhone } from "@daylark/test/launchApp";
import { activityOn, planOn } from "@daylark/test/sampleRecords";
import { expect, test, vi } from "vitest";

test("allowing exact alarms schedules everything again, once", async () => {
  const phone = await usedPhone("2027-01-20");
  phone.scheduler.state.setState({ onTime: false });
  const app = await launchApp(phone);
  expect(app.store.getState().reminders).toBe("late");

  const schedule = vi.spyOn(phone.scheduler, "schedule");
  await phone.scheduler.openAlarmSettings();
  for (let returns = 0; returns < 2; returns += 1) {
    phone.device.foreground();
    await app.idle();
    expect(schedule).toHaveBeenCalledTimes(7);
  }
  expect(app.store.getState().reminders).toBe("on");
});

async function moveReminder(beforehand) {
  const plan = { ...planOn("2027-01-20"), reminderOffsetMin: 0 };
  const phone = await usedPhone(plan.date, {
    activities: [activityOn(plan.date, "run", plan)],
  });
  const app = await launchApp(phone);
  const reminders = () =>
    phone.scheduler.scheduled().filter(({ kind }) => kind === "reminder");
  expect(reminders()).toHaveLength(1);

  beforehand(phone);
  await app.actions.saveActivity({
    id: "run",
    plan: { ...plan, startTime: "12:01" },
    inCalendar: false,
  });
  await app.idle();
  phone.device.foreground();
  await app.idle();
  return reminders();
}

test("a reminder whose new time passes while it is being scheduled does not keep its old time", async () => {
  const left = await moveReminder(({ scheduler, clock }) => {
    const { schedule } = scheduler;
    scheduler.schedule = (...args) => {
      clock.set("2027-01-20T12:01");
      return schedule(...args);
    };
  });
  expect(left).toEqual([]);
});

test("a reminder that is moved while notifications are off does not keep its old time", async () => {
  const left = await moveReminder(({ scheduler }) =>
    scheduler.state.setState({ permission: "denied" }),
  );
  expect(left).toEqual([]);
});
