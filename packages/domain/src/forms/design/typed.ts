import { LIMITS } from '../../limits';
import { fold } from '../../search/matching';
import { figure } from '../../text/counting';
import { readNumber, whyUnreadable } from '../numbers';

/** What some typing means, and what is wrong with it, if anything. */
export interface Reading<T> {
  value: T;
  problem?: string;
}

const COMMON_SIZES = 12;

/** One to a line, or a row of spreadsheet cells. Blanks and repeats are dropped. */
export function readOptions(text: string): Reading<string[]> {
  const seen = new Set(['']);
  const value = text
    .split(/[\r\n\t]/)
    .map((line) => line.replace(/^\s*[•*-]\s/, '').trim())
    .filter((option) => seen.size < seen.add(fold(option)).size);
  if (value.length > LIMITS.fieldOptions) {
    const problem = `There are ${figure(value.length)} options, over the limit of ${figure(LIMITS.fieldOptions)}.`;
    return { value, problem };
  }
  const long = value.findIndex((option) => option.length > LIMITS.nameCharacters);
  if (long < 0) return { value };
  return { value, problem: `Option ${long + 1} is over ${LIMITS.nameCharacters} characters long.` };
}

/** Undefined for a blank, and NaN for what cannot be read, so that neither passes for the other. */
export function readAmount(text: string, unit?: string): Reading<number | undefined> {
  if (!text.trim()) return { value: undefined };
  const value = readNumber(text, unit);
  return value === null ? { value: NaN, problem: whyUnreadable(text, unit) } : { value };
}

export function readLeast(text: string): Reading<number | undefined> {
  const { value } = readAmount(text);
  if (value === undefined || (Number.isInteger(value) && value >= 1 && value <= LIMITS.groupRows)) {
    return { value };
  }
  return { value: NaN, problem: `Type a whole number from 1 to ${LIMITS.groupRows}.` };
}

export function readSizes(text: string): Reading<number[]> {
  const sizes = text.match(/[^\s,;]+/g)?.map((size) => readNumber(size)) ?? [];
  if (sizes.every((size) => size !== null) && sizes.length <= COMMON_SIZES) return { value: sizes };
  return { value: [], problem: `Type up to ${COMMON_SIZES} numbers, such as 50, 100, 112.5.` };
}
