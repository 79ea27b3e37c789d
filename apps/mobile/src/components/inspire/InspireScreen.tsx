import type { ReactElement } from "react";

import { dayHeading } from "@daylark/domain/day/dayLabels";
import Heart from "lucide-react-native/icons/heart";
import { View } from "react-native";

import { useNavigator } from "../../navigation/routes";
import { Button } from "../common/Button";
import { Page } from "../common/Page";
import { Stepper } from "../common/Stepper";
import { TitleBar } from "../common/TitleBar";
import { Txt } from "../common/Txt";
import { Carousel } from "./Carousel";
import { useInspireScreen } from "./useInspireScreen";

export function InspireScreen(): ReactElement {
  const navigator = useNavigator();
  const { today, pages, index, show } = useInspireScreen();
  const header = (
    <TitleBar title="Inspire">
      <Button
        kind="quiet"
        icon={Heart}
        label="Favourites"
        className="-mr-4"
        onPress={() => navigator.navigate("Favourites")}
      />
    </TitleBar>
  );
  return (
    <Page header={header}>
      <View className="gap-2">
        <Stepper
          unit="day"
          label={dayHeading(pages[index]?.day ?? today, today)}
          isFirst={index === 0}
          isLast={index === pages.length - 1}
          onStep={(by) => show(index + by)}
        />
        <View aria-hidden className="flex-row justify-center gap-1.5 pb-2">
          {pages.map(({ day }, i) => (
            <View
              key={day}
              className={`h-1.5 rounded-full ${i === index ? "w-4 bg-amber" : "w-1.5 bg-edge"}`}
            />
          ))}
        </View>
        <Carousel pages={pages} index={index} onSwipe={show} />
        <Txt variant="caption" tone="muted" className="text-center">
          Quotes are as commonly attributed.
        </Txt>
      </View>
    </Page>
  );
}
