import PDFDocument from 'pdfkit';

import { SHARED } from '@emberseal/domain/commands/collections';
import { counted } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';

import { Chunks } from '../chunks';
import type { ReportFile } from '../request';
import type { Source } from '../source';
import { fileName } from '../wording';
import { notice } from './blocks';
import { GAP } from './look';
import { Pages, type Stationery } from './Pages';
import { plainFont } from './plainFont';

/** Draws a document, and yields wherever what has been drawn so far may be sent on. */
export type Drawing = AsyncGenerator<void>;

type Draw = (pages: Pages) => Drawing;

const USUAL_LETTERS = [' ', 'abcdefghijklmnopqrstuvwxyz', 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789'];

async function openPages(source: Source, stationery: Stationery): Promise<Pages> {
  const info = {
    Title: dotted(stationery.title, source.site.name),
    Author: source.author,
    Creator: 'Emberseal',
    CreationDate: new Date(source.now),
  };
  await source.progress();
  const doc = new PDFDocument({ autoFirstPage: false, font: '', lang: 'en-GB', info });
  for (const [name, bytes] of Object.entries(await source.fonts())) {
    // A font's tables are read as they are first needed, so each need is a step of its own.
    doc.registerFont(name, plainFont(bytes));
    await source.progress();
    doc.font(name);
    await source.progress();
    for (const letters of USUAL_LETTERS) {
      doc.widthOfString(letters);
      await source.progress();
    }
  }
  const pages = new Pages(doc, source, stationery);
  const { logo } = source.organisation;
  pages.logo = logo && (await pages.pictures.photo(logo, SHARED)).picture;
  // At the size of a logo, its thumbnail is no loss.
  if (pages.logo) pages.pictures.lacking.clear();
  return pages;
}

async function* contentOf(source: Source, stationery: Stationery, draw: Draw) {
  const pages = await openPages(source, stationery);
  const written = new Chunks();
  pages.doc.on('data', (piece: Uint8Array) => written.add(piece));
  const ended = new Promise((resolve) => pages.doc.on('end', resolve));

  const drawing = draw(pages);
  while (!(await drawing.next()).done) yield written.take();

  const lacking = pages.pictures.lacking.size;
  if (lacking > 0 && !stationery.bare) {
    const files = counted(lacking, 'file');
    pages.y += GAP;
    notice(pages, 'waiting', `This report lacks ${files} that the device could not supply.`);
  }
  await pages.end();
  await ended;
  yield written.take();
}

export function pdfFile(
  source: Source,
  { name, ...stationery }: Stationery & { name?: string },
  draw: Draw,
): ReportFile {
  return {
    name: fileName(source, name ?? stationery.title, 'pdf'),
    type: 'application/pdf',
    content: contentOf(source, stationery, draw),
  };
}
