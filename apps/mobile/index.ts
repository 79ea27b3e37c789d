import { preventAutoHideAsync } from "expo-splash-screen";

import { createCalendar } from "./src/adapters/calendar";
import { createClock } from "./src/adapters/clock";
import { createContainer } from "./src/adapters/container";
import { createDevice } from "./src/adapters/device";
import { SystemPicker } from "./src/adapters/SystemPicker";
import { createScheduler } from "./src/adapters/scheduler";
import { createSharing } from "./src/adapters/sharing";
import { createStorage } from "./src/adapters/storage";
import { start } from "./src/start";
import { registerAndroidWidget } from "./src/widget/registerAndroidWidget";

void preventAutoHideAsync();
registerAndroidWidget();

start({
  storage: createStorage(),
  clock: createClock(),
  device: createDevice(),
  scheduler: createScheduler(),
  calendar: createCalendar(),
  container: createContainer(),
  sharing: createSharing(),
  Picker: SystemPicker,
});
