import { expose, transfer } from 'comlink';
import { heicTo } from 'heic-to/csp';

async function decode(blob: Blob): Promise<ImageBitmap> {
  const bitmap = await heicTo({ blob, type: 'bitmap' });
  return transfer(bitmap, [bitmap]);
}

export type HeicWorker = typeof decode;

expose(decode);
