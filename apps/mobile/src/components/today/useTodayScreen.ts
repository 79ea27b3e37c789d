import { useCallback } from "react";

import { catalogue } from "@daylark/catalogue";
import { agendaOf } from "@daylark/domain/activity/activityLists";
import type { DayActivity } from "@daylark/domain/activity/activitySchema";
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
  agenda: DayActivity[];
  quote: ContentItem | undefined;
  step(by: number): void;
  showToday(): void;
  add(): void;
  edit(activity: DayActivity): void;
  openInspire(): void;
};

export function useTodayScreen(): TodayModel {
  const { store } = useServices().session;
  const navigator = useNavigator();
  const today = useCurrentDay();
  const day = useSessionState(({ shownDay }) => shownDay) ?? today;
  const activities = useSessionState(({ records }) => records.activities);
  const picks = useSessionState(({ records }) => records.dailyContent);
  const range = { from: day, to: day };

  return {
    day,
    today,
    history: useHistory(["activities", range], ["scoreEvents", range]),
    agenda: agendaOf(activities, day),
    quote: day === today ? contentOn(picks, today, catalogue).quote : undefined,
    step: (by) =>
      store.setState({ shownDay: shiftDay(day, by), celebration: null }),
    showToday: () => store.setState({ shownDay: null }),
    add: () => navigator.navigate("Activity", { date: day }),
    edit: useCallback(
      (activity) => navigator.navigate("Activity", { activity }),
      [navigator],
    ),
    openInspire: useCallback(() => navigator.navigate("Inspire"), [navigator]),
  };
}
