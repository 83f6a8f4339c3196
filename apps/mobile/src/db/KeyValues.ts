/** The part of AsyncStorage that the app uses. Each call is one transaction. */
export interface KeyValues {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export type OpenStorage = (name: string) => KeyValues;
