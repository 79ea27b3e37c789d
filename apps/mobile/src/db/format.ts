import { jsonIn } from "@daylark/domain/text/jsonIn";
import { z } from "zod";

const FORMAT_VERSION = 1;
const MAX_VALUE_BYTES = 500_000;

export const NEWER_FORMAT = new Error(
  "Your data was saved by a newer version of Daylark. Update the app to open it.",
);

const valueSchema = z.union([
  z.object({
    version: z.literal(FORMAT_VERSION),
    rows: z.custom<unknown[]>(Array.isArray),
  }),
  z.object({ version: z.literal(FORMAT_VERSION), parts: z.array(z.int()) }),
]);
const newerSchema = z.object({ version: z.int().gt(FORMAT_VERSION) });

/** Damaged text has neither rows nor parts. */
export type StoredValue = { rows?: unknown[]; parts?: number[] };

/** Rows, and the text that stores them. */
export type Piece = { rows: readonly unknown[]; text: string };

export function decodeValue(text: string): StoredValue {
  const json = jsonIn(text);
  const { data } = valueSchema.safeParse(json);
  if (!data && newerSchema.safeParse(json).success) throw NEWER_FORMAT;
  return data ?? {};
}

export function encodeParts(parts: readonly number[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, parts });
}

function bytesOf(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** One piece, or several that each fit in a key. A row is never cut, so each can be read alone. */
export function encodeRows(rows: readonly unknown[]): Piece[] {
  const text = JSON.stringify({ version: FORMAT_VERSION, rows });
  // A UTF-16 unit takes at most three bytes.
  if (text.length * 3 <= MAX_VALUE_BYTES || rows.length < 2)
    return [{ rows, text }];
  const count = Math.ceil(bytesOf(text) / MAX_VALUE_BYTES);
  if (count === 1) return [{ rows, text }];
  const size = Math.ceil(rows.length / count);
  return Array.from({ length: Math.ceil(rows.length / size) }, (_, i) =>
    rows.slice(i * size, (i + 1) * size),
  ).flatMap(encodeRows);
}
