import type { StoragePort } from "@daylark/platform";

export type StorageStandIn = StoragePort & { values: Map<string, string> };

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/** Like Android, it writes a value of any size and cannot read back one over 2 MB. */
export function createStorageStandIn(
  values = new Map<string, string>(),
): StorageStandIn {
  return {
    values,
    keys: async () => [...values.keys()],
    async get(key) {
      const value = values.get(key) ?? null;
      if (
        value &&
        value.length * 3 > ANDROID_READ_LIMIT &&
        new TextEncoder().encode(value).length > ANDROID_READ_LIMIT
      ) {
        throw new Error("Row too big to fit into CursorWindow");
      }
      return value;
    },
    async set(key, value) {
      values.set(key, value);
    },
    async remove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
}
