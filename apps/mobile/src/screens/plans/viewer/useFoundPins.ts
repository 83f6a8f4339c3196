import { sortItems } from '@emberseal/domain/items/listing';
import type { Item } from '@emberseal/domain/items/model';
import { fold, searcher } from '@emberseal/domain/search/matching';
import { useMemo } from 'react';

import { useRows } from '../../../application/rows';
import type { Viewer } from './usePlanViewer';

const textOf = ({ number, labelCode, current }: Item) =>
  fold(`${number} ${number.replace(/\W/g, '')} ${labelCode ?? ''} ${current?.location ?? ''}`);

/** Searches this plan's pins and, if none matches, those on the site's other plans. */
export function useFoundPins(
  { siteId, plan }: Viewer,
  items: readonly Item[] | undefined,
  query: string,
) {
  const all = useRows(siteId, 'items');
  const searchHere = useMemo(() => searcher(sortItems(items ?? [], 'number'), textOf), [items]);
  const searchSite = useMemo(() => searcher(all ?? [], textOf), [all]);
  const here = searchHere(query);
  if (here.length > 0 || !query.trim()) return { found: here, elsewhere: false };
  const found = searchSite(query).filter(
    ({ pin, deleted }) => pin && pin.planId !== plan.id && !deleted,
  );
  return { found: sortItems(found, 'number'), elsewhere: found.length > 0 };
}
