/** "undetermined" means that asking would show the system's prompt. */
export type Permission = "granted" | "denied" | "undetermined";

export type Clock = {
  now(): Date;
  /** The phone's zone at this moment. `Date` may lag behind it until `Device.restart`. */
  timeZone(): string;
  uses24Hour(): boolean;
  /** 0 is Sunday. */
  firstWeekday(): number;
};

export type Device = {
  newId(): string;
  isInForeground(): boolean;
  /** Returns the function that unsubscribes. */
  onForeground(listener: () => void): () => void;
  openSettings(): Promise<void>;
  /** Restarts the JavaScript runtime. */
  restart(): Promise<void>;
  hideSplash(): void;
};
