import type { Summary, SummaryLine } from '@emberseal/domain/inspections/summary';
import { figure } from '@emberseal/domain/text/counting';

export type SummaryRow =
  | { kind: 'heading'; title: string }
  | { kind: 'floor'; floor: Summary['floors'][number] }
  | { kind: 'line'; line: SummaryLine }
  | { kind: 'addendum'; addendum: Summary['addenda'][number] };

function section(title: string, rows: SummaryRow[]): SummaryRow[] {
  return rows.length > 0 ? [{ kind: 'heading', title }, ...rows] : [];
}

function itemSection(title: string, lines: readonly SummaryLine[]): SummaryRow[] {
  return section(
    `${title} · ${figure(lines.length)}`,
    lines.map((line) => ({ kind: 'line', line })),
  );
}

/** All that follows the totals, as one list, because any part of it can run to thousands. */
export function summaryRows(summary: Summary): SummaryRow[] {
  return [
    ...section(
      'By level',
      summary.floors.map((floor) => ({ kind: 'floor', floor })),
    ),
    ...itemSection('Newly failed', summary.newlyFailed),
    ...itemSection('Still failing', summary.stillFailing),
    ...itemSection('Passed, but failed by someone else', summary.disputed),
    ...itemSection('Put right since last time', summary.putRight),
    ...section(
      'Addenda',
      summary.addenda.map((addendum) => ({ kind: 'addendum', addendum })),
    ),
    ...itemSection('Not accessible', summary.unreached),
  ];
}
