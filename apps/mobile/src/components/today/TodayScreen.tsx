import type { ReactElement } from "react";

import { isDone } from "@daylark/domain/activity/activityStatus";
import { dayHeading } from "@daylark/domain/day/dayLabels";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { Button } from "../common/Button";
import { EmptyNote } from "../common/EmptyNote";
import { Group } from "../common/Group";
import { COLUMN, Page } from "../common/Page";
import { Stepper } from "../common/Stepper";
import { Waiting } from "../common/Waiting";
import { AgendaRow } from "./AgendaRow";
import { QuoteTeaser } from "./QuoteTeaser";
import { ReminderBanner } from "./ReminderBanner";
import { ScoreCard } from "./ScoreCard";
import { useTodayScreen } from "./useTodayScreen";

export function TodayScreen(): ReactElement {
  const {
    day,
    today,
    history,
    agenda,
    quote,
    step,
    showToday,
    add,
    edit,
    openInspire,
  } = useTodayScreen();
  const isEmpty = agenda.length === 0;
  const addButton = day >= today && (
    <Button
      icon={Plus}
      label={isEmpty ? "Add activity" : "Add"}
      name="Add activity"
      onPress={add}
    />
  );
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
      <Group
        title={
          isEmpty
            ? "Activities"
            : `${agenda.filter(isDone).length} of ${agenda.length} done`
        }
        aside={!isEmpty && addButton}
      >
        {isEmpty && (
          <EmptyNote
            icon={ListChecks}
            text={
              day < today
                ? "Nothing was planned for this day."
                : "No activities yet — plan your first one"
            }
          >
            {addButton}
          </EmptyNote>
        )}
        {agenda.map((activity) => (
          <AgendaRow
            key={activity.id}
            activity={activity}
            today={today}
            onEdit={edit}
          />
        ))}
      </Group>
      {quote && (
        <Group title="Quote of the day">
          <QuoteTeaser quote={quote} onPress={openInspire} />
        </Group>
      )}
    </Page>
  );
}
