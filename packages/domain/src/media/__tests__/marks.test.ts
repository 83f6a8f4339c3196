import { fits } from '../../schema/validator';
import { coatsOf, finishedMark, Marks, type Mark, type Spot } from '../marks';
import { sizeWithin } from '../scaling';

const photo = { width: 4032, height: 3024 };
const trail = (tool: Mark['tool'], ...points: Spot[]): Mark => ({ tool, ink: 'red', points });

test('an arrow dragged off the photo keeps its two ends, on the photo', () => {
  const arrow = finishedMark(trail('arrow', [500.4, 600.6], [90, 90], [-40, 5000]), photo);
  expect(arrow).toEqual(trail('arrow', [500, 601], [0, 3024]));
});

test('a slip of the glove leaves no arrow or box, but a pen can make a dot', () => {
  expect(finishedMark(trail('arrow', [500, 500], [505, 505]), photo)).toBeNull();
  expect(finishedMark(trail('rectangle', [500, 500]), photo)).toBeNull();
  expect(finishedMark(trail('pen', [500, 500]), photo)).toEqual(trail('pen', [500, 500]));
});

test('a long scribble is thinned until it can be stored, and keeps its ends', () => {
  const points = Array.from({ length: 3000 }, (_, x): Spot => [x, 1500 + 900 * Math.sin(x / 90)]);
  const stroke = finishedMark(trail('pen', ...points), photo);
  expect(fits(Marks, [stroke])).toBe(true);
  expect([stroke?.points[0]?.[0], stroke?.points.at(-1)?.[0]]).toEqual([0, 2999]);
});

test('long words tapped into a corner are shrunk and moved onto the photo', () => {
  const [coat] = coatsOf([{ ...trail('text', [0, 0]), text: 'x'.repeat(60) }], photo);
  expect(coat).toMatchObject({ x: expect.closeTo(2016), y: expect.closeTo(97, 0) });
});

test('a flattened copy is the photo’s own size, up to 4,096 px', () => {
  expect(sizeWithin(photo, 4096)).toEqual(photo);
  expect(sizeWithin({ width: 6000, height: 8000 }, 4096)).toEqual({ width: 3072, height: 4096 });
});
