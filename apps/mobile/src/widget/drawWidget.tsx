import type { Day } from "@daylark/domain/day/day";
import { dayInSnapshot } from "@daylark/domain/snapshot/dayInSnapshot";
import { getCalendars } from "expo-localization";
import { PixelRatio } from "react-native";
import type {
  WidgetInfo,
  WidgetRepresentation,
} from "react-native-android-widget";

import { PALETTE } from "../theme/palette";
import { TodayWidget } from "./TodayWidget";
import type { WidgetColors } from "./WidgetParts";
import { widgetLayout } from "./widgetLayout";

// The runtime can outlive a change of zone in the background, and its Date keeps the old one.
function phoneDay(): Day {
  const parts = new Intl.DateTimeFormat("en-US", {
    timeZone: getCalendars()[0].timeZone ?? undefined,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  }).formatToParts(Date.now());
  return ["year", "month", "day"]
    .map((unit) => parts.find(({ type }) => type === unit)?.value)
    .join("-");
}

export function drawWidget(
  json: string | null,
  size: WidgetInfo,
): WidgetRepresentation {
  const day = dayInSnapshot(json, phoneDay());
  const layout = widgetLayout(size, PixelRatio.getFontScale());
  const { light, dark } = PALETTE as Record<"light" | "dark", WidgetColors>;
  return {
    light: <TodayWidget day={day} layout={layout} colors={light} />,
    dark: <TodayWidget day={day} layout={layout} colors={dark} />,
  };
}
