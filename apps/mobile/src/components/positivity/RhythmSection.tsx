import type { ReactElement } from "react";

import {
  type MoodGroup,
  SOLID_GROUP_DAYS,
} from "@daylark/domain/mood/moodGroups";
import { countOf } from "@daylark/domain/text/countOf";

import { Group } from "../common/Group";
import { Panel } from "../common/Panel";
import { Txt } from "../common/Txt";
import { IndexBar } from "./IndexBar";

export function RhythmSection({
  title,
  groups,
}: {
  title: string;
  groups: MoodGroup[];
}): ReactElement {
  return (
    <Group title={title}>
      <Panel>
        {groups.map(({ name, index, count, days, isThin }) => (
          <IndexBar
            key={name}
            name={name}
            index={index}
            isThin={isThin}
            detail={
              count === 0
                ? "No entries"
                : `${countOf(count, "entry")}, ${countOf(days, "day")}`
            }
          />
        ))}
        {groups.some(({ isThin, count }) => isThin && count > 0) && (
          <Txt
            variant="caption"
            tone="muted"
          >{`A thin bar rests on fewer than ${SOLID_GROUP_DAYS} days, so read it lightly.`}</Txt>
        )}
      </Panel>
    </Group>
  );
}
