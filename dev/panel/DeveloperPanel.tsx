import type { ReactElement } from "react";

import { Button } from "@daylark/mobile/src/components/common/Button";
import { Group } from "@daylark/mobile/src/components/common/Group";
import { Panel } from "@daylark/mobile/src/components/common/Panel";
import { SwitchRow } from "@daylark/mobile/src/components/common/SwitchRow";
import { Txt } from "@daylark/mobile/src/components/common/Txt";
import type { PhoneStandIn } from "@daylark/test/phoneStandIn";
import { View } from "react-native";
import { useStore } from "zustand";

import { returnToForeground } from "../browser/browserDevice";
import { ClockControls } from "./ClockControls";
import { TimedList } from "./TimedList";

export function DeveloperPanel({
  phone,
}: {
  phone: PhoneStandIn;
}): ReactElement {
  const { scheduler, calendar, container, clock } = phone;
  const notifications = useStore(scheduler.state);
  const { permission, events } = useStore(calendar.state);
  const { reachable } = useStore(container.state);
  const snapshot = container.snapshot();

  const switches: [string, boolean, (on: boolean) => void][] = [
    [
      "Notifications allowed",
      notifications.permission === "granted",
      (on) =>
        scheduler.state.setState({ permission: on ? "granted" : "denied" }),
    ],
    [
      "Exact alarms allowed",
      notifications.onTime,
      (onTime) => scheduler.state.setState({ onTime }),
    ],
    [
      "Calendar allowed",
      permission === "granted",
      (on) =>
        calendar.state.setState({ permission: on ? "granted" : "denied" }),
    ],
    [
      "Container reachable",
      reachable,
      (on) => container.state.setState({ reachable: on }),
    ],
  ];

  function tickOnWatch(): void {
    container.queueDone({
      actionId: crypto.randomUUID(),
      activityId: snapshot?.nextActivityId,
      doneAt: clock.now(),
    });
    container.announce();
  }

  return (
    <View className="gap-6 p-4">
      <Txt variant="heading">Developer panel</Txt>
      <Group title="Permissions">
        <Panel>
          {switches.map(([label, value, set]) => (
            <SwitchRow
              key={label}
              label={label}
              value={value}
              onChange={(on) => {
                set(on);
                returnToForeground();
              }}
            />
          ))}
        </Panel>
      </Group>
      <ClockControls clock={clock} />
      <Group title="Snapshot">
        <Panel>
          <Txt variant="strong">
            {snapshot
              ? `${snapshot.date}: ${snapshot.points}/${snapshot.goal}`
              : "No snapshot"}
          </Txt>
          {snapshot?.nextActivityId && (
            <Txt variant="small">{`Next: ${snapshot.nextActivityTime} ${snapshot.nextActivityTitle}`}</Txt>
          )}
          {snapshot && (
            <Txt variant="small" tone="muted">
              {snapshot.quoteText}
            </Txt>
          )}
          <Button
            kind="secondary"
            label="Done on the watch"
            disabled={!snapshot?.nextActivityId}
            onPress={tickOnWatch}
          />
        </Panel>
      </Group>
      <TimedList
        title="Calendar events"
        items={Object.values(events).map(({ id, start, title, notes }) => ({
          id,
          fireAt: start,
          title,
          body: notes,
        }))}
      />
      <TimedList
        title="Scheduled notifications"
        items={notifications.pending}
      />
    </View>
  );
}
