import type { ReactElement, ReactNode } from "react";

import { View } from "react-native";

import { Txt } from "../common/Txt";

type Props = {
  name: string;
  detail: string;
  value: string;
  /** From 0 to 100. */
  percent: number | null;
  color: string;
  isThin?: boolean;
  mark?: ReactNode;
};

/** One row of a horizontal bar chart. Its figures are text, so it needs no other description. */
export function ShareBar({
  name,
  detail,
  value,
  percent,
  color,
  isThin,
  mark,
}: Props): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      {mark}
      <View className="flex-1 gap-1">
        <View className="flex-row items-end gap-2">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <Txt
              variant={isThin ? "small" : "label"}
              tone={isThin ? "muted" : "ink"}
            >
              {name}
            </Txt>
            <Txt variant="caption" tone="muted">
              {detail}
            </Txt>
          </View>
          <Txt
            variant={isThin ? "small" : "label"}
            tone={isThin ? "muted" : "ink"}
          >
            {value}
          </Txt>
        </View>
        <View
          className={`overflow-hidden rounded-full bg-line ${isThin ? "my-[3px] h-0.5" : "h-2"}`}
        >
          <View
            className="h-full rounded-full"
            style={{ width: `${percent ?? 0}%`, backgroundColor: color }}
          />
        </View>
      </View>
    </View>
  );
}
