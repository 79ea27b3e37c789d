import type { ReactElement } from "react";

import { catalogue } from "@daylark/catalogue";
import Heart from "lucide-react-native/icons/heart";
import { FlatList } from "react-native";

import { useNavigator } from "../../navigation/routes";
import { EmptyNote } from "../common/EmptyNote";
import { usePageScroll } from "../common/Page";
import { TitleBar } from "../common/TitleBar";
import { useSessionState } from "../shell/services";
import { ContentCard } from "./ContentCard";

export function FavouritesScreen(): ReactElement {
  const navigator = useNavigator();
  const favorites = useSessionState(({ records }) => records.favorites);
  return (
    <>
      <TitleBar title="Favourites" onBack={navigator.goBack} />
      <FlatList
        {...usePageScroll(8)}
        initialNumToRender={4}
        maxToRenderPerBatch={3}
        windowSize={5}
        data={favorites
          .flatMap(({ contentId }) => catalogue.byId.get(contentId) ?? [])
          .reverse()}
        renderItem={({ item }) => <ContentCard item={item} />}
        ListEmptyComponent={
          <EmptyNote
            icon={Heart}
            text="Tap the heart to keep content you love."
          />
        }
      />
    </>
  );
}
