import { field, formWith } from '../../../../../test/support/forms';
import { admin, SealWorld } from '../../../../../test/support/SealWorld';
import { World } from '../../../../../test/support/World';
import { designChanges } from '../design/changes';
import { fieldProblems } from '../design/fieldProblems';
import { designProblems } from '../design/problems';
import { readLeast, readSizes } from '../design/typed';
import { DEFECTS_LIST, type Field, type FormDesign } from '../model';

const room = field('Room', 'text', { required: true });
const rows = field('rows', 'group', { fields: [room] });

test.each<[string, Field]>([
  ['needs a label.', { ...room, label: ' ' }],
  ['has no fields to repeat.', { ...rows, fields: [] }],
  ['cannot hold another repeating group.', field('outer', 'group', { fields: [rows] })],
  ['lists “batt” twice.', field('material', 'select', { options: ['Batt', 'batt'] })],
  ['offers a common size outside its range.', field('depth', 'number', { min: 50, common: [25] })],
  [
    'has a default that is not an allowed answer.',
    field('fitted', 'date', { default: '2027-02-30' }),
  ],
  [
    'has a failing answer that is not one of its options.',
    field('state', 'select', { options: ['Sound'], failing: [false] }),
  ],
])('the builder points out a field that %s', (problem, faulty) => {
  expect(fieldProblems(faulty, () => undefined)).toEqual([problem]);
});

const main = { key: 'main', title: 'Main', fields: [room] };

test.each<[string, Partial<FormDesign>]>([
  ['Renamed the form to “Damper”', { name: 'Damper' }],
  ['Changed the workflow', { workflowId: 'two-step' }],
  ['Made it a check form', { check: true }],
  ['Added the section “Proof”', { sections: [main, { key: 'proof', title: 'Proof', fields: [] }] }],
  ['Renamed the section “Main” to “Place”', { sections: [{ ...main, title: 'Place' }] }],
  ['Made “Room” optional', formWith({ ...room, required: false })],
])('an admin who makes one change reads one line: %s', (line, change) => {
  expect(designChanges(formWith(room), { ...formWith(room), ...change })).toEqual([line]);
});

test('the least number of photos and the common sizes may be left blank', () => {
  expect(readLeast(' ')).toEqual({ value: undefined });
  expect(readSizes(' ')).toEqual({ value: [] });
});

test('a form can ask for up to 100 rows, and no more', () => {
  expect(readLeast('100')).toEqual({ value: 100 });
  expect(readLeast('101').problem).toBe('Type a whole number from 1 to 100.');
});

test('a form that two admins retire is logged once, and can be brought back', () => {
  const world = new SealWorld();
  for (const retired of [true, true, false])
    world.run(admin, 'form.retire', { formId: 'seal', retired });
  expect(world.all('activity').filter(({ action }) => action === 'form.retire')).toMatchObject([
    { title: 'Form “Test seal” retired' },
    { title: 'Form “Test seal” brought back' },
  ]);
  expect(() => world.run(admin, 'form.retire', { formId: 'draft', retired: true })).toThrow(
    'has not been published',
  );
});

test('a shared list cannot be empty, or take the place of the defect library', () => {
  const save = (listId: string, options: string[]) => () =>
    new World().run(admin, 'list.save', { listId, name: 'Walls', options });
  expect(save('walls', [])).toThrow('at least one option');
  expect(save(DEFECTS_LIST, ['Gap'])).toThrow('defect library');
});

test.each<[string, Partial<FormDesign>]>([
  ['The form needs a name.', { name: ' ' }],
  ['Choose a workflow for this form.', { workflowId: 'elsewhere' }],
  ['The form has no fields.', { sections: [] }],
  ['A section needs a title.', { sections: [{ ...main, title: '' }] }],
  ['The section “Main” has no fields.', formWith()],
  ['A field needs a label.', formWith({ ...room, label: '' })],
  [
    '“Notes” depends on “Room” but names no answer.',
    formWith(room, field('Notes', 'text', { showIf: [{ field: 'Room', test: 'is', values: [] }] })),
  ],
  [
    '“Wall” has a default that is not an allowed answer.',
    formWith(field('Wall', 'select', { listId: 'walls', default: 'Straw' })),
  ],
])('an admin is stopped from publishing, and told: %s', (message, change) => {
  const surroundings = {
    hasWorkflow: (id: string) => id === 'installation',
    listOptions: () => ['Brick'],
  };
  expect(designProblems({ ...formWith(room), ...change }, surroundings)).toMatchObject([
    { message },
  ]);
});
