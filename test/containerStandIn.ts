import type { WidgetSnapshot } from "@daylark/domain/snapshot/snapshotSchema";
import type { QueuedTick, SharedContainer } from "@daylark/platform";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createSignal } from "./signal";

type ContainerState = {
  reachable: boolean;
  json: string | null;
  queue: QueuedTick[];
  received: number;
};

export type ContainerStandIn = SharedContainer & {
  state: StoreApi<ContainerState>;
  snapshot(): WidgetSnapshot | null;
  /** Queues whatever the watch sent, without waking the app. */
  queueDone(tick: unknown): void;
  /** Tells a running app that ticks have arrived. */
  announce(): void;
};

export function createContainerStandIn(): ContainerStandIn {
  const state = createStore<ContainerState>(() => ({
    reachable: true,
    json: null,
    queue: [],
    received: 0,
  }));
  const arrivals = createSignal();

  function reach(): ContainerState {
    if (!state.getState().reachable)
      throw new Error("The shared container is unreachable.");
    return state.getState();
  }

  return {
    state,
    snapshot: () => JSON.parse(state.getState().json ?? "null"),
    queueDone: (tick) =>
      state.setState(({ queue, received }) => ({
        queue: [
          ...queue,
          { key: `tick-${received}`, json: JSON.stringify(tick) },
        ],
        received: received + 1,
      })),
    announce: arrivals.emit,
    publishSnapshot: async (json) => state.setState({ ...reach(), json }),
    queuedTicks: async () => reach().queue,
    acknowledge: async (keys) =>
      state.setState({
        queue: reach().queue.filter(({ key }) => !keys.includes(key)),
      }),
    onTick: arrivals.on,
  };
}
