import type { ReactElement } from "react";

import { type Day, type DayRange, weekFrom } from "@daylark/domain/day/day";
import { dateLabel } from "@daylark/domain/day/dayLabels";
import { indexWord } from "@daylark/domain/mood/positivityIndex";
import { View } from "react-native";

import { Touchable } from "../common/Touchable";
import { Txt } from "../common/Txt";
import { calendarCells } from "./calendarCells";
import type { DayPicking } from "./DayChart";
import { IndexFace } from "./MoodFace";

const COLUMN_PERCENT = 14.28;

export type CalendarProps = {
  range: DayRange;
  indexes: ReadonlyMap<Day, number>;
  firstWeekday: number;
};

export function FaceCalendar({
  range,
  indexes,
  firstWeekday,
  picked,
  onPick,
}: CalendarProps & Required<DayPicking>): ReactElement {
  return (
    <View testID="positivity.calendar" className="gap-1">
      <View aria-hidden className="flex-row">
        {weekFrom(firstWeekday).map((name) => (
          <Txt
            key={name}
            variant="tag"
            tone="muted"
            className="flex-1 text-center"
          >
            {name.slice(0, 3)}
          </Txt>
        ))}
      </View>
      <View className="flex-row flex-wrap">
        {calendarCells(range, firstWeekday).map(({ day, column }, i) => {
          const index = indexes.get(day) ?? null;
          return (
            <View
              key={day}
              className="items-center"
              style={{
                width: `${COLUMN_PERCENT}%`,
                marginLeft: i === 0 ? `${column * COLUMN_PERCENT}%` : 0,
              }}
            >
              <Touchable
                aria-label={`${dateLabel(day)}: ${index === null ? "no entries" : `${indexWord(index)}, index ${index}`}`}
                onPress={() => onPick(day)}
                className={`items-center gap-0.5 rounded-lg py-1 ${day === picked ? "bg-line" : "bg-card"}`}
              >
                {index === null ? (
                  <View className="m-2.5 h-2 w-2 rounded-full border border-edge" />
                ) : (
                  <IndexFace index={index} size={28} />
                )}
                <Txt variant="tag" tone="muted">
                  {Number(day.slice(8))}
                </Txt>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}
