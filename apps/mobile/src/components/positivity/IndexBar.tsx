import type { ReactElement } from "react";

import { indexText, nearestFace } from "@daylark/domain/mood/positivityIndex";

import { MOOD_COLORS } from "../../theme/palette";
import { ShareBar } from "../charts/ShareBar";

type Props = {
  name: string;
  detail: string;
  index: number | null;
  isThin?: boolean;
};

export function IndexBar({ index, ...row }: Props): ReactElement {
  return (
    <ShareBar
      {...row}
      value={indexText(index)}
      percent={index}
      color={MOOD_COLORS[nearestFace(index ?? 0)]}
    />
  );
}
