import { Codebook } from '@emberseal/domain/lists/Codebook';

import type { Cell, Filled } from './model';

/** Odd spaces, accents typed apart, and the apostrophe that keeps text from being a formula. */
const UNTIDY = /^[\s']|\s$|[^ -~]/;

function tidied(cell: Filled): Cell {
  if (typeof cell !== 'string' || !UNTIDY.test(cell)) return cell;
  const text = cell
    .normalize()
    .replace(/[\r\u200b\ufeff\x1a]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ');
  return text.trim().replace(/^'(?=[-=+@]|\d+$)/, '') || null;
}

/** One column of a sheet, with one tidy copy of each value that it repeats. */
export class Written {
  /** The first is null. */
  readonly values: Cell[] = [null];
  /** For each row, the place of its value in `values`. It may be longer or shorter than the sheet. */
  codes = new Uint32Array(0);
  /** The most characters in any value. */
  longest = 0;
  private readonly spellings = new Codebook();
  /** The code of each spelling. Several may tidy to one value. */
  private readonly codesSpelt: number[] = [];

  set(index: number, cell: Filled): void {
    if (index >= this.codes.length) {
      const earlier = this.codes;
      this.codes = new Uint32Array(2 * index + 1);
      this.codes.set(earlier);
    }
    this.codes[index] = this.codeOf(cell);
  }

  codeOf(cell: Cell): number {
    if (cell === null) return 0;
    // No text has a null in it, so a number is never taken for one.
    const spelling = this.spellings.codeOf(typeof cell === 'string' ? cell : `\0${cell}`);
    return (this.codesSpelt[spelling] ??= this.learn(cell));
  }

  private learn(cell: Filled): number {
    const value = tidied(cell);
    this.longest = Math.max(this.longest, `${cell}`.length);
    return value === cell ? this.values.push(value) - 1 : this.codeOf(value);
  }
}
