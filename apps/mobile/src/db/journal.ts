import type { Day } from "@daylark/domain/day/day";
import { fileByDay, onDay } from "@daylark/domain/records/byDay";
import type { Records } from "@daylark/domain/records/records";
import { z } from "zod";

import {
  COLLECTIONS,
  type CollectionName,
  isDated,
  rowsOf,
  SCHEMAS,
  withRows,
} from "./collections";

/** Holds a change to several keys until they are all written. A launch that finds lines in it finishes the change. */
export const JOURNAL_KEY = "journal";

/** The changed collections and, for dated ones, their changed days. */
export type Changes = Map<CollectionName, Set<Day>>;

const name = z.enum(COLLECTIONS);

export const journalLineSchema = z.discriminatedUnion("op", [
  z.object({ op: z.literal("clear"), name, days: z.array(z.string()) }),
  z
    .object({ op: z.literal("add"), name, row: z.unknown() })
    .refine((line) => SCHEMAS[line.name].safeParse(line.row).success),
]);
export type JournalLine = z.infer<typeof journalLineSchema>;

export function changesBetween(before: Records, after: Records): Changes {
  const changes: Changes = new Map();
  for (const name of COLLECTIONS) {
    if (before[name] === after[name]) continue;
    const days = isDated(name)
      ? Object.keys(after[name]).filter(
          (day) => after[name][day] !== before[name][day],
        )
      : [];
    changes.set(name, new Set(days));
  }
  return changes;
}

export function mergeChanges(into: Changes, more: Changes): void {
  for (const [name, days] of more)
    into.set(name, new Set([...(into.get(name) ?? []), ...days]));
}

export function journalOf(records: Records, changes: Changes): JournalLine[] {
  return [...changes].flatMap(([name, changed]): JournalLine[] => {
    const days = [...changed];
    const rows = isDated(name)
      ? days.flatMap((day) => onDay<unknown>(records[name], day))
      : rowsOf(records, name);
    return [
      { op: "clear", name, days },
      ...rows.map((row): JournalLine => ({ op: "add", name, row })),
    ];
  });
}

/** Replaces whole days and collections, so replaying twice is the same as once. */
export function replayJournal(
  records: Records,
  lines: readonly JournalLine[],
): Records {
  let next = records;
  for (const line of lines) {
    if (line.op !== "clear") continue;
    const { name, days } = line;
    const rows = lines.flatMap((other) =>
      other.op === "add" && other.name === name ? [other.row] : [],
    );
    if (isDated(name)) {
      const emptied = Object.fromEntries(days.map((day) => [day, []]));
      next = {
        ...next,
        [name]: {
          ...next[name],
          ...emptied,
          ...fileByDay(rows as { date: Day }[]),
        },
      };
    } else {
      next = withRows(next, name, rows);
    }
  }
  return next;
}
