import { Refusal } from '@emberseal/domain/commands/define';
import type { Request } from '@emberseal/domain/commands/registry';
import { counted, figure } from '@emberseal/domain/text/counting';

import type { Waiting } from './queue';

const RECORDS_A_WRITE = 250;

const isApproval = ({ step }: Waiting) => step.direction === 'approve';

const labelOf = (entry: Waiting) => (isApproval(entry) ? 'Approve' : entry.step.label);

/** What one press does to a selection: approve it or, where nothing in it can be, its next step. */
export function bulkLabel(selection: readonly Waiting[]): string | undefined {
  const leader = selection.find(isApproval) ?? selection[0];
  return leader && labelOf(leader);
}

function whySkipped(entry: Waiting, label?: string): string | null {
  if (entry.warnings > 0) return 'with warnings';
  if (entry.filesToCome > 0) return 'with files still to come';
  if (labelOf(entry) !== label) return 'at another stage';
  return entry.step.needsReason ? 'needing a reason' : null;
}

function requestFor({ siteId, id, recordId, step, content }: Waiting): Request {
  const payload = { itemId: id, recordId, from: step.from, to: step.to, seen: content };
  return { type: 'record.stage', scope: siteId, payload };
}

type RunAll = (requests: readonly Request[]) => Promise<void>;

/** Gives how many were saved. One that a colleague has just changed does not hold up the rest. */
async function saveAll(runAll: RunAll, entries: readonly Waiting[]): Promise<number> {
  try {
    await runAll(entries.map(requestFor));
    return entries.length;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (entries.length === 1) return 0;
    const half = Math.floor(entries.length / 2);
    return (
      (await saveAll(runAll, entries.slice(0, half))) + (await saveAll(runAll, entries.slice(half)))
    );
  }
}

interface Watcher {
  signal: AbortSignal;
  onProgress(done: number, total: number): void;
}

/** Moves each record on with a command, and so an event, of its own. Says what it did and skipped. */
export async function moveAllOn(runAll: RunAll, selection: readonly Waiting[], watcher: Watcher) {
  const label = bulkLabel(selection);
  const skipped = new Map<string, number>();
  const skip = (why: string, count: number) => skipped.set(why, (skipped.get(why) ?? 0) + count);
  const ready: Waiting[] = [];
  for (const entry of selection) {
    const why = whySkipped(entry, label);
    if (why) skip(why, 1);
    else ready.push(entry);
  }

  let moved = 0;
  for (let start = 0; start < ready.length && !watcher.signal.aborted; start += RECORDS_A_WRITE) {
    if (ready.length > RECORDS_A_WRITE) watcher.onProgress(start, ready.length);
    const entries = ready.slice(start, start + RECORDS_A_WRITE);
    const saved = await saveAll(runAll, entries);
    if (saved < entries.length) skip('changed meanwhile', entries.length - saved);
    moved += saved;
  }

  const reasons = [...skipped].map(([why, count]) => `${figure(count)} ${why}`).join(', ');
  return {
    done: `${counted(moved, 'record')} ${selection.some(isApproval) ? 'approved' : 'moved on'}`,
    skipped: reasons && `Skipped: ${reasons}. Open each one to decide.`,
  };
}
