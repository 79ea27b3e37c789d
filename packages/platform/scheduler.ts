import type { Permission } from "./device";

/** A reminder carries the "Done" action; a morning does not. */
export type NotificationKind = "reminder" | "morning";

export type NotificationTap = { id: string; action: "open" | "done" };

export type Scheduler = {
  /** Replaces the same id. Does nothing without permission, or for a time that has passed. */
  schedule(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
    kind: NotificationKind,
  ): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels all that is pending and clears the tray. */
  cancelAll(): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** What has fired and is still in the tray. */
  deliveredIds(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** False on Android while the app may not set exact alarms. */
  firesOnTime(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
  /** Reports each tap once, the one that launched the app included. Returns the function that unsubscribes. */
  onTap(listener: (tap: NotificationTap) => void): () => void;
};
