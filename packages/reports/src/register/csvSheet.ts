import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import Papa from 'papaparse';

import { refuse } from '@emberseal/domain/commands/define';
import { groupBy } from '@emberseal/domain/lists/groupBy';

import { checkExtent, checkRows } from './limits';
import { isFilled, type Line, type Sheet } from './model';

/** In a tie the comma loses, because it also turns up in decimals and sentences. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE = { characters: 65_536, rows: 100 };
const CHUNK_CHARACTERS = 1_000_000;
/** Excel may save every empty row of a sheet, but it has no more than these. */
const MOST_LINES = 2 ** 20;
const NOT_A_TABLE = /[\0-\x08\x0e-\x19]|^\s*(%PDF|<[?!a-z]|\{|\[\s*[{["])/i;

/** Papa's own guess is thrown by a title above the headings. This goes by the commonest width. */
function delimiterOf(sample: string): string {
  const scored = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE.rows });
    const widths = [...groupBy(data, ({ length }) => length)];
    const scores = widths.map(([width, rows]) => rows.length ** 2 * Math.log(width));
    return { delimiter, score: Math.max(...scores) };
  });
  const best = scored.reduce((best, next) => (next.score > best.score ? next : best));
  return best.delimiter;
}

export function csvSheet(bytes: Uint8Array): Sheet {
  const decoded = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  const sample = decoded.slice(0, SAMPLE.characters);
  if (NOT_A_TABLE.test(sample)) {
    refuse('This is not a CSV file or an .xlsx workbook, so save the register as one of those.');
  }
  const delimiter = delimiterOf(sample);
  const lines: Line[] = [];
  let row = 0;

  function chunk({ data, errors, meta }: Papa.ParseResult<string[]>) {
    // A stray quotation mark swallows the rows after it. The chunk's unfinished row comes again.
    const broken = errors[0]?.row ?? data.length;
    if (broken < data.length) {
      refuse(
        `Row ${row + broken + 1} has a quotation mark that is not closed, so mend it or save the file again.`,
      );
    }
    if (data.length === 0 && decoded.length - meta.cursor > CHUNK_CHARACTERS) {
      refuse(
        `Row ${row + 1} runs on for over a million characters, so look for a stray quotation mark.`,
      );
    }
    if (row > MOST_LINES) checkRows(row);
    for (const cells of data) {
      row++;
      if (cells.some(isFilled)) lines.push({ row, cells });
      checkExtent(lines.length, cells.findLastIndex(isFilled));
    }
  }

  const options = { delimiter, newline: '\n', chunkSize: CHUNK_CHARACTERS, chunk } as const;
  Papa.parse<string[]>(decoded.replace(/\r(?!\n)/g, '\n'), options);
  return { name: 'Register', lines, continental: delimiter === ';' };
}
