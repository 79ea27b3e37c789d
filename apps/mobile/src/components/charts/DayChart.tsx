import { type ReactElement, type ReactNode, useState } from "react";

import {
  countDays,
  type Day,
  type DayRange,
  dayNumber,
  shiftDay,
} from "@daylark/domain/day/day";
import { type GestureResponderEvent, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { useColors } from "../../theme/useColors";
import { Txt } from "../common/Txt";
import { dayTicks } from "./dayTicks";

const AXIS_WIDTH = 30;
const PLOT_TOP = 10;
const PLOT_HEIGHT = 136;
const LABEL_WIDTH = 56;

type Plot = {
  /** `part` is how far through the day, from 0 to 1. */
  x(day: Day, part?: number): number;
  y(value: number): number;
  dayWidth: number;
};

export type DayPicking = { picked?: Day | null; onPick?(day: Day): void };

type Props = DayPicking & {
  /** The sentence that a screen reader says in place of the picture. */
  description: string;
  range: DayRange;
  /** The values of the grid lines, from the bottom of the chart to its top. */
  levels: readonly number[];
  labelOf?(level: number): ReactNode;
  testID?: string;
  children(plot: Plot): ReactNode;
};

/** The axes, grid and touch handling that every chart over days shares. Labels are text, not SVG, so they keep the font. */
export function DayChart({
  description,
  range,
  levels,
  labelOf,
  picked,
  onPick,
  testID,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const days = countDays(range);
  const first = dayNumber(range.from);
  const [low, high] = [Math.min(...levels), Math.max(...levels)];
  const dayWidth = (width - AXIS_WIDTH - 4) / days;
  const x: Plot["x"] = (day, part = 0.5) =>
    AXIS_WIDTH + (dayNumber(day) - first + part) * dayWidth;
  const y: Plot["y"] = (value) =>
    PLOT_TOP + ((high - value) / (high - low)) * PLOT_HEIGHT;

  function pick({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor((nativeEvent.locationX - AXIS_WIDTH) / dayWidth);
    onPick?.(shiftDay(range.from, Math.max(0, Math.min(days - 1, index))));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      testID={testID}
      className="h-44"
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
      onStartShouldSetResponder={() => onPick !== undefined}
      onResponderRelease={pick}
    >
      {width > 0 && (
        <View className="flex-1" style={{ pointerEvents: "none" }}>
          <Svg width={width} height={PLOT_HEIGHT + 2 * PLOT_TOP}>
            {picked && picked >= range.from && (
              <Rect
                x={x(picked, 0)}
                width={Math.max(2, dayWidth)}
                height="100%"
                rx={4}
                fill={colors.line}
              />
            )}
            <Path
              d={levels
                .map((level) => `M${AXIS_WIDTH} ${y(level)}H${width}`)
                .join("")}
              stroke={colors.edge}
              strokeOpacity={0.4}
              strokeDasharray="3 4"
            />
            {children({ x, y, dayWidth })}
          </Svg>
          {levels.map((level) => (
            <View
              key={level}
              className="absolute h-5 justify-center"
              style={{ top: y(level) - 10 }}
            >
              {labelOf?.(level) ?? (
                <Txt variant="tag" tone="muted">
                  {level}
                </Txt>
              )}
            </View>
          ))}
          {dayTicks(range).map(({ day, label }) => (
            <View
              key={day}
              className="absolute bottom-0 items-center"
              style={{ width: LABEL_WIDTH, left: x(day) - LABEL_WIDTH / 2 }}
            >
              <Txt variant="tag" tone="muted">
                {label}
              </Txt>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
