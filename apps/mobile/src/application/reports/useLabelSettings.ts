import type { LabelLayout } from '@emberseal/reports/request';

import { useShelf } from '../shelves';

type LabelSettings = Pick<LabelLayout, 'stock' | 'contact'>;

const ID = 'labels';

/** The label stock and contact line that this user last printed with on this device. */
export function useLabelSettings() {
  const shelf = useShelf<LabelSettings & { id: string }>('reports');
  const { stock = 'L7160', contact = '' } = shelf.find(ID) ?? {};
  return {
    last: { stock, contact },
    // A setting is no one's work: if the store is full, the labels are still made.
    remember: (settings: LabelSettings) =>
      shelf.put({ ...settings, id: ID }).catch(() => undefined),
  };
}
