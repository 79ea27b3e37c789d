import { launchApp, usedPhone } from "@daylark/test/launchApp";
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
