import { dequal } from 'dequal';

import type { Field, Values } from '../model';
import { isAnswered, rowsOf, withAnswer } from '../values';

const isUntouched = ({ key, default: preset }: Field, values: Values) =>
  !isAnswered(values[key]) || dequal([values[key]].flat(), [preset]);

/** The carried answers that would replace nothing that was typed. */
export function copiesFor(fields: readonly Field[], values: Values, carried: Values): Values {
  const free = new Set(fields.filter((field) => isUntouched(field, values)).map(({ key }) => key));
  return Object.fromEntries(Object.entries(carried).filter(([key]) => free.has(key)));
}

/** The fields, repeating groups aside, whose answers still stand as they were copied. */
export function stillCopied(fields: readonly Field[], values: Values, copied: Values): Field[] {
  return fields.filter(
    ({ key, type }) =>
      type !== 'group' && isAnswered(copied[key]) && dequal(values[key], copied[key]),
  );
}

/** How many answers still stand as they were copied. */
export function countCopied(values: Values, copied: Values): number {
  let count = 0;
  for (const [key, value] of Object.entries(copied)) {
    const rows = rowsOf(value);
    if (rows.length === 0 && dequal(values[key], value)) count += 1;
    for (const row of rows) {
      count += countCopied(
        rowsOf(values[key]).find(({ id }) => id === row.id)?.values ?? {},
        row.values,
      );
    }
  }
  return count;
}

/** Undoes a copy, keeping whatever has been typed or changed since. */
export function withoutCopied(fields: readonly Field[], values: Values, copied: Values): Values {
  return fields.reduce((left, { key, fields: rowFields }) => {
    if (!rowFields) return dequal(left[key], copied[key]) ? withAnswer(left, key, undefined) : left;
    const rows = rowsOf(left[key]).flatMap((row) => {
      const source = rowsOf(copied[key]).find(({ id }) => id === row.id);
      if (!source) return row;
      const own = withoutCopied(rowFields, row.values, source.values);
      return rowFields.every((field) => isUntouched(field, own)) ? [] : { ...row, values: own };
    });
    return withAnswer(left, key, rows);
  }, values);
}
