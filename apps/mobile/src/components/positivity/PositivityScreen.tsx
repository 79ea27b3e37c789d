import type { ReactElement } from "react";

import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { View } from "react-native";

import type { StackRoutes } from "../../navigation/routes";
import { Button } from "../common/Button";
import { COLUMN, Page } from "../common/Page";
import { periodName, Segments } from "../common/Segments";
import { TitleBar } from "../common/TitleBar";
import { Txt } from "../common/Txt";
import { Waiting } from "../common/Waiting";
import { ChangeSection } from "./ChangeSection";
import { IndexSection } from "./IndexSection";
import { LinksSection } from "./LinksSection";
import { RhythmSection } from "./RhythmSection";
import { TrendSection } from "./TrendSection";
import { usePositivityScreen } from "./usePositivityScreen";

export function PositivityScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, "Positivity">): ReactElement {
  const { period, history, report, setPeriod } = usePositivityScreen(
    route.params.period,
  );
  const header = (
    <>
      <TitleBar title="Positivity" onBack={navigation.goBack} />
      <View className={`${COLUMN} pb-3`}>
        <Segments
          options={[7, 30, 90, 365]}
          chosen={period}
          nameOf={periodName}
          onChoose={setPeriod}
        />
      </View>
    </>
  );
  if (!report)
    return (
      <Page header={header}>
        <Waiting history={history} />
      </Page>
    );

  return (
    <Page header={header}>
      <IndexSection {...report} />
      {report.summary.count === 0 ? (
        <Button
          label="Log a mood"
          onPress={() => navigation.popTo("Tabs", { screen: "Mood" })}
        />
      ) : (
        <>
          <ChangeSection {...report} />
          <TrendSection key={period} {...report} />
          <RhythmSection title="By weekday" groups={report.weekdays} />
          <RhythmSection title="By time of day" groups={report.dayParts} />
        </>
      )}
      <LinksSection />
      <Txt variant="caption" tone="muted">
        This page describes what you have logged. It is not a diagnosis or
        medical advice.
      </Txt>
    </Page>
  );
}
