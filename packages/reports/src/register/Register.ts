import type { Template } from '@emberseal/domain/forms/model';
import type { Item } from '@emberseal/domain/items/model';
import type { Readable } from '@emberseal/domain/media/contentHash';

import { likeliestSheet, type LaidOut } from './layout';
import type { Choices, Destination } from './mapping/model';
import { payloadsOf } from './mapping/payloads';
import { previewOf, type Preview } from './mapping/preview';
import { rowsToMend } from './mapping/rowsToMend';
import { likeliestForm } from './mapping/suggest';
import type { Column, Table } from './model';
import { readSheets } from './readSheets';
import { isPlace, sheetsNotRead, tableOf, type FillDown } from './table';

export interface Extent extends FillDown {
  sheetNames: readonly string[];
}

/** A file that has been read, with the sheets chosen from it. The app loads this on demand. */
export class Register {
  readonly table: Table;

  private constructor(
    readonly fileName: string,
    readonly sheets: readonly LaidOut[],
    readonly extent: Extent,
  ) {
    const chosen = sheets.filter(({ name }) => extent.sheetNames.includes(name));
    this.table = tableOf(chosen, extent);
    this.table.problems.unshift(...sheetsNotRead(sheets, chosen));
  }

  static async open(fileName: string, file: Readable): Promise<Register> {
    const sheets = await readSheets(file);
    return new Register(fileName, sheets, {
      dittos: true,
      blanks: false,
      sheetNames: [likeliestSheet(sheets).name],
    });
  }

  with(change: Partial<Extent>): Register {
    return new Register(this.fileName, this.sheets, { ...this.extent, ...change });
  }

  hasPlacesToFill(): boolean {
    const hasGaps = ({ codes, values }: Column) => values.length > 1 && codes.includes(0);
    return this.extent.blanks || this.table.columns.filter(isPlace).some(hasGaps);
  }

  likeliestForm(templates: readonly Template[], items: readonly Item[]) {
    return likeliestForm(this.table, templates, items);
  }

  preview(destination: Destination, choices: Choices) {
    return previewOf(this.table, destination, choices);
  }

  payloads(preview: Preview) {
    return payloadsOf(preview, this.fileName);
  }

  rowsToMend(preview: Preview) {
    return rowsToMend(preview, this.fileName);
  }
}
