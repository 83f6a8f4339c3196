import { field, formWith } from '../../../../../test/support/forms';
import {
  retyping,
  withDuplicate,
  withField,
  withFieldAt,
  withoutPart,
  withSettings,
} from '../design/editing';
import { fieldProblems } from '../design/fieldProblems';
import { lostOptionProblem } from '../design/listUsers';
import {
  excerptAround,
  outlineOf,
  possibleCauses,
  withLineMoved,
  withPartNudged,
} from '../design/outline';
import { structureProblem } from '../design/problems';
import { readAmount, readLeast, readOptions, readSizes } from '../design/typed';
import { everyFieldOf, fieldsOf } from '../fields';
import { FIELD_TYPES, type Field, type FormDesign } from '../model';
import { STARTER_FORMS } from '../starters';

const after = (key: string) => ({
  showIf: [{ field: key, test: 'answered' as const, values: [] }],
});
const size = field('size', 'number', after('kind'));
const design: FormDesign = {
  ...formWith(),
  sections: [
    {
      key: 'top',
      title: 'Top',
      fields: [
        field('room', 'text'),
        field('pipes', 'group', { fields: [field('kind', 'text'), size] }),
      ],
    },
    // A section may share its key with a field, as those of the starter forms do.
    { key: 'pipes', title: 'Foot', fields: [field('notes', 'text', after('room'))] },
  ],
};

const sketch = ({ label, fields }: Field): string =>
  fields ? `${label}(${fields.map(sketch).join(' ')})` : label;
const layout = ({ sections }: FormDesign) =>
  sections.map(({ fields }) => fields.map(sketch).join(' ')).join(' | ');
const keysOf = (fields: readonly Field[]) => fields.map(({ key }) => key);

describe('reordering', () => {
  test.each([
    ['room', 1, 'pipes(room kind size) | notes'],
    ['room', -1, 'room pipes(kind size) | notes'],
    ['size', 1, 'room pipes(kind) size | notes'],
    ['kind', -1, 'room kind pipes(size) | notes'],
    ['pipes', 1, 'room | pipes(kind size) notes'],
    ['notes', -1, 'room pipes(kind size) notes | '],
    ['notes', 1, 'room pipes(kind size) | notes'],
    ['section:pipes', -1, 'notes | room pipes(kind size)'],
    ['section:top', -1, 'room pipes(kind size) | notes'],
  ] as const)('moving %s by %i gives %s', (key, by, expected) => {
    expect(layout(withPartNudged(design, key, by))).toBe(expected);
  });

  test('a dragged field lands on the line where it was dropped', () => {
    expect(outlineOf(withLineMoved(design, 1, 3))[3]?.key).toBe('room');
    expect(layout(withLineMoved(design, 8, 1))).toBe('notes room pipes(kind size) | ');
  });

  test('no drag loses a field, repeats one or puts a group inside a group', () => {
    const form = withDuplicate(
      design,
      'pipes',
      jest.fn().mockReturnValueOnce('a').mockReturnValueOnce('b').mockReturnValue('c'),
    );
    const lines = outlineOf(form);
    for (let from = 0; from < lines.length; from++) {
      for (let to = -2; to < lines.length + 2; to++) {
        const result = withLineMoved(form, from, to);
        expect(keysOf(everyFieldOf(result)).sort()).toEqual(keysOf(everyFieldOf(form)).sort());
        expect(fieldsOf(result).filter(({ type }) => type === 'group')).toHaveLength(2);
      }
    }
  });
});

