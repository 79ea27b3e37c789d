import { sortedBy } from "@daylark/domain/records/sortedBy";
import type {
  Clock,
  NotificationKind,
  NotificationTap,
  Permission,
  Scheduler,
} from "@daylark/platform";
import { createStore, type StoreApi } from "zustand/vanilla";

import { permissionCalls } from "./permissionStandIn";
import { createSignal } from "./signal";

export type HeldNotification = {
  id: string;
  fireAt: string;
  title: string;
  body: string;
  kind: NotificationKind;
};

type SchedulerState = {
  permission: Permission;
  onTime: boolean;
  pending: HeldNotification[];
  tray: HeldNotification[];
};

export type SchedulerStandIn = Scheduler & {
  state: StoreApi<SchedulerState>;
  /** Moves what is due to the tray, and returns what is still pending, soonest first. */
  scheduled(): HeldNotification[];
  tap(tap: NotificationTap): void;
};

const IOS_PENDING_LIMIT = 64;

function without(list: HeldNotification[], id: string): HeldNotification[] {
  return list.filter((held) => held.id !== id);
}

export function createSchedulerStandIn(clock: Clock): SchedulerStandIn {
  const state = createStore<SchedulerState>(() => ({
    permission: "granted",
    onTime: true,
    pending: [],
    tray: [],
  }));
  const taps = createSignal<NotificationTap>();

  function fireDue(): SchedulerState {
    const now = clock.now().toISOString();
    for (const due of state
      .getState()
      .pending.filter(({ fireAt }) => fireAt <= now)) {
      state.setState(({ permission, pending, tray }) => ({
        pending: without(pending, due.id),
        tray: permission === "granted" ? [...without(tray, due.id), due] : tray,
      }));
    }
    return state.getState();
  }

  function dismiss(id: string): void {
    state.setState({ tray: without(fireDue().tray, id) });
  }

  return {
    ...permissionCalls(state),
    state,
    scheduled: () => fireDue().pending,
    tap(tap) {
      dismiss(tap.id);
      taps.emit(tap);
    },
    async schedule(id, fireAt, title, body, kind) {
      const { permission, pending } = fireDue();
      if (permission !== "granted" || fireAt <= clock.now()) return;
      const all = [
        ...without(pending, id),
        { id, fireAt: fireAt.toISOString(), title, body, kind },
      ];
      state.setState({
        pending: sortedBy(all, (held) => held.fireAt).slice(
          0,
          IOS_PENDING_LIMIT,
        ),
      });
    },
    cancel: async (id) =>
      state.setState({ pending: without(fireDue().pending, id) }),
    cancelAll: async () => state.setState({ pending: [], tray: [] }),
    pendingIds: async () => fireDue().pending.map(({ id }) => id),
    deliveredIds: async () => fireDue().tray.map(({ id }) => id),
    dismiss: async (id) => dismiss(id),
    firesOnTime: async () => state.getState().onTime,
    openAlarmSettings: async () => state.setState({ onTime: true }),
    onTap: taps.on,
  };
}
