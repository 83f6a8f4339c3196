import type { Size } from '../plans/model';

export function withLongSide({ width, height }: Size, side: number): Size {
  const scale = side / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Never enlarges. */
export function sizeWithin(size: Size, side: number): Size {
  return withLongSide(size, Math.min(side, Math.max(size.width, size.height)));
}
