import type { Area } from '@emberseal/domain/plans/model';

import { INKS, RADIUS, type Ink, type Style } from './look';
import { Stamp } from './Stamp';

type Align = 'left' | 'centre' | 'right';

const SHIFTS = { centre: 0.5, right: 1 };

/** Inter's own line, as a share of its size. */
const LINE = 1.21;

/** Accents are joined to their letters, and what has no shape is dropped. */
const printable = (text: string) =>
  text
    .normalize('NFC')
    .replace(/\t/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cf}]/gu, '');

/** Text and shapes at given places on the open page. */
export class Pen {
  private readonly stamps = new Map<string, Stamp>();

  constructor(readonly doc: PDFKit.PDFDocument) {}

  /** Drawn the first time that it is asked for. */
  stamp(name: string, draw: () => void): Stamp {
    const stamp = this.stamps.get(name) ?? new Stamp(this.doc).cut(draw);
    this.stamps.set(name, stamp);
    return stamp;
  }

  measure(text: string, { font, size }: Style): number {
    return this.doc.font(font, size).widthOfString(text);
  }

  /** One line, which the caller knows to fit. Users' text goes through `wrap` or `fit` first. */
  write(line: string, x: number, top: number, style: Style, align: Align = 'left'): void {
    const left = align === 'left' ? x : x - SHIFTS[align] * this.measure(line, style);
    const y = top + (style.leading - style.size * LINE) / 2;
    this.doc.font(style.font, style.size).fillColor(INKS[style.ink]);
    this.doc.text(line, left, y, { lineBreak: false });
  }

  /** Gives the foot of the last line. */
  writeLines(lines: readonly string[], x: number, top: number, style: Style, align?: Align) {
    lines.forEach((line, index) => this.write(line, x, top + index * style.leading, style, align));
    return top + lines.length * style.leading;
  }

  /** Lines are known before they are drawn, so that a row can be measured and split over pages. */
  wrap(text: string, width: number, style: Style): string[] {
    const whole = printable(text).trim();
    if (!whole.includes('\n') && this.measure(whole, style) <= width) return [whole];
    const lines: string[] = [];
    for (const paragraph of whole.split('\n')) {
      let [line, used] = ['', 0];
      for (const word of paragraph.match(/\S+\s*/g) ?? []) {
        for (const piece of this.measure(word, style) > width ? [...word] : [word]) {
          const needed = this.measure(piece, style);
          if (line && used + needed > width) {
            lines.push(line.trimEnd());
            [line, used] = ['', 0];
          }
          line += piece;
          used += needed;
        }
      }
      lines.push(line.trimEnd());
    }
    return lines;
  }

  /** One line, cut short where it must be. */
  fit(text: string, width: number, style: Style): string {
    const line = printable(text).replaceAll('\n', ' ');
    if (this.measure(line, style) <= width) return line;
    return `${this.wrap(line, width - style.size, style)[0]}…`;
  }

  box({ left, top, width, height }: Area, colour: string, radius = RADIUS): void {
    this.doc.roundedRect(left, top, width, height, radius).fill(colour);
  }

  frame({ left, top, width, height }: Area, ink: Ink = 'divider', weight = 0.6): void {
    this.doc.lineWidth(weight).rect(left, top, width, height).stroke(INKS[ink]);
  }

  rule(left: number, y: number, width: number, ink: Ink = 'divider', weight = 0.5): void {
    this.doc.rect(left, y, width, weight).fill(INKS[ink]);
  }
}
