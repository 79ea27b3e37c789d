import type { ReactElement } from "react";

import { doneOn } from "@daylark/domain/activity/activityLists";
import { type Day, type DayRange, shiftDay } from "@daylark/domain/day/day";
import { dayHeading } from "@daylark/domain/day/dayLabels";
import { moodsInOrder } from "@daylark/domain/mood/moodSummary";
import { View } from "react-native";

import { Button } from "../common/Button";
import { DoneList } from "../common/DoneList";
import { Stepper } from "../common/Stepper";
import { Txt } from "../common/Txt";
import { Waiting } from "../common/Waiting";
import { useCurrentDay, useSessionState } from "../shell/services";
import { useHistory } from "../shell/useHistory";
import { EntryRow } from "./EntryRow";

type Props = { day: Day; within: DayRange; onPick(day: Day | null): void };

/** One day's mood entries and completed activities, under the chart or calendar that it was picked from. */
export function DayDetail({ day, within, onPick }: Props): ReactElement {
  const today = useCurrentDay();
  const { moods, activities } = useSessionState(({ records }) => records);
  const range = { from: day, to: day };
  const history = useHistory(["moods", range], ["activities", range]);
  const entries = moodsInOrder(moods, range);
  const done = doneOn(activities, day);

  return (
    <View testID="mood.day" className="gap-3 border-t border-line pt-2">
      <Stepper
        level={3}
        unit="day"
        label={dayHeading(day, today)}
        isFirst={day <= within.from}
        isLast={day >= within.to}
        onStep={(by) => onPick(shiftDay(day, by))}
      />
      {history.isReady ? (
        <>
          <View className="gap-2">
            {entries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} />
            ))}
            {entries.length === 0 && (
              <Txt variant="small" tone="muted">
                No mood was logged.
              </Txt>
            )}
          </View>
          <DoneList activities={done} />
          {done.length === 0 && (
            <Txt variant="small" tone="muted">
              No completed activities.
            </Txt>
          )}
        </>
      ) : (
        <Waiting history={history} />
      )}
      <Button
        kind="quiet"
        label="Close"
        className="-my-2"
        onPress={() => onPick(null)}
      />
    </View>
  );
}
