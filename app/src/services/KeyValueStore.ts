/** Synchronous persistent storage on the device. `setString` throws if the write fails. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  remove(key: string): void;
  listKeys(): string[];
}
