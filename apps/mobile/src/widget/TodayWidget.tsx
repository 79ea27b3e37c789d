import type { ReactElement } from "react";

import type { SnapshotDay } from "@daylark/domain/snapshot/snapshotSchema";
import { FlexWidget, type FlexWidgetStyle } from "react-native-android-widget";

import {
  NextPart,
  QuotePart,
  ScorePart,
  type WidgetColors,
  Words,
} from "./WidgetParts";
import { SPACE, type WidgetLayout } from "./widgetLayout";

const INVITATION = "Open the app to plan your day.";

type Props = {
  day: SnapshotDay | undefined;
  layout: WidgetLayout;
  colors: WidgetColors;
};

// The launcher shows a picture of the widget, so a screen reader gets only this.
function spoken({
  points,
  goal,
  activities: [next],
  idleText,
  quoteText,
}: SnapshotDay): string {
  const coming = next ? `Next: ${next.title} at ${next.timeLabel}` : idleText;
  return `${points} of ${goal} points. ${coming}. ${quoteText}`;
}

/** The widget library calls these components as plain functions: no hooks and no fragments. */
export function TodayWidget({ day, layout, colors }: Props): ReactElement {
  const card: FlexWidgetStyle = {
    width: "match_parent",
    height: "match_parent",
    justifyContent: "center",
    padding: SPACE.padding,
    borderRadius: 16,
    backgroundColor: colors.card,
  };
  if (!day) {
    return (
      <FlexWidget
        clickAction="OPEN_APP"
        accessibilityLabel={`Daylark. ${INVITATION}`}
        style={card}
      >
        <Words text="Daylark" font="title" color={colors.accent} bold />
        <Words text={INVITATION} font="quote" color={colors.ink} lines={3} />
      </FlexWidget>
    );
  }
  const part = { day, layout, colors };
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={spoken(day)}
      style={
        layout.wide
          ? { ...card, flexDirection: "row", alignItems: "center" }
          : card
      }
    >
      <FlexWidget
        style={layout.wide ? { width: 0, flex: 2 } : { width: "match_parent" }}
      >
        <ScorePart {...part} />
        <NextPart {...part} />
      </FlexWidget>
      {layout.quoteLines > 0 && <QuotePart {...part} />}
    </FlexWidget>
  );
}
