import type { ContentItem } from "@daylark/domain/content/contentItem";

import { planningTips } from "./planning";

// A tip's key is its id, which favourites store: reword the text, never the key.
const tipsByTopic: Record<string, Record<string, string>> = {
  Planning: planningTips,
};

export const tipItems: readonly ContentItem[] = Object.entries(
  tipsByTopic,
).flatMap(([topic, tips]) =>
  Object.entries(tips).map(
    ([id, text]): ContentItem => ({
      id,
      kind: "tip",
      text,
      author: null,
      topic,
    }),
  ),
);
