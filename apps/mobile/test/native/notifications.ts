import { codedError, freshState, installExpoModule, isIos } from "./install";
import { systemPermission } from "./permission";

export const centre = freshState(() => ({
  permission: systemPermission(),
  /** iOS's quiet delivery. */
  provisional: false,
  /** Android's switch for all of the app's notifications. */
  switchedOff: false,
  exactAlarms: false,
  alarmSettingsOpened: 0,
  channels: new Map(),
  categories: new Map(),
  pending: new Map(),
  tray: new Map(),
  offered: new Map(),
  lastResponse: null,
  beforeScheduling: () => {},
}));

function readPermission() {
  const response = centre.permission.read();
  if (isIos) {
    const status = ["undetermined", "denied", "granted"].indexOf(
      response.status,
    );
    return { ...response, ios: { status: centre.provisional ? 3 : status } };
  }
  const enabled = response.granted && !centre.switchedOff;
  return { ...response, status: enabled ? "granted" : "denied" };
}

installExpoModule("ExpoNotificationPermissionsModule", {
  getPermissionsAsync: async () => readPermission(),
  async requestPermissionsAsync() {
    if (isIos || centre.channels.size > 0) centre.permission.prompt();
    return readPermission();
  },
});

installExpoModule("ExpoNotificationChannelGroupManager");

installExpoModule("ExpoNotificationChannelManager", {
  async setNotificationChannelAsync(id, channel) {
    if (!centre.channels.has(id)) centre.channels.set(id, { id, ...channel });
    return centre.channels.get(id);
  },
});

installExpoModule("ExpoNotificationCategoriesModule", {
  async setNotificationCategoryAsync(identifier, actions) {
    centre.categories.set(identifier, actions);
    return { identifier, actions };
  },
});

installExpoModule("ExpoNotificationScheduler", {
  async scheduleNotificationAsync(identifier, content, trigger) {
    centre.beforeScheduling();
    const passed = trigger.timestamp <= Date.now();
    if (isIos ? passed : centre.pending.size >= 500)
      throw codedError("ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE");
    centre.pending.delete(identifier);
    if (isIos ? centre.pending.size < 64 : !passed)
      centre.pending.set(identifier, { identifier, content, trigger });
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...centre.pending.values()],
  cancelScheduledNotificationAsync: async (id) =>
    void centre.pending.delete(id),
  cancelAllScheduledNotificationsAsync: async () => centre.pending.clear(),
});

installExpoModule("ExpoNotificationPresenter", {
  getPresentedNotificationsAsync: async () => [...centre.tray.values()],
  dismissNotificationAsync: async (id) => void centre.tray.delete(id),
  dismissAllNotificationsAsync: async () => centre.tray.clear(),
});

const handler = installExpoModule("ExpoNotificationsHandlerModule", {
  async handleNotificationAsync(id, { shouldShowBanner, shouldShowList }) {
    if (shouldShowBanner && shouldShowList)
      centre.tray.set(id, centre.offered.get(id));
  },
});

const emitter = installExpoModule("ExpoNotificationsEmitter", {
  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse() {
    centre.lastResponse = null;
  },
});

export const push = installExpoModule("ExpoPushTokenManager", {
  getDevicePushTokenAsync: jest.fn(),
});

installExpoModule("NotificationsServerRegistrationModule", {
  getRegistrationInfoAsync: async () => null,
});

if (!isIos) {
  installExpoModule("ExactAlarms", {
    areAllowed: async () => centre.exactAlarms,
    async openSettings() {
      centre.alarmSettingsOpened += 1;
    },
  });
}

/** While the app is open, the system shows only what the app's handler allows. */
export function fire(id, { appIsOpen = false } = {}) {
  const notification = { date: Date.now(), request: centre.pending.get(id) };
  if (!centre.pending.delete(id)) throw new Error(`${id} is not scheduled.`);
  (appIsOpen ? centre.offered : centre.tray).set(id, notification);
  if (appIsOpen) handler.emit("onHandleNotification", { id, notification });
}

export function buttonsOn(id) {
  const { categoryIdentifier } = centre.tray.get(id).request.content;
  return centre.categories.get(categoryIdentifier) ?? [];
}

export function deliverResponse(response) {
  centre.lastResponse = response;
  emitter.emit("onDidReceiveNotificationResponse", response);
}

/** Taps a notification in the tray, or its button with that title. */
export function tap(id, button) {
  const response = {
    notification: centre.tray.get(id),
    actionIdentifier: button
      ? buttonsOn(id).find(({ buttonTitle }) => buttonTitle === button)
          .identifier
      : "expo.modules.notifications.actions.DEFAULT",
  };
  if (isIos || !button) centre.tray.delete(id);
  deliverResponse(response);
  return response;
}
