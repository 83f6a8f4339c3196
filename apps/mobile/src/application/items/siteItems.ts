import { byId } from '@emberseal/domain/lists/keyBy';
import { useDeferredValue, useMemo } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import {
  FACETS,
  filterItems,
  optionsAmong,
  sortItems,
  type Facets,
  type ItemFilters,
  type Order,
} from '@emberseal/domain/items/listing';
import type { Item } from '@emberseal/domain/items/model';
import { levelsOn } from '@emberseal/domain/items/place';
import { STATUS_NAMES, statusOf } from '@emberseal/domain/items/status';
import { fold, searcher } from '@emberseal/domain/search/matching';
import { stageOf } from '@emberseal/domain/workflows/stages';

import { useRecordText, useRows } from '../rows';

function useFacets(siteId: string): Facets {
  const buildingRows = useRows(siteId, 'buildings');
  const planRows = useRows(siteId, 'plans');
  const workflowRows = useRows(SHARED, 'workflows');
  return useMemo(() => {
    const [buildings, workflows] = [byId(buildingRows ?? []), byId(workflowRows ?? [])];
    const levelOf = levelsOn(planRows ?? []);
    return {
      status: (item) => [statusOf(item), STATUS_NAMES[statusOf(item)]],
      building: ({ buildingId }) => [
        buildingId,
        buildings.get(buildingId ?? '')?.name ?? 'Building',
      ],
      level: (item) => [levelOf(item)],
      form: ({ current }) => [current?.formId, current?.formName],
      person: ({ current }) => [current?.by.id, current?.by.name],
      stage({ current }) {
        if (!current || current.state === 'imported') return [];
        const workflow = workflows.get(current.workflowId);
        return workflow ? [stageOf(workflow, current.stage)?.label] : [];
      },
    };
  }, [buildingRows, planRows, workflowRows]);
}

/** Until the text of records has loaded, their digests serve. */
function useSearch(siteId: string, items: readonly Item[] | undefined, query: string) {
  const searching = query.trim() !== '';
  const records = useRecordText(searching, siteId);
  const search = useMemo(() => {
    if (!searching || !items) return undefined;
    const texts = new Map(
      items.map(({ id, number, labelCode, level, current }) => [
        id,
        fold([number, labelCode, level, current?.formName, current?.location].join('\n')),
      ]),
    );
    for (const record of records ?? []) {
      const text = texts.get(record.itemId);
      if (text) texts.set(record.itemId, `${text}\n${record.text}`);
    }
    return searcher(items, ({ id }) => texts.get(id) ?? '');
  }, [searching, items, records]);
  return useMemo(() => search?.(query) ?? items, [search, query, items]);
}

export interface Listing {
  query: string;
  filters: ItemFilters;
  order: Order;
}

/** A site's items as the Records tab lists them, with the choices for each of its filters. */
export function useSiteItems(siteId: string, { query, filters, order }: Listing) {
  const all = useRows(siteId, 'items');
  const facets = useFacets(siteId);
  const filtered = useMemo(
    () => all && sortItems(filterItems(all, filters, facets), order),
    [all, filters, facets, order],
  );
  // The list shows first, and its filters follow in a turn of their own.
  const listed = useDeferredValue(all);
  const choices = useMemo(
    () => FACETS.map((facet) => ({ facet, options: optionsAmong(listed ?? [], facets[facet]) })),
    [listed, facets],
  );
  return { all, choices, shown: useSearch(siteId, filtered, useDeferredValue(query)) };
}
