import type { ReactElement, ReactNode } from "react";

import type { Day } from "@daylark/domain/day/day";
import { indexText } from "@daylark/domain/mood/positivityIndex";
import { countOf } from "@daylark/domain/text/countOf";
import Flame from "lucide-react-native/icons/flame";
import PartyPopper from "lucide-react-native/icons/party-popper";
import { View } from "react-native";

import { IndexFace } from "../charts/MoodFace";
import { ScoreRing } from "../charts/ScoreRing";
import { Banner } from "../common/Banner";
import { Glyph } from "../common/Glyph";
import { CARD } from "../common/Panel";
import { Touchable } from "../common/Touchable";
import { Txt } from "../common/Txt";
import { useScoreCard } from "./useScoreCard";

type FactProps = {
  mark: ReactNode;
  value: string;
  label: string;
  testID: string;
};

function Fact({ mark, value, label, testID }: FactProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="w-8 items-center">{mark}</View>
      <View className="shrink">
        <Txt variant="heading" testID={testID}>
          {value}
        </Txt>
        <Txt variant="caption" tone="muted">
          {label}
        </Txt>
      </View>
    </View>
  );
}

export function ScoreCard({ day }: { day: Day }): ReactElement {
  const {
    points,
    goal,
    streak,
    index,
    encouragement,
    celebration,
    endCelebration,
    openReport,
    openPositivity,
  } = useScoreCard(day);
  return (
    <View className={`${CARD} gap-3 p-2 pt-4`}>
      <View className="flex-row flex-wrap items-center justify-evenly gap-2">
        <Touchable
          aria-label={`${points} of ${goal} points. Open the Today report`}
          onPress={openReport}
          className="rounded-full"
        >
          <ScoreRing points={points} goal={goal} />
        </Touchable>
        <View className="max-w-full gap-3">
          <Fact
            testID="today.streak"
            label="Goal streak"
            value={countOf(streak, "day")}
            mark={
              <Glyph
                icon={Flame}
                size={28}
                tone={streak > 0 ? "accent" : "muted"}
              />
            }
          />
          <Touchable onPress={openPositivity}>
            <Fact
              testID="today.index"
              label="7-day positivity"
              value={indexText(index)}
              mark={<IndexFace index={index} size={30} />}
            />
          </Touchable>
        </View>
      </View>
      {/* Both take the same height, so the list does not move under the thumb. */}
      {celebration ? (
        <Banner
          testID="today.celebration"
          icon={PartyPopper}
          text={celebration}
          onDismiss={endCelebration}
        />
      ) : (
        <View className="min-h-12 justify-center rounded-xl bg-backdrop px-3 py-1">
          <Txt variant="small" className="text-center">
            {encouragement}
          </Txt>
        </View>
      )}
    </View>
  );
}
