import type { ReactElement } from "react";

import {
  type FactorFigures,
  isClearLink,
} from "@daylark/domain/mood/moodFactors";
import { countOf } from "@daylark/domain/text/countOf";
import Plus from "lucide-react-native/icons/plus";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { View } from "react-native";

import { useNavigator } from "../../navigation/routes";
import { Button } from "../common/Button";
import { Cell } from "../common/Cell";
import { Txt } from "../common/Txt";
import { Finding } from "./Finding";
import {
  activityOf,
  factorName,
  linkSize,
  linkTitle,
  whatIsNeeded,
} from "./factorWords";
import { IndexBar } from "./IndexBar";

function WithAndWithout({ factor }: { factor: FactorFigures }): ReactElement {
  const isClear = isClearLink(factor);
  const sides = [
    {
      name: "With",
      index: factor.indexWith,
      detail: countOf(factor.daysWith, "day"),
    },
    {
      name: "Without",
      index: factor.indexWithout,
      detail: countOf(factor.daysWithout, "day"),
    },
  ];
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      {sides.map((side) => (
        <Cell key={side.name} least={isClear ? 240 : 144}>
          <IndexBar {...side} isThin={!isClear} />
        </Cell>
      ))}
    </View>
  );
}

export function ClearLink({ link }: { link: FactorFigures }): ReactElement {
  const navigator = useNavigator();
  const isBetter = link.difference > 0;
  return (
    <Finding
      testID="positivity.link"
      icon={isBetter ? TrendingUp : TrendingDown}
      title={linkTitle(link)}
      text={linkSize(link)}
    >
      <WithAndWithout factor={link} />
      {link.kind === "category" && isBetter && (
        <Button
          icon={Plus}
          label={`Plan ${activityOf(link.name)}`}
          className="mt-1"
          onPress={() =>
            navigator.navigate("Activity", { category: link.name })
          }
        />
      )}
    </Finding>
  );
}

export function OpenFactor({
  factor,
}: {
  factor: FactorFigures;
}): ReactElement {
  const isEarly = factor.verdict === "early";
  return (
    <View testID="positivity.factor" className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Txt variant="label">{factorName(factor)}</Txt>
        <Txt variant="caption" tone={isEarly ? "accent" : "muted"}>
          {isEarly ? "Too early to tell" : "No clear link"}
        </Txt>
      </View>
      <WithAndWithout factor={factor} />
      {isEarly && (
        <Txt variant="caption" tone="muted">
          {whatIsNeeded(factor)}
        </Txt>
      )}
    </View>
  );
}
