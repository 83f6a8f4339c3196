/** A workbook's dates arrive as `YYYY-MM-DD`. Everything in a CSV file arrives as text. */
export type Filled = string | number;
export type Cell = Filled | null;

/** Stands in each lower cell of a merged range. */
export const MERGED = '\u3003';

interface Spot {
  /** Given where several sheets are read as one. */
  sheet?: string;
  /** As the spreadsheet numbers it. */
  row: number;
}

export interface Problem extends Partial<Spot> {
  column?: string;
  value?: Filled;
  message: string;
}

/** A row of the file with something in it. */
export interface Line {
  row: number;
  cells: Cell[];
}

/** Where a row of the table came from. */
export interface Origin extends Spot {
  /** Why none of its cells can be trusted. */
  fault?: string;
}

export interface Sheet {
  name: string;
  /** Its lines, a few at a time. They can be gone through only once. */
  batches: Iterable<Line[]>;
  /** Saved with semicolons, as it is where 1.200 may mean twelve hundred. */
  continental?: boolean;
  colouredRows?: ReadonlySet<number>;
  /** What the sheet shows that its values do not. */
  losses?: string[];
}

/** Registers repeat themselves, so each different value is held, and later read, only once. */
export interface Column {
  name: string;
  /** The first is null. */
  values: Cell[];
  /** For each row, the place of its value in `values`. */
  codes: Uint32Array;
  /** No value has more characters. */
  longest: number;
}

export interface Table {
  columns: Column[];
  lines: Origin[];
  continental: boolean;
  /** How many cells are merged with the one above, or say "ditto". */
  dittos: number;
  problems: Problem[];
}

export const cellAt = ({ values, codes }: Column, index: number): Cell =>
  values[codes[index] ?? 0] ?? null;

/** Most texts are settled by their first character, which is much quicker than trimming. */
const hasInk = (text: string) => {
  const first = text === '' ? 0 : text.charCodeAt(0);
  return (first > 0x20 && first < 0x80) || text.trim() !== '';
};

export const isFilled = (cell: Cell | undefined): cell is Filled =>
  typeof cell === 'string' ? hasInk(cell) : typeof cell === 'number';

export function spotOf(line: Spot | undefined): Partial<Spot> {
  return line?.sheet ? { sheet: line.sheet, row: line.row } : { row: line?.row };
}

export const byRow = (a: Problem, b: Problem) => (a.row ?? 0) - (b.row ?? 0);

const UNKNOWN =
  /^(tb[acd]|t\.b\.[acd]\.?|n[/.]?[ak]\.?|unknown|not known|null|[-–—?]+|#[A-Z/0]+[!?]|#N\/A)$/i;

/** "TBC", a dash or a formula's error, where a value should be. */
export const isUnknown = (cell: Filled) => typeof cell === 'string' && UNKNOWN.test(cell);
