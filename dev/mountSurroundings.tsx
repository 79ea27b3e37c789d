import { createRoot } from "react-dom/client";

import type { PhoneStandIn } from "@daylark/test/phoneStandIn";

import { NotificationTray } from "./browser/NotificationTray";
import { DeveloperPanel } from "./panel/DeveloperPanel";

/** Puts what lies outside the app around it: the notification tray above, and the panel beside. */
export function mountSurroundings(
  phone: PhoneStandIn,
  withPanel: boolean,
): void {
  const tray = document.createElement("div");
  document.body.className =
    "grid grid-cols-[minmax(0,1fr)_auto] grid-rows-[auto_minmax(0,1fr)] grid-flow-col bg-backdrop";
  document.body.prepend(tray);
  createRoot(tray).render(<NotificationTray scheduler={phone.scheduler} />);
  if (!withPanel) return;

  const panel = document.createElement("aside");
  panel.ariaLabel = "Developer panel";
  panel.className =
    "row-span-2 w-[min(380px,50vw)] overflow-y-auto border-0 border-l border-solid border-edge";
  document.body.append(panel);
  createRoot(panel).render(<DeveloperPanel phone={phone} />);
}
