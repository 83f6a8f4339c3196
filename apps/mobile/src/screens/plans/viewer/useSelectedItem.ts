import type { Item } from '@emberseal/domain/items/model';
import { useState } from 'react';

import { useGo } from '../../../navigation/useGo';
import { useIsWide } from '../../../theme/useIsWide';
import type { ViewerProps } from './usePlanViewer';

/** The item that the address names: in a bar under the plan, or at a desk beside it. */
export function useSelectedItem({ params, setParams }: ViewerProps, items?: readonly Item[]) {
  const go = useGo();
  const wide = useIsWide();
  const { siteId, itemId, savedItemId, placeItemId } = params;
  const first = placeItemId ?? itemId;
  const [closeUp, setCloseUp] = useState(first ? { id: first } : undefined);
  const find = (id?: string) => (id ? items?.find((other) => other.id === id) : undefined);
  const item = find(itemId ?? savedItemId);
  const beside = wide && itemId && item?.current ? item : undefined;
  const select = (id?: string) => setParams({ itemId: id, savedItemId: undefined });

  return {
    item,
    beside,
    inBar: beside ? undefined : item,
    justSaved: !itemId,
    closeUp,
    clear: () => select(),
    zoomTo(id: string) {
      select(id);
      setCloseUp({ id });
    },
    /** A defect that nobody has worked on has an issue in place of a record. */
    open(id: string) {
      const { current, openIssueIds: [issueId] = [] } = find(id) ?? {};
      if (current && wide) select(id);
      else if (current || !issueId) go.to('Record', { siteId, itemId: id });
      else go.to('Issue', { siteId, issueId });
    },
  };
}
