import type { Value, Values } from '../forms/model';
import { fold } from './matching';

/** Stored ids and dates are never shown as they stand, so their digits must not match a search. */
const NOT_WORDS = /^(\d{4}-\d\d-\d\d$|[0-9a-f]{8}-[0-9a-f]{4}-)/;

function wordsIn(value: Value): string[] {
  if (typeof value === 'string') return NOT_WORDS.test(value) ? [] : [value];
  if (!Array.isArray(value)) return [];
  return value.flatMap((member) => {
    if (typeof member === 'string') return [member];
    return 'values' in member ? Object.values(member.values).flatMap(wordsIn) : [];
  });
}

/** What was typed or chosen in a record, repeating groups included, folded for searching. */
export function recordText(values: Values): string {
  return fold([...new Set(Object.values(values).flatMap(wordsIn))].join('\n'));
}
