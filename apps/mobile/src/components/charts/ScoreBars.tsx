import type { ReactElement } from "react";

import type { DayRange } from "@daylark/domain/day/day";
import { dateLabel, rangeLabel } from "@daylark/domain/day/dayLabels";
import type { DayScore } from "@daylark/domain/report/periodReport";
import { countOf } from "@daylark/domain/text/countOf";
import { View } from "react-native";
import { Path, Rect } from "react-native-svg";

import { useColors } from "../../theme/useColors";
import { Txt } from "../common/Txt";
import { DayChart } from "./DayChart";

type Props = { scores: readonly DayScore[]; range: DayRange };

function describe({ scores, range }: Props): string {
  const days = scores
    .filter(({ points }) => points > 0)
    .map(
      ({ date, points }) => `${dateLabel(date)} ${countOf(points, "point")}`,
    );
  const reached = scores.filter((day) => day.reached).length;
  return `Points by day, ${rangeLabel(range)}. Goal met on ${countOf(reached, "day")}. ${days.join(", ") || "No points"}.`;
}

export function ScoreBars(props: Props): ReactElement {
  const { scores, range } = props;
  const { amber, edge, ink } = useColors();
  const step =
    Math.ceil(
      Math.max(...scores.flatMap(({ points, goal }) => [points, goal])) / 40,
    ) * 10;
  return (
    <View className="gap-2">
      <DayChart
        testID="score.chart"
        range={range}
        description={describe(props)}
        levels={[0, 1, 2, 3, 4].map((i) => i * step)}
      >
        {({ x, y, dayWidth }) => (
          <>
            {scores
              .filter(({ points }) => points > 0)
              .map(({ date, points, reached }) => (
                <Rect
                  key={date}
                  x={x(date, 0.17)}
                  y={y(points)}
                  width={dayWidth * 0.66}
                  height={y(0) - y(points)}
                  rx={Math.min(4, dayWidth / 5)}
                  fill={reached ? amber : edge}
                  fillOpacity={reached ? 1 : 0.6}
                />
              ))}
            <Path
              d={scores
                .map(
                  ({ date, goal }, i) =>
                    `${i ? "L" : "M"}${x(date, 0)} ${y(goal)}H${x(date, 1)}`,
                )
                .join("")}
              fill="none"
              stroke={ink}
              strokeWidth={1.25}
              strokeDasharray="5 4"
            />
          </>
        )}
      </DayChart>
      <View
        aria-hidden
        className="flex-row flex-wrap items-center justify-center gap-x-1.5"
      >
        <View className="h-2.5 w-2.5 rounded-full bg-amber" />
        <Txt variant="tag" tone="muted" className="pr-3">
          Goal met
        </Txt>
        <Txt variant="tag">- - -</Txt>
        <Txt variant="tag" tone="muted">{`Goal of ${scores.at(-1)?.goal}`}</Txt>
      </View>
    </View>
  );
}
