import sharp from 'sharp';

import type { FileRef } from '@emberseal/domain/media/model';
import { withLongSide } from '@emberseal/domain/media/scaling';
import type { Size, TileLayer } from '@emberseal/domain/plans/model';
import { layerSizes, TILE_SIZE, tilesIn } from '@emberseal/domain/plans/tiles';

/** Cuts a picture into the pyramid that the app would make of it, with no browser. */
export async function tiledDrawing(picture: Buffer, keep: (jpeg: Buffer) => Promise<FileRef>) {
  const full = await sharp(picture).metadata();
  const resized = ({ width, height }: Size) =>
    sharp(picture).flatten({ background: 'white' }).resize(width, height, { fit: 'fill' });

  async function layerOf(size: Size): Promise<TileLayer> {
    const { data, info } = await resized(size).raw().toBuffer({ resolveWithObject: true });
    const tiles = tilesIn(size).map(async (tile) =>
      keep(await sharp(data, { raw: info }).extract(tile).jpeg().toBuffer()),
    );
    return { ...size, tiles: await Promise.all(tiles) };
  }

  return {
    tileSize: TILE_SIZE,
    layers: await Promise.all(layerSizes(full).map(layerOf)),
    thumbnail: await keep(await resized(withLongSide(full, 256)).jpeg().toBuffer()),
  };
}
