import { useEffect } from "react";

import { type Day, lastDays } from "@daylark/domain/day/day";
import { summariseMoods } from "@daylark/domain/mood/moodSummary";
import { within } from "@daylark/domain/records/byDay";
import { goalOn } from "@daylark/domain/score/dailyGoal";
import { encouragementFor } from "@daylark/domain/score/encouragement";
import { scoreOn } from "@daylark/domain/score/points";
import { streakOn } from "@daylark/domain/score/streak";

import { useNavigator } from "../../navigation/routes";
import { useCurrentDay, useServices, useSessionState } from "../shell/services";

const INDEX_DAYS = 7;

type ScoreModel = {
  points: number;
  goal: number;
  streak: number;
  index: number | null;
  encouragement: string;
  celebration: string | null;
  endCelebration(): void;
  openReport(): void;
  openPositivity(): void;
};

export function useScoreCard(day: Day): ScoreModel {
  const { store } = useServices().session;
  const navigator = useNavigator();
  const today = useCurrentDay();
  const records = useSessionState((state) => state.records);
  const celebrated = useSessionState((state) => state.celebration);

  useEffect(
    () =>
      navigator.addListener("blur", () =>
        store.setState({ celebration: null }),
      ),
    [navigator, store],
  );

  return {
    points: scoreOn(records.scoreEvents, day),
    goal: goalOn(records, day, today),
    streak: streakOn(records.goalLog, today),
    index: summariseMoods(within(records.moods, lastDays(INDEX_DAYS, today)))
      .index,
    encouragement: encouragementFor(records, day, today),
    celebration:
      celebrated &&
      (celebrated === today
        ? "Goal reached. Well done!"
        : "Yesterday's goal reached!"),
    endCelebration: () => store.setState({ celebration: null }),
    openReport: () =>
      navigator.navigate("Progress", { segment: "Today report" }),
    openPositivity: () =>
      navigator.navigate("Positivity", { period: INDEX_DAYS }),
  };
}
