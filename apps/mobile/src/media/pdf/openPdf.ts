import { LIMITS } from '@emberseal/domain/limits';
import { withLongSide } from '@emberseal/domain/media/scaling';
import {
  fetchData,
  getDocument,
  Util,
  VerbosityLevel,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Once loaded, this serves pdf.js in place of a Worker, which a web view on a file cannot start.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import jbig2 from 'pdfjs-dist/wasm/jbig2.wasm';
import openjpeg from 'pdfjs-dist/wasm/openjpeg.wasm';

import { DAMAGED, type OpenFile } from './pages';
import { StripFilter } from './StripFilter';

/** About 430 to the inch, for a large sheet that was exported at a small paper size. */
const PIXELS_PER_POINT = 6;

/** Without these, scanned drawings come out blank. */
const DECODERS: Record<string, string> = { 'jbig2.wasm': jbig2, 'openjpeg.wasm': openjpeg };

class BundledDecoders {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const address = DECODERS[filename];
    if (!address) throw new Error(`${filename} is not bundled.`);
    return fetchData(address, 'bytes');
  }
}

/** SVG filters need a page. Told that there are none, pdf.js works on the pixels instead. */
class NoFilters {
  addFilter = () => 'none';
  addAlphaFilter = this.addFilter;
  addLuminosityFilter = this.addFilter;
  addKnockoutFilter = this.addFilter;
  destroy() {}
}

export async function openPdf(bytes: Uint8Array, name: string): Promise<OpenFile> {
  const loading = getDocument({
    data: bytes,
    BinaryDataFactory: BundledDecoders,
    FilterFactory: NoFilters,
    verbosity: VerbosityLevel.ERRORS,
  });
  const close = () => void loading.destroy();

  function explain(cause: Error): never {
    const problem =
      cause.name === 'PasswordException'
        ? 'is protected by a password. Save a copy without one, and add that.'
        : DAMAGED;
    throw new Error(`${name} ${problem}`, { cause });
  }

  const pdf = await loading.promise.catch((cause) => {
    close();
    return explain(cause);
  });

  let inMemory: PDFPageProxy | undefined;
  return {
    pages: pdf.numPages,
    close,
    async page(number) {
      const page = await pdf.getPage(number).catch(explain);
      if (page !== inMemory) inMemory?.cleanup();
      inMemory = page;
      // A viewport follows the page's crop box and its own rotation.
      const paper = page.getViewport({ scale: 1 });
      const points = Math.max(paper.width, paper.height);
      const pixels = Math.min(LIMITS.planSidePixels, Math.round(points * PIXELS_PER_POINT));
      const viewport = page.getViewport({ scale: pixels / points });
      return {
        ...withLongSide(paper, pixels),
        async draw(context, { a, b, c, d, e, f }) {
          // pdf.js takes either kind of canvas, though its types name only one.
          const canvas = context.canvas as unknown as HTMLCanvasElement;
          const transform = [a, b, c, d, e, f];
          const { wants: operationsFilter } = new StripFilter(
            Util.transform(transform, viewport.transform),
            canvas.height,
          );
          await page
            .render({ canvas, viewport, transform, operationsFilter })
            .promise.catch(explain);
        },
      };
    },
  };
}
