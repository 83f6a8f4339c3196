import { answerText } from '@emberseal/domain/forms/answers';
import { fieldsByKey, fieldsOf, shownFor, visibleValues } from '@emberseal/domain/forms/fields';
import type { Field, Questions, Values } from '@emberseal/domain/forms/model';
import { isAnswered, rowsOf, textOf } from '@emberseal/domain/forms/values';
import { groupBy } from '@emberseal/domain/lists/groupBy';

import { cellAt } from '../model';
import { together } from './answers';
import { readingAt, type ReadColumn } from './readColumn';
import { notesFieldOf } from './targets';

/** Several columns may each give a part of one row of a repeating group. */
function addTo(values: Values, more: Values): void {
  for (const [key, value] of Object.entries(more)) {
    const parts = [...rowsOf(values[key]), ...rowsOf(value)];
    values[key] = parts.length
      ? [...groupBy(parts, ({ id }) => id)].map(([id, own]) => ({
          id,
          values: together(own).values ?? {},
        }))
      : value;
  }
}

/** A width shows only for a rectangular opening, so a register that gives one has said as much. */
function reveal(form: Questions, field: Field, values: Values): void {
  for (const { field: key, test, values: choices } of field.showIf ?? []) {
    const asked = fieldsByKey(form).get(key);
    const [only, other] = choices;
    if (!asked || key in values || test !== 'is' || only === undefined || other !== undefined) {
      continue;
    }
    if (asked.failing?.includes(only)) continue;
    values[key] = asked.type === 'multiSelect' ? [`${only}`] : only;
    reveal(form, asked, values);
  }
}

function hiddenLines(form: Questions, fields: readonly Field[], values: Values, row?: Values) {
  const shown = shownFor(form, values, row);
  return fields.flatMap((field): string[] => {
    const value = (row ?? values)[field.key];
    if (!isAnswered(value)) return [];
    if (!shown(field)) return [`${field.label}: ${answerText(field, value)}`];
    return rowsOf(value).flatMap((own) =>
      hiddenLines(form, field.fields ?? [], values, own.values),
    );
  });
}

/** One row's answers. What has no field goes into the notes, or with no such field is left over. */
export function rowValues(form: Questions, columns: readonly ReadColumn[], index: number) {
  const given: Values = {};
  const kept: string[] = [];
  for (const read of columns) {
    const { values, keep } = readingAt(read, index);
    if (values) addTo(given, values);
    if (keep) kept.push(`${read.column.name}: ${cellAt(read.column, index)}`);
  }
  for (const field of fieldsOf(form)) if (isAnswered(given[field.key])) reveal(form, field, given);
  kept.push(...hiddenLines(form, fieldsOf(form), given));

  const values = visibleValues(form, given);
  const notes = notesFieldOf(form);
  if (!notes || kept.length === 0) return { values, leftOver: kept };
  values[notes.key] = [textOf(values[notes.key]), ...kept].filter(Boolean).join('\n');
  return { values, leftOver: [] };
}
