import type { ReactElement } from "react";

import { Cell } from "./Cell";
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
    <Cell accessible least={112} className="min-w-[40%]">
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
    </Cell>
  );
}
