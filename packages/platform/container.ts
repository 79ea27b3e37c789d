/** `json` should hold a WatchTick, but is unchecked. `key` names its place in the queue. */
export type QueuedTick = { key: string; json: string };

/** What the app shares with its widgets and the watch. Every call rejects while it is unreachable. */
export type SharedContainer = {
  /** Stores the snapshot, or removes it for null, and tells its readers. */
  publishSnapshot(json: string | null): Promise<void>;
  /** A tick stays queued until it is acknowledged. */
  queuedTicks(): Promise<QueuedTick[]>;
  acknowledge(keys: readonly string[]): Promise<void>;
  /** Fires when a tick arrives while the app runs. Returns the function that unsubscribes. */
  onTick(listener: () => void): () => void;
};
