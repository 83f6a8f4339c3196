import { cellKey, editsBetween } from '../../merge/cells';
import type { Edit, Stamped } from '../../merge/model';
import { fieldsOf, keysIn, visibleValues } from '../fields';
import type { Questions, Value, Values } from '../model';
import { rowsOf, trimmedValues, withAnswer } from '../values';

/** Sets or clears the answer that a path names. A row that is not there yet starts as `blankRow`. */
export function withAnswerAt(
  values: Values,
  path: string,
  value: Value | undefined,
  blankRow: Values = {},
): Values {
  const [key = '', rowId, rowKey] = keysIn(path);
  if (!rowId || !rowKey) return withAnswer(values, key, value);
  const rows = rowsOf(values[key]);
  if (!rows.some(({ id }) => id === rowId)) rows.push({ id: rowId, values: blankRow });
  const answered = rows.map((row) =>
    row.id === rowId ? { ...row, values: withAnswer(row.values, rowKey, value) } : row,
  );
  return withAnswer(values, key, answered);
}

/** Each edit keeps the stamp that was showing when typing in its cell began, whatever synced since. */
export function typedEdits(
  saved: Stamped<Values>,
  values: Values,
  earlier: readonly Edit[],
): Edit[] {
  const began = new Map(earlier.map((edit) => [cellKey(edit), edit]));
  return editsBetween(saved, values).map((edit) => ({
    ...edit,
    seen: (began.get(cellKey(edit)) ?? edit).seen,
  }));
}

/** A draft keeps hidden answers, in case their condition was a slip. Submitting drops them. */
export function valuesToSave(form: Questions, values: Values, submit: boolean): Values {
  if (!submit) return trimmedValues(values);
  // A colleague may have moved the record to another form, whose answers are not ours to drop.
  const others = { ...values };
  for (const { key } of fieldsOf(form)) delete others[key];
  return trimmedValues({ ...others, ...visibleValues(form, values) });
}
