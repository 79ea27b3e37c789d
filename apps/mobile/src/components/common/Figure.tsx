import type { ReactElement } from "react";

import { View } from "react-native";

import { Txt } from "./Txt";

type Props = {
  label: string;
  value: string | number;
  note?: string;
  testID?: string;
};

/** One number with its name. Figures wrap two to a row. */
export function Figure({ label, value, note, testID }: Props): ReactElement {
  return (
    <View accessible className="min-w-[40%] max-w-full grow basis-[7rem]">
      <Txt variant="caption" tone="muted">
        {label}
      </Txt>
      <Txt variant="figure" testID={testID}>
        {value}
      </Txt>
      {note && (
        <Txt variant="caption" tone="muted">
          {note}
        </Txt>
      )}
    </View>
  );
}
