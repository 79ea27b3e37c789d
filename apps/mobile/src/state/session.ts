import type { HeadlessPorts } from "@daylark/platform";
import { createStore } from "zustand/vanilla";

import { NEWER_FORMAT } from "../db/format";
import {
  type Need,
  openRecordStore,
  type RecordStore,
} from "../db/recordStore";
import { removeAllKeys } from "../db/removeAllKeys";
import { eraseTraces } from "../sync/eraseTraces";
import { oneAtATime } from "../sync/oneAtATime";
import { unchanged } from "../sync/workbench";
import { createUserActions, type UserActions } from "./actions";
import { createEngine, type Engine } from "./engine";
import { followPhone } from "./followPhone";
import { addNotice, firstState, type SessionStore } from "./sessionState";

/** One run of the app, without its screens. */
export type AppSession = Pick<RecordStore, "holds" | "monthsOf"> & {
  store: SessionStore;
  actions: UserActions;
  /** Opens the stored data, and ends in the phase "ready" or "failed". Call it again to retry. */
  launch(): Promise<void>;
  /** Brings earlier days into the store's records. Rejects when a read fails. */
  load(needs: readonly Need[]): Promise<void>;
  /** Tries again whatever has not reached the storage, the scheduler, the calendar or the widgets. */
  catchUp(): void;
  eraseAll(): Promise<void>;
  idle(): Promise<void>;
  stop(): void;
};

const UNREAD =
  "Your data could not be read just now. Nothing has been changed or lost.";
const ERASE_UNFINISHED = new Error(
  "Your saved activities, moods and settings could not all be erased. Retry to finish erasing.",
);
const NOT_ERASED =
  "Nothing was erased, because the phone's storage could not be written. Please try again.";
const ERASE_IN_DOUBT =
  "If Daylark closes before it can save again, the erase may still go ahead.";
const DAMAGED =
  "Some saved records were damaged and have been set aside. Everything else is here.";

export function createAppSession(ports: HeadlessPorts): AppSession {
  const store = createStore(() => firstState(ports.clock));
  const tell = (text: string): void => addNotice(store, text);
  const launchZone = ports.clock.timeZone();
  const actions = createUserActions(store, engine);
  let running: Engine | undefined;
  let unfollow: (() => void) | undefined;
  let erasing: Promise<void> | undefined;

  function engine(): Engine {
    if (!running) throw new Error("The data is not open yet.");
    return running;
  }

  function stop(): void {
    unfollow?.();
    unfollow = undefined;
    running?.close();
  }

  /** Opens the storage; after finishing the erase of `doomed`, or one that a kill cut short. */
  async function openData(doomed?: RecordStore): Promise<RecordStore> {
    if (doomed) {
      store.setState({ ...firstState(ports.clock), phase: "erasing" });
      await eraseTraces(ports, doomed, tell);
      await removeAllKeys(ports.storage).catch(() =>
        Promise.reject(ERASE_UNFINISHED),
      );
      store.setState(({ notices }) => ({
        notices: notices.filter((text) => text !== DAMAGED),
      }));
    }
    const db = await openRecordStore(ports.storage, () => tell(DAMAGED));
    return db.wasErasing ? openData(db) : db;
  }

  async function start(doomed?: RecordStore): Promise<void> {
    try {
      running = createEngine(ports, store, await openData(doomed), launchZone);
      await running.change(unchanged);
      store.setState({ phase: "ready" });
      unfollow = followPhone({
        ports,
        store,
        engine: running,
        actions,
        launchZone,
      });
    } catch (error) {
      stop();
      const failure =
        [NEWER_FORMAT, ERASE_UNFINISHED].find((known) => known === error)
          ?.message ?? UNREAD;
      store.setState({ phase: "failed", failure });
    }
  }

  async function erase(): Promise<void> {
    const { db, idle, save } = engine();
    try {
      await db.beginErase();
    } catch {
      const isWithdrawn = await save();
      tell(NOT_ERASED);
      if (!isWithdrawn) tell(ERASE_IN_DOUBT);
      return;
    }
    store.setState({ phase: "erasing" });
    stop();
    await idle();
    await start(db);
  }

  return {
    store,
    actions,
    stop,
    launch: oneAtATime(async () => {
      // On Android the screens can mount again at any moment.
      await erasing;
      if (store.getState().phase === "ready") return;
      store.setState({ phase: "loading" });
      await start();
    }),
    holds: (needs) => engine().db.holds(needs),
    monthsOf: (names) => engine().db.monthsOf(names),
    load: (needs) => engine().change(unchanged, needs),
    catchUp: () => engine().catchUp(),
    idle: async () => running?.idle(),
    eraseAll() {
      // A second erase would clear the first one's notices of what is left.
      erasing ??= erase().finally(() => {
        erasing = undefined;
      });
      return erasing;
    },
  };
}
