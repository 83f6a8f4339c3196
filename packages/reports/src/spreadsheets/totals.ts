import { groupBy } from '@emberseal/domain/lists/groupBy';
import type { Steps } from '@emberseal/domain/lists/steps';

import type { Entry } from '../selection/select';
import { endOf } from '../selection/standing';
import type { Source } from '../source';
import { placeText } from '../wording';
import type { Cell, Sheet } from './cells';

const BREAKDOWNS = ['Level', 'Form', 'Installer'] as const;

export type Counted = Record<(typeof BREAKDOWNS)[number], string> & { approved: boolean };

/** Pinned defects, and void, removed and deleted items, are no work to be paid for. */
export function countedIn(source: Source, { standing, work }: Entry): Counted[] {
  if (!work || endOf(standing)) return [];
  return [
    {
      Level: placeText(source, standing) || 'No location',
      Form: work.template.name,
      Installer: work.installer?.name ?? 'Not known (imported)',
      approved: work.firstApproval !== null,
    },
  ];
}

function sums(rows: readonly Counted[]): number[] {
  const approved = rows.filter((row) => row.approved).length;
  return [rows.length, approved, rows.length - approved];
}

export function* totalsSheet(counted: readonly Counted[]): Steps<Sheet> {
  const blocks: Cell[][] = [];
  for (const by of BREAKDOWNS) {
    const groups = [...groupBy(counted, (row) => row[by])];
    blocks.push([], ...groups.map(([name, rows]) => [by, name, ...sums(rows)]));
    yield;
  }
  return {
    name: 'Totals',
    headers: ['Total by', 'Name', 'Records', 'Approved', 'Not approved'],
    rows: [['Whole register', null, ...sums(counted)], ...blocks],
  };
}
