import type { Permission } from "@daylark/platform";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { permissionOf } from "./permissionOf";

export const CHANNEL_ID = "reminders";

/** Creates Android's channel if it is missing. One that exists keeps the user's choices. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== "android") return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders and good mornings",
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

export async function notificationPermission(): Promise<Permission> {
  const channel = await ensureChannel();
  if (channel?.importance === Notifications.AndroidImportance.NONE)
    return "denied";
  const response = await Notifications.getPermissionsAsync();
  // The library calls iOS's quiet delivery "undetermined".
  if (response.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL)
    return "granted";
  return permissionOf(response);
}

export async function askToNotify(): Promise<Permission> {
  await ensureChannel();
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return notificationPermission();
}
