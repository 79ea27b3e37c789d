import type { ReactElement } from "react";

import type { SnapshotDay } from "@daylark/domain/snapshot/snapshotSchema";
import {
  FlexWidget,
  type HexColor,
  TextWidget,
} from "react-native-android-widget";

import type { Colors } from "../theme/palette";
import { FONT, SPACE, type WidgetLayout } from "./widgetLayout";

export type WidgetColors = Record<keyof Colors, HexColor>;

type PartProps = {
  day: SnapshotDay;
  layout: WidgetLayout;
  colors: WidgetColors;
};

type WordsProps = {
  text: string;
  font: keyof typeof FONT;
  color: HexColor;
  lines?: number;
  bold?: boolean;
};

export function Words({
  text,
  font,
  color,
  lines = 1,
  bold,
}: WordsProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      style={{
        color,
        fontSize: FONT[font],
        fontWeight: bold ? "bold" : "normal",
      }}
    />
  );
}

export function ScorePart({
  day: { points, goal },
  colors,
}: PartProps): ReactElement {
  const filled = Math.min(points, goal);
  const bar = { height: SPACE.bar, borderRadius: SPACE.bar / 2 };
  return (
    <FlexWidget style={{ width: "match_parent" }}>
      <Words text={`${points}/${goal}`} font="score" color={colors.ink} bold />
      <FlexWidget
        style={{
          ...bar,
          width: "match_parent",
          flexDirection: "row",
          backgroundColor: colors.line,
        }}
      >
        <FlexWidget
          style={{
            ...bar,
            width: 0,
            flex: filled,
            backgroundColor: points < goal ? colors.amber : colors.done,
          }}
        />
        <FlexWidget style={{ width: 0, flex: goal - filled }} />
      </FlexWidget>
    </FlexWidget>
  );
}

export function NextPart({ day, layout, colors }: PartProps): ReactElement {
  const [next] = day.activities;
  return (
    <FlexWidget style={{ marginTop: SPACE.gap }}>
      {next && (
        <Words
          text={next.timeLabel}
          font="caption"
          color={colors.accent}
          bold
        />
      )}
      <Words
        text={next?.title ?? day.idleText}
        font="title"
        color={next ? colors.ink : colors.muted}
        lines={layout.titleLines}
        bold={next !== undefined}
      />
    </FlexWidget>
  );
}

export function QuotePart({ day, layout, colors }: PartProps): ReactElement {
  return (
    <FlexWidget
      style={
        layout.wide
          ? { width: 0, flex: 3, marginLeft: 2 * SPACE.gap }
          : { marginTop: SPACE.gap }
      }
    >
      <Words
        text={day.quoteText}
        font="quote"
        color={colors.ink}
        lines={layout.quoteLines}
      />
      {day.quoteAuthor !== null && (
        <Words text={day.quoteAuthor} font="caption" color={colors.muted} />
      )}
    </FlexWidget>
  );
}
