import type { Payload } from '@emberseal/domain/commands/registry';

import { giveWay, nextSlice } from '../../db/slices';
import type { Workspace } from '../session';
import type { JobWatcher } from '../useLongJob';

/** Each command is safe on the device before the next is made, so stopping loses nothing. */
export async function importRows(
  workspace: Workspace,
  siteId: string,
  payloads: Iterable<Payload<'item.import'>>,
  { onProgress, signal }: JobWatcher<number>,
): Promise<void> {
  let imported = 0;
  await nextSlice();
  for (const payload of payloads) {
    await giveWay();
    await workspace.run('item.import', siteId, payload);
    onProgress((imported += payload.items.length));
    await nextSlice();
    if (signal.aborted) return;
  }
}
