import { useEffect, useState } from 'react';

import { Refusal } from '@emberseal/domain/commands/define';
import type { Filters } from '@emberseal/reports/request';
import { select, type Selection } from '@emberseal/reports/selection/select';

import { useRows } from '../rows';
import { useWorkspace } from '../session';
import { pacing } from './pacing';
import { siteRows } from './siteRows';

/** What a report with these filters would hold. Undefined while that is being worked out. */
export function useReportSelection(siteId: string, filters: Filters): Selection | undefined {
  const { store, services } = useWorkspace();
  const items = useRows(siteId, 'items');
  const [selection, setSelection] = useState<Selection>();

  useEffect(() => {
    if (!items) return undefined;
    const control = new AbortController();
    const { signal } = control;
    siteRows(store.view, siteId)
      .then((rows) => select({ ...rows, items, progress: pacing(signal) }, filters))
      .then((found) => signal.aborted || setSelection(found))
      .catch((error) => signal.aborted || error instanceof Refusal || services.reportError(error));
    return () => control.abort();
  }, [store, services, siteId, items, filters]);

  return selection?.filters === filters ? selection : undefined;
}
