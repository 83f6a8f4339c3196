import type { Attachment } from '../media/model';
import type { SystemChoice } from '../systems/model';
import type { GroupRow, Signature, Value, Values } from './model';

type Given = Value | undefined;

const membersOf = (value: Given): readonly (string | Attachment | GroupRow)[] =>
  Array.isArray(value) ? value : [];

export const textOf = (value: Given) => (typeof value === 'string' ? value : undefined);

export const numberOf = (value: Given) => (typeof value === 'number' ? value : undefined);

/** The options chosen in a select or a multi-select. */
export const optionsOf = (value: Given): string[] =>
  typeof value === 'string' ? [value] : membersOf(value).filter((one) => typeof one === 'string');

export const rowsOf = (value: Given) =>
  membersOf(value).filter((one): one is GroupRow => typeof one === 'object' && 'values' in one);

export const attachmentsOf = (value: Given) =>
  membersOf(value).filter((one): one is Attachment => typeof one === 'object' && 'original' in one);

export const signatureOf = (value: Given): Signature | undefined =>
  typeof value === 'object' && 'path' in value ? value : undefined;

export const systemOf = (value: Given): SystemChoice | undefined =>
  typeof value === 'object' && 'systemId' in value ? value : undefined;

/** 0 and No are answers; blank text and an empty list are not. */
export function isAnswered(value: Given): value is Value {
  if (typeof value === 'string') return value.trim() !== '';
  return Array.isArray(value) ? value.length > 0 : value !== undefined;
}

export function withAnswer(values: Values, key: string, value: Given): Values {
  const next = { ...values };
  const empty = value === undefined || value === '' || (Array.isArray(value) && !value.length);
  if (empty) delete next[key];
  else next[key] = value;
  return next;
}

/** As they are saved: text trimmed, and blank answers left out. */
export function trimmedValues(values: Values): Values {
  const trimmed = (value: Value): Value => {
    if (typeof value === 'string') return value.trim();
    const rows = rowsOf(value);
    return rows.length ? rows.map((row) => ({ ...row, values: trimmedValues(row.values) })) : value;
  };
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => isAnswered(value))
      .map(([key, value]) => [key, trimmed(value)]),
  );
}