describe('editing', () => {
  test('a duplicated section has keys of its own, and its conditions follow them', () => {
    let count = 0;
    const doubled = withDuplicate(design, 'section:top', () => `new${++count}`);
    const [kind, copy] = doubled.sections[1]?.fields[1]?.fields ?? [];
    expect(structureProblem(doubled)).toBeNull();
    expect(doubled.sections.map(({ title }) => title)).toEqual(['Top', 'Copy of Top', 'Foot']);
    expect(copy).toMatchObject(after(kind?.key ?? ''));
  });

  test('removing a field leaves the section of the same key, and other fields keep their identity', () => {
    expect(layout(withoutPart(design, 'pipes'))).toBe('room | notes');
    const edited = withField(design, { ...size, label: 'bore' });
    expect(layout(edited)).toBe('room pipes(kind bore) | notes');
    expect(edited.sections[1]).toBe(design.sections[1]);
  });

  test('a cleared setting is dropped, but a default of 0 or No is kept', () => {
    const plain = field('gap', 'number');
    expect(withSettings(plain, { help: '', whole: false, common: [], max: NaN })).toStrictEqual(
      plain,
    );
    expect(withSettings(plain, { min: 0, default: 0 })).toMatchObject({ min: 0, default: 0 });
    expect(withSettings(field('tight', 'yesNo'), { default: false }).default).toBe(false);
  });

  test('changing a type leaves no setting that the new type cannot use', () => {
    const fields = Object.values(STARTER_FORMS).flatMap((form) => everyFieldOf(form));
    const problems = fields
      .filter(({ type }) => type !== 'group')
      .flatMap((one) =>
        FIELD_TYPES.filter((type) => type !== 'group').map((type) =>
          withSettings(one, retyping(one, type)),
        ),
      )
      .flatMap((one) => fieldProblems(one, () => ['Fail']));
    expect(new Set(problems)).toEqual(new Set(['has no options.']));
  });

  test('a condition may name a field in its own row, but not one in another group', () => {
    expect(keysOf(possibleCauses(design, size))).toEqual(['room', 'kind', 'notes']);
    expect(keysOf(possibleCauses(design, field('notes', 'text')))).toEqual(['room', 'pipes']);
  });

  test('a full form refuses another field, and previews only those near the one being edited', () => {
    const full = formWith(...Array.from({ length: 500 }, (_, at) => field(`f${at}`, 'text')));
    expect(() => withFieldAt(full, size, { parentKey: 'section:main' })).toThrow(
      'up to 500 fields',
    );
    expect(keysOf(fieldsOf(excerptAround(full, 'f300')))).toContain('f300');
    expect(fieldsOf(excerptAround(full, 'f300'))).toHaveLength(60);
    expect(layout(excerptAround(design, 'notes'))).toBe('room | notes');
  });
});

describe('typed settings', () => {
  test('a pasted list loses its bullets, blanks and repeats', () => {
    expect(readOptions('• Batt\r\n\r\n- Mastic, acrylic\tCollar\n batt \n-5 °C')).toEqual({
      value: ['Batt', 'Mastic, acrylic', 'Collar', '-5 °C'],
    });
  });

  test('what is over a limit or cannot be read says why', () => {
    expect(readOptions([...Array(2001).keys()].join('\n')).problem).toMatch('limit of 2,000');
    expect(readOptions(`Batt\n${'x'.repeat(201)}`).problem).toMatch('Option 2 is over 200');
    expect(readAmount('1,5 mm', 'mm')).toEqual({ value: 1.5 });
    expect(readAmount('1,500').problem).toMatch('two ways');
    expect(readLeast('0').problem).toMatch('from 1 to 100');
    expect(readSizes('50, 100 112.5')).toEqual({ value: [50, 100, 112.5] });
    expect(readSizes('50, wide').problem).toBeDefined();
  });
});

test('a shared option cannot be reworded while a form counts it as failing', () => {
  const list = { id: 'check', name: 'Check', options: ['Pass', 'Fail', 'Not applicable'] };
  const forms = Object.values(STARTER_FORMS);
  expect(lostOptionProblem(list, ['Pass', 'Failed'], forms, [])).toMatch(/“Fail”.*Fire door check/);
  expect(lostOptionProblem(list, ['Fail', 'Pass', 'N/A'], forms, [])).toBeNull();
});
