import type { ReactElement } from "react";

import { lastDays } from "@daylark/domain/day/day";
import { rangeLabel } from "@daylark/domain/day/dayLabels";
import { MOOD_NAMES, MOOD_VALUES } from "@daylark/domain/mood/moodSchema";
import { summariseMoods } from "@daylark/domain/mood/moodSummary";
import { within } from "@daylark/domain/records/byDay";
import { countOf } from "@daylark/domain/text/countOf";

import { useNavigator } from "../../navigation/routes";
import { MOOD_COLORS } from "../../theme/palette";
import { MoodFace } from "../charts/MoodFace";
import { ShareBar } from "../charts/ShareBar";
import { Button } from "../common/Button";
import { Group } from "../common/Group";
import { Hairline, Panel } from "../common/Panel";
import { Waiting } from "../common/Waiting";
import { IndexHeadline } from "../mood/IndexHeadline";
import { useCurrentDay, useSessionState } from "../shell/services";
import { useHistory } from "../shell/useHistory";
import { Workings } from "./Workings";

function shareText(percent: number): string {
  if (percent > 0 && percent < 1) return "<1%";
  return percent > 99 && percent < 100 ? ">99%" : `${Math.round(percent)}%`;
}

export function IndexSection({ period }: { period: number }): ReactElement {
  const navigator = useNavigator();
  const range = lastDays(period, useCurrentDay());
  const moods = useSessionState(({ records }) => records.moods);
  const history = useHistory(["moods", range]);
  if (!history.isReady) return <Waiting history={history} />;

  const summary = summariseMoods(within(moods, range));
  const { faces, count } = summary;
  return (
    <Group title={`Your index, ${rangeLabel(range)}`}>
      <Panel className="pb-1">
        <IndexHeadline summary={summary} testID="positivity.index" />
        {count > 0 ? (
          <Hairline />
        ) : (
          <Button
            label="Log a mood"
            onPress={() => navigator.popTo("Tabs", { screen: "Mood" })}
          />
        )}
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
