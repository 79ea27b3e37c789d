import type { StoragePort } from "@daylark/platform";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { guardManifest } from "./guardManifest";

export function createStorage(): StoragePort {
  const storage: StoragePort = {
    keys: () => AsyncStorage.getAllKeys(),
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: (keys) => AsyncStorage.multiRemove(keys),
  };
  // On Android each write is one SQLite transaction.
  return Platform.OS === "ios" ? guardManifest(storage) : storage;
}
