import { createHash } from "node:crypto";

import rows from "success-motivational-quotes/quotes.json";
import { expect, test } from "vitest";

import { similarPairs } from "../test/similarPairs";
import { authorSpellings } from "./authorSpellings";
import { quoteItems } from "./quoteItems";
import selection from "./selection.json";

const selectedRows = selection.map(({ position }) => rows[position]);
const authors = [...new Set(quoteItems.map((quote) => quote.author))].sort();

test("each id is the hash of the package's text", () => {
  const hashes = selectedRows.map(({ body }) =>
    createHash("sha256").update(body).digest("hex").slice(0, 12),
  );
  expect(quoteItems.map((quote) => quote.id)).toEqual(hashes);
});

test("tidying changes nothing but spacing and full stops", () => {
  const wording = (text) => text.replace(/[\s.]/g, "");
  expect(quoteItems.map((quote) => wording(quote.text))).toEqual(
    selectedRows.map((row) => wording(row.body)),
  );
});

test("quotes are at most 140 characters, for the notification and the widget", () => {
  expect(quoteItems.filter((quote) => quote.text.length > 140)).toEqual([]);
});

test("each topic is one display word", () => {
  expect(
    quoteItems.filter((quote) => !/^[A-Z][a-z]+$/.test(quote.topic)),
  ).toEqual([]);
});

test("authors are bare names with spaced initials", () => {
  const untidy = /^(Sir|Dr|Mr|General)\b|^\P{Lu}|[^\p{L}. -]|\.\S|\s\s|\s$/u;
  expect(authors.filter((author) => untidy.test(author))).toEqual([]);
});

test("names that look alike belong to different people", () => {
  expect(similarPairs(authors, 0.55)).toEqual([
    ["Christopher Morley", "Christopher Reeve"],
    ["Earl Nightingale", "Florence Nightingale"],
    ["Richard Bach", "Richard Branson"],
  ]);
});

test("every corrected spelling is needed, and none is shown uncorrected", () => {
  const packageNames = selectedRows.map((row) => row.by);
  for (const misspelling of Object.keys(authorSpellings)) {
    expect(packageNames).toContain(misspelling);
    expect(authors).not.toContain(misspelling);
  }
});
