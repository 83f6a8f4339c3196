import type { Payload } from '@emberseal/domain/commands/registry';

import { pause } from '../../db/pause';
import type { Workspace } from '../session';

interface Watcher {
  onProgress(imported: number): void;
  signal: AbortSignal;
}

/** Each command is safe on the device before the next is made, so stopping loses nothing. */
export async function importRows(
  workspace: Workspace,
  siteId: string,
  payloads: Iterable<Payload<'item.import'>>,
  { onProgress, signal }: Watcher,
): Promise<void> {
  let imported = 0;
  for (const payload of payloads) {
    await workspace.run('item.import', siteId, payload);
    onProgress((imported += payload.items.length));
    await pause();
    if (signal.aborted) return;
  }
}
