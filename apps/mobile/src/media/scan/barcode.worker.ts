import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import type { BarcodeDetectorOptions } from 'barcode-detector/ponyfill';
import { expose } from 'comlink';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

// Left alone, the library would fetch its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoder } });

const detect = (frame: ImageBitmap, options: BarcodeDetectorOptions) =>
  new BarcodeDetector(options).detect(frame).finally(() => frame.close());

export type BarcodeWorker = typeof detect;

expose(detect);
