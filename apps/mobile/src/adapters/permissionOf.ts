import type { Permission } from "@daylark/platform";
import type { PermissionResponse } from "expo";

/**
 * Android's `status` is "denied" even while it would still prompt. Its `granted` can stay true for
 * notifications that are switched off, which no prompt can mend.
 */
export function permissionOf({
  status,
  granted,
  canAskAgain,
}: PermissionResponse): Permission {
  if (status === "granted") return "granted";
  return canAskAgain && !granted ? "undetermined" : "denied";
}
