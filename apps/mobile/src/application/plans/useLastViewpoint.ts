import { WHOLE_PICTURE, type Viewpoint } from '@emberseal/domain/plans/camera';
import { dequal } from 'dequal';

import { useShelf } from '../shelves';

/** Where this user last left a plan on this device. */
export function useLastViewpoint(planId: string | null) {
  const shelf = useShelf<{ id: string; viewpoint: Viewpoint }>('viewpoints');
  const stored = () => (planId && shelf.find(planId)?.viewpoint) || WHOLE_PICTURE;
  return {
    last: stored(),
    remember(viewpoint: Viewpoint) {
      if (!planId || dequal(viewpoint, stored())) return;
      // A position is no one's work: if the store is full or has closed, nothing is lost.
      shelf.put({ id: planId, viewpoint }).catch(() => undefined);
    },
  };
}
