import fc from 'fast-check';

import {
  cameraAt,
  fractionAt,
  panned,
  pointOf,
  sightOf,
  viewpointOf,
  WHOLE_PICTURE,
  zoomed,
} from '../camera';
import { layerSizes, layersUpTo, shapeDiffers, storedSize, TILE_SIZE, tilesIn } from '../tiles';

const A0 = { width: 8000, height: 5659 };
const PHONE = { width: 390, height: 600 };
const scene = { picture: A0, frame: PHONE };
const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const viewpoints = fc.record({
  x: fraction,
  y: fraction,
  zoom: fc.double({ min: 1, max: 50, noNaN: true }),
});

describe('tiles', () => {
  test('an image over 8,000 px is scaled down, and a smaller one is left alone', () => {
    expect(storedSize({ width: 14354, height: 7604 })).toEqual({ width: 8000, height: 4238 });
    expect(storedSize({ width: 4111, height: 2688 })).toEqual({ width: 4111, height: 2688 });
    expect(storedSize({ width: 1, height: 60_000 })).toEqual({ width: 1, height: 8000 });
  });

  test('any drawing starts with one tile, and each layer is covered exactly', () => {
    const side = fc.integer({ min: 1, max: 8000 });
    fc.assert(
      fc.property(side, side, (width, height) => {
        const layers = layerSizes({ width, height });
        expect(layers.map((layer) => tilesIn(layer).length)[0]).toBe(1);
        expect(layers.at(-1)).toEqual({ width, height });
        for (const layer of layers) {
          const tiles = tilesIn(layer);
          expect(tiles.map(({ index }) => index)).toEqual([...tiles.keys()]);
          const covered = tiles.reduce((sum, tile) => sum + tile.width * tile.height, 0);
          expect(covered).toBe(layer.width * layer.height);
        }
      }),
    );
  });

  test('an area takes only the tiles that it touches, and none beyond the edge', () => {
    const corner = { left: 0.95, top: 0.95, width: 0.2, height: 0.2 };
    expect(tilesIn(A0, TILE_SIZE, corner)).toEqual([
      { index: 47, left: 7168, top: 5120, width: 832, height: 539 },
    ]);
    expect(tilesIn(A0, TILE_SIZE, { ...corner, left: -0.5 })).toEqual([]);
  });

  test('huge bitmap: at any zoom, all the tiles drawn of a 7,200 px plan come to under 100 MB', () => {
    const huge = { picture: { width: 7200, height: 7200 }, frame: { width: 430, height: 800 } };
    fc.assert(
      fc.property(viewpoints, (viewpoint) => {
        const { shown, area } = sightOf(huge, cameraAt(huge, viewpoint));
        const bytes = layersUpTo(layerSizes(huge.picture), 2 * shown.width)
          .flatMap((layer) => tilesIn(layer, TILE_SIZE, area))
          .reduce((sum, { width, height }) => sum + 4 * width * height, 0);
        expect(bytes).toBeLessThan(100e6);
      }),
    );
  });

  test('the same sheet at another resolution has the same shape, and a turned one does not', () => {
    expect(shapeDiffers(A0, { width: 1414, height: 1000 })).toBe(false);
    expect(shapeDiffers(A0, { width: 5659, height: 8000 })).toBe(true);
    expect(shapeDiffers(A0, { width: 8000, height: 5500 })).toBe(true);
  });
});

describe('the camera', () => {
  test('a fitted plan is centred and cannot be dragged away', () => {
    const fitted = cameraAt(scene, WHOLE_PICTURE);
    expect(pointOf(scene, fitted, { x: 1, y: 0.5 })).toEqual({ x: 390, y: 300 });
    expect(panned(scene, fitted, { x: 500, y: -500 })).toEqual(fitted);
  });

  test('zoomed in, a corner can come to the middle and no further', () => {
    const far = panned(scene, cameraAt(scene, { x: 0.5, y: 0.5, zoom: 4 }), { x: 9e3, y: -9e3 });
    expect(viewpointOf(scene, far)).toEqual({
      x: expect.closeTo(0),
      y: expect.closeTo(1),
      zoom: 4,
    });
  });

  test('a zoom keeps the spot under the finger, and stops at its limits', () => {
    const finger = { x: 40, y: 380 };
    const before = cameraAt(scene, WHOLE_PICTURE);
    const { x, y } = fractionAt(scene, before, finger);
    for (const factor of [1.05, 2, 1000]) {
      const after = zoomed(scene, before, factor, finger);
      expect(fractionAt(scene, after, finger)).toEqual({
        x: expect.closeTo(x, 6),
        y: expect.closeTo(y, 6),
      });
      expect(after.scale).toBeLessThanOrEqual(2);
    }
    expect(zoomed(scene, before, 0.1, finger)).toEqual(before);
  });

  test('what is drawn always covers the frame', () => {
    fc.assert(
      fc.property(viewpoints, (viewpoint) => {
        const camera = cameraAt(scene, viewpoint);
        const { left, top, width, height } = sightOf(scene, camera).area;
        const start = pointOf(scene, camera, { x: left, y: top });
        const end = pointOf(scene, camera, { x: left + width, y: top + height });
        expect(Math.max(start.x, start.y, PHONE.width - end.x, PHONE.height - end.y)).toBeLessThan(
          0,
        );
      }),
    );
  });

  test('a slow drag across the screen changes what is drawn only a few times', () => {
    const camera = cameraAt(scene, { x: 0.5, y: 0.5, zoom: 8 });
    const sights = Array.from({ length: 390 }, (_, x) =>
      sightOf(scene, panned(scene, camera, { x, y: 0 })),
    );
    expect(new Set(sights.map((sight) => JSON.stringify(sight))).size).toBeLessThanOrEqual(6);
  });
});
