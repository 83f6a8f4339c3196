import { startTransition, useEffect, useEffectEvent } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useIsWide } from '../theme/useIsWide';

type Opening<Row> = Readonly<{
  /** Shows a row in the detail pane, at a desk. */
  beside: (row: Row) => void;
  /** Goes to a row's own screen, on a phone. */
  alone: (row: Row) => void;
  /** Fills the pane unless `opened`. It stays there when a sync adds rows above it. */
  first: Row | undefined;
  opened: unknown;
}>;

/** Gives the function that opens a row of a `SplitView`'s list. */
export function useRowOpener<Row>({ beside, alone, first, opened }: Opening<Row>) {
  const wide = useIsWide();
  const empty = wide && !opened && first !== undefined;
  const openBeside = (row: Row) => startTransition(() => beside(row));
  const openFirst = useEffectEvent(() => first !== undefined && openBeside(first));
  useEffect(() => {
    if (empty) openFirst();
  }, [empty]);
  return useLatestCallback(wide ? openBeside : alone);
}
