import { coatsOf } from '@emberseal/domain/media/marks';

import { canvasPicture, painted } from './canvasPicture';
import type { Flattener } from './Picture';
import type { MarksLook } from './useFlattener';

/** Capturing a view gives only the screen's resolution in a browser, so this paints on a canvas. */
export function useFlattener({ fontFamily }: MarksLook): Flattener<ImageBitmap> {
  return {
    stage: null,
    async flatten({ pixels }, marks, grid, size) {
      const brush = painted(pixels, size);
      brush.scale(size.width / grid.width, size.height / grid.height);
      brush.lineCap = brush.lineJoin = 'round';
      brush.textAlign = 'center';
      for (const coat of coatsOf(marks, grid)) {
        brush.strokeStyle = brush.fillStyle = coat.colour;
        brush.lineWidth = coat.width;
        if ('path' in coat) {
          brush.stroke(new Path2D(coat.path));
        } else {
          brush.font = `${coat.size}px ${fontFamily}, sans-serif`;
          brush.strokeText(coat.text, coat.x, coat.y);
          brush.fillText(coat.text, coat.x, coat.y);
        }
      }
      return canvasPicture(brush.canvas.transferToImageBitmap());
    },
  };
}
