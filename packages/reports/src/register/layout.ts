import type { Steps } from '@emberseal/domain/lists/steps';
import { counted } from '@emberseal/domain/text/counting';

import { countTopics, unitIn } from './headings';
import { isFilled, MERGED } from './model';
import type { Cell, Line, Origin, Problem, Sheet } from './model';
import { Written } from './Written';

/** A sheet with its headings found, and only its items left in `lines`. */
export interface LaidOut extends Pick<Sheet, 'name' | 'continental'> {
  headings: string[];
  lines: Origin[];
  /** By their places on the sheet. An empty one is missing. */
  columns: (Written | undefined)[];
  problems: Problem[];
}

const ROWS_SEARCHED = 50;
const SURE_TOPICS = 3;
/** In a narrower table, a row with one cell is nothing unusual. */
const WIDE = 4;

const TOTAL = /^\s*(grand |sub[- ]?)?(totals?|sum)\b|\b(sub-?)?totals?:?\s*$/i;
const UNIT = /^[\s([]*(mm|cm|m|in|mins?|hrs?|[%£€$])[\s)\]]*$/i;
const FIGURES = /^[^\p{L}]*\d[^\p{L}]*$/u;

const textOf = (cell: Cell | undefined) => `${cell ?? ''}`.replace(/\s+/g, ' ').trim();
const widthOf = ({ cells }: Line) => new Set(cells.filter(isFilled)).size;
const isFigures = (cell: Cell) => FIGURES.test(`${cell}`);

/** Where the table starts, below any logo, title or job details, and whether with headings. */
function startOf(lines: readonly Line[]): { start: number; headed: boolean } {
  const top = lines.slice(0, ROWS_SEARCHED);
  const widest = Math.max(...top.map(widthOf));
  const wide = top.filter((line) => widthOf(line) > widest / 2);
  const sure = wide.find(
    ({ cells }) => !cells.some(isFigures) && countTopics(cells) >= SURE_TOPICS,
  );
  const first = sure ?? wide.find(({ cells }) => !textOf(cells[0]).endsWith(':')) ?? wide[0];
  if (!first) return { start: 0, headed: false };
  const headed = !first.cells.some(isFigures) || countTopics(first.cells) >= SURE_TOPICS;
  return { start: headed ? lines.indexOf(first) : 0, headed };
}

/** A second row of headings holds units, or is merged with the first where it adds nothing. */
function headingRows(lines: readonly Line[], start: number): Line[] {
  const continues = (index: number) => lines[index]?.cells.includes(MERGED);
  if (continues(start)) return lines.slice(Math.max(0, start - 1), start + 1);
  const units = lines[start + 1]?.cells.filter(isFilled).every((cell) => UNIT.test(`${cell}`));
  return lines.slice(start, start + (units || continues(start + 1) ? 2 : 1));
}

function headingsIn([upper, lower]: readonly Line[]): string[] {
  return (upper?.cells ?? []).map((cell, place) => {
    const below = lower?.cells[place];
    const unit = UNIT.exec(`${below}`)?.[1];
    if (unit) return unitIn(textOf(cell)) ? textOf(cell) : `${textOf(cell)} (${unit})`;
    return textOf(isFilled(below) && below !== MERGED ? below : cell);
  });
}

/** Tells what a row is, if it is not an item. Nearly every row is settled by its first cell. */
function strayTest(headings: readonly string[]) {
  const lowered = headings.map((heading) => heading.toLowerCase());
  const initials = lowered.map((heading) => heading.slice(0, 2).trim());
  const repeats = (cell: Cell, place: number) =>
    !isFilled(cell) || textOf(cell).toLowerCase() === lowered[place];

  return (cells: readonly Cell[]): string | undefined => {
    const place = cells.findIndex(isFilled);
    const first = `${cells[place]}`.trim().toLowerCase();
    if (first.startsWith(initials[place] ?? '') && cells.every(repeats)) {
      return 'a repeat of the headings';
    }
    if (
      TOTAL.test(first) &&
      cells
        .slice(place + 1)
        .filter(isFilled)
        .every(isFigures)
    ) {
      return 'a total';
    }
    const alone = headings.length >= WIDE && cells.findLastIndex(isFilled) === place;
    return alone && (first.includes(' ') || !/\d/.test(first)) ? 'a title or a note' : undefined;
  };
}

function colourProblems({ colouredRows }: Sheet, items: readonly Origin[]): Problem[] {
  const coloured = colouredRows ? items.filter(({ row }) => colouredRows.has(row)) : [];
  const message = `Colour is not imported, and is used in ${counted(coloured.length, 'row')} from here on. If it stands for a status, write that in a column.`;
  return coloured.slice(0, 1).map(({ row }) => ({ row, message }));
}

/** The first lines of a sheet, enough to hold its headings, and then all of it from the start. */
function* peeking({ batches }: Sheet): Steps<{ top: Line[]; all: Iterable<Line[]> }> {
  const unread = batches[Symbol.iterator]();
  const read: Line[][] = [];
  for (let count = 0; count <= ROWS_SEARCHED; yield) {
    const next = unread.next();
    if (next.done) break;
    read.push(next.value);
    count += next.value.length;
  }
  function* all() {
    yield* read;
    yield* { [Symbol.iterator]: () => unread };
  }
  return { top: read.flat(), all: all() };
}

/** Null for a sheet with nothing on it. */
export function* laidOut(sheet: Sheet): Steps<LaidOut | null> {
  const { top, all } = yield* peeking(sheet);
  if (top.length === 0) return null;
  const { start, headed } = startOf(top);
  const header = headed ? headingRows(top, start) : [];
  const headings = headingsIn(header);
  const problems: Problem[] = (sheet.losses ?? []).map((message) => ({ message }));
  if (!headed)
    problems.push({ message: 'No headings were found, so every row is read as an item.' });

  const leaveOut = ({ row, cells }: Line, what: string) =>
    problems.push({ row, value: cells.find(isFilled), message: `Left out as ${what}.` });
  const strayIn = strayTest(headings);
  const overflows = ({ cells }: Line) =>
    cells.length > headings.length && cells.findLastIndex(isFilled) >= headings.length;
  const headerEnd = header.at(-1)?.row ?? 0;
  const fault = `This row has more cells than the ${headings.length} headings, so its values may be in the wrong columns. Put each under its heading.`;
  const lines: Origin[] = [];
  const columns: LaidOut['columns'] = [];

  function take(line: Line): void {
    const { row, cells } = line;
    if (row <= headerEnd) {
      if (!header.includes(line) && widthOf(line) >= WIDE)
        leaveOut(line, 'it is above the headings');
      return;
    }
    const stray = strayIn(cells);
    if (stray) return void leaveOut(line, stray);
    for (let place = 0; place < cells.length; place++) {
      const cell = cells[place] ?? '';
      if (cell !== '') (columns[place] ??= new Written()).set(lines.length, cell);
    }
    lines.push(headed && overflows(line) ? { row, fault } : { row });
  }

  for (const batch of all) yield batch.forEach(take);
  problems.push(...colourProblems(sheet, lines));
  return { name: sheet.name, continental: sheet.continental, headings, lines, columns, problems };
}

/** Passes over a cover or a summary. Of several like sheets, it gives the first. */
export function likeliestSheet(sheets: readonly [LaidOut, ...LaidOut[]]): LaidOut {
  const worth = ({ headings }: LaidOut) => countTopics(headings) * 10 + headings.length;
  return sheets.reduce((best, next) => (worth(next) > worth(best) ? next : best));
}
