import type { ReactElement } from "react";

import BellOff from "lucide-react-native/icons/bell-off";

import { Banner } from "../common/Banner";
import { useServices, useSessionState } from "../shell/services";
import { useConfirmation } from "../shell/useConfirmation";

export function ReminderBanner(): ReactElement | null {
  const {
    ports: { device, scheduler },
    session,
  } = useServices();
  const confirm = useConfirmation();
  const health = useSessionState(({ reminders }) => reminders);
  if (health === "on") return null;

  const { text, label, remedy } = {
    denied: {
      text: "Reminders are off",
      label: "Open settings",
      remedy: device.openSettings,
    },
    undetermined: {
      text: "Reminders are off",
      label: "Turn on",
      remedy: scheduler.requestPermission,
    },
    late: {
      text: "Reminders may come late",
      label: "Allow alarms",
      remedy: scheduler.openAlarmSettings,
    },
    failing: {
      text: "Reminders could not be set",
      label: "Retry",
      remedy: undefined,
    },
  }[health];

  async function mend(): Promise<void> {
    await remedy?.().catch(() =>
      confirm("Please allow this in your phone's settings."),
    );
    session.catchUp();
  }

  return (
    <Banner icon={BellOff} text={text} action={{ label, onPress: mend }} />
  );
}
