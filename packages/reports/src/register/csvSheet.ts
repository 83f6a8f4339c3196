import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import Papa from 'papaparse';

import { refuse } from '@emberseal/domain/commands/define';
import { groupBy } from '@emberseal/domain/lists/groupBy';

import { checkExtent, checkRows } from './limits';
import { isFilled, type Line, type Sheet } from './model';
import { Repeats } from './Repeats';

/** In a tie the comma loses, because it also turns up in decimals and sentences. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE = { characters: 65_536, rows: 100 };
const CHUNK_CHARACTERS = 50_000;
const MOST_ROW_CHARACTERS = 1_000_000;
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

function textOf(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes, 'utf-8');
  return !text.includes('\ufffd') || isUtf8(bytes) ? text : legacyHookDecode(bytes, 'windows-1252');
}

export function csvSheet(bytes: Uint8Array): Sheet {
  const decoded = textOf(bytes);
  const sample = decoded.slice(0, SAMPLE.characters);
  if (NOT_A_TABLE.test(sample)) {
    refuse('This is not a CSV file or an .xlsx workbook, so save the register as one of those.');
  }
  const delimiter = delimiterOf(sample);
  const lines: Line[] = [];
  const columns: Repeats[] = [];
  let row = 0;
  let charactersRead = 0;

  function keep(cells: string[]) {
    const last = cells.findLastIndex(isFilled);
    checkExtent(lines.length, last);
    for (let place = 0; place <= last; place++) {
      cells[place] = (columns[place] ??= new Repeats()).copyOf(cells[place] ?? '');
    }
    if (last >= 0) lines.push({ row, cells });
  }

  function chunk({ data, errors, meta }: Papa.ParseResult<string[]>) {
    // A stray quotation mark swallows the rows after it. The chunk's unfinished row comes again.
    const broken = errors[0]?.row ?? data.length;
    if (broken < data.length) {
      refuse(
        `Row ${row + broken + 1} has a quotation mark that is not closed, so mend it or save the file again.`,
      );
    }
    charactersRead += CHUNK_CHARACTERS;
    if (charactersRead - meta.cursor > MOST_ROW_CHARACTERS) {
      refuse(
        `Row ${row + 1} runs on for over a million characters, so look for a stray quotation mark.`,
      );
    }
    if (row > MOST_LINES) checkRows(row);
    for (const cells of data) {
      row++;
      keep(cells);
    }
  }

  const options = { delimiter, newline: '\n', chunkSize: CHUNK_CHARACTERS, chunk } as const;
  Papa.parse<string[]>(decoded.replace(/\r(?!\n)/g, '\n'), options);
  return { name: 'Register', lines, continental: delimiter === ';' };
}
