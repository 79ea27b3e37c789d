import { type ReactElement, useState } from "react";

import {
  countDays,
  type Day,
  type DayRange,
  daysIn,
  weekdayOf,
} from "@daylark/domain/day/day";
import { monthLabel } from "@daylark/domain/day/dayLabels";
import {
  type Month,
  monthOf,
  monthRange,
  shiftMonth,
} from "@daylark/domain/day/month";
import { indexByDay } from "@daylark/domain/mood/moodTrend";
import { View } from "react-native";

import { FaceCalendar } from "../charts/FaceCalendar";
import { MonthDots } from "../charts/MonthDots";
import { Button } from "../common/Button";
import { Panel } from "../common/Panel";
import { Stepper } from "../common/Stepper";
import { Txt } from "../common/Txt";
import { Waiting } from "../common/Waiting";
import { DayDetail } from "../mood/DayDetail";
import { useServices, useSessionState } from "../shell/services";
import { useHistory } from "../shell/useHistory";

function monthUpTo(month: Month, today: Day): DayRange {
  const range = monthRange(month);
  return month === monthOf(today) ? { ...range, to: today } : range;
}

/** A short period shows its days. A long one shows small months, each of which opens. */
export function MoodCalendar({ period }: { period: DayRange }): ReactElement {
  const { clock } = useServices().ports;
  const moods = useSessionState(({ records }) => records.moods);
  const [month, setMonth] = useState<Month | null>(null);
  const [picked, pick] = useState<Day | null>(null);
  const range = month ? monthUpTo(month, period.to) : period;
  const history = useHistory(["moods", range]);
  const calendar = {
    range,
    indexes: new Map(
      indexByDay(moods, range, 1).map(({ date, index }) => [date, index]),
    ),
    // Seven days make one row, whichever day they start on.
    firstWeekday:
      countDays(period) === 7 ? weekdayOf(period.from) : clock.firstWeekday(),
  };

  function open(next: Month | null): void {
    setMonth(next);
    pick(null);
  }

  if (countDays(range) > 31) {
    const months = [...new Set(daysIn(range).map(monthOf))];
    return (
      <Panel>
        <View className="-m-1.5 flex-row flex-wrap">
          {months.map((each) => (
            <MonthDots
              key={each}
              {...calendar}
              month={each}
              className={
                months.length > 4 ? "w-1/3 max-w-36" : "w-1/2 max-w-44"
              }
              onPress={() => open(each)}
            />
          ))}
        </View>
        <Txt variant="caption" tone="muted">
          The larger and warmer the dot, the better the day. Tap a month to open
          it.
        </Txt>
      </Panel>
    );
  }
  return (
    // Seven thumb-sized days need 310 points, so on the narrowest phones the card enters the margins.
    <Panel className="w-full min-w-[312px] self-center">
      {month && (
        <Stepper
          level={3}
          unit="month"
          label={monthLabel(month)}
          isLast={month === monthOf(period.to)}
          onStep={(by) => open(shiftMonth(month, by))}
        />
      )}
      <View className="-mx-4">
        {history.isReady ? (
          <FaceCalendar {...calendar} picked={picked} onPick={pick} />
        ) : (
          <Waiting history={history} />
        )}
      </View>
      {picked && <DayDetail day={picked} within={range} onPick={pick} />}
      {month && !picked && (
        <Button
          kind="quiet"
          label="All months"
          className="-my-2"
          onPress={() => open(null)}
        />
      )}
    </Panel>
  );
}
