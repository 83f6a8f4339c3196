import { useCallback, useState } from 'react';

import { markAt } from '@emberseal/domain/inspections/checklist';
import type { Inspection } from '@emberseal/domain/inspections/model';
import { pendingAfter, type Stop, type Walk } from '@emberseal/domain/inspections/walk/walk';

import { useShelf } from '../shelves';

/** The item that this person last chose, so that they resume on their own floor. */
interface Bookmark {
  id: string;
  itemId: string;
}

function firstPendingFrom(walk: Walk, marks: readonly string[], itemId = ''): string | null {
  const stop = walk.byItem.get(itemId);
  if (stop && markAt(marks, stop) === 'pending') return itemId;
  return pendingAfter(walk, marks, stop?.index ?? -1, 1)[0]?.itemId ?? null;
}

/**
 * Which item is showing. It moves only when its user acts, never on a sync, so that a tap cannot
 * land on an item that they have not seen.
 */
export function usePosition({ id, marks }: Inspection, walk: Walk) {
  const bookmarks = useShelf<Bookmark>('checklistBookmarks');
  const resumed = () => firstPendingFrom(walk, marks, bookmarks.find(id)?.itemId);
  // Undefined until there is a first item to show, as the checklist may still be downloading.
  const [itemId, setItemId] = useState<string | null>();
  const first = itemId === undefined && resumed();
  if (first) setItemId(first);
  const stop = walk.byItem.get(itemId ?? '');

  const jumpTo = useCallback(
    (chosen: string) => {
      setItemId(chosen);
      return bookmarks.put({ id, itemId: chosen });
    },
    [bookmarks, id],
  );

  return {
    stop,
    jumpTo,
    resume: () => setItemId(resumed()),
    /** `justDone` were given their results too lately to show in the marks. */
    moveOn(fromId: string, justDone: readonly Stop[] = []) {
      const from = walk.byItem.get(fromId) ?? stop;
      const done = new Set(justDone);
      const ahead = pendingAfter(walk, marks, from?.index ?? -1, done.size + 1);
      setItemId(ahead.find((next) => !done.has(next))?.itemId ?? null);
    },
  };
}
