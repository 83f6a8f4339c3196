import { useMemo } from 'react';

import { arrivedBy } from '@emberseal/domain/history/asAt';
import { timelineOf } from '@emberseal/domain/history/timeline';

import { useOrganisation } from '../rows';
import { useWorkspace } from '../session';
import { useFollowed } from '../watching';
import { dossierQuery, verificationOf } from './dossier';

/** An item's checked timeline, newest first, up to the end of the day `asAt` if one is given. */
export function useItemHistory(siteId: string, itemId: string, asAt?: string) {
  const { store } = useWorkspace();
  const timeZone = useOrganisation()?.timeZone;
  const dossier = useFollowed(
    useMemo(() => dossierQuery(store, siteId, itemId), [store, siteId, itemId]),
  );
  return useMemo(() => {
    if (!dossier) return dossier;
    if (!timeZone) return undefined;
    const events = asAt ? arrivedBy(dossier.events, asAt, timeZone) : dossier.events;
    return {
      item: dossier.item,
      verification: verificationOf(dossier),
      entries: timelineOf(events, dossier.templates).reverse(),
    };
  }, [dossier, asAt, timeZone]);
}
