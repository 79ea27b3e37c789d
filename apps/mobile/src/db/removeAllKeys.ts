import type { StoragePort } from "@daylark/platform";

import { JOURNAL_KEY } from "./journal";

/** The journal goes last: until then, it tells the next launch to finish the erase. */
export async function removeAllKeys(storage: StoragePort): Promise<void> {
  const keys = await storage.keys();
  await storage.remove(keys.filter((key) => !key.startsWith(JOURNAL_KEY)));
  await storage.remove([JOURNAL_KEY]);
  await storage.remove(keys.filter((key) => key.startsWith(`${JOURNAL_KEY}#`)));
}
