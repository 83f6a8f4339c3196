import { atOnce } from '@emberseal/domain/lists/steps';

import { readAmount } from './amounts';
import { readDate, readWrittenDate } from './dates';
import { topicOf, unitIn, wordsIn } from './headings';
import { byRow, cellAt, isFilled, isUnknown, spotOf } from './model';
import type { Cell, Column, Filled, Problem, Table } from './model';
import { amountNotation, dateNotation, type Notation, type Way } from './notation';
import { referenceWarnings } from './references';
import { holdsNames } from './table';

type ColumnType = 'text' | 'number' | 'date';

interface TypedTable {
  columns: { name: string; type: ColumnType }[];
  rows: Cell[][];
  problems: Problem[];
}

export interface Answers {
  dates?: Way;
  decimal?: Way;
}

/** With more kinds of word than this among its numbers, a column is one of codes such as 12a. */
const MOST_SLIPS = 3;
const CODE = /^0\d+$|^\+?\d{16,}$/;
const DATE_WORDS = /\b(date|dated|datum|installed|inspected|completed|due|on$)\b/;

const isAmount = (cell: Filled, unit?: string) =>
  (readAmount(cell, 'point', unit) ?? readAmount(cell, 'comma', unit)) !== null;

/** With no form to say what a column holds, its heading and values do. */
function typeOf(column: Column): ColumnType {
  const known = column.values.filter(isFilled).filter((value) => !isUnknown(value));
  if (known.length === 0) return 'text';
  if (holdsNames(column)) {
    const whole = column.values.every((value) => /^(0|-?[1-9]\d{0,14})$/.test(`${value ?? 0}`));
    return whole ? 'number' : 'text';
  }
  const read = DATE_WORDS.test(wordsIn(column.name).join(' ')) ? readDate : readWrittenDate;
  const dates = known.filter((value) => read(value, 'day-first') ?? read(value, 'month-first'));
  if (dates.length >= known.length / 2) return 'date';
  const unit = unitIn(column.name);
  const slips = known.filter((value) => !isAmount(value, unit)).length;
  const numeric = slips <= MOST_SLIPS && slips < known.length / 2;
  return numeric && !known.some((value) => CODE.test(`${value}`)) ? 'number' : 'text';
}

function typedColumn(table: Table, column: Column, answers: Answers) {
  const type = typeOf(column);
  const { name, values, codes } = column;
  const problems: Problem[] = [];
  if (type === 'text') return { ...column, type, problems };

  const option = type === 'date' ? 'dates' : 'decimal';
  const { read, doubt } = atOnce<Notation<Filled>>(
    type === 'date'
      ? dateNotation(column, answers.dates)
      : amountNotation(table, column, { unit: unitIn(name), answer: answers.decimal }),
  );
  const report = (index: number, value: Filled, message: string) =>
    problems.push({ ...spotOf(table.lines[index]), column: name, value, message });
  if (doubt && !answers[option]) {
    const [taken, other] = doubt.readings.map(({ way, text }) => `${text} (--${option} ${way})`);
    const message = `This column can be read two ways. This value was read as ${taken}, but may be ${other}.`;
    report(codes.indexOf(values.indexOf(doubt.value)), doubt.value, message);
  }

  const readings = values.map((value) => (value === null ? null : read(value)));
  const example = type === 'date' ? '8 Jan 2027' : '12 or 1.5';
  codes.forEach((code, index) => {
    const value = values[code];
    if (!isFilled(value) || readings[code] !== null) return;
    if (isUnknown(value)) report(index, value, 'Not known, so left blank.');
    else report(index, value, `This is not a ${type}. Write one such as ${example}.`);
  });
  const typed = values.map(
    (value, code) => readings[code] ?? (value === null || isUnknown(value) ? null : value),
  );
  return { ...column, values: typed, type, problems };
}

function referenceProblems({ columns, lines }: Table): Problem[] {
  const column = columns.find(({ name }) => topicOf(name)?.topic === 'number');
  if (!column) return [];
  const warningOf = referenceWarnings(column);
  const firstRows = new Map<number, number>();
  return lines.flatMap((line, index) => {
    const code = column.codes[index] ?? 0;
    const [value, earlier] = [column.values[code], firstRows.get(code)];
    if (!earlier) firstRows.set(code, line.row);
    const message = earlier
      ? `Row ${earlier} has this number too. Both are kept.`
      : warningOf(value ?? null);
    return message && isFilled(value)
      ? { ...spotOf(line), column: column.name, value, message }
      : [];
  });
}

/** A table's values as numbers, dates and text, with all that is doubtful about them. */
export function typedTable(table: Table, answers: Answers = {}): TypedTable {
  const columns = table.columns.map((column) => typedColumn(table, column, answers));
  const problems = [
    ...table.problems,
    ...table.lines.flatMap((line) => (line.fault ? { ...spotOf(line), message: line.fault } : [])),
    ...referenceProblems(table),
    ...columns.flatMap((column) => column.problems),
  ];
  return {
    columns: columns.map(({ name, type }) => ({ name, type })),
    rows: table.lines.map((_, index) => columns.map((column) => cellAt(column, index))),
    problems: problems.sort(byRow),
  };
}
