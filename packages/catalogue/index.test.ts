import rows from "success-motivational-quotes/quotes.json";
import { expect, test } from "vitest";

import { catalogue } from "./index";
import { quoteItems } from "./quotes/quoteItems";
import { similarPairs } from "./test/similarPairs";
import { tipItems } from "./tips/tipItems";

const nearDuplicate = 0.5;
const texts = [...catalogue.quotes, ...catalogue.tips].map((item) => item.text);

test("offers a quote and a tip for every day of a year", () => {
  expect(catalogue.quotes.length).toBeGreaterThanOrEqual(365);
  expect(catalogue.tips.length).toBeGreaterThanOrEqual(371);
});

test("every item has an id of its own", () => {
  const shadowed = [...quoteItems, ...tipItems].filter(
    (item) => catalogue.byId.get(item.id) !== item,
  );
  expect(shadowed).toEqual([]);
});

test("keeps every id that a favourite may hold", async () => {
  const ids = [...catalogue.byId.keys()].sort();
  await expect(`${ids.join("\n")}\n`).toMatchFileSnapshot("test/ids.txt");
});

test("every text is cleanly spaced and punctuated", () => {
  expect(texts.filter((text) => !/^[A-Z].*[.?!]”?$/.test(text))).toEqual([]);
  expect(
    texts.filter((text) => /\s\s|\s[.,;:?!]|[.?!]\.|[.,;][A-Za-z]/.test(text)),
  ).toEqual([]);
});

test("no text repeats or nearly repeats another", () => {
  expect(similarPairs(texts, nearDuplicate)).toEqual([]);
});

test.each([
  [393, 618],
  [1136, 1150],
  [877, 1450],
  [892, 1055],
])("the package's variants at %i and %i count as near-duplicates", (a, b) => {
  expect(
    similarPairs([rows[a].body, rows[b].body], nearDuplicate),
  ).toHaveLength(1);
});
