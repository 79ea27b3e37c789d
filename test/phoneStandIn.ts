import { type CalendarStandIn, createCalendarStandIn } from "./calendarStandIn";
import { type ClockStandIn, createClockStandIn } from "./clockStandIn";
import {
  type ContainerStandIn,
  createContainerStandIn,
} from "./containerStandIn";
import { createDeviceStandIn, type DeviceStandIn } from "./deviceStandIn";
import {
  createSchedulerStandIn,
  type SchedulerStandIn,
} from "./schedulerStandIn";
import { createStorageStandIn, type StorageStandIn } from "./storageStandIn";

export type PhoneStandIn = {
  storage: StorageStandIn;
  clock: ClockStandIn;
  device: DeviceStandIn;
  scheduler: SchedulerStandIn;
  calendar: CalendarStandIn;
  container: ContainerStandIn;
};

/** Without a `timeSource`, its clock stands still until it is set. */
export function createPhoneStandIn(
  timeSource: () => number = () => 0,
): PhoneStandIn {
  const clock = createClockStandIn(timeSource);
  return {
    clock,
    storage: createStorageStandIn(),
    device: createDeviceStandIn(),
    scheduler: createSchedulerStandIn(clock),
    calendar: createCalendarStandIn(),
    container: createContainerStandIn(),
  };
}
