import "@expo/metro-runtime";

import { momentOf } from "@daylark/domain/day/moment";
import { start } from "@daylark/mobile/src/start";
import type { StoragePort } from "@daylark/platform";
import { createPhoneStandIn } from "@daylark/test/phoneStandIn";
import { replaceRecords } from "@daylark/test/storedRecords";

import { BrowserPicker } from "./browser/BrowserPicker";
import { browserDevice, browserLocale } from "./browser/browserDevice";
import { browserSharing } from "./browser/browserSharing";
import {
  asyncStoragePort,
  indexedDbPort,
  keepOverReload,
} from "./browser/browserStorage";
import { mountSurroundings } from "./mountSurroundings";
import { sampleHistory } from "./sample/sampleHistory";
import { createTestControls } from "./testControls";

const SAMPLE_DAYS = new Map([
  ["90d", 90],
  ["1y", 365],
  ["10y", 3652],
]);

const query = new URLSearchParams(location.search);
const phone = createPhoneStandIn(() => Date.now());

async function prepareStorage(): Promise<StoragePort> {
  const days = SAMPLE_DAYS.get(query.get("sample") ?? "");
  if (days) {
    const now = momentOf(phone.clock.now());
    await replaceRecords(phone.storage, sampleHistory({ days, now }), now.day);
    return phone.storage;
  }
  keepOverReload("clock", phone.clock.state);
  keepOverReload("scheduler", phone.scheduler.state);
  keepOverReload("calendar", phone.calendar.state);
  keepOverReload("container", phone.container.state);
  return query.get("storage") === "indexeddb"
    ? indexedDbPort
    : asyncStoragePort;
}

prepareStorage().then((storage) => {
  const session = start({
    ...phone,
    storage,
    clock: { ...phone.clock, ...browserLocale },
    device: browserDevice,
    sharing: browserSharing,
    Picker: BrowserPicker,
  });
  window.daylark = createTestControls(phone, storage, session);
  mountSurroundings(phone, query.has("panel"));
});
