import { levelOn } from '@emberseal/domain/access/permissions';
import { SHARED } from '@emberseal/domain/commands/collections';
import type { Tier } from '@emberseal/domain/media/wanted';

import type { Shelf } from '../../db/Shelf';
import type { Workspace } from '../Workspace';

const VIDEOS = 'videosOnWifi';
const keepId = (scope: string) => `keep_${scope}`;

/** What this user has chosen, on this device, about which files travel when. */
export class FileChoices {
  readonly shelf: Shelf<{ id: string; on: boolean }>;

  constructor(private readonly workspace: Workspace) {
    this.shelf = workspace.store.work.shelf('fileChoices');
  }

  videosWaitForWifi(): boolean {
    return this.shelf.find(VIDEOS)?.on ?? false;
  }

  setVideosWaitForWifi(on: boolean): Promise<void> {
    return this.shelf.put({ id: VIDEOS, on });
  }

  keepsOffline(scope: string): boolean {
    const { account, services, store } = this.workspace;
    // The organisation's own files are few, and every site needs its tested systems' details.
    if (scope === SHARED) return true;
    const site = store.view.summary(scope).get()?.site;
    const worksHere = site?.archived === false && levelOn(site.teams, account.access.get());
    return (
      this.shelf.find(keepId(scope))?.on ?? (services.platform !== 'web' && worksHere === 'write')
    );
  }

  wants(scope: string, tier: Tier): boolean {
    return tier === 'basics' || this.keepsOffline(scope);
  }

  setKeepsOffline(scope: string, on: boolean): Promise<void> {
    return this.shelf.put({ id: keepId(scope), on });
  }
}
