import type { ReactElement } from "react";

import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";

import { PROGRESS_SEGMENTS, type TabRoutes } from "../../navigation/routes";
import { COLUMN } from "../common/Page";
import { Segments } from "../common/Segments";
import { TitleBar } from "../common/TitleBar";
import { DiaryView } from "./DiaryView";
import { MonthlyView } from "./MonthlyView";
import { StatsView } from "./StatsView";
import { TodayReportView } from "./TodayReportView";

const VIEWS = {
  Diary: DiaryView,
  Stats: StatsView,
  "Today report": TodayReportView,
  Monthly: MonthlyView,
};

export function ProgressScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, "Progress">): ReactElement {
  const chosen = route.params?.segment ?? "Diary";
  const ChosenView = VIEWS[chosen];
  return (
    <>
      <TitleBar title="Progress" />
      <View className={`${COLUMN} pb-3`}>
        <Segments
          options={PROGRESS_SEGMENTS}
          chosen={chosen}
          onChoose={(segment) => navigation.setParams({ segment })}
        />
      </View>
      <ChosenView />
    </>
  );
}
