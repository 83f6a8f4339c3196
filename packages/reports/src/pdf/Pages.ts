import { dotted } from '@emberseal/domain/text/dotted';

import type { Source } from '../source';
import { madeText, siteText } from '../wording';
import { GAP, inked, MARGIN, PAPERS, TYPE, type Paper } from './look';
import { Pen } from './Pen';
import { Pictures, type Picture } from './Pictures';
import { Stamp } from './Stamp';

export interface Stationery {
  title: string;
  paper: Paper;
  /** Label stock has room for no more than a line at its foot. */
  bare?: boolean;
  /** Added to each page's foot. */
  note?: string;
}

const HEAD = { top: 28, height: 30, rule: 64, body: 78 };
const FOOT = { rule: 42, text: 36, bare: 27, body: 50 };
const LOGO_WIDTH = 110;
const PAGE_NUMBER_WIDTH = 70;
const TOTAL_WIDTH = 22;
const GUTTER = 24;

/** Headed and numbered pages, filled from the top. A page is written out when the next begins. */
export class Pages extends Pen {
  readonly pictures: Pictures;
  logo: Picture | null = null;
  /** The column that is being filled, and how far down it is full. */
  left = MARGIN;
  width = 0;
  y = 0;
  number = 0;
  /** What the pages from here on are about, for their heads. */
  subject = '';
  /** Pages are gone before they can be counted, so each shows this, which is drawn last. */
  private readonly total: Stamp;
  private columns = 1;
  private column = 0;

  constructor(
    doc: PDFKit.PDFDocument,
    readonly source: Source,
    private readonly stationery: Stationery,
  ) {
    super(doc);
    this.pictures = new Pictures(doc, source);
    this.total = new Stamp(doc);
  }

  get room(): number {
    return this.doc.page.height - FOOT.body - this.y;
  }

  addPage(columns = 1): void {
    if (this.number > 0) this.drawFoot();
    this.doc.addPage({ ...PAPERS[this.stationery.paper], margin: 0 });
    this.number += 1;
    this.columns = columns;
    this.enter(0);
    if (!this.stationery.bare) this.drawHead();
  }

  /** Moves on to the next column or page unless this much room is left. Says whether it moved. */
  need(height: number): boolean {
    if (height <= this.room) return false;
    if (this.column + 1 < this.columns) this.enter(this.column + 1);
    else this.addPage(this.columns);
    return true;
  }

  async end(): Promise<void> {
    await this.source.progress();
    this.drawFoot();
    this.total.cut(() => this.write(`of ${this.number}`, 0, 0, TYPE.label));
    this.doc.flushPages();
    await this.source.progress();
    this.doc.end();
  }

  /** Gives the width that it took. */
  drawLogo(left: number, top: number, widest: number, tallest: number): number {
    if (!this.logo) return 0;
    const width = Math.min(widest, (tallest * this.logo.width) / this.logo.height);
    this.doc.image(this.logo, left, top, { fit: [width, tallest], valign: 'center' });
    return width;
  }

  private get across(): number {
    return this.doc.page.width - 2 * MARGIN;
  }

  private enter(column: number): void {
    this.column = column;
    this.width = (this.across - GUTTER * (this.columns - 1)) / this.columns;
    this.left = MARGIN + column * (this.width + GUTTER);
    this.y = HEAD.body;
  }

  private drawHead(): void {
    const { source, across } = this;
    const logo = this.drawLogo(MARGIN, HEAD.top, LOGO_WIDTH, HEAD.height);
    const indent = logo && logo + GAP;
    const room = across * 0.6 - indent;
    const { name } = source.organisation;
    const style = this.measure(name, TYPE.heading) > room ? TYPE.strong : TYPE.heading;
    const lines = this.wrap(name, room, style).slice(0, 3);
    const top = HEAD.top + (HEAD.height - lines.length * style.leading) / 2;
    this.writeLines(lines, MARGIN + indent, top, style);

    const right = MARGIN + across;
    const site = this.fit(siteText(source), across * 0.38, TYPE.small);
    const title = this.fit(dotted(this.stationery.title, this.subject), across * 0.38, TYPE.strong);
    this.write(title, right, HEAD.top + 4, inked(TYPE.strong, 'accent'), 'right');
    this.write(site, right, HEAD.top + 16, TYPE.small, 'right');
    this.rule(MARGIN, HEAD.rule, across, 'accent', 1.2);
  }

  private drawFoot(): void {
    const { source, across } = this;
    const { bare, note } = this.stationery;
    const { height } = this.doc.page;
    const top = height - (bare ? FOOT.bare : FOOT.text);
    const warning = dotted(note, source.sync.unsentChanges > 0 && 'Includes unsynced work');
    const end = across - PAGE_NUMBER_WIDTH;
    const made = dotted(`Made by ${madeText(source)}`, bare ? siteText(source) : 'Emberseal');
    const room = end - this.measure(warning, TYPE.label) - GAP;
    if (!bare) this.rule(MARGIN, height - FOOT.rule, across);
    this.write(this.fit(made, room, TYPE.small), MARGIN, top, TYPE.small);
    this.write(warning, MARGIN + end, top, inked(TYPE.label, 'waiting'), 'right');
    const x = MARGIN + across - TOTAL_WIDTH;
    this.write(`Page ${this.number} `, x, top, TYPE.label, 'right');
    this.total.press({ x, y: top });
  }
}
