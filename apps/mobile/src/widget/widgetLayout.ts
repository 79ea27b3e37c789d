export const SPACE = { padding: 12, gap: 8, bar: 6 };
export const FONT = { score: 26, title: 15, quote: 13, caption: 12 };

const WIDE_FROM = 250;
const LINE_HEIGHT = 1.33;

export type WidgetLayout = {
  /** The quote stands beside the score, not under it. */
  wide: boolean;
  titleLines: number;
  /** 0 when the quote has no room. */
  quoteLines: number;
};

/** A widget neither scrolls nor measures its text, so this counts the lines that fit. */
export function widgetLayout(
  { width, height }: { width: number; height: number },
  fontScale: number,
): WidgetLayout {
  const line = (font: number): number => font * fontScale * LINE_HEIGHT;
  const linesIn = (room: number, font: number): number =>
    Math.max(0, Math.floor(room / line(font)));

  const wide = width >= WIDE_FROM;
  const inside = height - 2 * SPACE.padding;
  const underTime =
    inside - line(FONT.score) - SPACE.bar - SPACE.gap - line(FONT.caption);
  const titleLines = linesIn(underTime, FONT.title) >= 2 ? 2 : 1;
  const forQuote = wide
    ? inside
    : underTime - titleLines * line(FONT.title) - SPACE.gap;
  return {
    wide,
    titleLines,
    quoteLines: linesIn(forQuote - line(FONT.caption), FONT.quote),
  };
}
