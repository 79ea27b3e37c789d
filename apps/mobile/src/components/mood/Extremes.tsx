import type { ReactElement } from "react";

import { dayLabel } from "@daylark/domain/day/dayLabels";
import type {
  ExtremeDay,
  MoodExtremes,
} from "@daylark/domain/mood/moodExtremes";
import { View } from "react-native";

import { IndexFace } from "../charts/MoodFace";
import { Cell } from "../common/Cell";
import { CARD } from "../common/Panel";
import { Txt } from "../common/Txt";
import { useCurrentDay } from "../shell/services";

function Extreme({
  title,
  day,
  testID,
}: {
  title: string;
  day: ExtremeDay;
  testID: string;
}): ReactElement {
  return (
    <Cell
      accessible
      least={128}
      testID={testID}
      className={`${CARD} gap-0.5 p-3`}
    >
      <View className="flex-row items-center justify-between">
        <Txt variant="overline" tone="muted" className="shrink">
          {title}
        </Txt>
        <IndexFace index={day.index} size={24} />
      </View>
      <Txt variant="strong">{dayLabel(day.date, useCurrentDay())}</Txt>
      <Txt variant="caption" tone="muted">
        {day.causes.join(", ") || "No cause noted"}
      </Txt>
    </Cell>
  );
}

export function Extremes({ best, worst, days }: MoodExtremes): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Extreme title="Best day" day={best} testID="mood.best" />
      {worst ? (
        <Extreme title="Worst day" day={worst} testID="mood.worst" />
      ) : (
        <Cell least={128} className={`${CARD} justify-center p-3`}>
          <Txt variant="small" tone="muted">
            {days === 1
              ? "Only one day is logged so far."
              : `All ${days} days felt the same.`}
          </Txt>
        </Cell>
      )}
    </View>
  );
}
