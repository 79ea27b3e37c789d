import type { ReactElement } from "react";

import { Group } from "@daylark/mobile/src/components/common/Group";
import { Panel } from "@daylark/mobile/src/components/common/Panel";
import { Txt } from "@daylark/mobile/src/components/common/Txt";
import { View } from "react-native";

type Props = {
  title: string;
  items: { id: string; fireAt: string; title: string; body: string }[];
};

export function TimedList({ title, items }: Props): ReactElement {
  return (
    <Group title={title}>
      <Panel>
        {items.length === 0 && (
          <Txt variant="small" tone="muted">
            Empty
          </Txt>
        )}
        {items.map((item) => (
          <View key={item.id}>
            <Txt variant="label">{`${new Date(item.fireAt).toLocaleString(undefined, { dateStyle: "medium", timeStyle: "short" })} · ${item.title}`}</Txt>
            <Txt variant="caption" tone="muted">
              {item.body}
            </Txt>
          </View>
        ))}
      </Panel>
    </Group>
  );
}
