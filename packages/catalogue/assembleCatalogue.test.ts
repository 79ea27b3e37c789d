import { expect, test } from "vitest";

import { assembleCatalogue } from "./assembleCatalogue";
import { quoteItems } from "./quotes/quoteItems";
import { tipItems } from "./tips/tipItems";

test("a retired item is no longer offered, but is still found by id", () => {
  const [quote, retiredQuote] = quoteItems;
  const [tip, retiredTip] = tipItems;

  const { quotes, tips, byId } = assembleCatalogue(
    [quote, retiredQuote, tip, retiredTip],
    [retiredQuote.id, retiredTip.id],
  );

  expect(quotes).toEqual([quote]);
  expect(tips).toEqual([tip]);
  expect(byId.get(retiredQuote.id)).toBe(retiredQuote);
  expect(byId.get(retiredTip.id)).toBe(retiredTip);
});
