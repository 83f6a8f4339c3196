import { SHARED } from '@emberseal/domain/commands/collections';

import { useShareFile } from '../media/useShareFile';
import { useRows } from '../rows';
import { useWorkspace } from '../session';
import type { QueuedWork } from './queuedWork';
import { discard, exportOf, linesOf } from './refusedWork';

export function useContentOf(work: QueuedWork) {
  const templates = useRows(SHARED, 'templates');
  return templates && linesOf(work, templates);
}

export function useRefusedWork() {
  const workspace = useWorkspace();
  const shareFile = useShareFile();
  return {
    async retry(works: readonly QueuedWork[]) {
      for (const { id } of works) await workspace.reconsider(id, 'retry');
    },
    discard: (work: QueuedWork) => discard(workspace, work),
    async share(work: QueuedWork) {
      const { zipStream } = await import('@emberseal/reports/zip/zipStream');
      const content = zipStream(exportOf(workspace, work));
      await shareFile({ name: `${work.title}.zip`, type: 'application/zip', content });
    },
  };
}
