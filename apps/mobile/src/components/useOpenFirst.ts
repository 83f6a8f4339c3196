import { useEffect, useEffectEvent } from 'react';

import { useIsWide } from '../theme/useIsWide';

/**
 * Fills a desk's detail pane with a list's first row while none is open. The row is opened, not
 * just shown, so that it stays put when a sync adds others above it.
 */
export function useOpenFirst<Row>(
  opened: unknown,
  first: Row | undefined,
  open: (row: Row) => void,
): void {
  const wanted = useIsWide() && !opened && first !== undefined;
  const openFirst = useEffectEvent(() => first !== undefined && open(first));
  useEffect(() => {
    if (wanted) openFirst();
  }, [wanted]);
}
