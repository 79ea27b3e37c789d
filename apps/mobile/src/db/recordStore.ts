import { ALL_TIME, type DayRange } from "@daylark/domain/day/day";
import { type Month, monthOf } from "@daylark/domain/day/month";
import { filledDays, within } from "@daylark/domain/records/byDay";
import {
  type DatedName,
  NO_RECORDS,
  type Records,
} from "@daylark/domain/records/records";
import { logAchievement } from "@daylark/domain/score/streak";
import type { StoragePort } from "@daylark/platform";

import { COLLECTIONS, DATED, isDated, SCHEMAS, withRows } from "./collections";
import {
  changesBetween,
  JOURNAL_KEY,
  journalLineSchema,
  replayJournal,
} from "./journal";
import { collectionOf, readLayout } from "./layout";
import { openLists, type ReadList } from "./lists";
import { ERASE_KEY } from "./removeAllKeys";
import { createWriter, type Writer } from "./writer";

/** Days of one collection that a rule or a screen needs in memory. */
export type Need = readonly [DatedName, DayRange];

export type RecordStore = Pick<Writer, "flush" | "beginErase"> & {
  /** What is in memory: always this month and later, and earlier days once they are loaded. */
  records(): Records;
  holds(needs: readonly Need[]): boolean;
  load(needs: readonly Need[]): Promise<void>;
  /** Makes `next` the records in memory. The next flush stores the difference. */
  stage(next: Records): void;
  /** The months that may hold records, loaded or not, oldest first. */
  monthsOf(names: readonly DatedName[]): Month[];
  /** An erase was begun and did not finish. */
  wasErasing: boolean;
};

export async function openRecordStore(
  storage: StoragePort,
  onDamage?: () => void,
): Promise<RecordStore> {
  const lists = await openLists(storage);
  const layout = readLayout(lists.keysAtLaunch);
  const writer = createWriter(storage, lists, layout, () => records);
  const unread = new Set(lists.keysAtLaunch);
  let records = NO_RECORDS;

  function mend(key: string, list: ReadList<unknown>): void {
    if (list.needsWriting) writer.rewrite([key]);
    if (list.isDamaged) onDamage?.();
  }

  /** Takes in all of the keys or, when a read fails, none. */
  async function readKeys(keys: readonly string[]): Promise<void> {
    const read = await Promise.all(
      [...new Set(keys)].map(async (key) => {
        const name = collectionOf(key);
        return { key, name, ...(await lists.read(key, SCHEMAS[name])) };
      }),
    );
    for (const name of new Set(keys.map(collectionOf))) {
      records = withRows(
        records,
        name,
        read.flatMap((list) => (list.name === name ? list.rows : [])),
      );
    }
    for (const list of read) {
      unread.delete(list.key);
      mend(list.key, list);
    }
  }

  function missingKeys(needs: readonly Need[]): string[] {
    return needs
      .flatMap((need) => layout.archivesIn(...need))
      .filter((key) => unread.has(key));
  }

  function load(needs: readonly Need[]): Promise<void> {
    return readKeys(missingKeys(needs));
  }

  function stage(next: Records): void {
    const changes = changesBetween(records, next);
    for (const [name, days] of changes) {
      if (
        isDated(name) &&
        [...days].some((day) => unread.has(layout.keyOf(name, day)))
      ) {
        throw new Error(`A day of ${name} was changed before it was loaded.`);
      }
    }
    writer.note(changes);
    records = next;
  }

  const [journal] = await Promise.all([
    lists.read(JOURNAL_KEY, journalLineSchema),
    readKeys(COLLECTIONS),
  ]);
  mend(JOURNAL_KEY, journal);
  if (journal.rows.length > 0) writer.rewrite([JOURNAL_KEY]);

  for (const name of DATED) {
    // A kill can leave a finished month both in its archive and in the collection's key.
    const twice = Object.keys(records[name])
      .map((day) => layout.keyOf(name, day))
      .filter((key) => key !== name);
    if (twice.length > 0) writer.rewrite([...twice, name]);
    const journalled = journal.rows.flatMap((line) =>
      line.op === "clear" && line.name === name ? line.days : [],
    );
    const keys = new Set([
      ...twice,
      ...journalled.map((day) => layout.keyOf(name, day)),
    ]);
    await readKeys([...keys].filter((key) => unread.has(key)));
  }
  // Part of a journal would clear days without refilling them.
  if (!journal.isDamaged) stage(replayJournal(records, journal.rows));

  if (records.goalLog === NO_RECORDS.goalLog) {
    await load([["achievements", ALL_TIME]]);
    stage({
      ...records,
      goalLog: within(records.achievements, ALL_TIME).reduce(
        logAchievement,
        records.goalLog,
      ),
    });
  }

  return {
    records: () => records,
    holds: (needs) => missingKeys(needs).length === 0,
    load,
    stage,
    flush: writer.flush,
    beginErase: writer.beginErase,
    monthsOf(names) {
      const months = names.flatMap((name) => [
        ...layout.archivedMonths(name),
        ...filledDays(records[name], ALL_TIME).map(monthOf),
      ]);
      return [...new Set(months)].sort();
    },
    wasErasing: lists.keysAtLaunch.has(ERASE_KEY),
  };
}
