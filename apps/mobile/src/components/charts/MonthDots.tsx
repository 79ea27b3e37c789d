import type { ReactElement } from "react";

import { monthLabel } from "@daylark/domain/day/dayLabels";
import { type Month, monthRange } from "@daylark/domain/day/month";
import {
  MOOD_NAMES,
  MOOD_VALUES,
  type MoodValue,
} from "@daylark/domain/mood/moodSchema";
import { nearestFace } from "@daylark/domain/mood/positivityIndex";
import { countOf } from "@daylark/domain/text/countOf";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { MOOD_COLORS } from "../../theme/palette";
import { useColors } from "../../theme/useColors";
import { Touchable } from "../common/Touchable";
import { Txt } from "../common/Txt";
import { calendarCells } from "./calendarCells";
import type { CalendarProps } from "./FaceCalendar";

type Props = CalendarProps & {
  month: Month;
  className: string;
  onPress(): void;
};

/** A small month. A better day has a warmer and a larger dot, so colour is not the only signal. */
export function MonthDots({
  month,
  range,
  indexes,
  firstWeekday,
  className,
  onPress,
}: Props): ReactElement {
  const { edge } = useColors();
  const dots = new Map<MoodValue | null, string[]>();
  for (const { day, row, column } of calendarCells(
    monthRange(month),
    firstWeekday,
  )) {
    if (day < range.from || day > range.to) continue;
    const index = indexes.get(day);
    const face = index === undefined ? null : nearestFace(index);
    dots.set(face, [
      ...(dots.get(face) ?? []),
      `M${column * 10 + 5} ${row * 10 + 5}h0.01`,
    ]);
  }
  const counts = MOOD_VALUES.filter((face) => dots.has(face)).map((face) =>
    countOf(dots.get(face)?.length ?? 0, `${MOOD_NAMES[face]} day`),
  );

  return (
    <Touchable
      aria-label={`${monthLabel(month)}: ${counts.join(", ") || "no entries"}`}
      onPress={onPress}
      className={`gap-1 p-1.5 ${className}`}
    >
      <Txt variant="tag" tone="muted">
        {monthLabel(month, "MMM YYYY")}
      </Txt>
      <View className="aspect-[7/6]">
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 70 60">
          {[...dots].map(([face, marks]) => (
            <Path
              key={face}
              d={marks.join("")}
              stroke={face ? MOOD_COLORS[face] : edge}
              strokeWidth={face ? 3.2 + face * 1.25 : 1.2}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
    </Touchable>
  );
}
