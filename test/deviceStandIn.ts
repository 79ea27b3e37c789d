import type { Device } from "@daylark/platform";

import { createSignal } from "./signal";

export type DeviceStandIn = Device & {
  foreground(): void;
  /** How often the app has asked to be restarted. */
  restarts(): number;
};

export function createDeviceStandIn(): DeviceStandIn {
  const foregrounds = createSignal();
  let ids = 0;
  let restarts = 0;
  return {
    foreground: foregrounds.emit,
    restarts: () => restarts,
    newId: () => `00000000-0000-4000-8000-${String(++ids).padStart(12, "0")}`,
    isInForeground: () => true,
    onForeground: foregrounds.on,
    async restart() {
      restarts += 1;
    },
    async openSettings() {},
    hideSplash() {},
  };
}
