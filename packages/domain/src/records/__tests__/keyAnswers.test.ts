import { field, formWith, photoNamed } from '../../../../../test/support/forms';
import type { Field, Values } from '../../forms/model';
import { keyAnswers } from '../keyAnswers';

function weighed(fields: Field[], values: Values) {
  const published = {
    id: 'seal_1',
    formId: 'seal',
    version: 1,
    by: { id: 'admin', name: 'Test admin' },
    at: 0,
  };
  return keyAnswers({ ...formWith(...fields), ...published }, values).map(
    ({ label, text }) => `${label}: ${text}`,
  );
}

const size = (meaning: 'width' | 'height' | 'thickness', unit = 'mm') =>
  field(meaning, 'number', { meaning, unit });

test('a reviewer sees what failed, then what the seal depends on, without its place or photos', () => {
  const fields = [
    field('room', 'text', { mark: 'location' }),
    field('material', 'text', { mark: 'summary' }),
    field('wall', 'text', { meaning: 'substrate', mark: 'summary' }),
    size('thickness'),
    size('width'),
    size('height'),
    field('labelled', 'yesNo', { failing: [false], mark: 'summary' }),
    field('notes', 'text'),
    field('after', 'photo'),
  ];
  const values = {
    room: 'Riser',
    material: 'Batt',
    wall: 'Brick',
    thickness: 100,
    width: 450,
    height: 300,
    labelled: false,
    notes: 'Dusty',
    after: [photoNamed('after')],
  };
  expect(weighed(fields, values)).toEqual([
    'labelled: No',
    'wall: Brick, 100 mm',
    'Opening: 450 × 300 mm',
    'material: Batt',
  ]);
});

test('an opening measured in two units shows both', () => {
  expect(weighed([size('width', 'm'), size('height')], { width: 2, height: 300 })).toEqual([
    'Opening: 2 m × 300 mm',
  ]);
});

test('a form that marks nothing out shows its first five answers', () => {
  const keys = [...'abcdef'];
  const values = Object.fromEntries(keys.map((key) => [key, true]));
  expect(
    weighed(
      keys.map((key) => field(key, 'yesNo')),
      values,
    ),
  ).toEqual(['a: Yes', 'b: Yes', 'c: Yes', 'd: Yes', 'e: Yes']);
});

test('services are told without a count of one, and “None” says what there is none of', () => {
  const fields = [
    field('service', 'text'),
    field('Count', 'number', { default: 1 }),
    field('Insulation', 'text', { meaning: 'insulation' }),
  ];
  const services = [{ id: 'one', values: { service: 'Steel pipe', Count: 1, Insulation: 'None' } }];
  expect(weighed([field('services', 'group', { fields })], { services })).toEqual([
    'services: Steel pipe, Insulation: None',
  ]);
});
