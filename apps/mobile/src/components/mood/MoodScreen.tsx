import type { ReactElement } from "react";

import { FlatList, View } from "react-native";

import { Group } from "../common/Group";
import { usePageScroll } from "../common/Page";
import { periodName, Segments } from "../common/Segments";
import { TitleBar } from "../common/TitleBar";
import { Waiting } from "../common/Waiting";
import { EntryRow } from "./EntryRow";
import { MoodLogger } from "./MoodLogger";
import { MoodOverview } from "./MoodOverview";
import { useMoodScreen } from "./useMoodScreen";

export function MoodScreen(): ReactElement {
  const mood = useMoodScreen();
  const { history, period, setPeriod } = mood;
  const latestFirst = history.isReady ? [...mood.entries].reverse() : [];
  return (
    <>
      <TitleBar title="Mood" />
      <FlatList
        {...usePageScroll(8)}
        // Clipping detaches the note field on Android, which closes the keyboard.
        removeClippedSubviews={false}
        windowSize={5}
        initialNumToRender={1}
        maxToRenderPerBatch={3}
        data={latestFirst}
        renderItem={({ item }) => <EntryRow entry={item} />}
        ListHeaderComponent={
          <View className="gap-6">
            <MoodLogger />
            <Group title="Positivity index">
              <Segments
                options={[7, 30]}
                chosen={period}
                nameOf={periodName}
                onChoose={setPeriod}
              />
              {history.isReady ? (
                <MoodOverview {...mood} />
              ) : (
                <Waiting history={history} />
              )}
            </Group>
            {latestFirst.length > 0 && <Group title="Entries" />}
          </View>
        }
      />
    </>
  );
}
