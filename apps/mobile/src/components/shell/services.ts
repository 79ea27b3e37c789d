import { createContext, use, useCallback, useSyncExternalStore } from "react";

import type { Day } from "@daylark/domain/day/day";
import type { Ports } from "@daylark/platform";
import { NavigationContext } from "@react-navigation/native";

import type { AppSession } from "../../state/session";
import type { SessionState } from "../../state/sessionState";

type Services = { ports: Ports; session: AppSession };

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("The app was rendered without start().");
  return services;
}

/** A part of the state. A screen that is out of sight catches up when it is shown again. */
export function useSessionState<T>(select: (state: SessionState) => T): T {
  const { store } = useServices().session;
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stopFocus = screen?.addListener("focus", notify);
      const stopStore = store.subscribe(
        () => screen?.isFocused() !== false && notify(),
      );
      return () => {
        stopFocus?.();
        stopStore();
      };
    },
    [store, screen],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

export function useCurrentDay(): Day {
  return useSessionState(({ now }) => now.day);
}
