import { useCallback } from "react";

import { catalogue } from "@daylark/catalogue";
import type { ContentItem } from "@daylark/domain/content/contentItem";
import { contentOn } from "@daylark/domain/content/dailyPicks";
import { type Day, shiftDay } from "@daylark/domain/day/day";

import { useNavigator } from "../../navigation/routes";
import { useCurrentDay, useServices, useSessionState } from "../shell/services";
import { type HistoryStatus, useHistory } from "../shell/useHistory";

type TodayModel = {
  day: Day;
  today: Day;
  history: HistoryStatus;
  quote: ContentItem | undefined;
  step(by: number): void;
  showToday(): void;
  openInspire(): void;
};

export function useTodayScreen(): TodayModel {
  const { store } = useServices().session;
  const navigator = useNavigator();
  const today = useCurrentDay();
  const day = useSessionState(({ shownDay }) => shownDay) ?? today;
  const picks = useSessionState(({ records }) => records.dailyContent);
  const range = { from: day, to: day };

  return {
    day,
    today,
    history: useHistory(["activities", range], ["scoreEvents", range]),
    quote: day === today ? contentOn(picks, today, catalogue).quote : undefined,
    step: (by) =>
      store.setState({ shownDay: shiftDay(day, by), celebration: null }),
    showToday: () => store.setState({ shownDay: null }),
    openInspire: useCallback(() => navigator.navigate("Inspire"), [navigator]),
  };
}
