import type { StoragePort } from "@daylark/platform";

/** While this key exists, a launch finishes the erase. */
export const ERASE_KEY = "erasing";

export async function removeAllKeys(storage: StoragePort): Promise<void> {
  const keys = await storage.keys();
  await storage.remove(keys.filter((key) => key !== ERASE_KEY));
  await storage.remove([ERASE_KEY]);
}
