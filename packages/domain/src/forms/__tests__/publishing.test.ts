import { field, formWith } from '../../../../../test/support/forms';
import { person, World } from '../../../../../test/support/World';
import { starterWorkflowRequests } from '../../workflows/starters';
import { designChanges } from '../design/changes';
import { readFormFile, writeFormFile } from '../design/file';
import { designProblems } from '../design/problems';
import { fieldsOf } from '../fields';
import { templateIdInUse, type Field, type FormDesign } from '../model';
import { STARTER_FORMS, starterFormRequests } from '../starters';

const admin = person('admin');
const [room, notes, depth] = [
  field('Room', 'text'),
  field('Notes', 'text'),
  field('Depth', 'number'),
];
const after = (key: string): Partial<Field> => ({
  showIf: [{ field: key, test: 'answered', values: [] }],
});

let world: World;
const publish = (basedOn: number, design: FormDesign, arrivedAt?: null) =>
  world.run(admin, 'form.publish', { formId: 'trial', basedOn, design }, { arrivedAt });

beforeEach(() => {
  world = new World();
  for (const { type, payload } of [...starterWorkflowRequests, ...starterFormRequests])
    world.run(admin, type, payload);
});

describe('publishing', () => {
  test('the six starter forms pass the same checks as any other', () => {
    expect(world.all('forms').map(({ id }) => id)).toEqual(Object.keys(STARTER_FORMS));
    expect(world.all('templates')).toHaveLength(6);
  });

  test('a new version leaves the old one alone, and the log says what changed', () => {
    publish(0, formWith(room));
    const first = world.get('templates', 'trial_1');
    publish(1, formWith(room, depth));
    expect(world.get('templates', 'trial_1')).toBe(first);
    expect(world.all('activity').at(-1)).toMatchObject({
      title: 'Form “Trial form” published as version 2',
      note: 'Added “Depth”',
    });
  });

  test('two admins who publish from the same version both keep their changes', () => {
    publish(0, formWith(room, notes));
    publish(1, formWith({ ...room, required: true }, depth));
    publish(1, formWith({ ...room, help: 'As on the door' }, notes, field('Batch', 'text')));
    expect(fieldsOf(world.get('templates', 'trial_3'))).toEqual([
      { ...room, required: true, help: 'As on the door' },
      depth,
      field('Batch', 'text'),
    ]);
  });

  test('where their changes cannot be combined, each stands as a version', () => {
    const dependent = formWith(room, notes, { ...depth, ...after('Notes') });
    publish(0, formWith(room, notes));
    publish(1, formWith(room));
    publish(1, dependent);
    expect(fieldsOf(world.get('templates', 'trial_2'))).toEqual([room]);
    expect(world.get('templates', 'trial_3')).toMatchObject(dependent);
  });

  test('records wait for the server to number a version that was published offline', () => {
    publish(0, formWith(room));
    publish(1, formWith(notes), null);
    expect(templateIdInUse(world.get('forms', 'trial'))).toBe('trial_1');
  });

  test('only admins publish and retire, and the server refuses a faulty form', () => {
    const retire = { formId: 'fire-door', retired: true };
    expect(() => world.run(person('manager'), 'form.retire', retire)).toThrow(/role/);
    expect(() =>
      world.run(person('manager'), 'form.publish', {
        formId: 'a',
        basedOn: 0,
        design: formWith(room),
      }),
    ).toThrow(/role/);
    expect(() => publish(0, formWith(field('Kind', 'select')))).toThrow('“Kind” has no options.');
    world.run(admin, 'form.retire', retire);
    expect(world.get('forms', 'fire-door').retired).toBe(true);
  });

  test('two admins editing one shared list keep each other’s changes', () => {
    const { options: seen } = world.get('lists', 'check');
    const save = (options: string[]) =>
      world.run(admin, 'list.save', { listId: 'check', name: 'Check', options, seen });
    save(['Pass', 'Fail', 'Advisory']);
    save([...seen, ' Not seen ']);
    expect(world.get('lists', 'check').options).toEqual(['Pass', 'Fail', 'Not seen', 'Advisory']);
    expect(() => save(['Pass', 'pass'])).toThrow('“pass” is on the list twice.');
  });
});

