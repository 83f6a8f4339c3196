/** What to do for each key, by its name in lower case. */
export type Keys = Readonly<Record<string, (() => unknown) | undefined>>;

/** A phone has no keys to listen to. */
export function useKeys(_keys: Keys): void {}
