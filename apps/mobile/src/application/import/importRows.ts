import type { Payload } from '@emberseal/domain/commands/registry';
import { sumOf } from '@emberseal/domain/lists/sumOf';

import { nextSlice } from '../../db/slices';
import type { Workspace } from '../session';
import type { JobWatcher } from '../useLongJob';

type Import = Payload<'item.import'>;

/** Each write leaves something for a browser to collect, and 50,000 rows make 2,000 commands. */
const COMMANDS_A_WRITE = 4;

/** Each command is made in a turn of its own. */
async function* inWrites(payloads: Iterable<Import>): AsyncGenerator<Import[]> {
  const some: Import[] = [];
  await nextSlice();
  for (const payload of payloads) {
    if (some.push(payload) === COMMANDS_A_WRITE) yield some.splice(0);
    await nextSlice();
  }
  if (some.length > 0) yield some;
}

/** Each write is safe on the device before the next is made, so stopping loses nothing. */
export async function importRows(
  workspace: Workspace,
  scope: string,
  payloads: Iterable<Import>,
  { onProgress, signal }: JobWatcher<number>,
): Promise<void> {
  let imported = 0;
  for await (const some of inWrites(payloads)) {
    await workspace.runAll(some.map((payload) => ({ type: 'item.import', scope, payload })));
    imported += sumOf(some, ({ items }) => items.length);
    onProgress(imported);
    if (signal.aborted) return;
  }
}
