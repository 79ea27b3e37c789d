import type { ReactElement } from "react";

import type { MoodSummary } from "@daylark/domain/mood/moodSummary";
import { indexText, indexWord } from "@daylark/domain/mood/positivityIndex";
import { countOf } from "@daylark/domain/text/countOf";
import { View } from "react-native";

import { IndexFace } from "../charts/MoodFace";
import { Txt } from "../common/Txt";

export function IndexHeadline({
  summary,
  testID,
}: {
  summary: MoodSummary;
  testID: string;
}): ReactElement {
  const { index, count, days } = summary;
  return (
    <View accessible className="flex-row items-center gap-4">
      <IndexFace index={index} size={56} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Txt variant="display" testID={testID}>
            {indexText(index)}
          </Txt>
          {index !== null && (
            <Txt variant="caption" tone="muted" className="-ml-1.5">
              /100
            </Txt>
          )}
          {index !== null && <Txt variant="heading">{indexWord(index)}</Txt>}
        </View>
        <Txt variant="caption" tone="muted">
          {index === null
            ? "No entries in these days"
            : `From ${countOf(count, "entry")} on ${countOf(days, "day")}`}
        </Txt>
      </View>
    </View>
  );
}
