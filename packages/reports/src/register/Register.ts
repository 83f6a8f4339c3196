import type { Template } from '@emberseal/domain/forms/model';
import type { Item } from '@emberseal/domain/items/model';
import type { Steps } from '@emberseal/domain/lists/steps';
import type { Readable } from '@emberseal/domain/media/contentHash';

import { paced, type Pace } from '../paced';
import { likeliestSheet, type LaidOut } from './layout';
import type { Choices, Destination } from './mapping/model';
import { payloadsOf } from './mapping/payloads';
import { previewOf, type Preview } from './mapping/preview';
import { rowsToMend } from './mapping/rowsToMend';
import { likeliestForm } from './mapping/suggest';
import type { Column, Table } from './model';
import { readSheets, type Readers } from './readSheets';
import { isPlace, sheetsNotRead, tableOf, type FillDown } from './table';

export interface Extent extends FillDown {
  sheetNames: readonly string[];
}

/** A file that has been read, with the sheets chosen from it. The app loads this on demand. */
export class Register {
  private constructor(
    readonly fileName: string,
    readonly sheets: readonly LaidOut[],
    readonly extent: Extent,
    readonly table: Table,
  ) {}

  private static *of(
    fileName: string,
    sheets: readonly LaidOut[],
    extent: Extent,
  ): Steps<Register> {
    const chosen = sheets.filter(({ name }) => extent.sheetNames.includes(name));
    const table = yield* tableOf(chosen, extent);
    table.problems.unshift(...sheetsNotRead(sheets, chosen));
    return new Register(fileName, sheets, extent, table);
  }

  static async open(fileName: string, file: Readable, readers: Readers): Promise<Register> {
    const sheets = await readSheets(file, readers);
    const extent = { dittos: true, blanks: false, sheetNames: [likeliestSheet(sheets).name] };
    return paced(Register.of(fileName, sheets, extent), readers.pace);
  }

  *with(extent: Extent): Steps<Register> {
    return extent === this.extent ? this : yield* Register.of(this.fileName, this.sheets, extent);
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

  rowsToMend(preview: Preview, pace: Pace) {
    return rowsToMend(preview, this.fileName, pace);
  }
}
