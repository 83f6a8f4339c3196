import type { Item } from '@emberseal/domain/items/model';
import { inBatches } from '@emberseal/domain/lists/inBatches';

import { nextSlice } from '../../db/slices';
import type { Workspace } from '../session';
import type { JobWatcher } from '../useLongJob';

/** No tap is heard while a command is applied. */
const ITEMS_A_TURN = 50;

export async function undoRows(
  workspace: Workspace,
  siteId: string,
  imported: readonly Item[],
  { onProgress, signal }: JobWatcher<{ done: number; total: number }>,
): Promise<number> {
  let done = 0;
  for (const batch of inBatches(imported, ITEMS_A_TURN)) {
    if (signal.aborted) break;
    if (done > 0) onProgress({ done, total: imported.length });
    const items = batch.map(({ id, number }) => ({ itemId: id, number }));
    await workspace.run('item.undoImport', siteId, { items });
    done += items.length;
    await nextSlice();
  }
  return done;
}
