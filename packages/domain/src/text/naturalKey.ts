import { fold } from '../search/matching';

/** Sorts "Level 2" before "Level 10", without a collator, which is slow on phones. */
export const naturalKey = (text: string) =>
  fold(text).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
