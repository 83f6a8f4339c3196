import { dateTimeText } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import { contentLines, idNamedBy, type ContentLine } from '@emberseal/domain/commands/content';
import type { Template } from '@emberseal/domain/forms/model';
import { partsOf } from '@emberseal/domain/media/contentHash';
import { EXTENSIONS } from '@emberseal/domain/media/fileTypes';
import { safeFileName } from '@emberseal/domain/media/safeFileName';
import type { ZipEntry } from '@emberseal/reports/zip/zipStream';

import type { Upload } from '../../sync/files/uploads';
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
  const uploads = transfers.queue.shelf.get().filter(({ scope }) => scope === work.scope);
  yield* filesIn(transfers, uploads, (hash) => hashes.delete(hash));
}

/** The files of uploads whose records reached the server before access was withdrawn. */
export function exportOfUploads({ transfers }: Workspace, ids: readonly string[]) {
  const uploads = ids.flatMap((id) => transfers.queue.shelf.find(id) ?? []);
  const hashes = new Set(uploads.flatMap(({ files }) => files.map(({ file }) => file.hash)));
  const named = uploads.map((upload) => ({ ...upload, label: `${upload.thing} ${upload.label}` }));
  return filesIn(transfers, named, (hash) => hashes.delete(hash));
}

async function* filesIn(
  transfers: Workspace['transfers'],
  uploads: readonly Upload[],
  take: (hash: string) => boolean,
): AsyncGenerator<ZipEntry> {
  for (const { scope, label, files } of uploads) {
    for (const { file } of files) {
      if (!take(file.hash)) continue;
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
export async function discard(
  workspace: Workspace,
  { commands, shelf }: QueuedWork,
): Promise<void> {
  if (shelf) return workspace.store.work.shelf(shelf).remove(commands[0].id);
  for (const { id } of [...commands].reverse()) await workspace.reconsider(id, 'discard');
}
