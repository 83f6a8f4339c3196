import { sumOf } from '@emberseal/domain/lists/sumOf';

import { inked, INKS, TYPE, type Style, type Tone } from './look';
import type { Pages } from './Pages';

export interface Column {
  title?: string;
  /** Its part of the table's width. */
  share: number;
  align?: 'right';
}

export interface Run {
  text: string;
  style: Style;
}

/** Something drawn, such as a photo or a mark. */
export interface Inset {
  height: number;
  draw(left: number, top: number, width: number): void;
}

type Paragraph = string | Run | false | null | undefined;
export type Cell = Paragraph | Paragraph[] | Inset;

const styled = (style: Style) => (text: string) => ({ text, style });
export const strong = styled(TYPE.strong);
export const quiet = styled(TYPE.quiet);
export const toned = (tone: Tone, text: string) => styled(inked(TYPE.strong, tone))(text);

const { leading: LEADING } = TYPE.body;
const SIDE = 5;
const HEADER = 18;
/** A row up to this tall moves whole to the next page. A taller one is split. */
const KEPT_WHOLE = 140;

/** The most room that a table needs in order to begin. */
export const TALLEST_START = KEPT_WHOLE + 2 * HEADER;

const isInset = (cell: Cell): cell is Inset =>
  typeof cell === 'object' && cell !== null && 'draw' in cell;

/** Rows that wrap and run over pages, under a header that repeats. */
export class Table {
  private readonly width: number;
  private readonly padding: number;
  private readonly columns: (Column & { offset: number; width: number })[] = [];
  private started = false;

  constructor(
    private readonly pages: Pages,
    columns: readonly Column[],
    { width = pages.width, padding = 3.5 } = {},
  ) {
    this.width = width;
    this.padding = padding;
    const unit = width / sumOf(columns, ({ share }) => share);
    let offset = columns.some(({ title }) => title) ? SIDE : 0;
    for (const column of columns) {
      this.columns.push({ ...column, offset, width: column.share * unit - 2 * SIDE });
      offset += column.share * unit;
    }
  }

  row(...cells: Cell[]): void {
    const { pages, padding } = this;
    const lines = this.columns.map(({ width }, index) => this.linesOf(cells[index], width));
    const insets = Math.max(0, ...cells.filter(isInset).map(({ height }) => height));
    const count = Math.max(1, ...lines.map(({ length }) => length));

    for (let from = 0; from < count;) {
      const least = from === 0 ? insets : 0;
      this.makeRoom(Math.max(least, Math.min((count - from) * LEADING, KEPT_WHOLE)) + 2 * padding);
      const fitting = Math.max(1, Math.floor((pages.room - 2 * padding) / LEADING));
      const taken = Math.min(count - from, fitting);
      const top = pages.y + padding;
      this.columns.forEach((column, index) => {
        const cell = cells[index];
        if (isInset(cell) && from === 0) cell.draw(pages.left + column.offset, top, column.width);
        const shown = lines[index]?.slice(from, from + taken) ?? [];
        shown.forEach((line, place) => this.write(line, column, top + place * LEADING));
      });
      pages.y += Math.max(least, taken * LEADING) + 2 * padding;
      from += taken;
    }
    pages.rule(pages.left, pages.y, this.width);
  }

  private linesOf(cell: Cell, width: number): Run[] {
    if (isInset(cell)) return [];
    return [cell].flat().flatMap((paragraph) => {
      const run = typeof paragraph === 'string' ? { text: paragraph, style: TYPE.body } : paragraph;
      if (!run || !run.text) return [];
      return this.pages.wrap(run.text, width, run.style).map(styled(run.style));
    });
  }

  private write({ text, style }: Run, column: Table['columns'][number], top: number): void {
    const x = this.pages.left + column.offset + (column.align ? column.width : 0);
    this.pages.write(text, x, top, style, column.align);
  }

  private makeRoom(height: number): void {
    const { pages } = this;
    const header = this.columns.some(({ title }) => title) ? HEADER : 0;
    const moved = pages.need(height + (this.started ? 0 : header));
    if (header && (moved || !this.started)) {
      const band = { left: pages.left, top: pages.y, width: this.width, height: header };
      pages.box(band, INKS.surface, 3);
      for (const column of this.columns) {
        this.write({ text: column.title ?? '', style: TYPE.label }, column, pages.y + 4);
      }
      pages.y += header;
    }
    this.started = true;
  }
}
