import { type ReactElement, useEffect, useState } from "react";

import { Button } from "@daylark/mobile/src/components/common/Button";
import { Txt } from "@daylark/mobile/src/components/common/Txt";
import type { SchedulerStandIn } from "@daylark/test/schedulerStandIn";
import { View } from "react-native";
import { useStore } from "zustand";

/** Shows the latest notification that has fired, above the app, until it is answered. */
export function NotificationTray({
  scheduler,
}: {
  scheduler: SchedulerStandIn;
}): ReactElement | null {
  const latest = useStore(scheduler.state, ({ tray }) => tray.at(-1));
  const [seen, setSeen] = useState(() => scheduler.state.getState().tray);

  useEffect(() => {
    const timer = setInterval(scheduler.scheduled, 1000);
    return () => clearInterval(timer);
  }, [scheduler]);

  if (!latest || seen.includes(latest)) return null;
  const { id, title, body, kind } = latest;

  function answer(action?: "open" | "done"): void {
    setSeen(scheduler.state.getState().tray);
    if (action) scheduler.tap({ id, action });
  }

  return (
    <View
      role="region"
      aria-label="Notification"
      className="flex-row flex-wrap items-center justify-center gap-3 border-b border-edge bg-card p-3"
    >
      <View role="alert" className="shrink">
        <Txt variant="strong">{title}</Txt>
        <Txt variant="small" tone="muted">
          {body}
        </Txt>
      </View>
      <View className="flex-row gap-2">
        {kind === "reminder" && (
          <Button label="Done" onPress={() => answer("done")} />
        )}
        <Button kind="secondary" label="Open" onPress={() => answer("open")} />
        <Button kind="quiet" label="Later" onPress={() => answer()} />
      </View>
    </View>
  );
}
