import { shapeProblem } from '@emberseal/domain/forms/validation';
import { LIMITS } from '@emberseal/domain/limits';
import { sumOf } from '@emberseal/domain/lists/sumOf';
import { figure } from '@emberseal/domain/text/counting';

import { cellAt, spotOf, type Problem } from '../model';
import type { Numbered } from './numbering';
import { readingAt } from './readColumn';
import type { Rows } from './Rows';

/** Room for the file's name, and for the words that the notes add to each value. */
const MARGIN = { row: 500, cell: 20 };
const TOO_MUCH_TEXT = `This row has more text to keep than the limit of ${figure(LIMITS.textCharacters)} characters. Shorten it, or leave a column out.`;

/** Gives a row's faults or warnings. Only the columns that have any are looked at. */
export function cellProblems({ table, columns }: Rows, kind: 'fault' | 'warning') {
  const troubled = columns.filter(({ has }) => has[kind]);
  return (index: number): Problem[] => {
    const problems: Problem[] = [];
    for (const read of troubled) {
      const message = readingAt(read, index)[kind];
      if (!message) continue;
      const value = cellAt(read.column, index) ?? undefined;
      problems.push({ column: read.column.name, value, message, ...spotOf(table.lines[index]) });
    }
    return problems;
  };
}

/** Gives what is wrong with a row as a whole. Only a very long one is built to find out. */
export function rowFaults(rows: Rows) {
  const { table, destination } = rows;
  const headings = sumOf(table.columns, ({ name }) => name.length + MARGIN.cell);
  const room = LIMITS.textCharacters - MARGIN.row;
  const longest = sumOf(table.columns, (column) => column.longest);
  return ({ index, number }: Numbered): string | undefined => {
    const line = table.lines[index];
    if (!line || line.fault) return line?.fault;
    if (number.length > LIMITS.nameCharacters) return 'Its number is too long to take a suffix.';
    if (headings + longest <= room) return undefined;
    let length = headings;
    for (const column of table.columns) length += `${cellAt(column, index) ?? ''}`.length;
    if (length <= room) return undefined;
    const { values, note } = rows.content(index, '');
    return note.length > room || shapeProblem(destination.template, values)
      ? TOO_MUCH_TEXT
      : undefined;
  };
}

export function suffixWarning(rows: Rows, { index, number, rival }: Numbered): Problem {
  const other = typeof rival === 'number' ? rows.table.lines[rival] : undefined;
  const holder = other
    ? `Row ${other.row}${other.sheet ? ` of ${other.sheet}` : ''}`
    : 'An item elsewhere on this site';
  const value = rows.text('number', index);
  return {
    ...spotOf(rows.table.lines[index]),
    column: rows.columnFor('number')?.column.name,
    value,
    message: `${holder} ${value ? 'has this number too' : 'says just the same'}. Both are kept, and this one becomes ${number}.`,
  };
}
