import type { Request } from '@emberseal/domain/commands/registry';
import { inBatches } from '@emberseal/domain/lists/inBatches';

import { nextSlice } from '../db/slices';
import type { Workspace } from './session';

const COMMANDS_A_BATCH = 200;

/** For any number of changes that do not depend on each other. */
export async function runInBatches(workspace: Workspace, requests: readonly Request[]) {
  // The tap that asked for many is answered first.
  if (requests.length > 1) await nextSlice();
  for (const batch of inBatches(requests, COMMANDS_A_BATCH)) await workspace.runAll(batch);
}
