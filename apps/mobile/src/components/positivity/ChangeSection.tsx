import type { ReactElement } from "react";

import { countDays } from "@daylark/domain/day/day";
import { MIN_DAYS_TO_COMPARE } from "@daylark/domain/mood/moodChange";
import type { PositivityReport } from "@daylark/domain/mood/positivityReport";
import { countOf } from "@daylark/domain/text/countOf";
import Hourglass from "lucide-react-native/icons/hourglass";
import MoveRight from "lucide-react-native/icons/move-right";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";

import { Group } from "../common/Group";
import { Finding } from "./Finding";

export function ChangeSection({
  summary,
  before,
  change,
  range,
}: PositivityReport): ReactElement {
  const gap = Math.abs((summary.index ?? 0) - (before.index ?? 0));
  const move = `Your index went from ${before.index} to ${summary.index}.`;
  const beyond = `${move} That is more than your ordinary ups and downs.`;
  const finding = {
    up: {
      icon: TrendingUp,
      title: `Up ${countOf(gap, "point")}`,
      text: beyond,
    },
    down: {
      icon: TrendingDown,
      title: `Down ${countOf(gap, "point")}`,
      text: `${beyond} Go gently with yourself.`,
    },
    same: {
      icon: MoveRight,
      title: "About the same",
      text:
        gap === 0
          ? `Your index was ${before.index} then too.`
          : `${move} That is within your ordinary ups and downs.`,
    },
    tooFew: {
      icon: Hourglass,
      title: "Too few days to say",
      text: `A fair comparison needs ${MIN_DAYS_TO_COMPARE} logged days in each period. You have ${summary.days} in this one and ${before.days || "none"} in the one before.`,
    },
  }[change];

  return (
    <Group title={`Against the ${countDays(range)} days before`}>
      <Finding testID="positivity.change" {...finding} />
    </Group>
  );
}
