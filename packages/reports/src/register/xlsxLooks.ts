import { refuse } from '@emberseal/domain/commands/define';
import { figure } from '@emberseal/domain/text/counting';

import { checkExtent } from './limits';

// The library gives values alone. This finds what else people see in a sheet and take for data.

interface Style {
  coloured: boolean;
  /** Where the format changes what a number says: 7 shown as 007, or 0.25 as 25%. */
  show?: (value: number) => string;
}

export interface Looks {
  colouredRows: Set<number>;
  formatted: { row: number; column: number; show: (value: number) => string }[];
  merges: { row: number; column: number; lastRow: number }[];
  losses: string[];
}

/** The library fills in every empty cell up to the last one used. */
const MOST_CELLS = 20_000_000;

const FILLED_CELL = /<(?:\w+:)?c (?=[^>]*?\br="([A-Z]+)(\d+)")(?:[^>]*?\bs="(\d+)")?[^>/]*>/g;
const MERGE = /mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;
const BUILT_IN_FORMATS: Record<string, string> = { 9: '0%', 10: '0.00%' };

const LOSSES: [RegExp, string][] = [
  [/<drawing /, 'Pictures in the sheet are not imported.'],
  [/<hyperlink |HYPERLINK\(/, 'Links keep their text, but what they lead to is not imported.'],
  [/<legacyDrawing /, 'Comments attached to cells are not imported.'],
  [/ hidden="(1|true)"/, 'Hidden rows and columns are read with the rest.'],
];

export const tagsIn = (xml: string, name: string): string[] =>
  xml.match(new RegExp(`<(\\w+:)?${name} [^>]*>`, 'g')) ?? [];

export const attribute = (tag: string, name: string) =>
  new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1] ?? '';

const within = (xml: string, name: string) => xml.split(new RegExp(`</?${name}\\b`))[1] ?? '';

function columnAt(letters: string): number {
  let column = 0;
  for (const letter of letters) column = column * 26 + letter.charCodeAt(0) - 64;
  return column - 1;
}

function shownBy(format: string): Style['show'] {
  if (/^0{2,}$/.test(format)) return (value) => String(value).padStart(format.length, '0');
  return format.endsWith('%') ? (value) => `${+(value * 100).toPrecision(15)}%` : undefined;
}

export function stylesIn(xml: string): Style[] {
  const fills = within(xml, 'fills').split('<fill>').slice(1);
  const formats = new Map(
    tagsIn(xml, 'numFmt').map((tag) => [attribute(tag, 'numFmtId'), attribute(tag, 'formatCode')]),
  );
  return tagsIn(within(xml, 'cellXfs'), 'xf').map((tag) => {
    const fill = fills[Number(attribute(tag, 'fillId'))] ?? '';
    const formatId = attribute(tag, 'numFmtId');
    return {
      coloured: fill.includes('"solid"') && !/fgColor (rgb="FFFFFFFF"|theme="0"\/)/.test(fill),
      show: shownBy(formats.get(formatId) ?? BUILT_IN_FORMATS[formatId] ?? ''),
    };
  });
}

/** It also refuses a sheet that is too large, before the library spends long on it. */
export function looksOf(xml: string, styles: readonly Style[]): Looks {
  const colouredRows = new Set<number>();
  const formatted: Looks['formatted'] = [];
  let [rows, lastRow, columns] = [0, 0, 0];
  for (const [, letters = '', digits, styleId] of xml.matchAll(FILLED_CELL)) {
    const [row, column] = [Number(digits), columnAt(letters)];
    if (row !== lastRow) rows++;
    lastRow = row;
    columns = Math.max(columns, column + 1);
    checkExtent(rows, columns);
    const style = styles[Number(styleId ?? 0)];
    if (style?.coloured) colouredRows.add(row);
    if (style?.show) formatted.push({ row, column, show: style.show });
  }
  if (lastRow * columns > MOST_CELLS) {
    refuse(`A sheet runs on to row ${figure(lastRow)}, so delete what lies below the register.`);
  }
  const merges = [...xml.matchAll(MERGE)].map(([, letters = '', first, last]) => ({
    row: Number(first),
    column: columnAt(letters),
    lastRow: Number(last),
  }));
  const losses = LOSSES.flatMap(([sign, loss]) => (sign.test(xml) ? loss : []));
  return { colouredRows, formatted, merges, losses };
}
