import type { ReactElement } from "react";

import type { PositivityReport } from "@daylark/domain/mood/positivityReport";

import { TrendChart } from "../charts/TrendChart";
import { Group } from "../common/Group";
import { Panel } from "../common/Panel";
import { Txt } from "../common/Txt";
import { MoodCalendar } from "./MoodCalendar";

export function TrendSection({ trend, range }: PositivityReport): ReactElement {
  return (
    <>
      <Group title="Trend">
        <Panel>
          <TrendChart trend={trend} range={range} />
          <Txt variant="caption" tone="muted">
            Each day shows the index of the 7 days up to it. A gap in the line
            is a time you did not log.
          </Txt>
        </Panel>
      </Group>
      <Group title="Day by day">
        <MoodCalendar key={range.from} period={range} />
      </Group>
    </>
  );
}
