import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { Refusal, refuse } from '@emberseal/domain/commands/define';
import { MB } from '@emberseal/domain/limits';
import { inBatches } from '@emberseal/domain/lists/inBatches';
import { sizeText } from '@emberseal/domain/media/wording';

import { isFilled, MERGED, type Cell, type Sheet } from './model';
import { attribute, looksOf, stylesIn, tagsIn, type Looks } from './xlsxLooks';

/** Room for 50,000 rows of sixty columns. */
const MOST_UNPACKED_BYTES = 150 * MB;
const CELLS_A_BATCH = 5000;
const DAMAGED =
  'This file is damaged or is not an .xlsx workbook, so save it again as .xlsx or CSV.';

function unpack(bytes: Uint8Array): Unzipped {
  const isPart = (name: string) => /^xl\/.*\.(xml|rels)$/.test(name);
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      // Packing never doubles a part, so this one understates what it unpacks to.
      if (size > 2 * originalSize + 64) refuse(DAMAGED);
      if (isPart(name)) unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > MOST_UNPACKED_BYTES) {
    refuse(
      `This workbook unpacks to over the limit of ${sizeText(MOST_UNPACKED_BYTES)}, so save the register alone as CSV.`,
    );
  }
  return unzipSync(bytes, { filter: ({ name }) => isPart(name) });
}

/** Readies each sheet for the library, and gives their looks in the order of the tabs. */
function prepare(parts: Unzipped): Looks[] {
  const xmlOf = (name: string) => strFromU8(parts[`xl/${name}`] ?? new Uint8Array());
  const styles = stylesIn(xmlOf('styles.xml'));
  const links = tagsIn(xmlOf('_rels/workbook.xml.rels'), 'Relationship');
  return tagsIn(xmlOf('workbook.xml'), 'sheet').map((tab) => {
    const link = links.find((one) => attribute(one, 'Id') === attribute(tab, '\\w+:id')) ?? '';
    const name = attribute(link, 'Target').replace(/^\/xl\//, '');
    const xml = xmlOf(name);
    const looks = looksOf(xml, styles);
    // The library would pass off #REF! as an empty cell.
    if (xml.includes(' t="e"')) parts[`xl/${name}`] = strToU8(xml.replaceAll(' t="e"', ' t="str"'));
    return looks;
  });
}

function cellOf(value: unknown): Cell {
  if (value instanceof Date) {
    const [day = '', time = ''] = value.toISOString().slice(0, 16).split('T');
    if (day < '1900') return time;
    return time === '00:00' ? day : `${day} ${time}`;
  }
  // Excel shows 15 digits, which hides the noise that its formulas leave after them.
  if (typeof value === 'number') return Number.isInteger(value) ? value : +value.toPrecision(15);
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  return typeof value === 'string' ? value : null;
}

function sheetOf(name: string, data: readonly unknown[][], looks: Looks): Sheet {
  const grid = data.map((row) => row.map(cellOf));
  const lines = grid
    .map((cells, index) => ({ row: index + 1, cells }))
    .filter(({ cells }) => cells.some(isFilled));
  for (const { row, column, show } of looks.formatted) {
    const cells = grid[row - 1] ?? [];
    const value = cells[column];
    if (typeof value === 'number') cells[column] = show(value);
  }
  for (const { row, column, lastRow } of looks.merges) {
    if (!isFilled(grid[row - 1]?.[column])) continue;
    for (const cells of grid.slice(row, lastRow)) cells[column] = MERGED;
  }
  const batches = inBatches(lines, Math.ceil(CELLS_A_BATCH / (lines[0]?.cells.length ?? 1)));
  return { name, batches, colouredRows: looks.colouredRows, losses: looks.losses };
}

export async function xlsxSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    const looks = prepare(parts);
    // The library would unpack large parts in a Worker, which phones lack.
    const tabs = await readExcelFile(zipSync(parts, { level: 0 }));
    return looks.flatMap((look, index) => {
      const tab = tabs[index];
      return tab?.data ? sheetOf(tab.sheet, tab.data, look) : [];
    });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(DAMAGED, { cause: error });
  }
}
