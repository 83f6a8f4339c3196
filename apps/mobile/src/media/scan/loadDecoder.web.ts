import type { BarcodeDetectorOptions } from 'barcode-detector/ponyfill';
import { transfer } from 'comlink';

import { Background } from '../Background';
import type { BarcodeWorker } from './barcode.worker';

/** expo-camera makes one of these, and keeps it. */
class BarcodeDetector {
  private readonly worker = new Background<BarcodeWorker>(
    new Worker(new URL('./barcode.worker', window.location.href)),
  );

  constructor(private readonly options: BarcodeDetectorOptions) {}

  detect(frame: ImageBitmap) {
    return this.worker.ask((detect) => detect(transfer(frame, [frame]), this.options));
  }
}

/** Where a browser has no detector, expo-camera's own would search each frame on the main thread. */
export function loadDecoder(): void {
  if (!('BarcodeDetector' in globalThis)) Object.assign(globalThis, { BarcodeDetector });
}
