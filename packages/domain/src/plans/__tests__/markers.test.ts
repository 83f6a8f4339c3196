import fc from 'fast-check';

import { cameraAt, sightOf, WHOLE_PICTURE, type Viewpoint } from '../camera';
import { closeUpOf, extractAround, isInFrame, viewpointParting } from '../framing';
import { groupPins, PIN_SIZE, ringShares, showsNumber } from '../markers';

const scene = { picture: { width: 8000, height: 5659 }, frame: { width: 390, height: 600 } };
const sightFrom = (viewpoint: Viewpoint) => sightOf(scene, cameraAt(scene, viewpoint));
const zoom = (times: number) => ({ ...WHOLE_PICTURE, zoom: times });
const pin = (id: string, x: number, y = 0.5) => ({ id, x, y });

const fraction = fc.noBias(fc.integer({ min: 0, max: 1e5 })).map((whole) => whole / 1e5);
const crowd = fc
  .sample(fc.tuple(fraction, fraction), { numRuns: 5000, seed: 1 })
  .map(([x, y], index) => pin(`p${index}`, x, y));

test('with the whole plan showing, each of 5,000 pins is in exactly one of a few markers', () => {
  const markers = groupPins([...crowd, pin('corner', 1, 1)], sightFrom(WHOLE_PICTURE));
  const ids = markers.flatMap(({ pins }) => pins.map(({ id }) => id));
  expect(ids).toHaveLength(5001);
  expect(new Set(ids).size).toBe(5001);
  expect(markers.length).toBeLessThan(20);
});

test.each([1, 2, 4, 8, 16, 32])(
  'at %d times, markers stay few and none covers another',
  (times) => {
    const { shown } = sightFrom(zoom(times));
    const markers = groupPins(crowd, sightFrom(zoom(times)));
    const gaps = markers.flatMap((one, index) =>
      markers
        .slice(0, index)
        .map(({ x, y }) => Math.hypot((x - one.x) * shown.width, (y - one.y) * shown.height)),
    );
    expect(markers.length).toBeLessThan(150);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(PIN_SIZE);
  },
);

test('one defect among a thousand seals takes a clear share of their ring', () => {
  const [defective, none, approved] = ringShares([1, 0, 999]);
  expect(defective).toBeGreaterThan(0.08);
  expect(none).toBe(0);
  expect(Number(defective) + Number(approved)).toBeCloseTo(1);
});

test('the selected pin stands outside its ring where there is room', () => {
  const pins = [...'abcd'].map((id) => pin(id, 0.5)).concat(pin('mine', 0.7));
  const sizes = (selectedId?: string) =>
    groupPins(pins, sightFrom(WHOLE_PICTURE), selectedId).map((marker) => marker.pins.length);
  expect(sizes()).toEqual([5]);
  expect(sizes('mine')).toEqual([4, 1]);
});

test('numbers appear when zoomed in, but never over another pin', () => {
  const pins = [pin('above', 0.5), pin('below', 0.5, 0.516), pin('apart', 0.55)];
  function numbered(times: number) {
    const sight = sightFrom(zoom(times));
    const markers = groupPins(pins, sight);
    return markers
      .filter((marker) => showsNumber(marker, markers, sight))
      .map(({ id }) => id)
      .sort();
  }
  expect(numbered(2)).toEqual([]);
  expect(numbered(8)).toEqual(['apart', 'below']);
});

test('tapping a ring zooms until its pins part, and pins on one spot never do', () => {
  const close = [pin('a', 0.3), pin('b', 0.305)];
  let viewpoint: Viewpoint | null = WHOLE_PICTURE;
  for (let taps = 0; viewpoint && taps < 3; taps++)
    viewpoint = viewpointParting(scene, viewpoint, close);
  expect(viewpoint && groupPins(close, sightFrom(viewpoint))).toHaveLength(2);
  expect(viewpointParting(scene, WHOLE_PICTURE, [pin('a', 0.3), pin('b', 0.3001)])).toBeNull();
});

test('a close-up shows a pin by itself, even in a crowd', () => {
  for (const wanted of crowd.slice(0, 50)) {
    const others = crowd.filter(
      (other) => other === wanted || Math.hypot(other.x - wanted.x, other.y - wanted.y) > 0.005,
    );
    const viewpoint = closeUpOf(scene, WHOLE_PICTURE, wanted, others);
    const markers = groupPins(others, sightFrom(viewpoint), wanted.id);
    expect(isInFrame(scene, viewpoint, wanted)).toBe(true);
    expect(markers.find(({ pins }) => pins.includes(wanted))?.pins).toEqual([wanted]);
  }
});

test('an extract has its pin in the middle', () => {
  const { area } = extractAround(scene, { x: 0.02, y: 0.9 });
  expect(area.left + area.width / 2).toBeCloseTo(0.02);
  expect(area.top + area.height / 2).toBeCloseTo(0.9);
});
