import type { LabelLayout } from '@emberseal/reports/request';

import { useShelf } from '../shelves';

type Habits = Pick<LabelLayout, 'stock' | 'contact'>;

const ID = 'labels';

/** The label stock and contact line that this user last printed with on this device. */
export function useLabelHabits() {
  const shelf = useShelf<Habits & { id: string }>('reports');
  const { stock = 'L7160', contact = '' } = shelf.find(ID) ?? {};
  return {
    last: { stock, contact },
    // A habit is no one's work: if the store is full, the labels are still made.
    remember: (habits: Habits) => shelf.put({ ...habits, id: ID }).catch(() => undefined),
  };
}
