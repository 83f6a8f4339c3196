import { SHARED } from '@emberseal/domain/commands/collections';
import { TIERS } from '@emberseal/domain/media/wanted';

import type { Stocktake } from '../../sync/files/Stocktake';
import { isOnline } from '../../sync/files/transfer';
import type { Workspace } from '../../sync/Workspace';

const PARTS = ['records', 'history', 'plans', 'photos', 'documents'] as const;
type Part = (typeof PARTS)[number];

/** Why something is missing. Where there are several reasons, the first of these is given. */
const REASONS = ['noSignal', 'noRoom', 'downloading', 'notKept', 'notUploaded'] as const;
type Reason = (typeof REASONS)[number];

export interface Readiness {
  state: 'checking' | 'ready' | Reason;
  missing: Part[];
}

/** A site needs the organisation's forms and tested systems as well as its own rows and files. */
export const scopesFor = (siteId: string) => [siteId, SHARED];

export function readinessOf(workspace: Workspace, siteId: string): Readiness {
  const { stocktakes, downloader, choices } = workspace.transfers;
  const coming = isOnline(workspace) ? 'downloading' : 'noSignal';
  const parts = new Set<Part>();
  const reasons = new Set<Reason>();
  let checked = true;

  function reasonFor({ scope, tier, tried }: Stocktake, hash: string): Reason {
    if (tried.get(hash) === 'notUploaded' || !workspace.services.mediaStore) return 'notUploaded';
    if (!choices.wants(scope, tier)) return 'notKept';
    return downloader.full.has(tier) ? 'noRoom' : coming;
  }

  for (const scope of scopesFor(siteId)) {
    for (const { collection } of workspace.store.gaps(scope)) {
      parts.add(collection === 'events' || collection === 'activity' ? 'history' : 'records');
      reasons.add(coming);
    }
    for (const tier of TIERS) {
      const stocktake = stocktakes.find(scope, tier);
      checked &&= stocktake?.finished ?? false;
      stocktake?.missing.forEach(({ kind }, hash) => {
        parts.add(kind);
        reasons.add(reasonFor(stocktake, hash));
      });
    }
  }
  return {
    state: REASONS.find((reason) => reasons.has(reason)) ?? (checked ? 'ready' : 'checking'),
    missing: PARTS.filter((part) => parts.has(part)),
  };
}
