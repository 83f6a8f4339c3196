import type { Command } from '@emberseal/domain/sync/wire';

import type { Visitor } from '../../db/Device';
import { Observable } from '../../db/Observable';
import type { Services } from '../Services';
import type { Workspace } from '../Workspace';

// SKELETON for `media` to replace: these are the members that Workspace and Session call.
export class Transfers {
  /** Attachments (not files) that saved commands name and that are not yet uploaded. */
  readonly pendingCount = new Observable(0);
  constructor(private readonly workspace: Workspace) {}
  start(): void {}
  /** After this resolves, no download or upload may write a file. */
  async stop(): Promise<void> {}
  /** Hashes of captured files, not yet uploaded, that this payload's JSON names. */
  unsentIn(scope: string, json: string): string[] {
    return [];
  }
  /** Durably ties each command's `files` to it, then runs `save`; unties them if `save` throws. */
  claim(commands: readonly Command[], save: () => Promise<void>): Promise<void> {
    return save();
  }
  /** The user discarded this refused command: drop the unsent files that nothing else names. */
  async discard(commandId: string): Promise<void> {}
  /** Access to a site has gone: remove its downloaded files, never its unsent ones. */
  async wipeScope(scope: string): Promise<void> {}
}

/** Runs with no workspace open. `downloads` keeps unsent files; `everything` keeps none. */
export async function wipeFiles(services: Services, visitor: Visitor): Promise<void> {}
