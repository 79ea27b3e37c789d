import { memo, type ReactElement, useMemo } from "react";

import {
  linkRange,
  PERIODS,
  positivityReport,
  reportReach,
} from "@daylark/domain/mood/positivityReport";

import { Waiting } from "../common/Waiting";
import { useCurrentDay, useServices, useSessionState } from "../shell/services";
import { useHistory } from "../shell/useHistory";
import { ChangeSection } from "./ChangeSection";
import { LinksSection } from "./LinksSection";
import { RhythmSection } from "./RhythmSection";
import { TrendSection } from "./TrendSection";

/** All that follows the index. It loads enough history for every period at once, so switching never empties the page. */
export const Patterns = memo(function Patterns({
  period,
}: {
  period: number;
}): ReactElement {
  const { clock } = useServices().ports;
  const today = useCurrentDay();
  const moods = useSessionState(({ records }) => records.moods);
  const history = useHistory(
    ["moods", reportReach(Math.max(...PERIODS), today)],
    ["activities", linkRange(today)],
  );
  const report = useMemo(
    () =>
      history.isReady
        ? positivityReport(moods, period, today, clock.firstWeekday())
        : null,
    [history.isReady, moods, period, today, clock],
  );
  if (!report) return <Waiting history={history} />;

  return (
    <>
      {report.summary.count > 0 && (
        <>
          <ChangeSection {...report} />
          <TrendSection {...report} />
          <RhythmSection title="By weekday" groups={report.weekdays} />
          <RhythmSection title="By time of day" groups={report.dayParts} />
        </>
      )}
      <LinksSection />
    </>
  );
});
