import type { ReactElement } from "react";

import type { LucideIcon } from "lucide-react-native";

import { Glyph } from "./Glyph";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

const KINDS = {
  primary: { box: "border-primary bg-primary", tone: "inverse" },
  secondary: { box: "border-edge", tone: "ink" },
  quiet: { box: "border-transparent", tone: "accent" },
  warning: { box: "border-danger", tone: "danger" },
  danger: { box: "border-danger bg-danger", tone: "inverse" },
} as const;

type Props = {
  label: string;
  /** A fuller name for screen readers. */
  name?: string;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  disabled?: boolean;
  className?: string;
  onPress(): void;
};

export function Button({
  label,
  name,
  kind = "primary",
  icon,
  className = "",
  ...rest
}: Props): ReactElement {
  const { box, tone } = KINDS[kind];
  return (
    <Touchable
      aria-label={name}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-lg border px-4 py-2 ${box} ${className}`}
      {...rest}
    >
      {icon && <Glyph icon={icon} size={18} tone={tone} />}
      <Txt variant="label" tone={tone} className="shrink text-center">
        {label}
      </Txt>
    </Touchable>
  );
}
