import { byId } from '@emberseal/domain/lists/keyBy';
import { useMemo } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import {
  FACETS,
  filteringItems,
  findingOptions,
  sortingItems,
  type Facets,
  type ItemFilters,
  type Order,
} from '@emberseal/domain/items/listing';
import type { Item } from '@emberseal/domain/items/model';
import { levelsOn } from '@emberseal/domain/items/place';
import { needsPin, STATUS_NAMES, statusOf } from '@emberseal/domain/items/status';
import type { IdMap } from '@emberseal/domain/lists/IdMap';
import { filtering } from '@emberseal/domain/lists/steps';
import { fold } from '@emberseal/domain/search/matching';
import { preparingSearch } from '@emberseal/domain/search/preparingSearch';
import { stageOf } from '@emberseal/domain/workflows/stages';

import { useRecordText, useRows } from '../rows';
import { useFound, useTextsByItem } from '../useSearched';
import { useWorkedOut } from '../useWorkedOut';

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

function* arranging(items: readonly Item[], filters: ItemFilters, facets: Facets, order: Order) {
  return yield* sortingItems(yield* filteringItems(items, filters, facets), order);
}

/** Until the text of records has loaded, their digests serve. */
function searchingItems(items: readonly Item[], texts: IdMap<string> | undefined) {
  return preparingSearch(items, ({ id, number, labelCode, level, current }) => {
    const digest = [number, labelCode, level, current?.formName, current?.location].join('\n');
    return [fold(digest), texts?.get(id)].join('\n');
  });
}

function* surveying(items: readonly Item[], facets: Facets) {
  const choices = [];
  for (const facet of FACETS) {
    choices.push({ facet, options: yield* findingOptions(items, facets[facet]) });
  }
  const unpinned = yield* filtering(items, needsPin);
  const deleted = yield* filtering(items, ({ deletedIds }) => deletedIds);
  return { total: items.length, choices, unpinned: unpinned.length, deleted: deleted.length };
}

/** The choices for each filter of a site's items, and how many each switch would show. */
export function useItemSurvey(siteId: string) {
  const all = useRows(siteId, 'items');
  const facets = useFacets(siteId);
  return useWorkedOut(useMemo(() => all && surveying(all, facets), [all, facets]));
}

interface Listing {
  query: string;
  filters: ItemFilters;
  order: Order;
}

/** A site's items as the Records tab lists them. */
export function useSiteItems(siteId: string, { query, filters, order }: Listing) {
  const all = useRows(siteId, 'items');
  const facets = useFacets(siteId);
  const listed = useWorkedOut(
    useMemo(() => all && arranging(all, filters, facets, order), [all, filters, facets, order]),
  );
  const texts = useTextsByItem(useRecordText(query.trim() !== '', siteId));
  const search = useMemo(() => listed && searchingItems(listed, texts), [listed, texts]);
  return useFound(search, query) ?? listed;
}
