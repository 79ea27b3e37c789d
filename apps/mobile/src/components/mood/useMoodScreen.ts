import { useMemo, useState } from "react";

import { type Day, type DayRange, lastDays } from "@daylark/domain/day/day";
import {
  type MoodExtremes,
  moodExtremes,
} from "@daylark/domain/mood/moodExtremes";
import type { MoodEntry } from "@daylark/domain/mood/moodSchema";
import {
  type MoodSummary,
  moodsInOrder,
  summariseMoods,
} from "@daylark/domain/mood/moodSummary";

import { useNavigator } from "../../navigation/routes";
import { useCurrentDay, useSessionState } from "../shell/services";
import { type HistoryStatus, useHistory } from "../shell/useHistory";

export type MoodModel = {
  period: number;
  range: DayRange;
  history: HistoryStatus;
  entries: MoodEntry[];
  summary: MoodSummary;
  extremes: MoodExtremes | null;
  picked: Day | null;
  setPeriod(days: number): void;
  pick(day: Day | null): void;
  openPositivity(): void;
};

export function useMoodScreen(): MoodModel {
  const navigator = useNavigator();
  const today = useCurrentDay();
  const moods = useSessionState(({ records }) => records.moods);
  const [period, setPeriod] = useState(7);
  const [picked, pick] = useState<Day | null>(null);

  const figures = useMemo(() => {
    const range = lastDays(period, today);
    const entries = moodsInOrder(moods, range);
    return {
      range,
      entries,
      summary: summariseMoods(entries),
      extremes: moodExtremes(moods, range),
    };
  }, [moods, period, today]);

  return {
    ...figures,
    period,
    history: useHistory(["moods", figures.range]),
    picked: picked && picked >= figures.range.from ? picked : null,
    setPeriod,
    pick,
    openPositivity: () => navigator.navigate("Positivity", { period }),
  };
}
