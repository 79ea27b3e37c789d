import { type ReactElement, useState } from "react";

import { FIRST_SETTINGS } from "@daylark/domain/settings/settingsSchema";
import Bell from "lucide-react-native/icons/bell";
import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";

import { Button } from "../common/Button";
import { GlyphLine } from "../common/GlyphLine";
import { Logo } from "../common/Logo";
import { MomentField } from "../common/MomentField";
import { morningField } from "../common/morningField";
import { Page } from "../common/Page";
import { Hairline, Panel } from "../common/Panel";
import { TextField } from "../common/TextField";
import { Txt } from "../common/Txt";
import { useGoalField } from "../common/useGoalField";
import { useServices } from "../shell/services";

export function WelcomeScreen(): ReactElement {
  const { ports, session } = useServices();
  const { goal, field } = useGoalField(FIRST_SETTINGS.dailyGoal);
  const [morningTime, setMorningTime] = useState(FIRST_SETTINGS.morningTime);
  const morning = morningField(morningTime);
  const canStart = goal !== undefined && !morning.error;

  async function begin(): Promise<void> {
    // Whatever the answer, the app starts, and Today says if reminders are off.
    await Promise.allSettled([ports.scheduler.requestPermission()]);
    await session.actions.saveSettings({
      dailyGoal: goal,
      morningTime,
      onboarded: true,
    });
  }

  return (
    <Page
      footer={
        <Button
          label="Get started"
          disabled={!canStart}
          className="grow"
          onPress={begin}
        />
      }
    >
      <View className="items-center gap-2 pt-10">
        <Logo size={88} />
        <Txt
          role="heading"
          aria-level={1}
          variant="figure"
          className="mt-2 text-center"
        >
          Welcome to Daylark
        </Txt>
        <Txt tone="muted" className="text-center">
          Plan your day, tick things off and learn what goes with your good
          days.
        </Txt>
      </View>
      <Panel>
        <TextField {...field} />
        <Hairline />
        <MomentField {...morning} onChange={setMorningTime} />
      </Panel>
      <View className="gap-4 px-4">
        <GlyphLine
          icon={Bell}
          title="Reminders when you need them"
          caption="Next, your phone asks you to allow notifications."
        />
        <GlyphLine
          icon={Lock}
          title="Everything stays on this phone"
          caption="No account, and nothing is sent anywhere."
        />
      </View>
    </Page>
  );
}
