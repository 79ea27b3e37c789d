import { memo, type ReactElement, useMemo } from "react";

import {
  PERIODS,
  positivityReport,
  reportReach,
} from "@daylark/domain/mood/positivityReport";

import { BelowTheFold } from "../common/BelowTheFold";
import { Waiting } from "../common/Waiting";
import { useCurrentDay, useServices, useSessionState } from "../shell/services";
import { useHistory } from "../shell/useHistory";
import { ChangeSection } from "./ChangeSection";
import { LinksSection } from "./LinksSection";
import { RhythmSection } from "./RhythmSection";
import { TrendSection } from "./TrendSection";

/** The sections below the index. Moods are loaded for the longest period, so changing `period` shows no spinner. */
export const Patterns = memo(function Patterns({
  period,
}: {
  period: number;
}): ReactElement {
  const { clock } = useServices().ports;
  const today = useCurrentDay();
  const moods = useSessionState(({ records }) => records.moods);
  const history = useHistory([
    "moods",
    reportReach(Math.max(...PERIODS), today),
  ]);
  const report = useMemo(
    () =>
      history.isReady
        ? positivityReport(moods, period, today, clock.firstWeekday())
        : null,
    [history.isReady, moods, period, today, clock],
  );
  if (!report) return <Waiting history={history} />;

  const hasEntries = report.summary.count > 0;
  return (
    <>
      {hasEntries && <ChangeSection {...report} />}
      <BelowTheFold>
        {hasEntries && (
          <>
            <TrendSection {...report} />
            <RhythmSection title="By weekday" groups={report.weekdays} />
            <RhythmSection title="By time of day" groups={report.dayParts} />
          </>
        )}
        <LinksSection />
      </BelowTheFold>
    </>
  );
});
