import type { StoragePort } from "@daylark/platform";
import type { z } from "zod";

import { decodeValue, type StoredValue } from "./format";
import { partKey, trackParts } from "./parts";

export type ReadList<T> = {
  /** The valid rows. */
  rows: T[];
  /** Something was left out. The next write of the key sets the old bytes aside first. */
  isDamaged: boolean;
  /** It is damaged, or a kill left parts behind. Writing it mends both. */
  needsWriting: boolean;
};

/** Lists of rows under keys. A list of any size is replaced whole or not at all. */
export type Lists = {
  keysAtLaunch: ReadonlySet<string>;
  /** Rejects when the storage does. */
  read<T>(key: string, schema: z.ZodType<T>): Promise<ReadList<T>>;
  write(key: string, rows: readonly unknown[]): Promise<void>;
};

/** A part that a kill left behind repeats records of the others. */
function onePerId<T>(rows: T[]): T[] {
  const idOf = (row: T): unknown => (row as { id?: string }).id ?? row;
  return [...new Map(rows.map((row) => [idOf(row), row])).values()];
}

export async function openLists(storage: StoragePort): Promise<Lists> {
  const keysAtLaunch = new Set(await storage.keys());
  const parts = trackParts(storage, keysAtLaunch);
  const damagedTexts = new Map<string, string[]>();

  async function fetch(key: string): Promise<StoredValue & { text?: string }> {
    const text = await storage.get(key);
    if (text !== null) return { text, ...decodeValue(text) };
    if (keysAtLaunch.has(key))
      throw new Error(`The storage lists ${key} but returned nothing for it.`);
    return {};
  }

  async function read<T>(
    key: string,
    schema: z.ZodType<T>,
  ): Promise<ReadList<T>> {
    const damage: (string | undefined)[] = [];

    function validRows({ rows, text }: StoredValue & { text?: string }): T[] {
      const valid: T[] = [];
      for (const row of rows ?? []) {
        const result = schema.safeParse(row);
        if (result.success) valid.push(result.data);
      }
      if (valid.length !== rows?.length) damage.push(text);
      return valid;
    }

    async function readPart(number: number): Promise<T[]> {
      const part = await fetch(partKey(key, number));
      const rows = validRows(part);
      parts.remember(
        key,
        number,
        rows.length === part.rows?.length ? rows : [],
      );
      return rows;
    }

    const head = await fetch(key);
    let rows: T[] = [];
    if (head.parts) rows = (await Promise.all(head.parts.map(readPart))).flat();
    else if (head.rows) rows = validRows(head);
    else if (head.text !== undefined) {
      // The list of parts is lost, but each part can be read alone.
      damage.push(head.text);
      const found = await Promise.all(parts.numbersOf(key).map(readPart));
      rows = onePerId(found.flat());
    }

    const isDamaged = damage.length > 0;
    const hasStrays = parts.numbersOf(key).length > (head.parts?.length ?? 0);
    damagedTexts.set(
      key,
      damage.flatMap((text) => text ?? []),
    );
    return { rows, isDamaged, needsWriting: isDamaged || hasStrays };
  }

  async function setAside(key: string, text: string): Promise<void> {
    const taken = await storage.keys();
    let copy = 1;
    while (taken.includes(`unreadable:${key}:${copy}`)) copy += 1;
    await storage.set(`unreadable:${key}:${copy}`, text);
  }

  return {
    keysAtLaunch,
    read,
    async write(key, rows) {
      const texts = damagedTexts.get(key) ?? [];
      for (const text of [...texts]) {
        await setAside(key, text);
        texts.shift();
      }
      await parts.write(key, rows);
    },
  };
}
