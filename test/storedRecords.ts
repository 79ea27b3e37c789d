import { settleActivities } from "@daylark/domain/activity/activityStatus";
import type { Favorite } from "@daylark/domain/content/contentSchema";
import { ALL_TIME, type Day } from "@daylark/domain/day/day";
import { fileByDay, within } from "@daylark/domain/records/byDay";
import {
  type DatedName,
  type DatedRecord,
  NO_RECORDS,
} from "@daylark/domain/records/records";
import { logAchievement } from "@daylark/domain/score/streak";
import {
  FIRST_SETTINGS,
  type Preferences,
} from "@daylark/domain/settings/settingsSchema";
import { DATED } from "@daylark/mobile/src/db/collections";
import {
  type Need,
  openRecordStore,
  type RecordStore,
} from "@daylark/mobile/src/db/recordStore";
import { removeAllKeys } from "@daylark/mobile/src/db/removeAllKeys";
import type { StoragePort } from "@daylark/platform";

/** The user's data as plain lists. */
export type RecordLists = { [Name in DatedName]: DatedRecord[Name][] } & {
  settings: Preferences;
  favorites: readonly Favorite[];
};

export const EVERYTHING = DATED.map((name): Need => [name, ALL_TIME]);

/** Reads all history, and writes nothing. */
export async function openWhole(storage: StoragePort): Promise<RecordStore> {
  const db = await openRecordStore(storage);
  await db.load(EVERYTHING);
  return db;
}

export async function dumpRecords(storage: StoragePort): Promise<RecordLists> {
  const records = (await openWhole(storage)).records();
  const lists = Object.fromEntries(
    DATED.map((name) => [name, within<unknown>(records[name], ALL_TIME)]),
  );
  return {
    ...lists,
    settings: records.settings,
    favorites: records.favorites,
  } as RecordLists;
}

/** Replaces what is stored, as if the app had been used until `today`. */
export async function replaceRecords(
  storage: StoragePort,
  lists: Partial<RecordLists>,
  today: Day,
): Promise<void> {
  await removeAllKeys(storage);
  const db = await openRecordStore(storage);
  db.stage({
    ...NO_RECORDS,
    settings: { ...FIRST_SETTINGS, ...lists.settings },
    favorites: lists.favorites ?? [],
    goalLog: (lists.achievements ?? []).reduce(
      logAchievement,
      NO_RECORDS.goalLog,
    ),
  });
  await db.flush(today);
  for (const name of DATED) {
    const all = settleActivities(
      { ...NO_RECORDS, [name]: fileByDay<{ date: Day }>(lists[name] ?? []) },
      today,
    )[name];
    const days = Object.entries(all);
    // In a few steps, so that the journal never doubles the space that is needed.
    const step = Math.ceil(days.length / 6);
    for (let stored = 0; stored < days.length; stored += step) {
      const soFar = Object.fromEntries(days.slice(0, stored + step));
      db.stage({ ...db.records(), [name]: soFar });
      await db.flush(today);
    }
  }
}
