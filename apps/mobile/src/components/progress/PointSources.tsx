import type { ReactElement } from "react";

import type { Day } from "@daylark/domain/day/day";
import type { ByDay } from "@daylark/domain/records/byDay";
import {
  eventsFrom,
  POINT_RULES,
  pointsOf,
} from "@daylark/domain/score/points";
import {
  POINT_SOURCES,
  type PointSource,
  type ScoreEvent,
} from "@daylark/domain/score/scoreSchema";
import { View } from "react-native";

import { Txt } from "../common/Txt";

const NAMES: Record<PointSource, string> = {
  activity_done: "Activities done",
  activity_planned: "Activities planned",
  mood_logged: "Moods logged",
  content_opened: "Inspire opened",
  favorite_saved: "Favourites saved",
};

function ruleText(source: PointSource, used: number): string {
  const { points, cap } = POINT_RULES[source];
  if (cap === 1) return `+${points}, once a day`;
  return Number.isFinite(cap)
    ? `+${points} each, up to ${cap} a day · ${used} so far`
    : `+${points} each, no limit`;
}

export function PointSources({
  events,
  day,
}: {
  events: ByDay<ScoreEvent>;
  day: Day;
}): ReactElement[] {
  return POINT_SOURCES.map((source) => {
    const earned = eventsFrom(events, source, day);
    return (
      <View accessible key={source} className="flex-row items-center gap-3">
        <View className="flex-1">
          <Txt variant="label">{NAMES[source]}</Txt>
          <Txt variant="caption" tone="muted">
            {ruleText(source, earned.length)}
          </Txt>
        </View>
        <Txt
          testID={`report.${source}`}
          variant="heading"
          tone={earned.length > 0 ? "ink" : "muted"}
        >
          {pointsOf(earned)}
        </Txt>
      </View>
    );
  });
}
