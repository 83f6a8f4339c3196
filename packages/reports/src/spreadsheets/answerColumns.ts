import { answerText } from '@emberseal/domain/forms/answers';
import { fieldsOf, perForm, visibleValues } from '@emberseal/domain/forms/fields';
import type { Field, Questions, Value, Values } from '@emberseal/domain/forms/model';
import { optionsOf, rowsOf } from '@emberseal/domain/forms/values';
import { isCalendarDate } from '@emberseal/domain/calendar/dates';

import { distinctNames } from '../wording';
import { ITEM_HEADERS } from './itemColumns';
import { dateCell, type Cell } from './cells';

export type Cells = Map<string, Cell>;

interface Column {
  header: string;
  field: Field;
  /** A repeating group's own. */
  columns: Column[];
}

/** A column is headed by its field's label and unit, so that forms which ask the same share it. */
function columnsFor(fields: readonly Field[], taken: readonly string[] = []): Column[] {
  const distinct = distinctNames(taken);
  return fields.map((field) => ({
    header: distinct(field.label.trim(), field.unit ? ` (${field.unit})` : ''),
    field,
    columns: columnsFor(field.fields ?? []),
  }));
}

export const columnsOf = perForm((form) => columnsFor(fieldsOf(form), ITEM_HEADERS));

/** "Service 2: Outside size (mm)". */
export const rowHeader = (group: string, index: number, header: string) =>
  `${group} ${index + 1}: ${header}`;

function answerCell(field: Field, value: Value): Cell {
  if (typeof value === 'number') return value;
  if (field.type === 'multiSelect') return optionsOf(value).join('; ');
  const isDay = field.type === 'date' && typeof value === 'string' && isCalendarDate(value);
  return isDay ? dateCell(value) : answerText(field, value);
}

function cellsIn(columns: readonly Column[], values: Values): Cells {
  const cells: Cells = new Map();
  for (const { header, field } of columns) {
    const value = values[field.key];
    if (value !== undefined && field.type !== 'group') cells.set(header, answerCell(field, value));
  }
  return cells;
}

/** Gathers answers from records on any forms, and the columns that they need. */
export class AnswerColumns {
  private readonly forms = new Set<Questions>();
  private readonly mostRows = new Map<Column, number>();

  /** A record's answers by header, and apart from them the rows of each repeating group. */
  read(form: Questions, values: Values) {
    this.forms.add(form);
    const visible = visibleValues(form, values);
    const cells = cellsIn(columnsOf(form), visible);
    const groupRows = columnsOf(form).flatMap((group) =>
      rowsOf(visible[group.field.key]).map((row, index) => {
        const own = cellsIn(group.columns, row.values);
        for (const [header, cell] of own) cells.set(rowHeader(group.header, index, header), cell);
        this.mostRows.set(group, Math.max(index + 1, this.mostRows.get(group) ?? 0));
        return { group: group.header, cells: own };
      }),
    );
    return { cells, groupRows };
  }

  headers(): string[] {
    const spread = (column: Column) =>
      column.field.type === 'group'
        ? Array.from({ length: this.mostRows.get(column) ?? 0 }, (_, index) =>
            column.columns.map(({ header }) => rowHeader(column.header, index, header)),
          ).flat()
        : column.header;
    return [...new Set(this.columns().flatMap(spread))];
  }

  headersIn(group: string): string[] {
    const own = this.columns().flatMap(({ header, columns }) => (header === group ? columns : []));
    return [...new Set(own.map(({ header }) => header))];
  }

  private columns(): Column[] {
    return [...this.forms].flatMap(columnsOf);
  }
}
