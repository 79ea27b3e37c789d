import type { ReactElement } from "react";

import type { DayRange } from "@daylark/domain/day/day";
import { dateLabel, rangeLabel } from "@daylark/domain/day/dayLabels";
import {
  MOOD_NAMES,
  MOOD_VALUES,
  type MoodEntry,
  type MoodValue,
} from "@daylark/domain/mood/moodSchema";
import { summariseMoods } from "@daylark/domain/mood/moodSummary";
import { fileByDay } from "@daylark/domain/records/byDay";
import { countOf } from "@daylark/domain/text/countOf";
import { Circle, Path } from "react-native-svg";

import { MOOD_COLORS } from "../../theme/palette";
import { useColors } from "../../theme/useColors";
import { DayChart, type DayPicking } from "./DayChart";
import { linePath } from "./linePath";
import { MoodFace } from "./MoodFace";

type Props = DayPicking & { entries: readonly MoodEntry[]; range: DayRange };

function describe({ entries, range }: Props): string {
  const latest = entries.at(-1);
  if (!latest) return `Mood chart, ${rangeLabel(range)}: no entries.`;
  const { faces } = summariseMoods(entries);
  const counts = MOOD_VALUES.filter((value) => faces[value] > 0).map(
    (value) => `${faces[value]} ${MOOD_NAMES[value]}`,
  );
  return `Mood chart, ${rangeLabel(range)}: ${countOf(entries.length, "entry")}, ${counts.join(", ")}. The latest is ${MOOD_NAMES[latest.value]}, on ${dateLabel(latest.date)}.`;
}

/** A point for each entry. A day's entries share its width evenly, so none hides another. */
export function EntriesChart(props: Props): ReactElement {
  const { entries, ...frame } = props;
  const { edge, muted } = useColors();
  return (
    <DayChart
      {...frame}
      testID="mood.chart"
      description={describe(props)}
      levels={MOOD_VALUES}
      labelOf={(level) => <MoodFace value={level as MoodValue} size={20} />}
    >
      {({ x, y, dayWidth }) => {
        const points = Object.values(fileByDay(entries)).flatMap((day) =>
          day.map((entry, i) => ({
            ...entry,
            x: x(entry.date, (i + 0.5) / day.length),
            y: y(entry.value),
          })),
        );
        const isRoomy = dayWidth > 20;
        return (
          <>
            <Path
              d={linePath(points, 0)}
              fill="none"
              stroke={edge}
              strokeWidth={isRoomy ? 1.5 : 1}
            />
            {points.map((point) => (
              <Circle
                key={point.id}
                testID="mood.point"
                cx={point.x}
                cy={point.y}
                r={isRoomy ? 5 : 3}
                fill={MOOD_COLORS[point.value]}
                stroke={muted}
                strokeWidth={0.75}
              />
            ))}
          </>
        );
      }}
    </DayChart>
  );
}
