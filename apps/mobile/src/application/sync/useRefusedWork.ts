import { SHARED } from '@emberseal/domain/commands/collections';
import type { ZipEntry } from '@emberseal/reports/zip/zipStream';

import { shareFile } from '../media/shareFile';
import { useRows } from '../rows';
import { useWorkspace } from '../session';
import type { QueuedWork } from './queuedWork';
import { discard, exportOf, exportOfUploads, linesOf } from './refusedWork';

export function useContentOf(work: QueuedWork) {
  const templates = useRows(SHARED, 'templates');
  return templates && linesOf(work, templates);
}

export function useRefusedWork() {
  const workspace = useWorkspace();

  async function shareZip(name: string, entries: AsyncGenerator<ZipEntry>) {
    const { zipStream } = (await import('../reports/fileFormats')).zipWriter();
    await shareFile({ name: `${name}.zip`, type: 'application/zip', content: zipStream(entries) });
  }

  return {
    retry: ({ id }: QueuedWork) => workspace.reconsider(id, 'retry'),
    retryAll: () => workspace.retryAll(),
    skip: ({ id }: QueuedWork) => workspace.reconsider(id, 'skip'),
    discard: (work: QueuedWork) => discard(workspace, work),
    share: (work: QueuedWork) => shareZip(work.title, exportOf(workspace, work)),
    shareUploads: (ids: readonly string[]) =>
      shareZip('Files not uploaded', exportOfUploads(workspace, ids)),
  };
}
