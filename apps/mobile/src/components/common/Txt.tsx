import type { ReactElement } from "react";

import { Text, type TextProps, type TextStyle } from "react-native";

// These sit where there is no room to grow: in the ring, the tab bar and the charts.
const FIXED = {
  display: "font-semibold text-[40px] leading-[48px]",
  tag: "font-medium text-[12px] leading-[16px]",
};

const VARIANTS = {
  ...FIXED,
  figure: "font-semibold text-2xl",
  title: "font-semibold text-xl",
  heading: "font-semibold text-lg",
  quote: "font-medium text-[1.375rem] leading-[1.875rem]",
  strong: "font-medium text-base",
  body: "font-regular text-base",
  label: "font-medium text-sm",
  small: "font-regular text-sm",
  caption: "font-regular text-xs",
  overline: "font-semibold text-xs uppercase tracking-[0.6px]",
};

const TONES = {
  ink: "text-ink",
  muted: "text-muted",
  accent: "text-accent",
  inverse: "text-inverse",
  done: "text-done",
  danger: "text-danger",
};

export type Tone = keyof typeof TONES;

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

type Props = TextProps & { variant?: keyof typeof VARIANTS; tone?: Tone };

export function Txt({
  variant = "body",
  tone = "ink",
  className = "",
  ...rest
}: Props): ReactElement {
  return (
    <Text
      className={`web:max-w-full ${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      style={
        variant === "display" || variant === "figure" ? TABULAR : undefined
      }
      maxFontSizeMultiplier={variant in FIXED ? 1.15 : undefined}
      {...rest}
    />
  );
}
