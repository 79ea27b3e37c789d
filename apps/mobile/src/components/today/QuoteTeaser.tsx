import { memo, type ReactElement } from "react";

import type { ContentItem } from "@daylark/domain/content/contentItem";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { Glyph } from "../common/Glyph";
import { CARD } from "../common/Panel";
import { Touchable } from "../common/Touchable";
import { Txt } from "../common/Txt";

export const QuoteTeaser = memo(function QuoteTeaser({
  quote,
  onPress,
}: {
  quote: ContentItem;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable
      testID="today.quote"
      accessibilityHint="Opens Inspire"
      onPress={onPress}
      className={`${CARD} flex-row items-center gap-2 py-3 pl-4 pr-3`}
    >
      <View className="flex-1 gap-1">
        <Txt variant="label">{`“${quote.text}”`}</Txt>
        <Txt variant="caption" tone="muted">
          {quote.author}
        </Txt>
      </View>
      <Glyph icon={ChevronRight} size={18} />
    </Touchable>
  );
});
