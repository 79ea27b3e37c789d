import type { ReactElement } from "react";

import { rangeLabel } from "@daylark/domain/day/dayLabels";
import { MOOD_NAMES, MOOD_VALUES } from "@daylark/domain/mood/moodSchema";
import type { PositivityReport } from "@daylark/domain/mood/positivityReport";
import { countOf } from "@daylark/domain/text/countOf";

import { MOOD_COLORS } from "../../theme/palette";
import { MoodFace } from "../charts/MoodFace";
import { ShareBar } from "../charts/ShareBar";
import { Group } from "../common/Group";
import { Hairline, Panel } from "../common/Panel";
import { IndexHeadline } from "../mood/IndexHeadline";
import { Workings } from "./Workings";

function shareText(percent: number): string {
  if (percent > 0 && percent < 1) return "<1%";
  return percent > 99 && percent < 100 ? ">99%" : `${Math.round(percent)}%`;
}

export function IndexSection({
  summary,
  range,
}: PositivityReport): ReactElement {
  const { faces, count } = summary;
  return (
    <Group title={`Your index, ${rangeLabel(range)}`}>
      <Panel className="pb-1">
        <IndexHeadline summary={summary} testID="positivity.index" />
        {count > 0 && <Hairline />}
        {count > 0 &&
          [...MOOD_VALUES].reverse().map((value) => {
            const percent = (100 * faces[value]) / count;
            return (
              <ShareBar
                key={value}
                mark={<MoodFace value={value} size={28} />}
                name={MOOD_NAMES[value]}
                detail={countOf(faces[value], "entry")}
                value={shareText(percent)}
                percent={percent}
                color={MOOD_COLORS[value]}
              />
            );
          })}
        <Workings summary={summary} />
      </Panel>
    </Group>
  );
}
