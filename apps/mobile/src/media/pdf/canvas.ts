import type { Size } from '@emberseal/domain/plans/model';

export type Context = OffscreenCanvasRenderingContext2D;

export const JPEG = { type: 'image/jpeg', quality: 0.85 };

/** Lends a white canvas. Safari frees a canvas's memory only when it is shrunk. */
export async function withCanvas<T>(
  { width, height }: Size,
  work: (context: Context) => T | Promise<T>,
  settings?: CanvasRenderingContext2DSettings,
): Promise<T> {
  const canvas = new OffscreenCanvas(width, height);
  try {
    // Every pixel is read back to be encoded, which is slow from a graphics card.
    const context = canvas.getContext('2d', { ...settings, willReadFrequently: true });
    if (!context) throw new Error('This device has too little memory free to draw this.');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    return await work(context);
  } finally {
    canvas.width = canvas.height = 0;
  }
}

export const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());
