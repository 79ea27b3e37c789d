import type { NotificationKind, Scheduler } from "@daylark/platform";
import * as Notifications from "expo-notifications";

import { exactAlarms } from "./exactAlarms";
import {
  askToNotify,
  CHANNEL_ID,
  notificationPermission,
} from "./notificationPermission";
import { createTapFeed, DONE_ACTION } from "./notificationTaps";

function hasPassed(instant: Date): boolean {
  return instant.getTime() <= Date.now();
}

export function createScheduler(): Scheduler {
  // Without a handler, nothing shows while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let category: Promise<unknown> | null = null;

  async function actionsFor(
    kind: NotificationKind,
  ): Promise<Notifications.NotificationContentInput> {
    if (kind !== "reminder") return {};
    category ??= Notifications.setNotificationCategoryAsync(kind, [
      DONE_ACTION,
    ]).catch((error) => {
      category = null;
      throw error;
    });
    await category;
    return { categoryIdentifier: kind };
  }

  return {
    async schedule(id, fireAt, title, body, kind) {
      if (hasPassed(fireAt)) return;
      if ((await notificationPermission()) !== "granted") return;
      try {
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true, ...(await actionsFor(kind)) },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: fireAt,
            channelId: CHANNEL_ID,
          },
        });
      } catch (error) {
        // iOS refuses a time that passed while the call was on its way.
        if (!hasPassed(fireAt)) throw error;
      }
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async pendingIds() {
      const pending = await Notifications.getAllScheduledNotificationsAsync();
      return pending.map(({ identifier }) => identifier);
    },
    async deliveredIds() {
      const delivered = await Notifications.getPresentedNotificationsAsync();
      return delivered.map(({ request }) => request.identifier);
    },
    dismiss: Notifications.dismissNotificationAsync,
    permission: notificationPermission,
    requestPermission: askToNotify,
    firesOnTime: () => exactAlarms.areAllowed(),
    openAlarmSettings: () => exactAlarms.openSettings(),
    onTap: createTapFeed(),
  };
}
