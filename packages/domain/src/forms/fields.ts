import { keyBy } from '../lists/keyBy';
import type { Condition, Field, FieldType, Questions, Section, Value, Values } from './model';
import { isAnswered, optionsOf, rowsOf } from './values';

/** Works something out once for each version of a form. */
export function perForm<T>(work: (form: Questions) => T): (form: Questions) => T {
  const known = new WeakMap<Questions['sections'], T>();
  return (form) => {
    const result = known.get(form.sections) ?? work(form);
    known.set(form.sections, result);
    return result;
  };
}

/** In order. A repeating group counts as one. */
export const fieldsOf = perForm((form): readonly Field[] =>
  form.sections.flatMap(({ fields }) => fields),
);

/** In order, with each repeating group followed by its own fields. */
export const everyFieldOf = perForm((form): readonly Field[] =>
  fieldsOf(form).flatMap((field) => [field, ...(field.fields ?? [])]),
);

export const fieldsByKey = perForm((form): ReadonlyMap<string, Field> =>
  keyBy(everyFieldOf(form), ({ key }) => key),
);

/** The repeating group that each field of a row belongs to. */
export const groupsByKey = perForm(
  (form): ReadonlyMap<string, Field> =>
    new Map(fieldsOf(form).flatMap((group) => (group.fields ?? []).map(({ key }) => [key, group]))),
);

/** Names a field or a section, which may share a key. */
export const partKey = (part: Field | Section) =>
  'title' in part ? `section:${part.key}` : part.key;

export const isFileType = (type: FieldType) =>
  type === 'photo' || type === 'video' || type === 'document';

/** Whether the answer is one of these options, or this yes or no. */
export function isAmong(value: Value | undefined, choices: Condition['values']): boolean {
  if (typeof value === 'boolean') return choices.includes(value);
  return optionsOf(value).some((option) => choices.includes(option));
}

export type Shown = (field: Field) => boolean;

/** Tells which fields show for these answers, and for those of one row of a repeating group. */
export function shownFor(form: Questions, values: Values, row?: Values): Shown {
  const fields = fieldsByKey(form);
  const known = new Map<string, boolean>();

  function holds({ field: key, test, values: choices }: Condition): boolean {
    const field = fields.get(key);
    const value = row?.[key] ?? values[key];
    if (!field || !isAnswered(value) || !shown(field)) return false;
    return test === 'answered' || isAmong(value, choices) === (test === 'is');
  }

  function shown({ key, showIf }: Field): boolean {
    if (!showIf) return true;
    if (!known.has(key)) {
      // A loop, which only an unpublished form can have, hides its fields.
      known.set(key, false);
      known.set(key, showIf.every(holds));
    }
    return known.get(key) === true;
  }

  return shown;
}

/** The answers to the fields that pass a test, rows of repeating groups included. */
export function valuesWhere(
  fields: readonly Field[],
  values: Values,
  testFor: (row?: Values) => Shown,
  keep = testFor(),
): Values {
  const kept: Values = {};
  for (const field of fields) {
    const value = values[field.key];
    if (!isAnswered(value) || !keep(field)) continue;
    kept[field.key] =
      field.type === 'group'
        ? rowsOf(value).map(({ id, values: row }) => ({
            id,
            values: valuesWhere(field.fields ?? [], row, testFor, testFor(row)),
          }))
        : value;
  }
  return kept;
}

/** Without the answers of hidden fields, which are never required and never reported. */
export function visibleValues(form: Questions, values: Values): Values {
  return valuesWhere(fieldsOf(form), values, (row) => shownFor(form, values, row));
}

/** Names one answer: a field's key, or the keys of a group, its row and the field. */
export const pathOf = (...keys: string[]) => keys.join('.');

export const keysIn = (path: string) => path.split('.');
