import { mapping, type Steps } from '@emberseal/domain/lists/steps';

import { distinctNames } from '../wording';
import { topicOf, type Topic } from './headings';
import type { LaidOut } from './layout';
import { checkRows } from './limits';
import { MERGED, spotOf, type Cell, type Column, type Problem, type Table } from './model';
import { Written } from './Written';

export interface FillDown {
  /** Merged cells, and those that say "ditto". */
  dittos: boolean;
  /** Empty cells for building, level and room, which is how merged cells come out in CSV. */
  blanks: boolean;
}

/** Names each row's tab, where several are read as one. */
export const SHEET_COLUMN = 'Sheet';

const DITTO = new RegExp(`^(ditto|do\\.|-do-|(same )?as above|["”“″${MERGED}]|'')$`, 'i');
const saysDitto = (value: Cell) => typeof value === 'string' && DITTO.test(value);
const PLACES: readonly (Topic | undefined)[] = ['building', 'level', 'location'];

export const isPlace = ({ name }: Column) => PLACES.includes(topicOf(name)?.topic);

/** Room 3.10 is not room 3.1, and seal 1-12-20 is no date. */
export const holdsNames = (column: Column) =>
  isPlace(column) || topicOf(column.name)?.topic === 'number';

/** One sheet's share of a column. */
interface Part {
  written: Written;
  first: number;
  rows: number;
}

function* columnOf(name: string, parts: readonly Part[], length: number): Steps<Column> {
  const codes = new Uint32Array(length);
  for (const { written, first, rows } of parts) codes.set(written.codes.subarray(0, rows), first);
  const longest = Math.max(0, ...parts.map(({ written }) => written.longest));
  const [only, second] = parts;
  if (only && !second) return { name, values: [...only.written.values], codes, longest };

  const joint = new Written();
  for (const { written, first, rows } of parts) {
    const own = yield* mapping(written.values, (value) => joint.codeOf(value));
    for (let index = first; index < first + rows; index++)
      codes[index] = own[codes[index] ?? 0] ?? 0;
    yield;
  }
  return { name, values: joint.values, codes, longest };
}

function tabsOf(sheets: readonly LaidOut[], length: number): Column {
  const [tabs, codes] = [new Written(), new Uint32Array(length)];
  let first = 0;
  for (const { name, lines } of sheets)
    codes.fill(tabs.codeOf(name), first, (first += lines.length));
  return { name: SHEET_COLUMN, values: tabs.values, codes, longest: tabs.longest };
}

/** Columns of different sheets are joined by their headings. */
function* columnsOf(sheets: readonly LaidOut[], length: number): Steps<Column[]> {
  const columns = sheets.length > 1 ? [tabsOf(sheets, length)] : [];
  const found = new Map<string, { name: string; headed: boolean; parts: Part[] }>();
  let first = 0;
  for (const { headings, lines, columns: own } of sheets) {
    const distinct = distinctNames(columns.map(({ name }) => name));
    for (let place = 0; place < Math.max(own.length, headings.length); place++) {
      const [name, written] = [distinct(headings[place] || `Column ${place + 1}`), own[place]];
      const column = found.get(name.toLowerCase()) ?? { name, headed: true, parts: [] };
      found.set(name.toLowerCase(), column);
      if (!headings[place]) column.headed = false;
      if (written) column.parts.push({ written, first, rows: lines.length });
    }
    first += lines.length;
  }
  for (const { name, headed, parts } of found.values()) {
    const column = yield* columnOf(name, parts, length);
    if (headed || column.values.length > 1) columns.push(column);
  }
  return columns;
}

/** Gives the rows that held a ditto. */
function* fillDown(column: Column, fill: FillDown): Steps<number[]> {
  const { values, codes } = column;
  const blanks = fill.blanks && isPlace(column);
  const dittos: number[] = [];
  yield;
  if (!blanks && !values.some(saysDitto)) return dittos;
  const isDitto = yield* mapping(values, saysDitto);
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
