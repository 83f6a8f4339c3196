import { figure } from '@emberseal/domain/text/counting';

import { syncNotes, type Particular } from '../wording';
import { GAP, inked, INKS, TINTS, TYPE, type Style, type Tone } from './look';
import type { Pages } from './Pages';
import { quiet, Table } from './Table';

/** A heading keeps at least this much of what it heads on its own page. */
const UNDER_HEADING = 50;
const BADGE_HEIGHT = 18;
const FIGURE_HEIGHT = 56;

export function paragraph(pages: Pages, text: string, style: Style, width = pages.width): void {
  for (const line of pages.wrap(text, width, style)) {
    pages.need(style.leading);
    pages.y = pages.writeLines([line], pages.left, pages.y, style);
  }
}

export function heading(pages: Pages, text: string, keepWith = UNDER_HEADING): void {
  pages.y += 1.4 * GAP;
  pages.need(TYPE.heading.leading + keepWith);
  paragraph(pages, text, TYPE.heading);
  pages.y += GAP / 2;
}

export function notice(pages: Pages, tone: Tone, text: string): void {
  const style = inked(TYPE.body, tone);
  const lines = pages.wrap(text, pages.width - 2 * GAP, style);
  while (lines.length > 0) {
    pages.need(Math.min(lines.length, 4) * style.leading + GAP);
    const some = lines.splice(0, Math.max(1, Math.floor((pages.room - GAP) / style.leading)));
    const { left, y: top, width } = pages;
    pages.box({ left, top, width, height: some.length * style.leading + GAP }, TINTS[tone]);
    pages.y = pages.writeLines(some, left + GAP, top + GAP / 2, style) + GAP;
  }
}

/** How a report begins: its title, what it covers, and where it may differ from the server. */
export function opening(pages: Pages, title: string, lead: string, facts: readonly Particular[]) {
  pages.y += GAP / 2;
  paragraph(pages, title, TYPE.display);
  paragraph(pages, lead, TYPE.lead);
  pages.y += GAP;
  const table = new Table(pages, [{ share: 125 }, { share: pages.width - 125 }]);
  for (const [label, text] of facts) table.row(quiet(label), text);
  pages.y += GAP;
  const notes = syncNotes(pages.source);
  if (notes.length > 0) notice(pages, 'waiting', notes.join(' '));
}

export interface Count {
  value: number;
  label: string;
  tone?: Tone;
}

/** Large counts side by side. A count of nothing is not coloured. */
export function figures(pages: Pages, counts: readonly Count[]): void {
  pages.need(FIGURE_HEIGHT);
  const top = pages.y;
  const width = (pages.width + GAP) / Math.max(3, counts.length) - GAP;
  counts.forEach(({ value, label, tone: given }, index) => {
    const left = pages.left + index * (width + GAP);
    const tone = value > 0 ? given : undefined;
    const style = inked(counts.length > 5 ? TYPE.heading : TYPE.title, tone ?? 'text');
    pages.box({ left, top, width, height: FIGURE_HEIGHT }, tone ? TINTS[tone] : INKS.surface);
    pages.write(figure(value), left + GAP, top + 32 - style.leading, style);
    pages.write(label, left + GAP, top + 35, inked(TYPE.label, tone ?? 'muted'));
  });
  pages.y += FIGURE_HEIGHT;
}

/** A pill that ends at `right`. Gives where the next one should end. */
export function badge(pages: Pages, text: string, tone: Tone, right: number): number {
  const style = inked(TYPE.strong, tone);
  const width = pages.measure(text, style) + BADGE_HEIGHT;
  const pill = { left: right - width, top: pages.y + 2, width, height: BADGE_HEIGHT };
  pages.box(pill, TINTS[tone], BADGE_HEIGHT / 2);
  pages.write(text, pill.left + BADGE_HEIGHT / 2, pill.top + 3.5, style);
  return pill.left - GAP / 2;
}
