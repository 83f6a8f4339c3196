import { refuse } from '@emberseal/domain/commands/define';
import { itemsWithCode, labelInUse, labelUrl } from '@emberseal/domain/items/labels';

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
