import { memo, type ReactElement } from "react";

import type { MoodValue } from "@daylark/domain/mood/moodSchema";
import { nearestFace } from "@daylark/domain/mood/positivityIndex";
import Svg, { Circle, Path } from "react-native-svg";

import { MOOD_COLORS, ON_BRIGHT } from "../../theme/palette";
import { useColors } from "../../theme/useColors";

const OPEN_EYES = "M14 15v2M26 15v2";

const FEATURES: Record<MoodValue, string> = {
  1: "M10.5 17.5l5-2.5M29.5 17.5l-5-2.5M13 29q7-10 14 0",
  2: `${OPEN_EYES}M14 27.5q6-5 12 0`,
  3: `${OPEN_EYES}M14 26h12`,
  4: `${OPEN_EYES}M13 24q7 7 14 0`,
  5: "M11 17q3-5 6 0M23 17q3-5 6 0M12 23h16a8 8 0 0 1-16 0z",
};

const RIGID = { flexShrink: 0 };

/** Without a value it draws an empty outline. */
export const MoodFace = memo(function MoodFace({
  value,
  size,
}: {
  value: MoodValue | null;
  size: number;
}): ReactElement {
  const { edge } = useColors();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 40 40"
      style={RIGID}
    >
      {value ? (
        <Circle cx={20} cy={20} r={20} fill={MOOD_COLORS[value]} />
      ) : (
        <Circle
          cx={20}
          cy={20}
          r={18.5}
          fill="none"
          stroke={edge}
          strokeWidth={2}
          strokeDasharray="4 4.3"
        />
      )}
      <Path
        d={value ? FEATURES[value] : OPEN_EYES}
        fill="none"
        stroke={value ? ON_BRIGHT : edge}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

export function IndexFace({
  index,
  size,
}: {
  index: number | null;
  size: number;
}): ReactElement {
  return (
    <MoodFace value={index === null ? null : nearestFace(index)} size={size} />
  );
}
