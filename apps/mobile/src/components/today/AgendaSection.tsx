import { type ReactElement, useCallback } from "react";

import { agendaOf } from "@daylark/domain/activity/activityLists";
import type { DayActivity } from "@daylark/domain/activity/activitySchema";
import { isDone } from "@daylark/domain/activity/activityStatus";
import type { Day } from "@daylark/domain/day/day";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";

import { useNavigator } from "../../navigation/routes";
import { Button } from "../common/Button";
import { EmptyNote } from "../common/EmptyNote";
import { Group } from "../common/Group";
import { useCurrentDay, useSessionState } from "../shell/services";
import { AgendaRow } from "./AgendaRow";

/** Lists the activities of `day`. It subscribes to them itself, so a tick does not re-render the whole screen. */
export function AgendaSection({ day }: { day: Day }): ReactElement {
  const navigator = useNavigator();
  const today = useCurrentDay();
  const activities = useSessionState(({ records }) => records.activities);
  const openEditor = useCallback(
    (activity: DayActivity) => navigator.navigate("Activity", { activity }),
    [navigator],
  );
  const agenda = agendaOf(activities, day);
  const isEmpty = agenda.length === 0;
  const addButton = day >= today && (
    <Button
      icon={Plus}
      label={isEmpty ? "Add activity" : "Add"}
      name="Add activity"
      onPress={() => navigator.navigate("Activity", { date: day })}
    />
  );

  if (isEmpty) {
    return (
      <Group title="Activities">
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
      </Group>
    );
  }
  const doneCount = agenda.filter(isDone).length;
  return (
    <Group title={`${doneCount} of ${agenda.length} done`} aside={addButton}>
      {agenda.map((activity) => (
        <AgendaRow
          key={activity.id}
          activity={activity}
          today={today}
          onEdit={openEditor}
        />
      ))}
    </Group>
  );
}
