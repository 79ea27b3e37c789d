import { memo, type ReactElement } from "react";

import { activityCaption } from "@daylark/domain/activity/activityCaption";
import type { DayActivity } from "@daylark/domain/activity/activitySchema";
import { canTickOn, isDone } from "@daylark/domain/activity/activityStatus";
import type { Day } from "@daylark/domain/day/day";
import { POINT_RULES } from "@daylark/domain/score/points";
import Bell from "lucide-react-native/icons/bell";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { Glyph } from "../common/Glyph";
import { ROW_CARD } from "../common/Panel";
import { Touchable } from "../common/Touchable";
import { Txt } from "../common/Txt";
import { useServices, useSessionState } from "../shell/services";

const EARNED = `+${POINT_RULES.activity_done.points}`;

type Props = {
  activity: DayActivity;
  today: Day;
  onEdit(activity: DayActivity): void;
};

export const AgendaRow = memo(function AgendaRow({
  activity,
  today,
  onEdit,
}: Props): ReactElement {
  const { actions } = useServices().session;
  const uses24Hour = useSessionState((state) => state.uses24Hour);
  const { id, title, date, status, reminderOffsetMin } = activity;
  const done = isDone(activity);
  const canTick = canTickOn(date, today);
  const isYesterday = canTick && date < today;
  const caption =
    activityCaption(activity, uses24Hour) +
    (status === "skipped" ? " · Skipped" : "");

  return (
    <View className={`${ROW_CARD} flex-row`}>
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={done}
        disabled={!canTick}
        onPress={() => actions.setDone(id, !done)}
        className="w-13 items-center justify-center rounded-xl"
      >
        <View
          className={`h-6.5 w-6.5 items-center justify-center rounded-full border-2 ${done ? "border-done bg-done" : "border-edge bg-card"}`}
        >
          {done && <Glyph icon={Check} size={16} tone="inverse" />}
        </View>
      </Touchable>
      <Touchable
        aria-label={`Edit ${title}`}
        accessibilityHint={done ? `${caption} · ${EARNED} points` : caption}
        onPress={() => onEdit(activity)}
        className="flex-1 flex-row items-center gap-2 rounded-xl py-2.5 pr-4"
      >
        <View className="flex-1">
          <Txt
            variant="strong"
            tone={done ? "muted" : "ink"}
            className={done ? "line-through" : ""}
          >
            {title}
          </Txt>
          <Txt variant="caption" tone="muted">
            {caption}
          </Txt>
          {done && isYesterday && (
            <Txt variant="caption" tone="done">{`${EARNED} for yesterday`}</Txt>
          )}
        </View>
        {done && !isYesterday && (
          <Txt variant="label" tone="done">
            {EARNED}
          </Txt>
        )}
        {status === "planned" && reminderOffsetMin !== null && (
          <Glyph icon={Bell} size={16} />
        )}
      </Touchable>
    </View>
  );
});
