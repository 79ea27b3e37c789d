import { freshState, installTurboModule, isIos } from "./install";

export const disk = freshState(() => ({
  /** Files on iOS, rows on Android. */
  values: new Map(),
  manifest: new Map(),
  memory: null,
  /** Asked before each step: "read", "list", "write", "delete" or "manifest". */
  fails: (_step) => false,
}));

export function relaunchStorage() {
  Object.assign(disk, { memory: null, fails: () => false });
}

function attempt(step) {
  if (disk.fails(step)) throw new Error(`The ${step} failed.`);
}

// As RNCAsyncStorage.mm. In the manifest, null stands for a value in a file.
function memory() {
  if (!disk.memory) attempt("list");
  disk.memory ??= { manifest: new Map(disk.manifest), cache: new Map() };
  return disk.memory;
}

function saveManifest() {
  attempt("manifest");
  disk.manifest = new Map(memory().manifest);
}

function deleteFile(key) {
  if (memory().manifest.get(key) !== null) return;
  if (!disk.fails("delete")) disk.values.delete(key);
  memory().cache.delete(key);
}

const ios = {
  keys: () => [...memory().manifest.keys()],
  get(key) {
    const { manifest, cache } = memory();
    if (manifest.get(key) !== null) return manifest.get(key);
    if (cache.has(key)) return cache.get(key);
    manifest.delete(key);
    if (!disk.values.has(key)) return null;
    attempt("read");
    manifest.set(key, null);
    cache.set(key, disk.values.get(key));
    return cache.get(key);
  },
  set(key, value) {
    const { manifest, cache } = memory();
    if (value.length <= 1024) {
      deleteFile(key);
      manifest.set(key, value);
    } else {
      cache.set(key, value);
      attempt("write");
      disk.values.set(key, value);
      if (manifest.get(key) === null) return;
      manifest.set(key, null);
    }
    saveManifest();
  },
  remove(keys) {
    keys.forEach(deleteFile);
    const removed = keys.filter((key) => memory().manifest.delete(key));
    if (removed.length > 0) saveManifest();
  },
};

// As AsyncStorageModule.java.
const android = {
  keys() {
    attempt("list");
    return [...disk.values.keys()];
  },
  get(key) {
    attempt("read");
    const value = disk.values.get(key);
    if (value && Buffer.byteLength(value) > 2 * 1024 * 1024)
      throw new Error("Row too big to fit into CursorWindow");
    return value;
  },
  set(key, value) {
    attempt("write");
    disk.values.set(key, value);
  },
  remove(keys) {
    attempt("delete");
    for (const key of keys) disk.values.delete(key);
  },
};

const store = isIos ? ios : android;

function answer(callback, work) {
  Promise.resolve()
    .then(work)
    .then(
      (result) => callback(null, result),
      ({ message }) => callback({ message }, null),
    );
}

installTurboModule("RNCAsyncStorage", {
  getAllKeys: (done) => answer(done, store.keys),
  multiGet: (keys, done) =>
    answer(done, () => keys.map((key) => [key, store.get(key) ?? null])),
  multiSet: (pairs, done) =>
    answer(done, () => {
      for (const [key, value] of pairs) store.set(key, value);
    }),
  multiRemove: (keys, done) => answer(done, () => store.remove(keys)),
});
