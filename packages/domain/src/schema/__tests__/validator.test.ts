import { Type } from '@sinclair/typebox';

import { CalendarDate, LongText, Name, Shape } from '../primitives';
import { schemaProblem } from '../validator';

const schema = Type.Partial(
  Shape({
    name: Name,
    note: LongText,
    dueDate: CalendarDate,
    options: Type.Array(Name, { maxItems: 2 }),
  }),
);

it.each([
  [{ name: 'Block A' }, null],
  [{ name: '  ' }, 'The name cannot be empty.'],
  [{ note: 'x'.repeat(10_001) }, 'The note is over 10,000 characters long.'],
  [{ options: ['a', 'b', 'c'] }, 'There are more than 2 options.'],
  [{ dueDate: '2027-02-30' }, 'The due date is not in a form that Emberseal can read.'],
  [{ role: 'admin' }, 'The content is not in a form that Emberseal can read.'],
])('names what is wrong with a value in plain words (%#)', (value, problem) => {
  expect(schemaProblem(schema, value)).toBe(problem);
});
