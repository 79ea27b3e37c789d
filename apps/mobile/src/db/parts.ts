import type { StoragePort } from "@daylark/platform";

import { encodeParts, encodeRows, type Piece } from "./format";

type Rows = readonly unknown[];
type StoredPart = { number: number; rows: Rows };

/** The rows of each part, none where they are unknown, and null for a part that nothing points to. */
type Stored = Map<number, Rows | null>;

/** The numbered parts, `<key>#<number>`, of lists that are too long for one key. */
export type Parts = {
  /** The parts that the key may point to, and any that a kill left behind. */
  numbersOf(key: string): number[];
  remember(key: string, number: number, rows: Rows): void;
  /** Stores the list whole or not at all. A part whose rows are the same objects as before is not written. */
  write(key: string, rows: Rows): Promise<void>;
};

export function partKey(key: string, number: number): string {
  return `${key}#${number}`;
}

/** Cuts the rows where the stored parts begin, so that a change stays inside its own part. */
function cut(rows: Rows, stored: Stored): (Piece | StoredPart)[] {
  if (stored.size === 0 || rows.length === 0) return encodeRows(rows);
  const byFirstRow = new Map(
    [...stored].map(([number, held]) => [
      held?.[0],
      { number, rows: held ?? [] },
    ]),
  );
  const starts = rows.flatMap((row, i) =>
    i === 0 || byFirstRow.has(row) ? i : [],
  );
  if (starts.length === 1) return encodeRows(rows);
  return starts.flatMap<Piece | StoredPart>((start, i) => {
    const run = rows.slice(start, starts[i + 1]);
    const part = byFirstRow.get(run[0]);
    const isSame =
      part?.rows.length === run.length &&
      part.rows.every((row, at) => row === run[at]);
    return isSame ? part : encodeRows(run);
  });
}

export function trackParts(
  storage: StoragePort,
  keys: Iterable<string>,
): Parts {
  const byKey = new Map<string, Stored>();

  function partsOf(key: string): Stored {
    const parts = byKey.get(key) ?? new Map();
    byKey.set(key, parts);
    return parts;
  }

  for (const stored of keys) {
    if (!stored.includes("#")) continue;
    const [key = "", number] = stored.split("#");
    partsOf(key).set(Number(number), []);
  }

  /** Writes under unused numbers, so the old parts hold until the key points away from them. */
  async function place(
    key: string,
    pieces: (Piece | StoredPart)[],
  ): Promise<number[]> {
    const stored = partsOf(key);
    const placed: StoredPart[] = [];
    let free = 0;
    for (const piece of pieces) {
      if ("number" in piece) {
        placed.push(piece);
        continue;
      }
      while (stored.get(free)) free += 1;
      stored.set(free, null);
      await storage.set(partKey(key, free), piece.text);
      placed.push({ number: free++, rows: piece.rows });
    }
    // Only now, so that a retry on a full disk reuses the numbers rather than filling it further.
    for (const { number, rows } of placed) stored.set(number, rows);
    return placed.map(({ number }) => number);
  }

  return {
    numbersOf: (key) => [...partsOf(key).keys()],
    remember: (key, number, rows) => void partsOf(key).set(number, rows),
    async write(key, rows) {
      const stored = partsOf(key);
      const pieces = cut(rows, stored);
      const [first] = pieces;
      const whole = pieces.length === 1 && first && "text" in first && first;
      const numbers = whole ? [] : await place(key, pieces);
      await storage.set(key, whole ? whole.text : encodeParts(numbers));

      const unused = [...stored.keys()].filter((n) => !numbers.includes(n));
      if (unused.length === 0) return;
      // A removal that fails may still have happened, so these are never pointed to again.
      for (const number of unused) stored.set(number, null);
      await storage.remove(unused.map((number) => partKey(key, number)));
      for (const number of unused) stored.delete(number);
    },
  };
}
