import type { Scheduler } from "@daylark/platform";
import * as Notifications from "expo-notifications";

export const DONE_ACTION: Notifications.NotificationAction = {
  identifier: "done",
  buttonTitle: "Done",
  // A killed app hears of an action only if the action opens it.
  options: { opensAppToForeground: true },
};

export function createTapFeed(): Scheduler["onTap"] {
  // A tap can be both the last response and an event that is still on its way.
  const reported = new Set<string>();

  return (listener) => {
    function report({
      actionIdentifier,
      notification,
    }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const id = notification.request.identifier;
      const tap = `${id} ${notification.date} ${actionIdentifier}`;
      if (reported.has(tap)) return;
      reported.add(tap);

      const isDone = actionIdentifier === DONE_ACTION.identifier;
      // Android leaves a notification in the tray after its button is pressed.
      if (isDone) Notifications.dismissNotificationAsync(id).catch(() => {});
      listener({ id, action: isDone ? "done" : "open" });
    }

    const subscription =
      Notifications.addNotificationResponseReceivedListener(report);
    const waiting = Notifications.getLastNotificationResponse();
    if (waiting) report(waiting);
    return () => subscription.remove();
  };
}
