import type { SharingPort } from "@daylark/platform";

import { useServices } from "./services";
import { useConfirmation } from "./useConfirmation";

/** The sharing port, with a short message in place of a rejection. */
export function useSharing(): SharingPort {
  const { sharing } = useServices().ports;
  const confirm = useConfirmation();
  const explain = (): void =>
    confirm("Sharing is not available on this device.");
  return {
    shareText: (text) => sharing.shareText(text).catch(explain),
    shareImage: (view, name) => sharing.shareImage(view, name).catch(explain),
  };
}
