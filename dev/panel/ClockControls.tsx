import type { ReactElement } from "react";

import { MINUTE_MS } from "@daylark/domain/day/moment";
import { Button } from "@daylark/mobile/src/components/common/Button";
import { Group } from "@daylark/mobile/src/components/common/Group";
import { Panel } from "@daylark/mobile/src/components/common/Panel";
import { Txt } from "@daylark/mobile/src/components/common/Txt";
import type { ClockStandIn } from "@daylark/test/clockStandIn";
import { View } from "react-native";
import { useStore } from "zustand";

import { returnToForeground } from "../browser/browserDevice";

const STEPS = { "+15 min": 15, "+1 hour": 60, "+1 day": 1440, "−1 day": -1440 };

export function ClockControls({
  clock,
}: {
  clock: ClockStandIn;
}): ReactElement {
  const { offsetMs } = useStore(clock.state);

  function moveTo(offset: number): void {
    clock.state.setState({ offsetMs: offset });
    returnToForeground();
  }

  return (
    <Group title="Clock">
      <Panel>
        <Txt variant="strong">
          {offsetMs === 0
            ? "Real time"
            : `Set to ${clock.now().toLocaleString()}`}
        </Txt>
        <View className="flex-row flex-wrap gap-2">
          {Object.entries(STEPS).map(([label, minutes]) => (
            <Button
              key={label}
              kind="secondary"
              label={label}
              onPress={() => moveTo(offsetMs + minutes * MINUTE_MS)}
            />
          ))}
          <Button kind="secondary" label="Reset" onPress={() => moveTo(0)} />
        </View>
      </Panel>
    </Group>
  );
}
