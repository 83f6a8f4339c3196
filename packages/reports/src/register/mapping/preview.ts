import { filtering, visiting, type Steps } from '@emberseal/domain/lists/steps';
import { counted } from '@emberseal/domain/text/counting';

import { topicOf } from '../headings';
import { byRow, isFilled, spotOf, type Problem, type Table } from '../model';
import { spelling } from './Glossary';
import type { Choices, Destination } from './model';
import { numberRows, type Numbered } from './numbering';
import { readColumn, type ReadColumn } from './readColumn';
import { cellProblems, rowFaults, suffixWarning } from './rowProblems';
import { Rows } from './Rows';
import { isOwnRegister, matchColumns } from './suggest';
import { notesFieldOf, targetsFor, type Target } from './targets';

/** What importing would do. */
export interface Preview {
  rows: Rows;
  targets: Target[];
  fresh: Numbered[];
  present: Numbered[];
  unreadable: (Numbered & { problems: Problem[] })[];
  /** Those of every unreadable row. */
  faults: Problem[];
  /** About rows that will be imported, or that are not items. */
  warnings: Problem[];
  /** About the register as a whole. */
  remarks: string[];
}

const MOST_NAMED = 20;

function listed(names: readonly string[]): string {
  const more = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${counted(more, 'other')}` : '');
}

function columnRemarks({ columns, destination }: Rows): string[] {
  const used = columns.filter(({ column }) => column.values.some(isFilled));
  const remark = (start: string, test: (read: ReadColumn) => boolean) => {
    const names = used.filter(test).map(({ column }) => column.name);
    return names.length ? [`${start}: ${names.join(', ')}.`] : [];
  };
  const home = notesFieldOf(destination.template)?.label ?? 'each item’s history';
  return [
    ...remark(`Kept as text in ${home}`, ({ target }) => target.kind === 'notes'),
    ...remark('Not imported', ({ target }) => target.kind === 'skip'),
    ...remark(
      'The photos themselves cannot be imported from',
      ({ column }) => topicOf(column.name)?.topic === 'photo',
    ),
  ];
}

function* rowRemarks(rows: Rows, fresh: readonly Numbered[], otherForms: number): Steps<string[]> {
  const buildings = new Set<string | undefined>();
  let unnumbered = 0;
  yield* visiting(fresh, ({ index }) => {
    buildings.add(rows.text('building', index));
    if (!rows.text('number', index)) unnumbered++;
  });
  for (const { name } of rows.destination.buildings) buildings.delete(name);
  const added = [...buildings].filter((name) => name !== undefined);
  return [
    added.length && `${counted(added.length, 'building')} will be added: ${listed(added)}.`,
    unnumbered &&
      `${counted(unnumbered, 'row has', 'rows have')} no number, and will be given one that starts with IMP.`,
    otherForms &&
      `${counted(otherForms, 'row is', 'rows are')} on another form. Import the file again with that form chosen.`,
  ].filter((remark) => typeof remark === 'string');
}

function* rowsOnForm(rows: Rows): Steps<number[]> {
  const all = rows.table.lines.map((_, index) => index);
  if (!rows.columnFor('form')) return all;
  const { name } = rows.destination.template;
  return yield* filtering(
    all,
    (index) => spelling(rows.text('form', index) ?? name) === spelling(name),
  );
}

export function* previewOf(
  table: Table,
  destination: Destination,
  choices: Choices,
): Steps<Preview> {
  const targets = targetsFor(destination.template, table.columns);
  const setting = { table, destination, choices, ownRegister: isOwnRegister(table) };
  const columns: ReadColumn[] = [];
  for (const { column, target } of matchColumns(table, targets, choices.targets)) {
    columns.push(yield* readColumn(target, { ...setting, column }));
  }
  const rows = new Rows(table, columns, destination, choices);
  const [faultsAt, warningsAt] = [cellProblems(rows, 'fault'), cellProblems(rows, 'warning')];
  const faultOf = rowFaults(rows);

  const numbered = yield* numberRows(rows, yield* rowsOnForm(rows));
  const fresh: Numbered[] = [];
  const present: Numbered[] = [];
  const faults: Problem[] = [];
  const unreadable: Preview['unreadable'] = [];
  const warnings = table.problems.filter(({ row }) => row);
  yield* visiting(numbered, (row) => {
    if (row.present) return present.push(row);
    const message = faultOf(row);
    const problems = message
      ? [{ ...spotOf(table.lines[row.index]), message }]
      : faultsAt(row.index);
    if (problems.length) {
      faults.push(...problems);
      return unreadable.push({ ...row, problems });
    }
    if (row.rival !== undefined) warnings.push(suffixWarning(rows, row));
    for (const warning of warningsAt(row.index)) warnings.push(warning);
    return fresh.push(row);
  });

  const remarks = [
    ...new Set(table.problems.flatMap(({ row, message }) => (row ? [] : message))),
    ...(yield* rowRemarks(rows, fresh, table.lines.length - numbered.length)),
    ...columnRemarks(rows),
  ];
  warnings.sort(byRow);
  return { rows, targets, fresh, present, unreadable, faults, warnings, remarks };
}
