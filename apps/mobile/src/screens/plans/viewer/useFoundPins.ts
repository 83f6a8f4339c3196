import { sortingItems } from '@emberseal/domain/items/listing';
import type { Item } from '@emberseal/domain/items/model';
import { filtering } from '@emberseal/domain/lists/steps';
import { useDeferredValue, useMemo } from 'react';

import { useRows } from '../../../application/rows';
import { useSearched } from '../../../application/useSearched';
import { useWorkedOut } from '../../../application/useWorkedOut';
import type { Viewer } from './usePlanViewer';

const NONE: readonly Item[] = [];

const textOf = ({ number, labelCode, current }: Item) =>
  `${number} ${number.replace(/\W/g, '')} ${labelCode ?? ''} ${current?.location ?? ''}`;

function* pinnedElsewhere(items: readonly Item[], planId: string) {
  const pinned = yield* filtering(
    items,
    (item) => item.pin && item.pin.planId !== planId && !item.deleted,
  );
  return yield* sortingItems(pinned, 'number');
}

/** Searches this plan's pins and, if none matches, those on the site's other plans. */
export function useFoundPins(
  { siteId, plan }: Viewer,
  items: readonly Item[] | undefined,
  query: string,
) {
  const all = useRows(siteId, 'items');
  // The tap that opens the sheet has enough to do.
  const opened = useDeferredValue(true, false);
  const own = useWorkedOut(
    useMemo(() => (opened ? items && sortingItems(items, 'number') : undefined), [opened, items]),
    { onInput: true },
  );
  const here = useSearched(own ?? NONE, textOf, query);
  const lookFurther = own !== undefined && here.length === 0 && query.trim() !== '';
  const others = useWorkedOut(
    useMemo(
      () => pinnedElsewhere((lookFurther && all) || NONE, plan.id),
      [lookFurther, all, plan.id],
    ),
  );
  const further = useSearched(others ?? NONE, textOf, query);
  const elsewhere = lookFurther && further.length > 0;
  const found = own && (elsewhere ? further : here);
  // Until a search is prepared, it gives back the very list that it was handed.
  const searched = found !== own && found !== others;
  return { found, elsewhere, sole: searched && found?.length === 1 ? found[0] : undefined };
}
