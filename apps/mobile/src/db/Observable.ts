export type Unsubscribe = () => void;

export interface Watchable<T> {
  get(): T;
  subscribe(listener: () => void): Unsubscribe;
}

/** A value in the shape that `useSyncExternalStore` takes. */
export class Observable<T> implements Watchable<T> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: T) {}

  readonly get = (): T => this.value;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  set(value: T): void {
    if (value === this.value) return;
    this.value = value;
    for (const listener of [...this.listeners]) listener();
  }
}
