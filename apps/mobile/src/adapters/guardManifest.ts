import type { StoragePort } from "@daylark/platform";
import { reloadAppAsync } from "expo";
import pLimit from "p-limit";

// A shorter value moves into the manifest, and its file is deleted before the manifest is saved.
const MIN_FILE_VALUE_LENGTH = 1025;

// Files go before the manifest in a removal too, so a kill can leave keys that have no value.
// This key is in the manifest meanwhile, and tells the next launch to look for them.
const REMOVING = "removing";

/**
 * AsyncStorage on iOS keeps long values in files and lists all keys in a manifest. It loads the
 * manifest once, and saves it when a key comes or goes. A failed call leaves the loaded copy wrong.
 */
export function guardManifest(storage: StoragePort): StoragePort {
  const queue = pLimit(1);
  // A failed read drops the key from the loaded manifest. Reading it again would give null, and
  // saving the manifest would lose it for good.
  const droppedKeys = new Set<string>();
  let loaded: Set<string> | undefined;

  /** Only a restart loads the manifest afresh. */
  async function reloadManifest(): Promise<never> {
    await reloadAppAsync();
    throw new Error("The storage is reopening after a failed read.");
  }

  async function read(key: string): Promise<string | null> {
    if (droppedKeys.has(key)) return reloadManifest();
    try {
      return (await storage.get(key))?.trimEnd() ?? null;
    } catch (error) {
      droppedKeys.add(key);
      throw error;
    }
  }

  async function load(): Promise<Set<string>> {
    if (droppedKeys.size > 0) return reloadManifest();
    const listed = new Set(await storage.keys());
    if (!listed.delete(REMOVING)) return listed;
    for (const key of listed)
      if ((await read(key)) === null) listed.delete(key);
    return listed;
  }

  function inTurn<T>(task: (listed: Set<string>) => Promise<T>): Promise<T> {
    return queue(async () => {
      loaded ??= await load();
      return task(loaded);
    });
  }

  return {
    keys: () => inTurn(async (listed) => [...listed]),

    get: (key) => inTurn(() => read(key)),

    set: (key, value) =>
      inTurn(async (listed) => {
        const addsKey = !listed.has(key) || droppedKeys.has(key);
        if (addsKey && droppedKeys.size > 0) return reloadManifest();
        try {
          await storage.set(key, value.padEnd(MIN_FILE_VALUE_LENGTH));
        } catch (error) {
          // With the key left in the loaded manifest, a retry would succeed without saving it.
          if (addsKey) await storage.remove([key]);
          throw error;
        }
        listed.add(key);
      }),

    remove: (keys) =>
      inTurn(async (listed) => {
        if (!keys.some((key) => listed.has(key))) return;
        if ([...droppedKeys].some((key) => !keys.includes(key)))
          return reloadManifest();
        // multiRemove deletes a file only if its key is in the loaded manifest. A write adds the key back.
        for (const key of droppedKeys)
          await storage.set(key, " ".repeat(MIN_FILE_VALUE_LENGTH));
        droppedKeys.clear();
        // A full disk must not stop the removal that would free it.
        await storage.set(REMOVING, "true").catch(() => {});
        for (const key of keys) listed.delete(key);
        await storage.remove([...keys, REMOVING]);
      }),
  };
}
