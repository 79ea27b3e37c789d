import type { ReactElement } from "react";

import { countDays, type DayRange } from "@daylark/domain/day/day";
import { dateLabel, rangeLabel } from "@daylark/domain/day/dayLabels";
import type { DayIndex } from "@daylark/domain/mood/moodTrend";
import { nearestFace } from "@daylark/domain/mood/positivityIndex";
import { Circle, Path } from "react-native-svg";

import { MOOD_COLORS } from "../../theme/palette";
import { useColors } from "../../theme/useColors";
import { DayChart } from "./DayChart";
import { linePath } from "./linePath";

const LEVELS = [0, 25, 50, 75, 100];
const MOST_DOTS = 31;

type Props = { trend: readonly DayIndex[]; range: DayRange };

function describe({ trend, range }: Props): string {
  const title = `Rolling 7-day index, ${rangeLabel(range)}`;
  const [first, last] = [trend[0], trend.at(-1)];
  if (!first || !last) return `${title}: no entries.`;
  const at = ({ index, date }: DayIndex): string =>
    `${index} on ${dateLabel(date)}`;
  if (first === last) return `${title}: ${at(first)}.`;
  const values = trend.map(({ index }) => index);
  return `${title}: from ${at(first)} to ${at(last)}. Lowest ${Math.min(...values)}, highest ${Math.max(...values)}.`;
}

export function TrendChart(props: Props): ReactElement {
  const { trend, range } = props;
  const { accent, muted } = useColors();
  // Only a gap too narrow to see is drawn over.
  const bridge = Math.floor(countDays(range) / 120);
  return (
    <DayChart
      testID="positivity.trend"
      range={range}
      description={describe(props)}
      levels={LEVELS}
    >
      {({ x, y, dayWidth }) => {
        const points = trend.map((day) => ({
          ...day,
          x: x(day.date),
          y: y(day.index),
        }));
        const dots = countDays(range) <= MOST_DOTS ? points : points.slice(-1);
        return (
          <>
            <Path
              d={linePath(points, bridge)}
              fill="none"
              stroke={accent}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {dots.map((dot) => (
              <Circle
                key={dot.date}
                cx={dot.x}
                cy={dot.y}
                r={dayWidth > 20 ? 5 : 3.5}
                fill={MOOD_COLORS[nearestFace(dot.index)]}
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
