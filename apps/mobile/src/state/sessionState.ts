import type { Day } from "@daylark/domain/day/day";
import { type Moment, momentOf } from "@daylark/domain/day/moment";
import { NO_RECORDS, type Records } from "@daylark/domain/records/records";
import type { Clock } from "@daylark/platform";
import type { StoreApi } from "zustand/vanilla";

import type { ReminderHealth } from "../sync/notificationSync";

export type SessionState = {
  phase: "loading" | "ready" | "erasing" | "failed";
  /** Why the app could not open. */
  failure: string;
  records: Records;
  now: Moment;
  uses24Hour: boolean;
  saveFailed: boolean;
  reminders: ReminderHealth;
  /** Messages that stay until they are dismissed. */
  notices: readonly string[];
  /** A passing confirmation. */
  toast: { text: string } | null;
  /** The day whose goal was just reached. */
  celebration: Day | null;
  /** The day that the Today tab has stepped to, or null for today. */
  shownDay: Day | null;
  /** The tab that a tapped notification asks for. */
  wantedTab: "Today" | "Inspire" | null;
};

export type SessionStore = StoreApi<SessionState>;

export function firstState(clock: Clock): SessionState {
  return {
    phase: "loading",
    failure: "",
    records: NO_RECORDS,
    now: momentOf(clock.now()),
    uses24Hour: clock.uses24Hour(),
    saveFailed: false,
    reminders: "on",
    notices: [],
    toast: null,
    celebration: null,
    shownDay: null,
    wantedTab: null,
  };
}

export function addNotice(store: SessionStore, text: string): void {
  store.setState(({ notices }) => ({
    notices: [...new Set([...notices, text])],
  }));
}
