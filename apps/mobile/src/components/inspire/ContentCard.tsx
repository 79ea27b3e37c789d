import type { ReactElement } from "react";

import { favoriteOf } from "@daylark/domain/content/contentChanges";
import type { ContentItem } from "@daylark/domain/content/contentItem";
import { withAuthor } from "@daylark/domain/content/withAuthor";
import Heart from "lucide-react-native/icons/heart";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Quote from "lucide-react-native/icons/quote";
import Share2 from "lucide-react-native/icons/share-2";
import { View } from "react-native";

import { Glyph } from "../common/Glyph";
import { GlyphButton } from "../common/GlyphButton";
import { CARD } from "../common/Panel";
import { Txt } from "../common/Txt";
import { useServices, useSessionState } from "../shell/services";
import { useConfirmation } from "../shell/useConfirmation";
import { useSharing } from "../shell/useSharing";

export const CONTENT_ICONS = { quote: Quote, tip: Lightbulb };

type Props = {
  item: ContentItem;
  isFeatured?: boolean;
  isOutOfSight?: boolean;
};

export function ContentCard({
  item,
  isFeatured,
  isOutOfSight,
}: Props): ReactElement {
  const { actions } = useServices().session;
  const { shareText } = useSharing();
  const confirm = useConfirmation();
  const isSaved = useSessionState(
    ({ records }) => favoriteOf(records.favorites, item.id) !== undefined,
  );

  async function toggle(): Promise<void> {
    const outcome = await actions.setFavorite(item.id, !isSaved);
    if (outcome && !isSaved) confirm("Kept", outcome.points);
  }

  return (
    <View
      testID={`content.${item.kind}`}
      className={`${CARD} gap-3 px-5 pb-2 pt-5 ${isFeatured ? "min-h-[250px]" : ""}`}
    >
      <View className="flex-row items-center gap-2">
        <Glyph icon={CONTENT_ICONS[item.kind]} size={16} tone="accent" />
        <Txt
          variant="overline"
          tone="accent"
          className="shrink"
        >{`${item.kind} · ${item.topic}`}</Txt>
      </View>
      <View className="grow justify-center">
        <Txt testID="content.text" variant={isFeatured ? "quote" : "body"}>
          {item.text}
        </Txt>
      </View>
      <View className="-mr-3 min-h-11 flex-row items-center">
        <Txt variant="small" tone="muted" className="flex-1">
          {item.author}
        </Txt>
        {!isOutOfSight && (
          <>
            <GlyphButton
              name={isSaved ? "Remove from favourites" : "Save to favourites"}
              icon={Heart}
              filled={isSaved}
              tone={isSaved ? "danger" : "muted"}
              onPress={toggle}
            />
            <GlyphButton
              name={`Share ${item.kind}`}
              icon={Share2}
              onPress={() => shareText(withAuthor(item))}
            />
          </>
        )}
      </View>
    </View>
  );
}
