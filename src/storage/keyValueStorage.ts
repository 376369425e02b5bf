/** The AsyncStorage methods that the app depends on. The entry point provides them. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Stores all of `entries` or none of them. */
  setMany(entries: Record<string, string>): Promise<void>;
  clear(): Promise<void>;
}
