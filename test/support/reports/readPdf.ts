import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import sharp from 'sharp';

let library: Promise<PDFiumLibrary> | undefined;

async function withPdf<T>(bytes: Uint8Array, work: (pdf: PDFiumDocument) => Promise<T> | T) {
  const pdf = await (await (library ??= PDFiumLibrary.init())).loadDocument(bytes);
  try {
    return await work(pdf);
  } finally {
    pdf.destroy();
  }
}

/** Each page's text as Chrome's reader extracts it, on one line. */
export const pagesOf = (bytes: Uint8Array) =>
  withPdf(bytes, (pdf) => [...pdf.pages()].map((page) => page.getText().replace(/\s+/g, ' ')));

export const textOf = async (bytes: Uint8Array) => (await pagesOf(bytes)).join(' ');

const PIXELS_A_MILLIMETRE = 8;

/** Renders the first page, and scans the part of it that is given in millimetres. */
export function scan(bytes: Uint8Array, part: Record<'left' | 'top' | 'width' | 'height', number>) {
  return withPdf(bytes, async (pdf) => {
    const scale = (PIXELS_A_MILLIMETRE * 25.4) / 72;
    const page = await pdf.getPage(0).render({ scale, render: 'bitmap' });
    const pixels = (side: keyof typeof part) => Math.round(part[side] * PIXELS_A_MILLIMETRE);
    const [width, height] = [pixels('width'), pixels('height')];
    const cut = await sharp(page.data, {
      raw: { width: page.width, height: page.height, channels: 4 },
    })
      .extract({ left: pixels('left'), top: pixels('top'), width, height })
      .toBuffer();
    return jsQR(new Uint8ClampedArray(cut), width, height)?.data;
  });
}
