import type { KeyValues, OpenStorage } from '@emberseal/mobile/src/db/KeyValues';

export interface StorageCall {
  store: string;
  method: keyof KeyValues;
  keys: string[];
}

/** A device's AsyncStorage. It outlives the app: hand it to new services to restart. */
export class MemoryStorage {
  /** Runs before each call. Throw from it, or never resolve, and the call changes nothing. */
  before: (call: StorageCall) => void | Promise<void> = () => {};

  constructor(readonly stores = new Map<string, Map<string, string>>()) {}

  /** What a backup would hold, or what a crash at this moment would leave. */
  copy(): MemoryStorage {
    return new MemoryStorage(
      new Map([...this.stores].map(([name, kept]) => [name, new Map(kept)])),
    );
  }

  readonly open: OpenStorage = (store) => {
    const values = this.stores.get(store) ?? new Map<string, string>();
    this.stores.set(store, values);
    const calling = async <T>(method: keyof KeyValues, keys: string[], work: () => T) => {
      await this.before({ store, method, keys });
      return work();
    };
    return {
      getMany: (keys) =>
        calling('getMany', keys, () =>
          Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
        ),
      setMany: (entries) =>
        calling('setMany', Object.keys(entries), () =>
          Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
        ),
      removeMany: (keys) =>
        calling('removeMany', keys, () => keys.forEach((key) => values.delete(key))),
      getAllKeys: () => calling('getAllKeys', [], () => [...values.keys()]),
      clear: () => calling('clear', [], () => values.clear()),
    };
  };
}
