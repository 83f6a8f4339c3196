import type { ErrorObject, SchemaObject } from 'ajv';

import { LIMITS } from '../limits';
import { atOnce, type Steps } from '../lists/steps';
import { compiling } from '../schema/compiling';
import { schemaErrors } from '../schema/validator';
import { byteLength, counted, figure } from '../text/counting';
import { everyFieldOf, fieldsByKey, pathOf, perForm, visibleValues } from './fields';
import type { Field, FieldType, Questions, Value, Values } from './model';
import { amountText, whyUnreadable } from './numbers';
import { rowsOf } from './values';
import { valuesSchema } from './valuesSchema';

export interface Problem {
  /** See `pathOf`. */
  path: string;
  /** The key of the field, or of the repeating group that it is in. */
  key: string;
  label: string;
  message: string;
  /** It lacks an answer, rather than having a wrong one. */
  missing: boolean;
}

const ASK: Record<FieldType, string> = {
  text: 'Type an answer.',
  number: 'Type a number.',
  select: 'Choose one.',
  multiSelect: 'Choose at least one.',
  yesNo: 'Choose Yes or No.',
  date: 'Choose a date.',
  signature: 'Add a signature.',
  photo: 'Add a photo.',
  video: 'Add a video.',
  document: 'Add a document.',
  system: 'Choose a tested system.',
  group: 'Add at least one.',
};

const MEMBER_NAMES: Partial<Record<FieldType, string>> = { group: 'row', multiSelect: 'option' };
const memberName = ({ type }: Field) => MEMBER_NAMES[type] ?? type;

function rangeMessage({ min, max, unit }: Field): string {
  if (min === undefined) return `Must be ${amountText(max ?? 0, unit)} or less.`;
  if (max === undefined) return `Must be ${amountText(min, unit)} or more.`;
  return `Must be between ${figure(min)} and ${amountText(max, unit)}.`;
}

type Fault = Readonly<{ error: ErrorObject; at: string; demand: boolean }>;

/** Each step may have a schema to compile, the first time round. */
function* findingFaults(
  form: Questions,
  values: Record<string, unknown>,
  toSubmit = true,
): Steps<Fault[]> {
  const { keys, fields } = valuesSchema(form);
  const faults: Fault[] = [];
  function check(schema: SchemaObject, value: unknown, under = '', demand = false) {
    for (const error of schemaErrors(schema, value)) {
      faults.push({ error, at: under + error.instancePath, demand });
    }
  }
  for (const { demands } of toSubmit ? fields : []) yield check(demands, values, '', true);
  check(keys, values);
  for (const { key, shape } of fields) {
    const given = Object.hasOwn(values, key) ? values[key] : undefined;
    if (given !== undefined) yield check(shape, given, `/${key}`);
  }
  return faults;
}

/** Compiles the check of each field's answer in steps, so that no first answer waits for it. */
export function* preparingChecks(form: Questions): Steps<void> {
  for (const { shape } of valuesSchema(form).fields) yield* compiling(shape);
}

function demandMessage({ keyword }: ErrorObject, field: Field, value?: Value): string {
  const { type, unit, least = 1 } = field;
  if (keyword === 'minimum' || keyword === 'maximum') return rangeMessage(field);
  if (keyword === 'type') {
    return typeof value === 'string' ? whyUnreadable(value, unit) : 'Type a whole number.';
  }
  return least > 1 ? `Add at least ${counted(least, memberName(field))}.` : ASK[type];
}

function shapeMessage({ keyword, params }: ErrorObject, field: Field): string {
  if (keyword === 'maxLength')
    return `This is over the limit of ${figure(params.limit)} characters.`;
  if (keyword === 'maxItems')
    return `This is over the limit of ${counted(params.limit, memberName(field))}.`;
  if (field.type === 'date') return 'This is not a real date.';
  if (keyword === 'enum' && field.options) return 'This is not one of the options.';
  return 'This is not the kind of answer that the field takes.';
}

/** What even a draft may not hold, as a sentence, or null. */
export function shapeProblem(form: Questions, values: Record<string, unknown>): string | null {
  const [fault] = atOnce(findingFaults(form, values, false));
  if (fault) {
    const [, key = '', , , rowKey = ''] = fault.at.split('/');
    const outer = fieldsByKey(form).get(key);
    const field = outer?.fields?.find((one) => one.key === rowKey) ?? outer;
    return field
      ? `${field.label}: ${shapeMessage(fault.error, field)}`
      : 'An answer belongs to no field of this form.';
  }
  return byteLength(JSON.stringify(values)) > LIMITS.valuesBytes
    ? `The answers are over the limit of ${LIMITS.valuesBytes / 1000} kB for one record.`
    : null;
}

const positionsOf = perForm(
  (form) => new Map(everyFieldOf(form).map(({ key }, index) => [key, index])),
);

/** What stops a record from being submitted: one problem for each field, in the form's order. */
export function* findingProblems(form: Questions, values: Values): Steps<Problem[]> {
  const visible = visibleValues(form, values);
  const position = (key: string) => positionsOf(form).get(key) ?? 0;
  const found = new Map<string, { problem: Problem; order: [number, number, number] }>();

  for (const { error, at, demand } of yield* findingFaults(form, visible)) {
    if (error.keyword === 'if') continue;
    const [, key = '', index, , rowKey] = [...at.split('/'), error.params.missingProperty];
    const row = rowKey ? rowsOf(visible[key])[Number(index)] : undefined;
    const field = fieldsByKey(form).get(row ? rowKey : key);
    if (!field) continue;
    const path = row ? pathOf(key, row.id, field.key) : key;
    const message = demand
      ? demandMessage(error, field, (row?.values ?? visible)[field.key])
      : shapeMessage(error, field);
    const missing = demand && (error.keyword === 'required' || error.keyword === 'minItems');
    found.set(path, {
      problem: { path, key, label: field.label, message, missing },
      order: [position(key), row ? Number(index) : -1, position(field.key)],
    });
  }

  return [...found.values()]
    .sort(({ order: a }, { order: b }) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2])
    .map(({ problem }) => problem);
}

export const problemsIn = (form: Questions, values: Values) =>
  atOnce(findingProblems(form, values));
