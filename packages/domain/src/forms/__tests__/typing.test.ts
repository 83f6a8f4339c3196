import { field, formWith } from '../../../../../test/support/forms';
import { withAnswerAt } from '../filling/typing';
import type { Field, Value } from '../model';
import { problemsIn } from '../validation';

test.each<[string, Field, Value]>([
  ['Must be 25 mm or more.', field('answer', 'number', { min: 25, unit: 'mm' }), 10],
  ['Must be 4 mm or less.', field('answer', 'number', { max: 4, unit: 'mm' }), 10],
  ['This is not a real date.', field('answer', 'date'), '2027-02-30'],
])('a wrong answer is told beside its field: %s', (message, asked, answer) => {
  expect(problemsIn(formWith(asked), { answer })).toMatchObject([
    { path: 'answer', message, missing: false },
  ]);
});

test('answering where each problem points completes the form, and leaves other rows alone', () => {
  const fields = [field('service', 'text', { required: true }), field('size', 'number')];
  const form = formWith(
    field('room', 'text', { required: true }),
    field('services', 'group', { fields }),
  );
  const pipe = { id: 'one', values: { service: 'Pipe' } };
  const started: Record<string, Value> = { services: [pipe, { id: 'two', values: { size: 50 } }] };

  const answered = problemsIn(form, started).reduce(
    (values, { path }) => withAnswerAt(values, path, 'Typed'),
    started,
  );
  expect(answered).toEqual({
    room: 'Typed',
    services: [pipe, { id: 'two', values: { size: 50, service: 'Typed' } }],
  });
});
