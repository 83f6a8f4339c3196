import { field, formWith, photoNamed, sealedBundle } from '../../../../../test/support/forms';
import { readNumber } from '../numbers';
import { STARTER_FORMS } from '../starters';
import { problemsIn, shapeProblem } from '../validation';

const seal = STARTER_FORMS['penetration-seal'];
const said = (...given: Parameters<typeof problemsIn>) =>
  problemsIn(...given).map(({ path, message }) => `${path}: ${message}`);

test('a complete penetration seal has no problems', () => {
  expect(shapeProblem(seal, sealedBundle)).toBeNull();
  expect(said(seal, sealedBundle)).toEqual([]);
});

test('problems come in the order of the form, row by row, in plain words', () => {
  const services = [
    { id: 'a', values: { service: 'Copper pipe', serviceSize: 22, quantity: 1.5 } },
    { id: 'b', values: { service: 'Cable', serviceSize: 9000, quantity: 1 } },
  ];
  expect(said(seal, { ...sealedBundle, afterPhoto: [], services, room: '  ' })).toEqual([
    'room: Type an answer.',
    'services.a.quantity: Type a whole number.',
    'services.a.insulation: Choose one.',
    'services.b.serviceSize: Must be between 1 and 3,000 mm.',
    'afterPhoto: Add a photo.',
  ]);
});

test('a required number answered 0 and a required yes/no answered No are answers', () => {
  const form = formWith(
    field('gap', 'number', { required: true, min: 0 }),
    field('tight', 'yesNo', { required: true }),
  );
  expect(said(form, { gap: 0, tight: false })).toEqual([]);
  expect(said(form, {})).toEqual(['gap: Type a number.', 'tight: Choose Yes or No.']);
});

test('a hidden field is never required, and a wrong answer left in one is ignored', () => {
  expect(said(seal, { ...sealedBundle, shape: 'Round', width: -5 })).toEqual([
    'diameter: Type a number.',
  ]);
});

test('a field that depends on a hidden one is hidden too, whatever was answered there', () => {
  const lacking = (reached: boolean) =>
    problemsIn(STARTER_FORMS['fire-door'], { reached, glazed: true }).map(({ key }) => key);
  expect(lacking(true)).toContain('glazing');
  expect(lacking(false)).not.toContain('glazing');
});

test('a field in a row can depend on a multi-select outside its group', () => {
  const showIf = [{ field: 'uses', test: 'is' as const, values: ['Collar'] }];
  const form = formWith(
    field('uses', 'multiSelect', { options: ['Batt', 'Collar'] }),
    field('pipes', 'group', { fields: [field('fixings', 'number', { required: true, showIf })] }),
  );
  const pipes = [{ id: 'a', values: {} }];
  expect(said(form, { uses: ['Batt'], pipes })).toEqual([]);
  expect(said(form, { uses: ['Batt', 'Collar'], pipes })).toEqual([
    'pipes.a.fixings: Type a number.',
  ]);
});

test('too few photos stop a submit but not a draft', () => {
  const form = formWith(field('views', 'photo', { required: true, least: 2 }));
  const values = { views: [photoNamed('one')] };
  expect(said(form, values)).toEqual(['views: Add at least 2 photos.']);
  expect(shapeProblem(form, values)).toBeNull();
});

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [',5', 0.5],
  ['0,125', 0.125],
  [' 110 MM', 110],
  ['１２', 12],
  ['-3', -3],
  ['0', 0],
])('%j typed into a number field is %d', (typed, number) => {
  expect(readNumber(typed, 'mm')).toBe(number);
});

test.each(['1,500', '1.234,5', '300x200', '1e3', '0x10', '5 cm', '1 5', '', '9'.repeat(400)])(
  'no number is guessed from text %#',
  (typed) => expect(readNumber(typed, 'mm')).toBeNull(),
);

test('a number that reads two ways stays in the draft as typed, with an error that says why', () => {
  const values = { ...sealedBundle, width: '1,500' };
  expect(shapeProblem(seal, values)).toBeNull();
  expect(said(seal, values)).toEqual(['width: 1,500 can be read two ways. Type 1500 or 1.5.']);
});

test('an option that has since left its shared list is still a valid answer', () => {
  const form = formWith(field('frame', 'select', { required: true, listId: 'check' }));
  expect(said(form, { frame: 'Advisory' })).toEqual([]);
});

const rows = (count: number) =>
  Array.from({ length: count }, (_, id) => ({ id: `${id}`, values: {} }));

test.each([
  ['An answer belongs to no field of this form.', { colour: 'red' }],
  ['Notes: This is over the limit of 10,000 characters.', { notes: 'x'.repeat(10_001) }],
  ['Service: This is over the limit of 100 rows.', { services: rows(101) }],
  ['Shape: This is not one of the options.', { shape: 'Oval' }],
  ['Date: This is not a real date.', { date: '2027-02-30' }],
  ['Clip: This is not the kind of answer that the field takes.', { clip: [photoNamed('a')] }],
  [
    'After photo: This is not the kind of answer that the field takes.',
    { afterPhoto: [{ id: 'a' }] },
  ],
  ['Service: This is not the kind of answer that the field takes.', { services: [null] }],
])('even a draft is refused: %s', (message, values) => {
  expect(shapeProblem(seal, values)).toBe(message);
});

test('a form of 500 fields validates, and answers over 200 kB in all are refused', () => {
  const fields = Array.from({ length: 500 }, (_, index) =>
    field(`f${index}`, 'text', { required: true }),
  );
  const values = Object.fromEntries(fields.map(({ key }) => [key, 'é'.repeat(200)]));
  expect(problemsIn(formWith(...fields), {})).toHaveLength(500);
  expect(shapeProblem(formWith(...fields), values)).toMatch(/limit of 200 kB/);
});
