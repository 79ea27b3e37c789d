import { memo, type ReactElement } from "react";

import { dayHeading } from "@daylark/domain/day/dayLabels";
import type { DiaryDay } from "@daylark/domain/report/diary";
import { countOf } from "@daylark/domain/text/countOf";
import BookOpen from "lucide-react-native/icons/book-open";
import Flag from "lucide-react-native/icons/flag";
import Flame from "lucide-react-native/icons/flame";
import Trophy from "lucide-react-native/icons/trophy";
import { FlatList } from "react-native";

import { DoneList } from "../common/DoneList";
import { EmptyNote } from "../common/EmptyNote";
import { GlyphLine } from "../common/GlyphLine";
import { Group } from "../common/Group";
import { usePageScroll } from "../common/Page";
import { Hairline, Panel } from "../common/Panel";
import { Txt } from "../common/Txt";
import { Waiting } from "../common/Waiting";
import { useCurrentDay } from "../shell/services";
import { useDiaryView } from "./useDiaryView";

const ACHIEVEMENTS = {
  goal_reached: { icon: Trophy, title: "Goal reached" },
  first_activity: { icon: Flag, title: "First activity completed" },
  streak_3: { icon: Flame, title: "3-day streak" },
  streak_7: { icon: Flame, title: "7-day streak" },
  streak_30: { icon: Flame, title: "30-day streak" },
};

const DiaryEntry = memo(function DiaryEntry({
  day: { date, points, done, achievements },
}: {
  day: DiaryDay;
}): ReactElement {
  return (
    <Group
      title={dayHeading(date, useCurrentDay())}
      aside={
        <Txt variant="caption" tone="muted">
          {countOf(points, "point")}
        </Txt>
      }
    >
      <Panel>
        {achievements.map(({ id, type }) => (
          <GlyphLine key={id} {...ACHIEVEMENTS[type]} />
        ))}
        {achievements.length > 0 && done.length > 0 && <Hairline />}
        <DoneList activities={done} />
      </Panel>
    </Group>
  );
});

export function DiaryView(): ReactElement {
  const { days, history, isComplete, showMore } = useDiaryView();
  return (
    <FlatList
      {...usePageScroll(24)}
      testID="diary"
      data={days}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <DiaryEntry day={item} />}
      initialNumToRender={2}
      maxToRenderPerBatch={3}
      windowSize={5}
      onEndReached={showMore}
      // The unit is viewport heights. With the default of 2 pixels, onEndReached may not fire after a fast scroll.
      onEndReachedThreshold={1}
      ListEmptyComponent={
        isComplete ? (
          <EmptyNote
            icon={BookOpen}
            text="Tick off an activity on Today, and your diary begins."
          />
        ) : null
      }
      ListFooterComponent={isComplete ? null : <Waiting history={history} />}
    />
  );
}
