import { refuse, type Context, type Documents } from '../commands/define';
import type { Template, Values } from '../forms/model';
import { problemsIn, shapeProblem } from '../forms/validation';
import type { Item } from '../items/model';
import { editsBetween, readCell } from '../merge/cells';
import { reportClashes } from '../merge/conflicts';
import { merge } from '../merge/merge';
import type { Change, Clash, Conflict, Edit, Stamp } from '../merge/model';
import { asOnlyAnswer, cellLabel, cellText } from './cellText';
import type { ItemRecord } from './model';

export function checkShape(template: Template, values: Values): void {
  const problem = shapeProblem(template, values);
  if (problem) refuse(problem);
}

export const NOT_COMPLETE = 'Some answers are missing or wrong, so this record is not complete.';

/** Merges edits into an open record. It counts as submitted only for as long as it is complete. */
export function withAnswers(
  record: ItemRecord,
  template: Template,
  { edits, submit }: { edits: readonly Edit[]; submit: boolean },
  stamp: Stamp,
) {
  const { values, stamps, changes, clashes } = merge(record, edits, stamp);
  checkShape(template, values);
  for (const clash of clashes) checkShape(template, asOnlyAnswer(clash, clash.lost.value));
  const offered = submit || record.status === 'submitted';
  const status = offered && problemsIn(template, values).length === 0 ? 'submitted' : 'draft';
  const updatedAt = Math.max(record.updatedAt, stamp.at);
  const answered: ItemRecord = { ...record, values, stamps, status, updatedAt };
  return { answered, changes, clashes };
}

/** The record with only these of its answers, and no stamps left over from the others. */
export function narrowedTo(
  record: ItemRecord,
  values: Values,
): Pick<ItemRecord, 'values' | 'stamps'> {
  const isKept = (cell: string) => {
    const [field = ''] = cell.split('/');
    return field in values || !(field in record.values);
  };
  const stamps = record.stamps
    .map((stamp) => ({ ...stamp, cells: stamp.cells.filter(isKept) }))
    .filter(({ cells }) => cells.length > 0);
  return { values, stamps };
}

export function changesFrom(before: Values, values: Values): Change[] {
  return editsBetween({ values: before, stamps: [] }, values).map(({ value, seen, ...cell }) => ({
    ...cell,
    from: readCell(before, cell),
    to: value,
  }));
}

interface Dispute {
  cause: Conflict['cause'];
  clashes: readonly Clash[];
  /** The form that names the fields. */
  template: Template;
}

export function reportDisputes(
  docs: Documents,
  context: Context,
  item: Item,
  recordId: string,
  disputes: readonly Dispute[],
): void {
  for (const { cause, clashes, template } of disputes) {
    reportClashes(docs, context, clashes, {
      cause,
      subject: ['records', recordId],
      itemId: item.id,
      title: (cell) => `${item.number} · ${cellLabel(template, cell)}`,
      text: (cell, value) =>
        value === null && cause !== 'bothChanged' ? 'No answer' : cellText(template, cell, value),
    });
  }
}
