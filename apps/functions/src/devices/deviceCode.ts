/** Nothing that a marker pen turns into something else, and no vowels, so no words. */
const LETTERS = 'CDFHJKLMNPRTVWXY';
const DIGITS = '23456789';

function letters(index: number): string {
  const before = Math.floor(index / LETTERS.length);
  return (before ? letters(before - 1) : '') + LETTERS.charAt(index % LETTERS.length);
}

/** C2, C3 … Y9, then CC2 and on without end. */
export function deviceCode(index: number): string {
  return letters(Math.floor(index / DIGITS.length)) + DIGITS.charAt(index % DIGITS.length);
}
