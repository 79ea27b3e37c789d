/** Values are JSON texts. Any call may reject. */
export type StoragePort = {
  keys(): Promise<readonly string[]>;
  get(key: string): Promise<string | null>;
  /** Leaves the old value or the new one, even if the app is killed or the call rejects. */
  set(key: string, value: string): Promise<void>;
  /** May stop partway. */
  remove(keys: readonly string[]): Promise<void>;
};
