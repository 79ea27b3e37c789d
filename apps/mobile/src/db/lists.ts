import type { StoragePort } from "@daylark/platform";
import type { z } from "zod";

import { decodeValue, encodeParts, encodeRows } from "./format";

/** Lists of rows under keys. A list of any size is replaced whole or not at all. */
export type Lists = {
  /** Includes every key whose write was tried, since a failed write may still have landed. */
  keys: ReadonlySet<string>;
  /** The valid rows. Rejects when the storage does. */
  read<T>(key: string, schema: z.ZodType<T>): Promise<T[]>;
  /** Whether reading the key left something out. Writing it then sets the old bytes aside first. */
  isDamaged(key: string): boolean;
  write(key: string, rows: readonly unknown[]): Promise<void>;
  remove(key: string): Promise<void>;
};

export async function openLists(storage: StoragePort): Promise<Lists> {
  const keys = new Set(await storage.keys());
  const partKeys = new Set([...keys].filter((key) => key.includes("#")));
  const damage = new Map<string, string[]>();

  function noteDamage(key: string, ...texts: string[]): void {
    damage.set(key, [...new Set([...(damage.get(key) ?? []), ...texts])]);
  }

  async function readValue<T>(
    key: string,
    at: string,
    schema: z.ZodType<T>,
  ): Promise<T[]> {
    const text = await storage.get(at);
    if (text === null) {
      if (keys.has(at))
        throw new Error(`The storage lists ${at} but returned nothing for it.`);
      if (at !== key) noteDamage(key);
      return [];
    }
    const value = decodeValue(text);
    if (value && "parts" in value && at === key) {
      const parts = await Promise.all(
        value.parts.map((part) => readValue(key, `${key}#${part}`, schema)),
      );
      return parts.flat();
    }
    const rows = value && "rows" in value ? value.rows : undefined;
    const valid: T[] = [];
    for (const row of rows ?? []) {
      const result = schema.safeParse(row);
      if (result.success) valid.push(result.data);
    }
    if (valid.length !== rows?.length) noteDamage(key, text);
    return valid;
  }

  async function put(key: string, text: string): Promise<void> {
    keys.add(key);
    await storage.set(key, text);
  }

  async function setAside(key: string): Promise<void> {
    for (const text of damage.get(key) ?? []) {
      let copy = 1;
      while (keys.has(`unreadable:${key}:${copy}`)) copy += 1;
      await storage.set(`unreadable:${key}:${copy}`, text);
      keys.add(`unreadable:${key}:${copy}`);
    }
    damage.delete(key);
  }

  function partsOf(key: string): string[] {
    return [...partKeys].filter((part) => part.startsWith(`${key}#`));
  }

  async function drop(gone: string[]): Promise<void> {
    if (gone.length === 0) return;
    await storage.remove(gone);
    for (const key of gone) {
      keys.delete(key);
      partKeys.delete(key);
    }
  }

  /** Writes under unused numbers, so the old parts hold until the key points away from them. */
  async function writeParts(key: string, texts: string[]): Promise<string> {
    const numbers: number[] = [];
    let number = 0;
    for (const text of texts) {
      while (partKeys.has(`${key}#${number}`)) number += 1;
      await put(`${key}#${number}`, text);
      numbers.push(number++);
    }
    // Only now, so that a retry on a full disk reuses the numbers rather than filling it further.
    for (const part of numbers) partKeys.add(`${key}#${part}`);
    return encodeParts(numbers);
  }

  return {
    keys,
    read: (key, schema) => readValue(key, key, schema),
    isDamaged: (key) => damage.has(key),
    async write(key, rows) {
      await setAside(key);
      const old = partsOf(key);
      const texts = encodeRows(rows);
      await put(
        key,
        texts.length > 1 ? await writeParts(key, texts) : texts.join(""),
      );
      await drop(old);
    },
    async remove(key) {
      await drop([key]);
      await drop(partsOf(key));
    },
  };
}
