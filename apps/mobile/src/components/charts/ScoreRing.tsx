import type { ReactElement } from "react";

import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useColors } from "../../theme/useColors";
import { Txt } from "../common/Txt";
import { useEased } from "./useEased";

const SIZE = 124;
const STROKE = 10;
const CENTRE = SIZE / 2;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const FROM_TOP = `M${CENTRE} ${STROKE / 2}a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS}a${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;

function Arc({ share }: { share: number }): ReactElement {
  const { line, amber } = useColors();
  const shown = useEased(share);
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Circle
        cx={CENTRE}
        cy={CENTRE}
        r={RADIUS}
        fill="none"
        stroke={line}
        strokeWidth={STROKE}
      />
      {shown > 0 && (
        <Path
          d={FROM_TOP}
          fill="none"
          stroke={amber}
          strokeWidth={STROKE}
          strokeLinecap="round"
          strokeDasharray={`${shown * LENGTH} ${LENGTH}`}
        />
      )}
    </Svg>
  );
}

export function ScoreRing({
  points,
  goal,
}: {
  points: number;
  goal: number;
}): ReactElement {
  return (
    <View
      role="progressbar"
      aria-label="Daily score"
      aria-valuemin={0}
      aria-valuemax={Math.max(goal, points)}
      aria-valuenow={points}
      aria-valuetext={`${points} of ${goal} points`}
      className="items-center justify-center"
    >
      <Arc share={Math.min(1, points / goal)} />
      <View className="absolute items-center">
        <Txt variant={points < 1000 ? "display" : "figure"}>{points}</Txt>
        <Txt
          variant="tag"
          tone="muted"
          className="-mt-1 pb-1"
        >{`/${goal} points`}</Txt>
      </View>
    </View>
  );
}
