import { useEffect, useMemo, useState } from "react";

import { onwardFrom } from "@daylark/domain/day/day";
import { monthOf } from "@daylark/domain/day/month";
import { type DiaryDay, diaryDays } from "@daylark/domain/report/diary";

import { useCurrentDay, useServices, useSessionState } from "../shell/services";
import { type HistoryStatus, useHistory } from "../shell/useHistory";

const SCREENFUL = 8;

type DiaryModel = {
  days: DiaryDay[];
  history: HistoryStatus;
  isComplete: boolean;
  showMore(): void;
};

/** Reaches back a month at a time, until there are as many days as the reader has scrolled to. */
export function useDiaryView(): DiaryModel {
  const { session } = useServices();
  const thisMonth = monthOf(useCurrentDay());
  const records = useSessionState((state) => state.records);
  const [oldest, setOldest] = useState(thisMonth);
  const [wanted, setWanted] = useState(SCREENFUL);

  const days = useMemo(
    () => diaryDays(records, onwardFrom(`${oldest}-01`)),
    [records, oldest],
  );
  const earlier = session
    .monthsOf(["activities", "achievements"])
    .filter((month) => month < oldest)
    .at(-1);
  const target = earlier && days.length < wanted ? earlier : oldest;
  const range = onwardFrom(`${target}-01`);
  const history = useHistory(
    ["activities", range],
    ["achievements", range],
    ["scoreEvents", range],
  );

  useEffect(() => {
    if (history.isReady) setOldest(target);
  }, [history.isReady, target]);

  return {
    days,
    history,
    isComplete: earlier === undefined,
    showMore: () => setWanted(days.length + SCREENFUL),
  };
}
