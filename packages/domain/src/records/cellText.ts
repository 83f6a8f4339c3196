import { answerText } from '../forms/answers';
import { fieldsByKey } from '../forms/fields';
import type { Template, Values } from '../forms/model';
import { withCells } from '../merge/cells';
import type { Cell } from '../merge/model';

export function fieldAt(template: Template, { field }: Cell) {
  return fieldsByKey(template).get(field);
}

/** One cell's value as the only answer of a record, for the functions that take whole answers. */
export function asOnlyAnswer({ field, member }: Cell, value: unknown): Values {
  return withCells<Values>({}, [{ field, member, to: value }]);
}

export function cellLabel(template: Template, cell: Cell): string {
  return fieldAt(template, cell)?.label ?? 'Answer';
}

export function cellText(template: Template, cell: Cell, value: unknown): string {
  const field = fieldAt(template, cell);
  const answer = asOnlyAnswer(cell, value)[cell.field];
  if (field && answer !== undefined) return answerText(field, answer);
  return cell.member ? 'Removed' : 'No answer';
}
