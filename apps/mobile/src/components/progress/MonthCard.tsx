import type { ReactElement } from "react";

import { monthLabel } from "@daylark/domain/day/dayLabels";
import { type Month, monthRange } from "@daylark/domain/day/month";
import { averageText, summariseMoods } from "@daylark/domain/mood/moodSummary";
import { indexText, indexWord } from "@daylark/domain/mood/positivityIndex";
import { within } from "@daylark/domain/records/byDay";
import {
  countsText,
  rateText,
  topCategory,
} from "@daylark/domain/report/completion";
import { periodReport } from "@daylark/domain/report/periodReport";
import { countOf } from "@daylark/domain/text/countOf";
import { View } from "react-native";

import { ScoreBars } from "../charts/ScoreBars";
import { Figure } from "../common/Figure";
import { Logo } from "../common/Logo";
import { CARD, Hairline } from "../common/Panel";
import { Txt } from "../common/Txt";
import { useSessionState } from "../shell/services";

/** The month on one card, which is also the image that is shared. */
export function MonthCard({ month }: { month: Month }): ReactElement {
  const records = useSessionState((state) => state.records);
  const now = useSessionState((state) => state.now);
  const range = monthRange(month);
  const { scores, points, goalDays, completion, categories } = periodReport(
    records,
    range,
    now,
  );
  const mood = summariseMoods(within(records.moods, range));
  const top = topCategory(categories);

  return (
    <View className={`${CARD} overflow-hidden`}>
      <View className="gap-4 border-b border-line bg-glow p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Txt variant="heading">{`My ${monthLabel(month)}`}</Txt>
          <View className="flex-row items-center gap-1.5">
            <Logo size={24} />
            <Txt variant="label" tone="accent">
              Daylark
            </Txt>
          </View>
        </View>
        <View className="flex-row flex-wrap gap-3">
          <Figure testID="monthly.points" label="Total points" value={points} />
          <Figure
            testID="monthly.goalDays"
            label="Days at goal"
            value={goalDays}
          />
        </View>
      </View>
      <View className="gap-4 p-4">
        <ScoreBars scores={scores} range={range} />
        <Hairline />
        <View className="flex-row flex-wrap gap-3">
          <Figure
            testID="monthly.rate"
            label="Completion rate"
            value={rateText(completion)}
            note={countsText(completion)}
          />
          <Figure
            testID="monthly.top"
            label="Top category"
            value={top?.category ?? "—"}
            note={top && `${top.done} done`}
          />
          <Figure
            testID="monthly.mood"
            label="Average mood"
            value={averageText(mood)}
            note={
              mood.count > 0
                ? `of 5, from ${countOf(mood.count, "entry")}`
                : "No entries"
            }
          />
          <Figure
            testID="monthly.index"
            label="Positivity index"
            value={indexText(mood.index)}
            note={mood.index === null ? undefined : indexWord(mood.index)}
          />
        </View>
      </View>
    </View>
  );
}
