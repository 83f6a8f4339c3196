import { shortHash } from '@emberseal/domain/history/hashing';
import type { ImportedItem } from '@emberseal/domain/items/importItems';
import { wasUndone } from '@emberseal/domain/items/pastImports';

import { readAmount } from '../amounts';
import { readWrittenDate } from '../dates';
import { cellAt, type Filled, type Table } from '../model';
import { SHEET_COLUMN } from '../table';
import { spelling } from './Glossary';
import { levelKey } from './levels';
import type { Choices, Destination } from './model';
import { readingAt, type ReadColumn } from './readColumn';
import { rowValues } from './rowValues';
import { PROBLEM_HEADING } from './suggest';
import type { Target } from './targets';
import { bareBuilding } from './vocabularies';

interface NewBuilding {
  buildingId: string;
  name: string;
  order: number;
}

export interface Identified {
  /** Of its row in the table. */
  index: number;
  /** Its number, without case or spaces. */
  identity: string;
  /** How many earlier rows have its number and place. */
  repeat: number;
}

const idFrom = (...parts: unknown[]) => shortHash(parts);

/** The same for a value however a spreadsheet has saved it. */
const essence = (cell: Filled) =>
  readAmount(cell, 'point') ??
  readAmount(cell, 'comma') ??
  readWrittenDate(cell, 'day-first') ??
  spelling(`${cell}`);

/** What each row of a register says, once its columns are matched. Nothing is made until asked. */
export class Rows {
  private readonly byKind: Map<Target['kind'], ReadColumn>;
  private readonly buildings = new Map<string, NewBuilding>();
  private readonly usualBuilding: string | undefined;
  private readonly undoneIds: ReadonlySet<string>;

  constructor(
    readonly table: Table,
    readonly columns: readonly ReadColumn[],
    readonly destination: Destination,
    choices: Choices,
  ) {
    this.byKind = new Map(columns.map((read) => [read.target.kind, read]));
    for (const { id, name, order } of destination.buildings) {
      this.buildings.set(name, { buildingId: id, name, order });
    }
    this.usualBuilding = destination.buildings.find(({ id }) => id === choices.buildingId)?.name;
    this.undoneIds = new Set(destination.items.filter(wasUndone).map(({ id }) => id));
  }

  columnFor(kind: Target['kind']): ReadColumn | undefined {
    return this.byKind.get(kind);
  }

  text(kind: Target['kind'], index: number): string | undefined {
    return readingAt(this.byKind.get(kind), index).text;
  }

  /** A new building's id comes from its name, so that two devices add one building. */
  building(index: number): NewBuilding | undefined {
    const name = this.text('building', index) ?? this.usualBuilding;
    if (name === undefined) return undefined;
    if (!this.buildings.has(name)) {
      const buildingId = idFrom(this.destination.siteId, spelling(name));
      this.buildings.set(name, { buildingId, name, order: this.buildings.size });
    }
    return this.buildings.get(name);
  }

  /** A row with no number is known by all that it says. */
  fingerprint(index: number): string {
    const cells = this.table.columns.flatMap((column) =>
      [SHEET_COLUMN, PROBLEM_HEADING].includes(column.name) ? [] : (cellAt(column, index) ?? []),
    );
    return idFrom(cells.map(essence));
  }

  /** From the row's own words, so that no matching of values changes it. */
  placeKey(index: number): string {
    const written = (kind: Target['kind']) => {
      const read = this.byKind.get(kind);
      return read ? `${cellAt(read.column, index) ?? ''}` : '';
    };
    const building = bareBuilding(written('building') || (this.usualBuilding ?? ''));
    return `${building}\n${levelKey(written('level'))}`;
  }

  /** The same on every device. A row whose import was undone comes in again as a new item. */
  itemId({ index, identity, repeat }: Identified): string {
    let id = idFrom(this.destination.siteId, identity, this.placeKey(index), repeat);
    while (this.undoneIds.has(id)) id = idFrom(id);
    return id;
  }

  content(index: number, fileName: string): Omit<ImportedItem, 'itemId' | 'number'> {
    const { values, leftOver } = rowValues(this.destination.template, this.columns, index);
    const line = this.table.lines[index];
    const origin = [fileName, line?.sheet, `row ${line?.row}`].filter(Boolean).join(', ');
    return {
      labelCode: this.text('label', index) ?? null,
      buildingId: this.building(index)?.buildingId ?? null,
      level: this.text('level', index) ?? '',
      values,
      note: [`From ${origin}`, ...leftOver].join('\n'),
    };
  }
}
