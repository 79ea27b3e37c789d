import type {
  Catalogue,
  ContentItem,
} from "@daylark/domain/content/contentItem";

/** A retired item is never picked again, but favourites and past days still find it by id. */
export function assembleCatalogue(
  items: readonly ContentItem[],
  retiredIds: readonly string[],
): Catalogue {
  const offered = items.filter((item) => !retiredIds.includes(item.id));
  return {
    quotes: offered.filter((item) => item.kind === "quote"),
    tips: offered.filter((item) => item.kind === "tip"),
    byId: new Map(items.map((item) => [item.id, item])),
  };
}
