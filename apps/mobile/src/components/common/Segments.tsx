import type { ReactElement } from "react";

import { View } from "react-native";

import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

type Props<T> = {
  options: readonly T[];
  chosen: T;
  nameOf?(option: T): string;
  onChoose(option: T): void;
};

export function periodName(days: number): string {
  return `${days} days`;
}

export function Segments<T>({
  options,
  chosen,
  nameOf = String,
  onChoose,
}: Props<T>): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row flex-wrap rounded-xl border border-line bg-card px-1"
    >
      {options.map((option) => (
        <Touchable
          key={nameOf(option)}
          role="tab"
          aria-selected={option === chosen}
          onPress={() => onChoose(option)}
          className="max-w-full grow py-1"
        >
          <View
            className={`min-h-9 items-center justify-center rounded-lg px-1.5 ${option === chosen ? "bg-line" : "bg-card"}`}
          >
            <Txt variant="label" tone={option === chosen ? "ink" : "muted"}>
              {nameOf(option)}
            </Txt>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
