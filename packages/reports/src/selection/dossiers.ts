import type { HistoryEvent } from '@emberseal/domain/history/model';
import type { Dossier } from '@emberseal/domain/history/verify';
import type { Result } from '@emberseal/domain/inspections/model';
import type { Issue } from '@emberseal/domain/issues/model';
import type { Item } from '@emberseal/domain/items/model';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import { inBatches } from '@emberseal/domain/lists/inBatches';
import { byId } from '@emberseal/domain/lists/keyBy';
import { figure } from '@emberseal/domain/text/counting';

import { among, type Read, type RowSource } from '../source';

const ITEMS_AT_ONCE = 200;

export interface ItemDossier extends Dossier {
  issues: readonly Issue[];
  results: readonly Result[];
}

interface Reading {
  /** What progress calls each item, such as "Sheet". */
  step: string;
  events?: boolean;
  results?: boolean;
}

/** The events of these subjects, oldest first. */
export async function eventsOf(read: Read, subjectIds: string[]): Promise<HistoryEvent[]> {
  const isSubject = among(subjectIds);
  const events = await read('events', (id) => isSubject(id.slice(0, id.lastIndexOf('_'))));
  return events.sort((a, b) => a.position - b.position);
}

/** Only the server hashes an event. */
export const unsentIn = (events: readonly HistoryEvent[]) =>
  new Set(events.flatMap(({ hash, commandId }) => (hash ? [] : commandId)));

async function readBatch(read: Read, itemIds: string[], reading: Reading) {
  const isItem = among(itemIds);
  const items = await read('items', isItem);
  const records = await read('records', among(items.flatMap(({ recordIds }) => recordIds)));
  const events = reading.events ? await eventsOf(read, itemIds) : [];
  const results = reading.results
    ? await read('results', (id) => isItem(id.slice(id.indexOf('_') + 1)))
    : [];
  return {
    items: byId(items),
    records: groupBy(records, ({ itemId }) => itemId),
    events: groupBy(events, ({ subjectId }) => subjectId),
    results: groupBy(results, ({ itemId }) => itemId),
  };
}

/** Each item with its rows, in the order given. One batch is in memory at a time. */
export async function* dossiersOf(
  source: RowSource,
  items: readonly Item[],
  reading: Reading,
): AsyncGenerator<ItemDossier> {
  const issues = groupBy(source.issues, ({ itemId }) => itemId);
  const total = items.length;
  let done = 0;
  for (const some of inBatches(items, ITEMS_AT_ONCE)) {
    const itemIds = some.map(({ id }) => id);
    const batch = await source.atOnce(source.site.id, (read) => readBatch(read, itemIds, reading));
    for (const item of itemIds.flatMap((id) => batch.items.get(id) ?? [])) {
      const message = `${reading.step} ${figure(done + 1)} of ${figure(total)}`;
      await source.progress({ message, done: done++, total });
      const events = batch.events.get(item.id) ?? [];
      yield {
        item,
        events,
        unsentIds: unsentIn(events),
        records: batch.records.get(item.id) ?? [],
        results: batch.results.get(item.id) ?? [],
        issues: issues.get(item.id) ?? [],
        templates: source.templates,
      };
    }
  }
}
