import type { ContentItem } from "@daylark/domain/content/contentItem";
import rows from "success-motivational-quotes/quotes.json";

import { authorSpellings } from "./authorSpellings";
import selection from "./selection.json";

export const quoteItems: readonly ContentItem[] = selection.map(
  ({ position, topic, hash }): ContentItem => {
    const row = rows[position];
    if (!row?.by)
      throw new Error(`No attributed quote at position ${position}`);
    return {
      id: hash,
      kind: "quote",
      text: tidy(row.body),
      author: authorSpellings[row.by] ?? row.by,
      topic,
    };
  },
);

function tidy(body: string): string {
  const text = body.trim();
  return text.endsWith("..") ? text.slice(0, -1) : text;
}
