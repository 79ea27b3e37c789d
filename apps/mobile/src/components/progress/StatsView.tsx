import { type ReactElement, useState } from "react";

import { lastDays } from "@daylark/domain/day/day";
import { rangeLabel } from "@daylark/domain/day/dayLabels";
import { countsText, rateText } from "@daylark/domain/report/completion";
import { periodReport } from "@daylark/domain/report/periodReport";
import { streakOn } from "@daylark/domain/score/streak";
import { View } from "react-native";

import { useColors } from "../../theme/useColors";
import { ScoreBars } from "../charts/ScoreBars";
import { ShareBar } from "../charts/ShareBar";
import { Figure } from "../common/Figure";
import { Group } from "../common/Group";
import { Page } from "../common/Page";
import { Panel } from "../common/Panel";
import { periodName, Segments } from "../common/Segments";
import { Waiting } from "../common/Waiting";
import { useSessionState } from "../shell/services";
import { useHistory } from "../shell/useHistory";

export function StatsView(): ReactElement {
  const { amber } = useColors();
  const records = useSessionState((state) => state.records);
  const now = useSessionState((state) => state.now);
  const [period, setPeriod] = useState(7);
  const range = lastDays(period, now.day);
  const history = useHistory(["activities", range], ["scoreEvents", range]);
  const { scores, completion, categories } = periodReport(records, range, now);
  const streak = streakOn(records.goalLog, now.day);

  return (
    <Page>
      <View className="gap-2">
        <Segments
          options={[7, 30]}
          chosen={period}
          nameOf={periodName}
          onChoose={setPeriod}
        />
        <Panel className="flex-row flex-wrap">
          <Figure
            testID="stats.streak"
            label="Current streak"
            value={streak}
            note={`${streak === 1 ? "day" : "days"} at your goal`}
          />
          {history.isReady && (
            <Figure
              testID="stats.rate"
              label="Completion rate"
              value={rateText(completion)}
              note={countsText(completion)}
            />
          )}
        </Panel>
      </View>
      {history.isReady ? (
        <>
          <Group title={`Points, ${rangeLabel(range)}`}>
            <Panel>
              <ScoreBars scores={scores} range={range} />
            </Panel>
          </Group>
          <Group title="Completion by category">
            <Panel>
              {categories.map((each) => (
                <ShareBar
                  key={each.category}
                  name={each.category}
                  detail={countsText(each)}
                  value={rateText(each)}
                  percent={each.rate}
                  color={amber}
                />
              ))}
            </Panel>
          </Group>
        </>
      ) : (
        <Waiting history={history} />
      )}
    </Page>
  );
}
