import { momentOf } from "@daylark/domain/day/moment";
import type { WidgetSnapshot } from "@daylark/domain/snapshot/snapshotSchema";
import type { AppSession } from "@daylark/mobile/src/state/session";
import type { Permission, StoragePort } from "@daylark/platform";
import type { HeldEvent } from "@daylark/test/calendarStandIn";
import type { PhoneStandIn } from "@daylark/test/phoneStandIn";
import type { HeldNotification } from "@daylark/test/schedulerStandIn";
import {
  dumpRecords,
  type RecordLists,
  replaceRecords,
} from "@daylark/test/storedRecords";

type TestControls = {
  /** Stops the app and replaces what is stored. Reload afterwards. */
  load(records: Partial<RecordLists>): Promise<void>;
  dump(): Promise<RecordLists>;
  scheduled(): Omit<HeldNotification, "kind">[];
  calendarEvents(): HeldEvent[];
  snapshot(): WidgetSnapshot | null;
  queueDone(tick: unknown): void;
  setPermission(
    what: "notifications" | "calendar",
    permission: Permission,
  ): void;
};

declare global {
  interface Window {
    daylark: TestControls;
  }
}

export function createTestControls(
  phone: PhoneStandIn,
  storage: StoragePort,
  session: AppSession,
): TestControls {
  const launched = new Promise<void>((resolve) =>
    session.store.subscribe(({ phase }) => phase !== "loading" && resolve()),
  );
  const settled = (): Promise<void> => launched.then(session.idle);

  return {
    async load(records) {
      await settled();
      session.stop();
      await replaceRecords(storage, records, momentOf(phone.clock.now()).day);
    },
    async dump() {
      await settled();
      return dumpRecords(storage);
    },
    scheduled: () =>
      phone.scheduler.scheduled().map(({ kind, ...shown }) => shown),
    calendarEvents: phone.calendar.events,
    snapshot: phone.container.snapshot,
    queueDone: phone.container.queueDone,
    setPermission: (what, permission) =>
      what === "calendar"
        ? phone.calendar.state.setState({ permission })
        : phone.scheduler.state.setState({ permission }),
  };
}
