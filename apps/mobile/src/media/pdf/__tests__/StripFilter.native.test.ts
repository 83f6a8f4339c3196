import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { StripFilter } from '../StripFilter';

// pdf.js does not load under jest. These stand in for its matrix sums, without turns or skews.
jest.mock('pdfjs-dist/legacy/build/pdf.mjs', () => ({
  OPS: new Proxy({}, { get: (_, name) => name }),
  Util: {
    transform: ([, , , d = 1, , f = 0]: number[], [, , , scale = 1, , down = 0]: number[]) => {
      return [1, 0, 0, d * scale, 0, d * down + f];
    },
    axialAlignedBoundingBox(
      [, top = 0, , bottom = 0]: number[],
      [, , , d = 1, , f = 0]: number[],
      box: number[],
    ) {
      [box[1], box[3]] = [d * top + f, d * bottom + f];
    },
  },
}));

type Operation = readonly [name: keyof typeof OPS, ...given: unknown[]];

const line = (y: number): Operation => ['constructPath', 'stroke', [], [0, y, 50, y]];
const WITHIN = line(500);
const BELOW = line(1100);

/** What is left to draw on a strip 1,000 pixels high. */
function drawnOf(...operations: Operation[]) {
  const { wants } = new StripFilter([1, 0, 0, 1, 0, 0], 1000);
  const list = {
    fnArray: operations.map(([name]) => OPS[name]),
    argsArray: operations.map(([, ...given]) => given),
  };
  return operations.filter((_, index) => wants(index, list));
}

test('lines above and below the strip are left out, and those on it or at its edge are drawn', () => {
  expect(drawnOf(line(-100), WITHIN, line(1010), BELOW)).toEqual([WITHIN, line(1010)]);
});

test('a saved state that holds only lines off the strip is left out whole', () => {
  const aside: Operation[] = [['save'], ['setLineWidth', 2], ['setLineCap', 1], BELOW, ['restore']];
  expect(drawnOf(...aside, WITHIN)).toEqual([WITHIN]);
});

test('a move is forgotten once its state is restored', () => {
  const moved: Operation[] = [['save'], ['transform', 1, 0, 0, 1, 0, 5000], ['restore']];
  expect(drawnOf(...moved, WITHIN, BELOW)).toEqual([...moved, WITHIN]);
});

test.each<[string, Operation[]]>([
  ['is moved on to the strip', [['transform', 1, 0, 0, 1, 0, -600], BELOW]],
  ['is in a block shrunk on to it', [['paintFormXObjectBegin', [1, 0, 0, 0.5, 0, 0]], BELOW]],
  ['is thick enough to reach it', [['save'], ['setLineWidth', 300], BELOW, ['restore']]],
  ['is made thick by a named state', [['setGState', [['LW', 300]]], BELOW]],
  ['has corners sharp enough to reach it', [['setMiterLimit', 200], BELOW]],
  ['clips what follows', [['clip'], BELOW, WITHIN]],
  ['belongs to an annotation', [['beginAnnotation'], BELOW]],
  ['has no known bounds', [['constructPath', 'stroke', [], null]]],
])('a line that %s is drawn', (_, operations) => {
  expect(drawnOf(...operations)).toEqual(operations);
});
