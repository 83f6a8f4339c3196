import { fieldsByKey, fieldsOf, isFileType, valuesWhere, visibleValues } from '../fields';
import {
  TODAY,
  type Field,
  type FieldType,
  type Questions,
  type Value,
  type Values,
} from '../model';
import { optionsOf, rowsOf } from '../values';

/** Evidence is never copied, whatever a form asks for. */
export const canCarry = (type: FieldType) =>
  !isFileType(type) && type !== 'signature' && type !== 'date';

/** Whether an answer given to one field means the same in another. */
function suits(was: Field | undefined, field: Field, value: Value | undefined): boolean {
  if (was?.type !== field.type || was.unit !== field.unit) return false;
  const { options, listId, other } = field;
  return Boolean(
    !options || listId || other || optionsOf(value).every((one) => options.includes(one)),
  );
}

/** The answers that have a place on another form, or on another version of the same one. */
export function transferredValues(
  from: Questions,
  values: Values,
  to: Questions,
  wanted: (field: Field) => boolean = () => true,
): Values {
  const sources = fieldsByKey(from);
  return valuesWhere(
    fieldsOf(to),
    visibleValues(from, values),
    (row = values) =>
      (field) =>
        wanted(field) && suits(sources.get(field.key), field, row[field.key]),
  );
}

/** What "Same as last" and new work start from: only what the new form allows. */
export function carriedValues(
  from: Questions,
  values: Values,
  to: Questions,
  { samePlan }: { samePlan: boolean },
): Values {
  return transferredValues(
    from,
    values,
    to,
    ({ type, carry }) =>
      canCarry(type) && (carry === 'always' || (carry === 'samePlan' && samePlan)),
  );
}

/** What a correction starts from. */
export function withoutSignatures(form: Questions, values: Values): Values {
  return valuesWhere(fieldsOf(form), values, () => (field) => field.type !== 'signature');
}

/** Fills in each default that has no answer yet, in the rows of repeating groups too. */
export function withDefaults(fields: readonly Field[], values: Values, today: string): Values {
  const filled = { ...values };
  for (const { key, type, default: preset, fields: rowFields = [] } of fields) {
    const rows = rowsOf(values[key]);
    if (rows.length) {
      filled[key] = rows.map((row) => ({
        ...row,
        values: withDefaults(rowFields, row.values, today),
      }));
    } else if (preset !== undefined && preset !== '') {
      if (type === 'multiSelect') filled[key] ??= optionsOf(preset);
      else filled[key] ??= type === 'date' && preset === TODAY ? today : preset;
    }
  }
  return filled;
}
