import { catalogue } from "@daylark/catalogue";
import { momentOf } from "@daylark/domain/day/moment";
import type { Surroundings } from "@daylark/domain/reminder/notificationPlan";
import type { HeadlessPorts } from "@daylark/platform";

import type { RecordStore } from "../db/recordStore";
import { syncCalendar } from "../sync/calendarSync";
import { createNotificationSync } from "../sync/notificationSync";
import { oneAtATime } from "../sync/oneAtATime";
import { createSnapshotSync } from "../sync/snapshotSync";
import { drainWatchQueue } from "../sync/watchQueue";
import type { Workbench } from "../sync/workbench";
import { addNotice, type SessionStore } from "./sessionState";

const SAVE_RETRY_MS = 5000;

/** The work that follows a change without holding up the screen. */
export type Aftercare = Pick<Workbench, "save"> & {
  /** Brings the storage, notifications, calendar, snapshot and watch queue into line with memory. */
  catchUp(): void;
  track<T>(work: Promise<T>): Promise<T>;
  /** Resolves once no tracked work is under way. */
  idle(): Promise<void>;
  close(): void;
  isClosed(): boolean;
};

export function createAftercare(
  ports: HeadlessPorts,
  store: SessionStore,
  db: RecordStore,
  change: Workbench["change"],
): Aftercare {
  const underWay = new Set<Promise<unknown>>();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  function track<T>(work: Promise<T>): Promise<T> {
    const forget = (): boolean => underWay.delete(work);
    underWay.add(work);
    work.then(forget, forget);
    return work;
  }

  const flush = oneAtATime(async () => {
    if (closed) return false;
    const saved = await db.flush(store.getState().now.day).then(
      () => true,
      () => false,
    );
    clearTimeout(retry);
    if (!saved && !closed) retry = setTimeout(catchUp, SAVE_RETRY_MS);
    store.setState({ saveFailed: !saved });
    return saved;
  });
  const bench: Workbench = {
    records: db.records,
    change,
    save: () => track(flush()),
  };

  function surroundings(): Surroundings {
    return {
      now: momentOf(ports.clock.now()),
      uses24Hour: store.getState().uses24Hour,
      catalogue,
    };
  }

  const syncNotifications = createNotificationSync(
    ports.scheduler,
    ports.clock,
  );
  const syncSnapshot = createSnapshotSync(ports.container);
  const routines = [
    async () =>
      store.setState({
        reminders: await syncNotifications(db.records(), surroundings()),
      }),
    () => syncSnapshot(db.records(), surroundings()),
    () => syncCalendar(ports.calendar, bench, (text) => addNotice(store, text)),
    () => drainWatchQueue(ports.container, bench),
  ].map((routine) => oneAtATime(async () => (closed ? undefined : routine())));

  /** A routine that fails leaves its work in place for the next call. */
  function catchUp(): void {
    for (const routine of [flush, ...routines]) track<unknown>(routine());
  }

  return {
    save: bench.save,
    catchUp,
    track,
    async idle() {
      while (underWay.size > 0) await Promise.allSettled(underWay);
    },
    close() {
      closed = true;
      clearTimeout(retry);
    },
    isClosed: () => closed,
  };
}
