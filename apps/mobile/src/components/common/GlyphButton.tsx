import type { ComponentProps, ReactElement } from "react";

import { Glyph } from "./Glyph";
import { Touchable } from "./Touchable";

type Props = ComponentProps<typeof Glyph> & {
  name: string;
  disabled?: boolean;
  onPress(): void;
};

export function GlyphButton({
  name,
  disabled,
  onPress,
  ...glyph
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={name}
      disabled={disabled}
      onPress={onPress}
      className="items-center justify-center rounded-full"
    >
      <Glyph size={22} {...glyph} />
    </Touchable>
  );
}
