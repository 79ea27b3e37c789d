import { type ReactElement, useRef, useState } from "react";

import { monthLabel } from "@daylark/domain/day/dayLabels";
import { monthOf, monthRange, shiftMonth } from "@daylark/domain/day/month";
import Share2 from "lucide-react-native/icons/share-2";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Page } from "../common/Page";
import { Stepper } from "../common/Stepper";
import { Waiting } from "../common/Waiting";
import { useCurrentDay } from "../shell/services";
import { useHistory } from "../shell/useHistory";
import { useSharing } from "../shell/useSharing";
import { MonthCard } from "./MonthCard";

export function MonthlyView(): ReactElement {
  const { shareImage } = useSharing();
  const card = useRef<View>(null);
  const [offset, setOffset] = useState(0);
  const month = shiftMonth(monthOf(useCurrentDay()), offset);
  const range = monthRange(month);
  const history = useHistory(
    ["activities", range],
    ["scoreEvents", range],
    ["moods", range],
  );

  return (
    <Page>
      <View>
        <Stepper
          unit="month"
          label={monthLabel(month)}
          isLast={offset === 0}
          onStep={(by) => setOffset(offset + by)}
        />
        {history.isReady ? (
          <>
            {/* A capture needs a view that Android keeps, with a background of its own. */}
            <View
              ref={card}
              collapsable={false}
              className="-mx-4 bg-backdrop p-4"
            >
              <MonthCard month={month} />
            </View>
            <Button
              icon={Share2}
              label="Share as image"
              onPress={() =>
                card.current && shareImage(card.current, `daylark-${month}`)
              }
            />
          </>
        ) : (
          <Waiting history={history} />
        )}
      </View>
    </Page>
  );
}
