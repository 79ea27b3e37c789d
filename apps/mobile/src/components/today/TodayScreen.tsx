import type { ReactElement } from "react";

import { dayHeading } from "@daylark/domain/day/dayLabels";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Group } from "../common/Group";
import { COLUMN, Page } from "../common/Page";
import { Stepper } from "../common/Stepper";
import { Waiting } from "../common/Waiting";
import { AgendaSection } from "./AgendaSection";
import { QuoteTeaser } from "./QuoteTeaser";
import { ReminderBanner } from "./ReminderBanner";
import { ScoreCard } from "./ScoreCard";
import { useTodayScreen } from "./useTodayScreen";

export function TodayScreen(): ReactElement {
  const { day, today, history, quote, step, showToday, openInspire } =
    useTodayScreen();
  const header = (
    <View className={`${COLUMN} py-2`}>
      <Stepper
        level={1}
        unit="day"
        label={dayHeading(day, today)}
        onStep={step}
      />
    </View>
  );

  if (!history.isReady) {
    return (
      <Page header={header}>
        <Waiting history={history} />
      </Page>
    );
  }
  return (
    <Page header={header}>
      <View className="gap-2">
        <ReminderBanner />
        <ScoreCard day={day} />
        {day !== today && (
          <Button kind="secondary" label="Back to today" onPress={showToday} />
        )}
      </View>
      <AgendaSection day={day} />
      {quote && (
        <Group title="Quote of the day">
          <QuoteTeaser quote={quote} onPress={openInspire} />
        </Group>
      )}
    </Page>
  );
}
