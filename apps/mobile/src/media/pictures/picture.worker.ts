import { expose, transfer } from 'comlink';

import type { coatsOf } from '@emberseal/domain/media/marks';
import type { Size } from '@emberseal/domain/plans/model';

import { withCanvas, type Context } from '../pdf/canvas';

type Marking = Readonly<{ coats: ReturnType<typeof coatsOf>; grid: Size; font: string }>;

const TYPEFACE = 'Marks';

let pixels: ImageBitmap;

/** The picture on a canvas, over white where it is transparent. */
const painted = <T>(size: Size, finish: (brush: Context) => T | Promise<T>) =>
  withCanvas(size, (brush) => {
    brush.imageSmoothingQuality = 'medium';
    brush.drawImage(pixels, 0, 0, size.width, size.height);
    return finish(brush);
  });

function paintMarks(brush: Context, { coats, grid }: Marking): void {
  brush.scale(brush.canvas.width / grid.width, brush.canvas.height / grid.height);
  brush.lineCap = brush.lineJoin = 'round';
  brush.textAlign = 'center';
  for (const coat of coats) {
    brush.strokeStyle = brush.fillStyle = coat.colour;
    brush.lineWidth = coat.width;
    if ('path' in coat) {
      brush.stroke(new Path2D(coat.path));
    } else {
      brush.font = `${coat.size}px ${TYPEFACE}, sans-serif`;
      brush.strokeText(coat.text, coat.x, coat.y);
      brush.fillText(coat.text, coat.x, coat.y);
    }
  }
}

const picture = {
  /** Browsers apply EXIF orientation themselves. */
  async open(source: Blob | ImageBitmap): Promise<Size> {
    pixels = source instanceof Blob ? await createImageBitmap(source) : source;
    return { width: pixels.width, height: pixels.height };
  },

  encode: (size: Size, options: ImageEncodeOptions) =>
    painted(size, ({ canvas }) => canvas.convertToBlob(options)),

  async marked(size: Size, marking: Marking): Promise<ImageBitmap> {
    // A Worker sees none of the page's fonts.
    const fonts: FontFaceSet = Reflect.get(globalThis, 'fonts');
    fonts.add(await new FontFace(TYPEFACE, `url("${marking.font}")`).load());
    const bitmap = await painted(size, (brush) => {
      paintMarks(brush, marking);
      return brush.canvas.transferToImageBitmap();
    });
    return transfer(bitmap, [bitmap]);
  },
};

export type PictureWorker = typeof picture;

expose(picture);
