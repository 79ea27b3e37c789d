import { useMemo, useState } from "react";

import {
  type PositivityReport,
  positivityReport,
  reportReach,
} from "@daylark/domain/mood/positivityReport";

import { useCurrentDay, useServices, useSessionState } from "../shell/services";
import { type HistoryStatus, useHistory } from "../shell/useHistory";

type PositivityModel = {
  period: number;
  history: HistoryStatus;
  report: PositivityReport | null;
  setPeriod(days: number): void;
};

export function usePositivityScreen(firstPeriod: number): PositivityModel {
  const { clock } = useServices().ports;
  const today = useCurrentDay();
  const moods = useSessionState(({ records }) => records.moods);
  const [period, setPeriod] = useState(firstPeriod);
  const history = useHistory(["moods", reportReach(period, today)]);
  const report = useMemo(
    () =>
      history.isReady
        ? positivityReport(moods, period, today, clock.firstWeekday())
        : null,
    [history.isReady, moods, period, today, clock],
  );
  return { period, history, report, setPeriod };
}
