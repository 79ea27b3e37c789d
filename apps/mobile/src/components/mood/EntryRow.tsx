import { memo, type ReactElement } from "react";

import {
  dayLabel,
  nearDayName,
  timeLabel,
} from "@daylark/domain/day/dayLabels";
import { MOOD_NAMES, type MoodEntry } from "@daylark/domain/mood/moodSchema";
import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";

import { useNavigator } from "../../navigation/routes";
import { MoodFace } from "../charts/MoodFace";
import { Glyph } from "../common/Glyph";
import { ROW_CARD } from "../common/Panel";
import { Touchable } from "../common/Touchable";
import { Txt } from "../common/Txt";
import { useCurrentDay, useSessionState } from "../shell/services";

export const EntryRow = memo(function EntryRow({
  entry,
}: {
  entry: MoodEntry;
}): ReactElement {
  const navigator = useNavigator();
  const today = useCurrentDay();
  const uses24Hour = useSessionState((state) => state.uses24Hour);
  const { value, causes, note, date, time } = entry;
  const when = `${nearDayName(date, today) ?? dayLabel(date, today)}, ${timeLabel(time, uses24Hour)}`;
  const title = [MOOD_NAMES[value], causes.join(", ")]
    .filter(Boolean)
    .join(" · ");

  return (
    <Touchable
      aria-label={`Edit ${title}, ${when}`}
      accessibilityHint={note}
      onPress={() => navigator.navigate("Entry", { entry })}
      className={`${ROW_CARD} flex-row items-center gap-3 px-3 py-2.5`}
    >
      <MoodFace value={value} size={32} />
      <View className="flex-1 gap-0.5">
        <Txt variant="label">{title}</Txt>
        <Txt variant="caption" tone="muted">
          {when}
        </Txt>
        {note !== "" && <Txt variant="small">{note}</Txt>}
      </View>
      <Glyph icon={Pencil} size={16} />
    </Touchable>
  );
});
