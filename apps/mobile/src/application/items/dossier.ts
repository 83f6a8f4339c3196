import { SHARED, type Collection } from '@emberseal/domain/commands/collections';
import type { Break } from '@emberseal/domain/history/chain';
import { detailOf } from '@emberseal/domain/history/facts';
import { historyBreak, type Dossier } from '@emberseal/domain/history/verify';
import { byId } from '@emberseal/domain/lists/keyBy';

import type { Store } from '../../db/Store';
import type { Query } from '../../db/View';

export interface HeldDossier extends Required<Dossier> {
  /** The server has rows of this site that the device lacks, and some may be this item's. */
  behind: boolean;
}

const NEEDED: readonly Collection[] = ['items', 'records', 'events'];

/** An item with its records, events and forms, all as of one moment, so that they can be compared. */
export function dossierQuery(
  store: Store,
  siteId: string,
  itemId: string,
): Query<HeldDossier | null> {
  const { view } = store;
  const itemQuery = view.row(siteId, 'items', itemId);
  const eventsQuery = view.history(siteId, itemId);

  const recordQueries = () =>
    (itemQuery.get()?.recordIds ?? []).map((id) => view.row(siteId, 'records', id));

  function templateQueries() {
    const named = (eventsQuery.get() ?? [])
      .map(detailOf)
      .flatMap(({ record, givenOn }) => [record?.to.templateId, givenOn]);
    const ids = new Set([...named, ...recordQueries().map((query) => query.get()?.templateId)]);
    return [...ids].flatMap((id) => (id ? view.row(SHARED, 'templates', id) : []));
  }

  const parts = (): Query<unknown>[] => [
    itemQuery,
    eventsQuery,
    ...recordQueries(),
    ...templateQueries(),
  ];

  function get(): HeldDossier | null | undefined {
    if (parts().some((part) => part.get() === undefined)) return undefined;
    const item = itemQuery.get();
    if (!item) return null;
    const templates = templateQueries().flatMap((query) => query.get() ?? []);
    return {
      item,
      events: eventsQuery.get() ?? [],
      records: recordQueries().flatMap((query) => query.get() ?? []),
      templates: byId(templates),
      unsentIds: new Set(store.outbox.get().map(({ id }) => id)),
      behind:
        store.hasGlimpsedAhead(siteId) ||
        store.gaps(siteId).some(({ collection }) => NEEDED.includes(collection)),
    };
  }

  async function load(): Promise<HeldDossier | null> {
    await Promise.all(parts().map((part) => part.load()));
    const dossier = get();
    return dossier === undefined ? load() : dossier;
  }

  function subscribe(listener: () => void) {
    // A scope's summary is announced whenever anything in it changes.
    const sources = [itemQuery, view.summary(siteId), view.summary(SHARED)];
    const stops = sources.map((source) => source.subscribe(listener));
    return () => stops.forEach((stop) => stop());
  }

  return { get, load, subscribe };
}

export type Verification =
  | { outcome: 'verified'; fingerprint: string }
  | { outcome: 'unsent' }
  | { outcome: 'incomplete' }
  | ({ outcome: 'broken' } & Break);

export function verificationOf(dossier: HeldDossier): Verification {
  const broken = historyBreak(dossier);
  if (broken) {
    return dossier.behind && !broken.certain
      ? { outcome: 'incomplete' }
      : { outcome: 'broken', ...broken };
  }
  const last = dossier.events.findLast(({ hash }) => hash);
  if (!last) return { outcome: 'unsent' };
  return { outcome: 'verified', fingerprint: last.hash };
}
