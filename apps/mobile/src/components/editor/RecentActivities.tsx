import { type ReactElement, useMemo } from "react";

import {
  routineActivities,
  routineRange,
} from "@daylark/domain/activity/activityLists";
import type {
  Category,
  DayActivity,
} from "@daylark/domain/activity/activitySchema";
import type { Day } from "@daylark/domain/day/day";
import { ScrollView } from "react-native";

import { Chip } from "../common/Chips";
import { Group } from "../common/Group";
import { useCurrentDay, useSessionState } from "../shell/services";
import { useHistory } from "../shell/useHistory";

type Props = {
  /** Titles that are already planned on this date are listed last. */
  plannedDate: Day;
  categoryFilter: Category | undefined;
  onSelect(activity: DayActivity): void;
};

export function RecentActivities({
  plannedDate,
  categoryFilter,
  onSelect,
}: Props): ReactElement | null {
  const today = useCurrentDay();
  const activities = useSessionState(({ records }) => records.activities);
  useHistory(["activities", routineRange(today)]);
  const recentActivities = useMemo(
    () => routineActivities(activities, plannedDate, today, categoryFilter),
    [activities, plannedDate, today, categoryFilter],
  );
  if (recentActivities.length === 0) return null;

  return (
    <Group title="Recent">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-4 -my-1"
        contentContainerClassName="gap-2 px-4"
      >
        {recentActivities.map((activity) => (
          <Chip
            key={activity.id}
            label={activity.title}
            onPress={() => onSelect(activity)}
          />
        ))}
      </ScrollView>
    </Group>
  );
}
