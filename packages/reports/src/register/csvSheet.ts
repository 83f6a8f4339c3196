import Papa from 'papaparse';

import { refuse } from '@emberseal/domain/commands/define';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import type { Steps } from '@emberseal/domain/lists/steps';

import { csvText } from './csvText';
import { checkExtent, checkRows } from './limits';
import { isFilled, type Line, type Sheet } from './model';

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

/** Papa is held after each chunk, until the next is asked for. */
function* chunksOf(text: string, delimiter: string) {
  const waiting: [Papa.ParseResult<string[]>, Papa.Parser][] = [];
  function chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
    parser.pause();
    waiting.push([results, parser]);
  }
  const options = { delimiter, newline: '\n', chunkSize: CHUNK_CHARACTERS, chunk } as const;
  Papa.parse<string[]>(text, options);
  for (let next = waiting.pop(); next; next = waiting.pop()) {
    const [results, parser] = next;
    yield results;
    parser.resume();
  }
}

function* batchesOf(text: string, delimiter: string): Generator<Line[]> {
  let [row, kept, charactersRead] = [0, 0, 0];
  for (const { data, errors, meta } of chunksOf(text, delimiter)) {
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
    const lines: Line[] = [];
    for (const cells of data) {
      const last = cells.findLastIndex(isFilled);
      checkExtent(kept + lines.length, last);
      row++;
      if (last >= 0) lines.push({ row, cells });
    }
    kept += lines.length;
    yield lines;
  }
}

export function* csvSheet(bytes: Uint8Array): Steps<Sheet> {
  const text = yield* csvText(bytes);
  const sample = text.slice(0, SAMPLE.characters);
  if (NOT_A_TABLE.test(sample)) {
    refuse('This is not a CSV file or an .xlsx workbook, so save the register as one of those.');
  }
  yield;
  const delimiter = delimiterOf(sample);
  return { name: 'Register', batches: batchesOf(text, delimiter), continental: delimiter === ';' };
}
