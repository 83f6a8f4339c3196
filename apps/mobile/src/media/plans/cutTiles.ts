import { inBatches } from '@emberseal/domain/lists/inBatches';
import type { FileRef } from '@emberseal/domain/media/model';
import { withLongSide } from '@emberseal/domain/media/scaling';
import type { TileLayer } from '@emberseal/domain/plans/model';
import { layerSizes, TILE_SIZE, tilesIn } from '@emberseal/domain/plans/tiles';

import { bytesOf, JPEG, withCanvas, type Context } from '../pdf/canvas';
import type { Bridge, Tasks } from '../pdf/jobs';
import type { Page } from '../pdf/pages';

type Pyramid = Tasks['tiles']['answer'];

/** The largest canvas that iOS will make: 64 MB. */
const MOST_TOUCH_PIXELS = 4096 * 4096;
const TILES_AT_ONCE = 4;
/** Quicker to encode. Text is never drawn on such a canvas, where it would get coloured fringes. */
const OPAQUE = { alpha: false };
const THUMBNAIL_SIDE = 256;

/** Each strip runs through the whole drawing again, so a computer, having the memory, takes one. */
function stripHeightOf({ width, height }: Page, handheld: boolean): number {
  if (!handheld) return height;
  return TILE_SIZE * Math.floor(MOST_TOUCH_PIXELS / width / TILE_SIZE);
}

/**
 * Cuts a page into a pyramid of JPEG tiles. The full size is drawn a strip at a time, and each
 * strip is shrunk into the half size, so a phone never holds the whole page at full size.
 */
export async function cutTiles(
  page: Page,
  keepTile: Bridge['keepTile'],
  handheld: boolean,
): Promise<Pyramid> {
  const keep = async ({ canvas }: Context) =>
    keepTile(await bytesOf(await canvas.convertToBlob(JPEG)));

  /** Tiles are stored a few at once, which hides the disk's delay and leaves room for Cancel. */
  async function tilesOf({ canvas }: Context): Promise<FileRef[]> {
    const tiles: FileRef[] = [];
    for (const batch of inBatches(tilesIn(canvas), TILES_AT_ONCE)) {
      const few = batch.map((tile) =>
        withCanvas(
          tile,
          (context) => {
            context.drawImage(canvas, -tile.left, -tile.top);
            return keep(context);
          },
          OPAQUE,
        ),
      );
      tiles.push(...(await Promise.all(few)));
    }
    return tiles;
  }

  /** A layer that is whole in memory, and all those coarser than it. */
  async function pyramidOf(whole: Context): Promise<Pyramid> {
    const { canvas } = whole;
    const layer = { width: canvas.width, height: canvas.height, tiles: await tilesOf(whole) };
    const half = layerSizes(layer).at(-2);
    if (half) {
      return withCanvas(half, async (smaller) => {
        smaller.drawImage(canvas, 0, 0, half.width, half.height);
        return withFinerLayer(await pyramidOf(smaller), layer);
      });
    }
    const small = withLongSide(layer, THUMBNAIL_SIDE);
    const thumbnail = await withCanvas(small, (context) => {
      context.imageSmoothingQuality = 'high';
      context.drawImage(canvas, 0, 0, small.width, small.height);
      return keep(context);
    });
    return { layers: [layer], thumbnail };
  }

  const { width, height } = page;
  const half = layerSizes(page).at(-2);
  if (!half) {
    return withCanvas(page, async (whole) => {
      await page.draw(whole, new DOMMatrix());
      return pyramidOf(whole);
    });
  }

  const stripHeight = stripHeightOf(page, handheld);
  return withCanvas(half, async (smaller) => {
    const tiles: FileRef[] = [];
    for (let top = 0; top < height; top += stripHeight) {
      await withCanvas({ width, height: Math.min(stripHeight, height - top) }, async (strip) => {
        await page.draw(strip, new DOMMatrix().translate(0, -top));
        smaller.drawImage(strip.canvas, 0, top / 2, half.width, Math.ceil(strip.canvas.height / 2));
        tiles.push(...(await tilesOf(strip)));
      });
    }
    return withFinerLayer(await pyramidOf(smaller), { width, height, tiles });
  });
}

const withFinerLayer = ({ layers, thumbnail }: Pyramid, finer: TileLayer): Pyramid => ({
  layers: [...layers, finer],
  thumbnail,
});
