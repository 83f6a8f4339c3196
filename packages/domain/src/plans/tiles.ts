import { LIMITS } from '../limits';
import { sizeWithin } from '../media/scaling';
import type { Area, Size } from './model';

/** 4 MB decoded. An A0 sheet makes 65 of them, and a phone shows about four of a layer. */
export const TILE_SIZE = 1024;

const WHOLE_PLAN: Area = { left: 0, top: 0, width: 1, height: 1 };

/** Where a tile lies in its layer, in pixels, and its place in the layer's list. */
export type Tile = Area & Readonly<{ index: number }>;

/** The size at which a drawing is kept: its own, or scaled down to the limit. */
export function storedSize(size: Size): Size {
  return sizeWithin(size, LIMITS.planSidePixels);
}

/** The layers of a drawing's pyramid, coarsest first. Each is half as wide as the next. */
export function layerSizes({ width, height }: Size, tileSize = TILE_SIZE): Size[] {
  if (width <= tileSize && height <= tileSize) return [{ width, height }];
  const half = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  return [...layerSizes(half, tileSize), { width, height }];
}

/** A drawing's full size, which is that of its finest layer. */
export function sizeOf({ layers }: Readonly<{ layers: readonly Size[] }>): Size {
  return {
    width: Math.max(...layers.map(({ width }) => width)),
    height: Math.max(...layers.map(({ height }) => height)),
  };
}

/** The tiles that touch an area, given in fractions of the plan. Edge tiles are cut short. */
export function tilesIn(layer: Size, tileSize = TILE_SIZE, area = WHOLE_PLAN): Tile[] {
  const span = (start: number, length: number, pixels: number) => {
    const first = Math.floor((Math.max(0, start) * pixels) / tileSize);
    const end = Math.ceil((Math.min(1, start + length) * pixels) / tileSize);
    return Array.from({ length: end - first }, (_, offset) => first + offset);
  };
  const perRow = Math.ceil(layer.width / tileSize);
  return span(area.top, area.height, layer.height).flatMap((row) =>
    span(area.left, area.width, layer.width).map((column) => ({
      index: row * perRow + column,
      left: column * tileSize,
      top: row * tileSize,
      width: Math.min(tileSize, layer.width - column * tileSize),
      height: Math.min(tileSize, layer.height - row * tileSize),
    })),
  );
}

/** The layers up to the first that is sharp when the whole plan is this many pixels wide. */
export function layersUpTo<Layer extends Size>(layers: readonly Layer[], pixels: number): Layer[] {
  const sharp = layers.findIndex((layer) => layer.width >= pixels);
  return layers.slice(0, sharp === -1 ? undefined : sharp + 1);
}

/** Pins keep their fractions, so on a drawing of another shape they land on other rooms. */
export function shapeDiffers(one: Size, other: Size): boolean {
  return Math.abs((one.width * other.height) / (one.height * other.width) - 1) > 0.005;
}