test.each<[string, Field[]]>([
  ['“Depth” depends on a field that has been removed.', [{ ...depth, ...after('gone') }]],
  [
    '“Room” can never show, because its conditions form a loop.',
    [
      { ...room, ...after('Notes') },
      { ...notes, ...after('Room') },
    ],
  ],
  [
    '“Room” depends on “Depth”, which is inside a repeating group.',
    [field('Pipe', 'group', { fields: [depth] }), { ...room, ...after('Depth') }],
  ],
  [
    '“Room” depends on an answer that “Kind” does not offer.',
    [
      field('Kind', 'select', { options: ['Wall'] }),
      { ...room, showIf: [{ field: 'Kind', test: 'is', values: ['Roof'] }] },
    ],
  ],
  ['“Depth” has a lowest value above its highest.', [{ ...depth, min: 5, max: 1 }]],
  ['“Depth” has a default that is not an allowed answer.', [{ ...depth, max: 10, default: 11 }]],
  [
    '“Depth” must be in mm, cm or m to be checked against tested systems.',
    [{ ...depth, unit: 'in', meaning: 'gap' }],
  ],
  [
    '“View” is a photo field, which cannot use “Same as last”.',
    [field('View', 'photo', { carry: 'always' })],
  ],
  [
    '“Kind” uses a shared list that does not exist here.',
    [field('Kind', 'select', { listId: 'gone' })],
  ],
  ['Each field and section needs a key of its own.', [room, room]],
  ['Each field and section needs a key of its own.', [field('constructor', 'text')]],
  [
    'The form has 501 fields, over the limit of 500.',
    Array.from({ length: 501 }, (_, key) => field(`f${key}`, 'text')),
  ],
])('before publishing: %s', (message, fields) => {
  const [first] = designProblems(formWith(...fields), {
    hasWorkflow: () => true,
    listOptions: () => undefined,
  });
  expect(first?.message).toBe(message);
});

test('the changes between two versions are listed in plain words', () => {
  const next = formWith({ ...depth, unit: 'mm' }, { ...room, label: 'Space', required: true });
  expect(designChanges(next, next)).toEqual([]);
  expect(designChanges(formWith(room, notes, depth), next)).toEqual([
    'Changed “Depth”: unit',
    'Renamed “Room” to “Space”',
    'Made “Space” required',
    'Removed “Notes”',
    'Changed the order of the fields',
  ]);
});

describe('an admin who rewords an option offline, while a colleague publishes a form', () => {
  const seen = ['Sound', 'Torn'];
  const save = (...options: string[]) =>
    world.run(admin, 'list.save', { listId: 'state', name: 'State', options, seen });
  const state = (rule: Partial<Field> = {}) =>
    field('State', 'select', { listId: 'state', ...rule });
  const ifTorn: Field = { ...notes, showIf: [{ field: 'State', test: 'is', values: ['Torn'] }] };

  test.each([
    ['a failing answer', [state({ failing: ['Torn'] })]],
    ['a default', [state({ default: 'Torn' })]],
    ['a condition', [state(), ifTorn]],
  ])('is refused for as long as %s names it', (_, fields) => {
    world.run(admin, 'list.save', { listId: 'state', name: 'State', options: seen });
    publish(0, formWith(...fields));
    save('Whole', 'Torn');
    expect(() => save('Whole', 'Ripped')).toThrow(/^“Torn” cannot be removed.*: Trial form/);

    publish(1, formWith(state()));
    save('Whole', 'Ripped');
    expect(world.get('lists', 'state').options).toEqual(['Whole', 'Ripped']);
  });
});

describe('form files', () => {
  const listOptions = (id: string) => world.find('lists', id)?.options;

  test('an exported form imports as it was', () => {
    const seal = STARTER_FORMS['penetration-seal'];
    expect(readFormFile(`\uFEFF${writeFormFile(seal, listOptions)}`, listOptions)).toEqual(seal);
  });

  test('an organisation that lacks one of its lists gets the options on the field', () => {
    const file = writeFormFile(
      formWith(field('Frame', 'select', { listId: 'check' })),
      listOptions,
    );
    expect(fieldsOf(readFormFile(file, () => undefined))).toEqual([
      field('Frame', 'select', { options: listOptions('check') }),
    ]);
  });

  test.each([
    ['{"embersealForm": 1, "fo', /not JSON/],
    ['[]', /not a form exported/],
    ['{"embersealForm": 2}', /newer version/],
    ['{"embersealForm": 1, "form": {"name": 4}}', /cannot be imported/],
  ])('%s is refused with the cause', (text, cause) => {
    expect(() => readFormFile(text, listOptions)).toThrow(cause);
  });
});
