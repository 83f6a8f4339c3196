import { encode } from 'uqr';

import { labelUrl } from '@emberseal/domain/items/labels';
import type { Area } from '@emberseal/domain/plans/model';

import { INKS, type Style } from '../pdf/look';
import type { Pages } from '../pdf/Pages';

export interface Label {
  /** What its QR code names. */
  code: string;
  number: string;
  warning: string;
  /** Its rating and date, or lines to write them on. */
  facts: readonly string[];
}

/** Printers drift, so nothing comes nearer than this to a label's edge. */
const EDGE = 6;
const QUIET_MODULES = 4;

const type = (font: Style['font'], size: number, ink: Style['ink'] = 'text'): Style => ({
  font,
  size,
  ink,
  leading: size * 1.3,
});

function drawCode({ doc, source }: Pages, code: string, left: number, top: number, side: number) {
  const { data, size } = encode(labelUrl(source.appUrl, code), { ecc: 'M', border: QUIET_MODULES });
  const scale = side / size;
  doc.save().translate(left, top).scale(scale);
  data.forEach((row, y) => {
    for (let x = row.indexOf(true); x >= 0;) {
      const end = row.indexOf(false, x);
      doc.rect(x, y, end - x, 1);
      x = row.indexOf(true, end);
    }
  });
  doc.fill('black').restore();
}

/** The number shrinks to fit, and wraps only if it is very long. */
function drawWords(pages: Pages, label: Label, contact: string, area: Area): void {
  const { left, width, height } = area;
  const base = Math.min(width / 14, height / 10.5);
  const [fact, small] = [type('regular', base * 1.1), type('regular', base * 0.9)];
  const widest = (width - 1) / pages.measure(label.number, type('bold', 1));
  const number = type('bold', Math.max(base, Math.min(base * 2.2, widest)));
  const numberLines = pages.wrap(label.number, width, number).slice(0, 2);

  let y = pages.writeLines(numberLines, left, area.top, number);
  const facts = label.facts.map((text) => pages.fit(text, width, fact));
  y = pages.writeLines(facts, left, y, { ...fact, leading: fact.leading * 1.15 });

  const foot = area.top + height;
  const room = Math.floor((foot - y) / small.leading);
  const reach = contact ? pages.wrap(contact, width, small).slice(0, room - 1) : [];
  const { name } = pages.source.organisation;
  const whole = pages.wrap(name, width, small);
  const company = whole.length + reach.length <= room ? whole : [pages.fit(name, width, small)];
  const top = foot - (company.length + reach.length) * small.leading;
  pages.writeLines([...company, ...reach], left, top, small);
  const logo = Math.min(top - y - 4, 3 * base);
  if (logo >= base) pages.drawLogo(left, top - logo - 2, width, logo);
}

export function drawLabel(pages: Pages, label: Label, contact: string, area: Area): void {
  const [left, top, width] = [area.left + EDGE, area.top + EDGE, area.width - 2 * EDGE];
  const warning = type('bold', Math.min(width / 20, area.height / 13), 'paper');
  const band = warning.leading + 4;
  pages.box({ left, top, width, height: band }, INKS.text, 3);
  pages.write(label.warning, left + width / 2, top + 2, warning, 'centre');

  const below = area.height - 2 * EDGE - band;
  const side = Math.min(below, width / 2);
  drawCode(pages, label.code, left, top + band + (below - side) / 2, side);
  const inset = side * 0.06;
  drawWords(pages, label, contact, {
    left: left + side,
    top: top + band + inset,
    width: width - side,
    height: below - 2 * inset,
  });
}
