import type { CalendarPort } from "./calendar";
import type { SharedContainer } from "./container";
import type { Clock, Device } from "./device";
import type { MomentPicker } from "./picker";
import type { Scheduler } from "./scheduler";
import type { SharingPort } from "./sharing";
import type { StoragePort } from "./storage";

export type * from "./calendar";
export type * from "./container";
export type * from "./device";
export type * from "./picker";
export type * from "./scheduler";
export type * from "./sharing";
export type * from "./storage";

/** Everything that the app needs from the device it runs on. */
export type Ports = {
  storage: StoragePort;
  clock: Clock;
  device: Device;
  scheduler: Scheduler;
  calendar: CalendarPort;
  container: SharedContainer;
  sharing: SharingPort;
  Picker: MomentPicker;
};

/** The ports that work without a screen. */
export type HeadlessPorts = Omit<Ports, "sharing" | "Picker">;
