import { mapping, type Steps } from '@emberseal/domain/lists/steps';

import { distinctNames } from '../wording';
import { topicOf, type Topic } from './headings';
import type { LaidOut } from './layout';
import { checkRows } from './limits';
import { MERGED, spotOf, type Cell, type Column, type Problem, type Table } from './model';
import type { Written } from './Written';

export interface FillDown {
  /** Merged cells, and those that say "ditto". */
  dittos: boolean;
  /** Empty cells for building, level and room, which is how merged cells come out in CSV. */
  blanks: boolean;
}

/** Names each row's tab, where several are read as one. */
export const SHEET_COLUMN = 'Sheet';

const DITTO = new RegExp(`^(ditto|do\\.|-do-|(same )?as above|["”“″${MERGED}]|'')$`, 'i');
const PLACES: readonly (Topic | undefined)[] = ['building', 'level', 'location'];

/** Odd spaces, accents typed apart, and the apostrophe that keeps text from being a formula. */
const UNTIDY = /^[\s']|\s$|[^ -~]/;

function tidied(cell: Cell): Cell {
  if (typeof cell !== 'string' || !UNTIDY.test(cell)) return cell;
  const text = cell
    .normalize()
    .replace(/[\r\u200b\ufeff\x1a]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ');
  return text.trim().replace(/^'(?=[-=+@]|\d+$)/, '') || null;
}

export const isPlace = ({ name }: Column) => PLACES.includes(topicOf(name)?.topic);

/** Room 3.10 is not room 3.1, and seal 1-12-20 is no date. */
export const holdsNames = (column: Column) =>
  isPlace(column) || topicOf(column.name)?.topic === 'number';

class ColumnBuilder {
  readonly column: Column;
  private readonly known = new Map<Cell, number>([[null, 0]]);

  constructor(name: string, rows: number) {
    this.column = { name, values: [null], codes: new Uint32Array(rows) };
  }

  codeOf = (cell: Cell): number => this.known.get(cell) ?? this.learn(cell);

  /** Takes one sheet's column as these rows. */
  *take({ values, codes }: Written, first: number, rows: number): Steps<void> {
    const own = yield* mapping(values, this.codeOf);
    const part = this.column.codes.subarray(first, first + Math.min(rows, codes.length));
    for (let index = 0; index < part.length; index++) part[index] = own[codes[index] ?? 0] ?? 0;
    yield;
  }

  private learn(cell: Cell): number {
    const value = tidied(cell);
    const code = value === cell ? this.column.values.push(value) - 1 : this.codeOf(value);
    this.known.set(cell, code);
    return code;
  }
}

/** Columns of different sheets are joined by their headings. */
function* columnsOf(sheets: readonly LaidOut[], rows: number): Steps<Column[]> {
  const builders = new Map<string, ColumnBuilder>();
  const unheaded = new Set<ColumnBuilder>();
  function builderFor(name: string): ColumnBuilder {
    const builder = builders.get(name.toLowerCase()) ?? new ColumnBuilder(name, rows);
    builders.set(name.toLowerCase(), builder);
    return builder;
  }

  const tabs = sheets.length > 1 ? builderFor(SHEET_COLUMN) : undefined;
  let first = 0;
  for (const { name, headings, lines, columns } of sheets) {
    const distinct = distinctNames(tabs && [SHEET_COLUMN]);
    for (let place = 0; place < Math.max(columns.length, headings.length); place++) {
      const builder = builderFor(distinct(headings[place] || `Column ${place + 1}`));
      const written = columns[place];
      if (!headings[place]) unheaded.add(builder);
      if (written) yield* builder.take(written, first, lines.length);
    }
    tabs?.column.codes.fill(tabs.codeOf(name), first, first + lines.length);
    first += lines.length;
  }
  return [...builders.values()]
    .filter((builder) => !unheaded.has(builder) || builder.column.values.length > 1)
    .map(({ column }) => column);
}

/** Gives the rows that held a ditto. */
function* fillDown(column: Column, fill: FillDown): Steps<number[]> {
  const { values, codes } = column;
  const isDitto = yield* mapping(values, (value) => typeof value === 'string' && DITTO.test(value));
  const blanks = fill.blanks && isPlace(column);
  const dittos: number[] = [];
  if (!blanks && !isDitto.includes(true)) return dittos;
  codes.forEach((code, index) => {
    if (isDitto[code]) dittos.push(index);
    if (isDitto[code] ? fill.dittos : blanks && code === 0) codes[index] = codes[index - 1] ?? 0;
    else if (values[code] === MERGED) codes[index] = 0;
  });
  values.forEach((value, code) => {
    if (value === MERGED || (fill.dittos && isDitto[code])) values[code] = null;
  });
  return dittos;
}

export function* tableOf(sheets: readonly LaidOut[], fill: FillDown): Steps<Table> {
  function* joined<T>(listOf: (sheet: LaidOut) => T[]): Steps<T[]> {
    let all: T[] = [];
    for (const sheet of sheets) {
      const named = (member: T) => ({ ...member, sheet: sheet.name });
      all = all.concat(sheets.length > 1 ? yield* mapping(listOf(sheet), named) : listOf(sheet));
    }
    return all;
  }
  const lines = yield* joined((sheet) => sheet.lines);
  checkRows(lines.length);
  const problems = yield* joined((sheet) => sheet.problems);
  const columns = yield* columnsOf(sheets, lines.length);
  let dittos = 0;
  for (const column of columns) {
    const rows = yield* fillDown(column, fill);
    dittos += rows.length;
    if (!fill.dittos || rows[0] === undefined) continue;
    const message = 'Merged and “ditto” cells in this column take the value above them.';
    problems.push({ ...spotOf(lines[rows[0]]), column: column.name, message });
  }
  const continental = sheets.some((sheet) => sheet.continental);
  return { columns, lines, continental, dittos, problems };
}

export function sheetsNotRead(all: readonly LaidOut[], read: readonly LaidOut[]): Problem[] {
  const names = all.filter((sheet) => !read.includes(sheet)).map(({ name }) => `“${name}”`);
  return names.length ? [{ message: `Sheets that were not chosen: ${names.join(', ')}.` }] : [];
}
