import type { Day } from "@daylark/domain/day/day";
import { monthOf } from "@daylark/domain/day/month";
import type { Records } from "@daylark/domain/records/records";
import type { StoragePort } from "@daylark/platform";
import pLimit from "p-limit";

import { isDated } from "./collections";
import { type Changes, JOURNAL_KEY, journalOf, mergeChanges } from "./journal";
import type { Layout } from "./layout";
import type { Lists } from "./lists";
import { ERASE_KEY } from "./removeAllKeys";

export type Writer = {
  note(changes: Changes): void;
  rewrite(keys: readonly string[]): void;
  /** Writes all that is unsaved, as one step. After a rejection, the next call writes it again. */
  flush(today: Day): Promise<void>;
  /** Stores the decision to erase. After a rejection it may be stored all the same, until a flush succeeds. */
  beginErase(): Promise<void>;
};

export function createWriter(
  storage: StoragePort,
  lists: Lists,
  layout: Layout,
  current: () => Records,
): Writer {
  const inTurn = pLimit(1);
  const staleKeys = new Set<string>();
  let unsaved: Changes = new Map();
  let eraseFailed = false;

  function rewrite(keys: readonly string[]): void {
    for (const key of keys) staleKeys.add(key);
  }

  async function write(changes: Changes, today: Day): Promise<void> {
    const records = current();
    rewrite(layout.archiveBefore(monthOf(today), records));
    for (const [name, days] of changes) {
      rewrite(
        isDated(name)
          ? [...days].map((day) => layout.keyOf(name, day))
          : [name],
      );
    }
    // In reverse order an archive comes before its collection's key, so a moving month is never in neither.
    const keys = [...staleKeys]
      .filter((key) => key !== JOURNAL_KEY)
      .sort()
      .reverse();
    if (keys.length > 1) staleKeys.add(JOURNAL_KEY);
    // A journal that may still hold lines would undo a later write to a single key.
    const journalled = staleKeys.has(JOURNAL_KEY);

    if (journalled) await lists.write(JOURNAL_KEY, journalOf(records, changes));
    for (const key of keys)
      await lists.write(key, layout.rowsUnder(key, records));
    // Emptied rather than removed: iOS rewrites its list of all keys when one comes or goes.
    if (journalled) await lists.write(JOURNAL_KEY, []);
    for (const key of [...keys, JOURNAL_KEY]) staleKeys.delete(key);
  }

  return {
    note: (changes) => mergeChanges(unsaved, changes),
    rewrite,
    flush: (today) =>
      inTurn(async () => {
        if (eraseFailed) await storage.remove([ERASE_KEY]);
        eraseFailed = false;
        const changes = unsaved;
        unsaved = new Map();
        try {
          await write(changes, today);
        } catch (error) {
          mergeChanges(unsaved, changes);
          throw error;
        }
      }),
    beginErase: () =>
      inTurn(async () => {
        eraseFailed = true;
        await lists.write(ERASE_KEY, []);
        eraseFailed = false;
      }),
  };
}
