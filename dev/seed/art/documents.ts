import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import type { Exhibit, Files } from './Files';

export type Chapter = Readonly<{ heading: string; paragraphs: string[]; picture?: Buffer }>;

const WARNING = 'A fictional sample. Never design or build from it.';

/** A PDF with a page for each chapter. */
export async function writeDocument(
  files: Files,
  title: string,
  chapters: Chapter[],
): Promise<Exhibit> {
  const info = { Title: title, CreationDate: new Date(0) };
  const pdf = new PDFDocument({ size: 'A4', margin: 56, autoFirstPage: false, info });
  for (const [index, { heading, paragraphs, picture }] of chapters.entries()) {
    pdf.addPage().rect(0, 0, pdf.page.width, 96).fill('#22303c');
    pdf.font('Helvetica-Bold').fontSize(18).fillColor('white').text(title, 56, 32);
    pdf
      .font('Helvetica')
      .fontSize(10)
      .text(`${WARNING} Page ${index + 1} of ${chapters.length}.`);
    pdf.font('Helvetica-Bold').fontSize(15).fillColor('#b3401a').text(heading, 56, 132);
    pdf.font('Helvetica').fontSize(11).fillColor('#222222');
    for (const paragraph of paragraphs) pdf.moveDown().text(paragraph, { lineGap: 3 });
    if (picture) pdf.moveDown(2).image(picture, { width: 483 });
  }
  pdf.end();
  const original = await files.keep(await buffer(pdf), 'application/pdf');
  return { kind: 'document', name: `${title}.pdf`, original };
}
