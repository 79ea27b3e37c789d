import type { ReactElement } from "react";

import { Group } from "../common/Group";
import { Page } from "../common/Page";
import { Hairline, Panel } from "../common/Panel";
import { ReminderChoice } from "../common/ReminderChoice";
import { TitleBar } from "../common/TitleBar";
import { useServices, useSessionState } from "../shell/services";
import { AboutPanel } from "./AboutPanel";
import { CalendarPanel } from "./CalendarPanel";
import { ErasePanel } from "./ErasePanel";
import { GoalPanel } from "./GoalPanel";
import { MorningFields } from "./MorningFields";

export function PreferencesScreen(): ReactElement {
  const { saveSettings } = useServices().session.actions;
  const settings = useSessionState(({ records }) => records.settings);
  const props = { settings, save: saveSettings };
  return (
    <Page header={<TitleBar title="Settings" />}>
      <Group title="Goal">
        <GoalPanel {...props} />
      </Group>
      <Group title="Notifications">
        <Panel>
          <MorningFields {...props} />
          <Hairline />
          <ReminderChoice
            label="Default reminder"
            value={settings.defaultReminderMin}
            onChange={(defaultReminderMin) =>
              saveSettings({ defaultReminderMin })
            }
          />
        </Panel>
      </Group>
      <Group title="Calendar">
        <CalendarPanel {...props} />
      </Group>
      <Group title="Your data">
        <ErasePanel />
      </Group>
      <Group title="About">
        <AboutPanel />
      </Group>
    </Page>
  );
}
