import { useMemo } from 'react';

import { refuse } from '@emberseal/domain/commands/define';
import {
  itemsWithCode,
  itemsWithTypedCode,
  labelInUse,
  labelUrl,
} from '@emberseal/domain/items/labels';

import { useIndex } from '../rows';
import { useWorkspace } from '../session';

export function useLabelUrl(code: string): string {
  return labelUrl(useWorkspace().services.appUrl, code);
}

/** The server has the last word on a code, but the device can refuse one that it knows is taken. */
export function useBindLabel() {
  const workspace = useWorkspace();
  return async (siteId: string, itemId: string, labelCode: string) => {
    const items = await workspace.store.view.rows(siteId, 'items').load();
    const others = items.filter(({ id, deleted }) => id !== itemId && !deleted);
    const [holder] = itemsWithCode(others, labelCode);
    if (holder) refuse(labelInUse(holder));
    if (labelCode === itemId) refuse('That is this item’s own QR code, which already opens it.');
    await workspace.run('item.label', siteId, { itemId, labelCode });
  };
}

/**
 * The items that a scanned or typed code names, among the sites that the user may see. One on the
 * site that they are working in is the one that they mean.
 */
export function useItemsWithCode(
  code: string,
  { typed, siteId }: { typed?: boolean; siteId?: string },
) {
  const items = useIndex('items');
  return useMemo(() => {
    const found = items && (typed ? itemsWithTypedCode : itemsWithCode)(items, code);
    const here = found?.filter((entry) => entry.siteId === siteId);
    return here?.length ? here : found;
  }, [items, code, typed, siteId]);
}
