import { arrivedBy, currentIn, replay, type RecordState } from '@emberseal/domain/history/asAt';
import { itemFacts, type ItemFacts } from '@emberseal/domain/history/facts';
import type { HistoryEvent } from '@emberseal/domain/history/model';
import type { Dossier } from '@emberseal/domain/history/verify';
import { VERDICTS, type LastResult } from '@emberseal/domain/inspections/model';
import type { Item } from '@emberseal/domain/items/model';
import { STATUS_NAMES } from '@emberseal/domain/items/status';

import type { SiteRows } from '../source';

/** How an item stands, today or on a past day. */
export interface Standing extends ItemFacts {
  openIssues: number;
  lastResult: Pick<LastResult, 'verdict' | 'at'> | null;
  /** Its current record is a draft: the only record, or one that follows another. */
  draft: 'only' | 'later' | null;
}

export interface Situation {
  standing: Standing;
  records: readonly RecordState[];
}

const draftAmong = (records: number) => (records > 1 ? 'later' : 'only');

export function standingOf(item: Item): Standing {
  return {
    ...itemFacts(item),
    openIssues: item.openIssueIds.length,
    lastResult: item.lastResult,
    draft: item.current?.state === 'draft' ? draftAmong(item.recordIds.length) : null,
  };
}

function openIssuesAfter(events: readonly HistoryEvent[]): number {
  const open = new Set<string | undefined>();
  for (const { action, issueId } of events) {
    if (action === 'issue.raise' || action === 'issue.reopen') open.add(issueId);
    if (action === 'issue.close') open.delete(issueId);
  }
  return open.size;
}

function lastResultAfter(events: readonly HistoryEvent[]): Standing['lastResult'] {
  let given: (NonNullable<Standing['lastResult']> & { device: string })[] = [];
  for (const { action, device, editedAt: at } of events) {
    const verdict = VERDICTS.find((each) => action === `result.${each}`);
    const undone = action === 'result.undo' && given.findLast((each) => each.device === device);
    if (verdict) given.push({ verdict, at, device });
    if (undone) given = given.filter((each) => each !== undone);
  }
  return given.sort((a, b) => a.at - b.at).at(-1) ?? null;
}

/** Null for an item that the server had not heard of by that day. */
export function situationOf(rows: SiteRows, dossier: Dossier, asAt?: string): Situation | null {
  if (!asAt) return { standing: standingOf(dossier.item), records: dossier.records };
  const events = arrivedBy(dossier.events, asAt, rows.organisation.timeZone);
  if (events.length === 0) return null;
  const state = replay(events);
  const { records, ...facts } = state;
  const standing: Standing = {
    ...facts,
    openIssues: openIssuesAfter(events),
    lastResult: lastResultAfter(events),
    draft: currentIn(state)?.status === 'draft' ? draftAmong(records.size) : null,
  };
  return { standing, records: [...records.values()] };
}

export const hasOpenDefect = ({ openIssues, status, deleted }: Standing) =>
  openIssues > 0 || (status === 'defective' && !deleted);

/** Why an item is no longer part of the building, if it is not. */
export function endOf({ deleted, status }: ItemFacts): 'deleted' | 'void' | 'removed' | null {
  if (deleted) return 'deleted';
  return status === 'void' || status === 'removed' ? status : null;
}

export const statusText = ({ deleted, status }: ItemFacts) =>
  deleted ? 'Deleted' : STATUS_NAMES[status];
