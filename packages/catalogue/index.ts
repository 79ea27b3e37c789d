import type { Catalogue } from "@daylark/domain/content/contentItem";

import { assembleCatalogue } from "./assembleCatalogue";
import { quoteItems } from "./quotes/quoteItems";
import { tipItems } from "./tips/tipItems";

const retiredIds: readonly string[] = [];

export const catalogue: Catalogue = assembleCatalogue(
  [...quoteItems, ...tipItems],
  retiredIds,
);
