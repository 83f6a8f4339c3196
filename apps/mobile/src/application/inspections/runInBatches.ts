import type { Request } from '@emberseal/domain/commands/registry';

import type { Workspace } from '../session';

const COMMANDS_A_BATCH = 200;

export function inBatches<T>(list: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(list.length / size) }, (_, batch) =>
    list.slice(batch * size, (batch + 1) * size),
  );
}

/** For any number of changes that do not depend on each other. */
export async function runInBatches(workspace: Workspace, requests: readonly Request[]) {
  for (const batch of inBatches(requests, COMMANDS_A_BATCH)) await workspace.runAll(batch);
}
