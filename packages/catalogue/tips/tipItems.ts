import type { ContentItem } from "@daylark/domain/content/contentItem";

import { focusTips } from "./focus";
import { planningTips } from "./planning";
import { relationshipsTips } from "./relationships";
import { setbacksTips } from "./setbacks";
import { sleepTips } from "./sleep";
import { sportTips } from "./sport";
import { studyTips } from "./study";

// A tip's key is its id, which favourites store: reword the text, never the key.
const tipsByTopic: Record<string, Record<string, string>> = {
  Planning: planningTips,
  Focus: focusTips,
  Sport: sportTips,
  Study: studyTips,
  Sleep: sleepTips,
  Relationships: relationshipsTips,
  Setbacks: setbacksTips,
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
