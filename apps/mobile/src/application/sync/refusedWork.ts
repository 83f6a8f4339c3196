import { dateTimeText } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import { contentLines, idNamedBy, type ContentLine } from '@emberseal/domain/commands/content';
import type { Template } from '@emberseal/domain/forms/model';
import { partsOf } from '@emberseal/domain/media/contentHash';
import { EXTENSIONS, safeFileName } from '@emberseal/domain/media/fileTypes';
import type { ZipEntry } from '@emberseal/reports/zip/zipStream';

import type { Workspace } from '../../sync/Workspace';
import type { QueuedWork } from './queuedWork';

export function linesOf({ commands }: QueuedWork, templates: readonly Template[]): ContentLine[] {
  return commands.flatMap((command) => {
    const templateId = idNamedBy(command, 'templateId');
    return contentLines(command, templates.find(({ id }) => id === templateId) ?? null);
  });
}

/** Everything in refused work: in words, as it was sent, and the files that only this device has. */
export async function* exportOf(
  { store, transfers }: Workspace,
  work: QueuedWork,
): AsyncGenerator<ZipEntry> {
  const lines = linesOf(work, await store.view.rows(SHARED, 'templates').load());
  const words = [
    work.title,
    work.site,
    dateTimeText(work.commands[0].at),
    `Refused: ${work.refusal}`,
    '',
    ...lines.map(({ label, text }) => `${label}: ${text}`),
  ];
  const encoder = new TextEncoder();
  yield { path: 'change.txt', content: encoder.encode(words.join('\r\n')) };
  yield { path: 'change.json', content: encoder.encode(JSON.stringify(work.commands, null, 2)) };

  const hashes = new Set(work.commands.flatMap(({ files }) => files));
  for (const { scope, label, files } of transfers.queue.shelf.get()) {
    for (const { file } of files) {
      if (scope !== work.scope || !hashes.delete(file.hash)) continue;
      const local = await transfers.open(scope, file);
      try {
        const name = `${label} ${file.hash.slice(0, 12)}.${EXTENSIONS[file.type]}`;
        yield { path: `files/${safeFileName(name)}`, content: partsOf(local) };
      } finally {
        local.release();
      }
    }
  }
}

/** The last goes first, or those that wait would be released and sent on their own. */
export async function discard(workspace: Workspace, { commands }: QueuedWork): Promise<void> {
  for (const { id } of [...commands].reverse()) await workspace.reconsider(id, 'discard');
}
