import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

import { coatsOf } from '@emberseal/domain/media/marks';

import { canvasPicture, type Pixels } from './canvasPicture';
import type { Flattener } from './Picture';

/** Capturing a view gives only the screen's resolution in a browser, so this paints on a canvas. */
export function useFlattener(): Flattener<Pixels> {
  return {
    stage: null,
    async flatten({ pixels }, marks, grid, size) {
      const font = Asset.fromModule(Inter_700Bold).uri;
      const marking = { coats: coatsOf(marks, grid), grid, font };
      return canvasPicture(await pixels.ask(({ marked }) => marked(size, marking)));
    },
  };
}
