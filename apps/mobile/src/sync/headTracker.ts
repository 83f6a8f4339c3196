import type { Head } from '@emberseal/domain/sync/wire';

import type { Watcher } from './Server';

/** Compares each list of heads, from any of a number of listeners, with what was known before. */
export function headTracker(watcher: Watcher, listeners: number) {
  const lists = new Map<number, readonly Head[]>();
  const known = new Map(watcher.scopes.map((scope) => [scope, 0]));
  return (listener: number, heads: readonly Head[]) => {
    const moved = heads.filter(({ scope, seq }) => known.get(scope) !== seq);
    for (const { scope, seq } of moved) known.set(scope, seq);
    if (moved.length) watcher.onHeads(moved);

    if (lists.set(listener, heads).size < listeners) return;
    const reached = new Set([...lists.values()].flat().map(({ scope }) => scope));
    if (reached.size < known.size) watcher.onDoubt();
  };
}
