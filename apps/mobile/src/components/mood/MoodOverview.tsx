import type { ReactElement } from "react";

import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { EntriesChart } from "../charts/EntriesChart";
import { BelowTheFold } from "../common/BelowTheFold";
import { Button } from "../common/Button";
import { Glyph } from "../common/Glyph";
import { CARD, Panel } from "../common/Panel";
import { Touchable } from "../common/Touchable";
import { Txt } from "../common/Txt";
import { DayDetail } from "./DayDetail";
import { Extremes } from "./Extremes";
import { IndexHeadline } from "./IndexHeadline";
import type { MoodModel } from "./useMoodScreen";

export function MoodOverview({
  range,
  entries,
  summary,
  extremes,
  picked,
  pick,
  openPositivity,
}: MoodModel): ReactElement {
  const latest = entries.at(-1);
  return (
    <>
      <Touchable onPress={openPositivity} className={`${CARD} gap-3 px-4 py-3`}>
        <IndexHeadline summary={summary} testID="mood.index" />
        <View className="flex-row items-center justify-between border-t border-line pt-3">
          <Txt variant="label" tone="accent" className="shrink">
            Explore your positivity
          </Txt>
          <Glyph icon={ChevronRight} size={18} tone="accent" />
        </View>
      </Touchable>
      <BelowTheFold>
        <Panel>
          <EntriesChart
            entries={entries}
            range={range}
            picked={picked}
            onPick={pick}
          />
          {picked && <DayDetail day={picked} within={range} onPick={pick} />}
          {!picked && latest && (
            <Button
              kind="quiet"
              label="Tap a day to look closer"
              className="-my-2"
              onPress={() => pick(latest.date)}
            />
          )}
          {!picked && !latest && (
            <Txt variant="small" tone="muted" className="text-center">
              Each mood you save adds a point here.
            </Txt>
          )}
        </Panel>
        {extremes && <Extremes {...extremes} />}
      </BelowTheFold>
    </>
  );
}
