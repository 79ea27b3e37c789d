import type { ReactElement } from "react";

import { activityCaption } from "@daylark/domain/activity/activityCaption";
import type { DayActivity } from "@daylark/domain/activity/activitySchema";
import CircleCheck from "lucide-react-native/icons/circle-check";

import { useSessionState } from "../shell/services";
import { GlyphLine } from "./GlyphLine";

export function DoneList({
  activities,
}: {
  activities: readonly DayActivity[];
}): ReactElement[] {
  const uses24Hour = useSessionState((state) => state.uses24Hour);
  return activities.map((activity) => (
    <GlyphLine
      key={activity.id}
      icon={CircleCheck}
      tone="done"
      title={activity.title}
      caption={activityCaption(activity, uses24Hour)}
    />
  ));
}
