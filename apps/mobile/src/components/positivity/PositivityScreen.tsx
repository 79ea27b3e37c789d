import { type ReactElement, useState } from "react";

import { PERIODS } from "@daylark/domain/mood/positivityReport";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { View } from "react-native";

import type { StackRoutes } from "../../navigation/routes";
import { BelowTheFold } from "../common/BelowTheFold";
import { COLUMN, Page } from "../common/Page";
import { periodName, Segments } from "../common/Segments";
import { TitleBar } from "../common/TitleBar";
import { Txt } from "../common/Txt";
import { IndexSection } from "./IndexSection";
import { Patterns } from "./Patterns";

export function PositivityScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, "Positivity">): ReactElement {
  const [period, setPeriod] = useState(route.params.period);
  const header = (
    <>
      <TitleBar title="Positivity" onBack={navigation.goBack} />
      <View className={`${COLUMN} pb-3`}>
        <Segments
          options={PERIODS}
          chosen={period}
          nameOf={periodName}
          onChoose={setPeriod}
        />
      </View>
    </>
  );

  return (
    <Page header={header}>
      <IndexSection period={period} />
      <BelowTheFold>
        <Patterns period={period} />
      </BelowTheFold>
      <Txt variant="caption" tone="muted">
        This page describes what you have logged. It is not a diagnosis or
        medical advice.
      </Txt>
    </Page>
  );
}
