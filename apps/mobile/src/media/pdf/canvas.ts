import type { Size } from '@emberseal/domain/plans/model';

const JPEG_QUALITY = 0.85;

/** Lends a white canvas. Safari frees a canvas's memory only when it is shrunk. */
export async function withCanvas<T>(
  { width, height }: Size,
  work: (context: CanvasRenderingContext2D) => T | Promise<T>,
  settings?: CanvasRenderingContext2DSettings,
): Promise<T> {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  try {
    // Every pixel is read back to be encoded, which is slow from a graphics card.
    const context = canvas.getContext('2d', { ...settings, willReadFrequently: true });
    if (!context) throw new Error('This device has too little memory free to draw this page.');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    return await work(context);
  } finally {
    canvas.width = canvas.height = 0;
  }
}

export const jpegUri = ({ canvas }: CanvasRenderingContext2D) =>
  canvas.toDataURL('image/jpeg', JPEG_QUALITY);
