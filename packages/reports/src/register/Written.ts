import type { Cell } from './model';

const GUESSES = 4096;

/** One column of a sheet as it is written, with one copy of each value that it repeats. */
export class Written {
  /** The first is null. */
  readonly values: Cell[] = [null];
  /** For each row, the place of its value in `values`. It may be longer or shorter than the sheet. */
  codes = new Uint32Array(0);
  private readonly known = new Map<Cell, number>();
  private readonly guesses = new Uint32Array(GUESSES);

  set(index: number, cell: Cell | undefined): void {
    if (!cell && cell !== 0) return;
    if (index >= this.codes.length) {
      const earlier = this.codes;
      (this.codes = new Uint32Array(2 * index + 1)).set(earlier);
    }
    this.codes[index] = typeof cell === 'string' ? this.guess(cell) : this.find(cell);
  }

  /** Its length and a few characters tell most texts apart, far more cheaply than a Map's hash. */
  private guess(text: string): number {
    const { length } = text;
    let mark = length * 31 + text.charCodeAt(0);
    for (let at = Math.max(1, length - 3); at < length; at++)
      mark = mark * 11 + text.charCodeAt(at);
    const slot = mark % GUESSES;
    const code = this.guesses[slot] ?? 0;
    return code > 0 && this.values[code] === text ? code : (this.guesses[slot] = this.find(text));
  }

  private find(cell: Cell): number {
    const known = this.known.get(cell);
    if (known) return known;
    this.known.set(cell, this.values.length);
    return this.values.push(cell) - 1;
  }
}
