import { useCallback, useState } from "react";

import { catalogue } from "@daylark/catalogue";
import {
  CAROUSEL_DAYS,
  contentOn,
  type DayContent,
} from "@daylark/domain/content/dailyPicks";
import { type Day, daysIn, lastDays } from "@daylark/domain/day/day";
import { useFocusEffect } from "@react-navigation/native";

import { useCurrentDay, useServices, useSessionState } from "../shell/services";

export type CarouselPage = DayContent & { day: Day };

type InspireModel = {
  today: Day;
  pages: CarouselPage[];
  index: number;
  show(index: number): void;
};

export function useInspireScreen(): InspireModel {
  const { actions } = useServices().session;
  const today = useCurrentDay();
  const picks = useSessionState(({ records }) => records.dailyContent);
  const [shown, setShown] = useState(today);
  const days = daysIn(lastDays(CAROUSEL_DAYS, today));

  useFocusEffect(
    useCallback(() => {
      setShown(today);
      actions.openContent();
    }, [actions, today]),
  );

  return {
    today,
    pages: days.map((day) => ({ day, ...contentOn(picks, day, catalogue) })),
    index: days.indexOf(days.includes(shown) ? shown : today),
    show: (index) => setShown(days[index] ?? shown),
  };
}
