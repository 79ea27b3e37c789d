import type { Clock } from "@daylark/platform";
import { createStore, type StoreApi } from "zustand/vanilla";

type ClockState = { offsetMs: number };

export type ClockStandIn = Clock & {
  state: StoreApi<ClockState>;
  /** Takes an instant, or a local time such as "2027-02-12T17:00". */
  set(time: Date | string): void;
};

/** Runs at an offset from `source`; a constant source gives a clock that stands still. */
export function createClockStandIn(source: () => number): ClockStandIn {
  const state = createStore<ClockState>(() => ({ offsetMs: 0 }));
  return {
    state,
    set: (time) =>
      state.setState({ offsetMs: new Date(time).getTime() - source() }),
    now: () => new Date(source() + state.getState().offsetMs),
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24Hour: () => true,
    firstWeekday: () => 1,
  };
}
