import type { ReactElement } from "react";

import { catalogue } from "@daylark/catalogue";
import { doneOn } from "@daylark/domain/activity/activityLists";
import { contentOn } from "@daylark/domain/content/dailyPicks";
import { moodsInOrder } from "@daylark/domain/mood/moodSummary";
import { onDay } from "@daylark/domain/records/byDay";
import { scoreOn } from "@daylark/domain/score/points";

import { DoneList } from "../common/DoneList";
import { GlyphLine } from "../common/GlyphLine";
import { Group } from "../common/Group";
import { Page } from "../common/Page";
import { Hairline, Panel } from "../common/Panel";
import { Txt } from "../common/Txt";
import { CONTENT_ICONS } from "../inspire/ContentCard";
import { EntryRow } from "../mood/EntryRow";
import { useCurrentDay, useSessionState } from "../shell/services";
import { PointSources } from "./PointSources";

function NoneYet({ text }: { text: string }): ReactElement {
  return (
    <Panel>
      <Txt variant="small" tone="muted">
        {text}
      </Txt>
    </Panel>
  );
}

export function TodayReportView(): ReactElement {
  const today = useCurrentDay();
  const { activities, moods, scoreEvents, dailyContent, settings } =
    useSessionState(({ records }) => records);
  const done = doneOn(activities, today);
  const entries = moodsInOrder(moods, { from: today, to: today });
  const hasRead = onDay(dailyContent, today).some(
    ({ openedAt }) => openedAt !== null,
  );

  return (
    <Page>
      <Group title="Points earned">
        <Panel>
          <Txt
            testID="report.total"
            variant="figure"
          >{`${scoreOn(scoreEvents, today)} of ${settings.dailyGoal} points`}</Txt>
          <Hairline />
          <PointSources events={scoreEvents} day={today} />
        </Panel>
      </Group>
      <Group title="Completed">
        {done.length > 0 ? (
          <Panel>
            <DoneList activities={done} />
          </Panel>
        ) : (
          <NoneYet text="What you tick off today appears here." />
        )}
      </Group>
      <Group title="Mood entries">
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
        {entries.length === 0 && (
          <NoneYet text="None yet. A face on the Mood tab is enough." />
        )}
      </Group>
      <Group title="Content read">
        {hasRead ? (
          <Panel>
            {Object.values(contentOn(dailyContent, today, catalogue)).map(
              ({ id, kind, text, author }) => (
                <GlyphLine
                  key={id}
                  icon={CONTENT_ICONS[kind]}
                  title={text}
                  caption={author}
                />
              ),
            )}
          </Panel>
        ) : (
          <NoneYet text="Today's quote and tip are waiting in Inspire." />
        )}
      </Group>
    </Page>
  );
}
