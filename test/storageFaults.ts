import { vi } from "vitest";

import type { StorageStandIn } from "./storageStandIn";

type Values = Map<string, string>;

/** Collects, from now on, all that a kill could leave: the storage after each single key is written or removed. */
export function recordKillPoints(storage: StorageStandIn): Values[] {
  const { values } = storage;
  const points = [new Map(values)];
  storage.set = async (key, value) => {
    points.push(new Map(values.set(key, value)));
  };
  storage.remove = async (keys) => {
    for (const key of keys)
      if (values.delete(key)) points.push(new Map(values));
  };
  return points;
}

/** Makes calls for matching keys reject, with or without their effect. Returns the function that mends it. */
export function breakStorage(
  storage: StorageStandIn,
  method: "get" | "set" | "remove",
  keys: RegExp,
  { lands = false } = {},
): () => void {
  const real = storage[method] as (...args: unknown[]) => Promise<unknown>;
  const spy = vi.spyOn(storage, method);
  spy.mockImplementation(async (...args: unknown[]): Promise<never> => {
    if (!keys.test(String(args[0]))) return real(...args) as never;
    if (lands) await real(...args);
    throw new Error("The storage failed.");
  });
  return () => spy.mockRestore();
}
