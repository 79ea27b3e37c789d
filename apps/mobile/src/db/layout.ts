import type { Day, DayRange } from "@daylark/domain/day/day";
import { type Month, monthOf } from "@daylark/domain/day/month";
import { onDay } from "@daylark/domain/records/byDay";
import type { DatedName, Records } from "@daylark/domain/records/records";

import { type CollectionName, DATED, isDated, rowsOf } from "./collections";

/** Which key holds which day. A month lives in `<collection>:YYYY-MM` once that exists, and in `<collection>` until then. */
export type Layout = {
  keyOf(name: DatedName, day: Day): string;
  archivesIn(name: DatedName, range: DayRange): string[];
  archivedMonths(name: DatedName): Month[];
  /** Gives each finished month an archive, and returns the keys to write for that. */
  archiveBefore(current: Month, records: Records): string[];
  rowsUnder(key: string, records: Records): readonly unknown[];
};

export function collectionOf(key: string): CollectionName {
  return key.split(":")[0] as CollectionName;
}

export function readLayout(keys: Iterable<string>): Layout {
  const archived = Object.fromEntries(
    DATED.map((name) => [name, new Set()]),
  ) as Record<DatedName, Set<Month>>;
  for (const key of keys) {
    const name = key.slice(0, -":YYYY-MM".length);
    if (isDated(name)) archived[name].add(key.slice(name.length + 1));
  }

  function keyOf(name: DatedName, day: Day): string {
    return archived[name].has(monthOf(day)) ? `${name}:${monthOf(day)}` : name;
  }

  return {
    keyOf,
    archivedMonths: (name) => [...archived[name]],
    archivesIn(name, { from, to }) {
      const [first, last] = [monthOf(from), monthOf(to)];
      return [...archived[name]]
        .filter((month) => month >= first && month <= last)
        .map((month) => `${name}:${month}`);
    },
    archiveBefore(current, records) {
      const moved: string[] = [];
      for (const name of DATED) {
        for (const day of Object.keys(records[name])) {
          if (day >= current || archived[name].has(monthOf(day))) continue;
          archived[name].add(monthOf(day));
          moved.push(keyOf(name, day), name);
        }
      }
      return moved;
    },
    rowsUnder(key, records) {
      const name = collectionOf(key);
      const month = key.slice(name.length + 1);
      if (!isDated(name)) return rowsOf(records, name);
      const belongs = (day: Day): boolean =>
        month ? day.startsWith(month) : !archived[name].has(monthOf(day));
      return Object.keys(records[name])
        .filter(belongs)
        .sort()
        .flatMap((day) => onDay<unknown>(records[name], day));
    },
  };
}
