import { defineCommand, type Context, type Documents } from '../commands/define';
import { shortHash } from '../history/hashing';
import { defineIndex } from '../indexes/define';
import { Id, Shape } from '../schema/primitives';
import type { Cell, Clash, Conflict } from './model';

interface About extends Pick<Conflict, 'cause' | 'subject' | 'itemId'> {
  title(cell: Cell): string;
  text(cell: Cell, value: unknown): string;
}

/** Lists clashes on Sync status, for both of their authors. */
export function reportClashes(
  docs: Documents,
  { stamp }: Context,
  clashes: readonly Clash[],
  { title, text, ...about }: About,
): void {
  for (const { kept, lost, ...cell } of clashes) {
    docs.put('conflicts', {
      ...about,
      ...cell,
      id: shortHash([stamp.id, about, cell]),
      title: title(cell),
      kept: { ...kept, text: text(cell, kept.value) },
      lost: { ...lost, text: text(cell, lost.value) },
      userIds: [...new Set([kept.by.id, lost.by.id])],
    });
  }
}

/** The losing value stays in history; this only takes it off one person's list. */
export const dismissConflict = defineCommand({
  scope: 'site',
  schema: Shape({ conflictId: Id }),
  allow: ({ role }) => role !== 'viewer',
  subject: ({ conflictId }) => ['conflicts', conflictId],
  describe: () => ({ thing: 'Conflict', change: 'Dismissed' }),
  apply(docs, { conflictId }, { actor }) {
    const conflict = docs.get('conflicts', conflictId);
    if (!conflict?.userIds.includes(actor.id)) return;
    const userIds = conflict.userIds.filter((id) => id !== actor.id);
    if (userIds.length) docs.put('conflicts', { ...conflict, userIds });
    else docs.remove('conflicts', conflictId);
  },
});

export const conflictIndex = defineIndex('conflicts', (conflict) => conflict);
