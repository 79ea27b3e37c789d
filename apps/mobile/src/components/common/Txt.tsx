import type { ReactElement } from "react";

import { Text, type TextProps, type TextStyle } from "react-native";

const VARIANTS = {
  display: "font-semibold text-5xl leading-[56px]",
  figure: "font-semibold text-2xl",
  title: "font-semibold text-2xl",
  heading: "font-semibold text-lg",
  quote: "font-medium text-lg",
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
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      style={
        variant === "display" || variant === "figure" ? TABULAR : undefined
      }
      {...rest}
    />
  );
}
