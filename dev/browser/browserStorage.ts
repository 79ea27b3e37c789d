import type { StoragePort } from "@daylark/platform";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as indexedDb from "idb-keyval";
import type { StoreApi } from "zustand/vanilla";

// In a browser AsyncStorage is localStorage, which the stand-ins use too.
const STAND_IN_PREFIX = "stand-in:";

export const asyncStoragePort: StoragePort = {
  keys: async () =>
    (await AsyncStorage.getAllKeys()).filter(
      (key) => !key.startsWith(STAND_IN_PREFIX),
    ),
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};

/** For histories beyond the 5 MB that a browser gives AsyncStorage. */
export const indexedDbPort: StoragePort = {
  keys: () => indexedDb.keys<string>(),
  get: async (key) => (await indexedDb.get<string>(key)) ?? null,
  set: (key, value) => indexedDb.set(key, value),
  remove: (keys) => indexedDb.delMany([...keys]),
};

export function keepOverReload<T>(name: string, state: StoreApi<T>): void {
  const key = STAND_IN_PREFIX + name;
  state.setState(JSON.parse(localStorage.getItem(key) ?? "{}"));
  state.subscribe((value) => localStorage.setItem(key, JSON.stringify(value)));
}
