import { onDay } from "../records/byDay";
import {
  type ChangeContext,
  type Records,
  withRecord,
} from "../records/records";
import { awardPoints, withdrawPoints } from "../score/awards";
import type { Favorite } from "./contentSchema";

export function favoriteOf(
  favorites: readonly Favorite[],
  contentId: string,
): Favorite | undefined {
  return favorites.find((favorite) => favorite.contentId === contentId);
}

export function markContentOpened(
  records: Records,
  context: ChangeContext,
): Records {
  const { at, day } = context.now;
  const [pick] = onDay(records.dailyContent, day);
  if (!pick || pick.openedAt) return records;
  const next = withRecord(
    records,
    "dailyContent",
    { ...pick, openedAt: at.toISOString() },
    pick,
  );
  return awardPoints(next, "content_opened", day, context);
}

export function addFavorite(
  records: Records,
  contentId: string,
  context: ChangeContext,
): Records {
  if (favoriteOf(records.favorites, contentId)) return records;
  const favorite = {
    id: context.newId(),
    contentId,
    savedAt: context.now.at.toISOString(),
  };
  return awardPoints(
    { ...records, favorites: [...records.favorites, favorite] },
    "favorite_saved",
    favorite.id,
    context,
  );
}

export function dropFavorite(records: Records, contentId: string): Records {
  const saved = favoriteOf(records.favorites, contentId);
  if (!saved) return records;
  const favorites = records.favorites.filter((favorite) => favorite !== saved);
  return withdrawPoints({ ...records, favorites }, saved.id);
}
