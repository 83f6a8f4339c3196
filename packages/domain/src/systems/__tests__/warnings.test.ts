import { field, formWith, sealedBundle } from '../../../../../test/support/forms';
import { person, World } from '../../../../../test/support/World';
import type { Values } from '../../forms/model';
import { STARTER_FORMS } from '../../forms/starters';
import { factsOf } from '../facts';
import type { ScopeRow, SystemDetails } from '../model';
import { nowListed } from '../nowListed';
import { readRating } from '../ratings';
import { rankSystems, verdictText, warningsFor } from '../warnings';

const seal = STARTER_FORMS['penetration-seal'];
const bundles: ScopeRow = {
  substrates: ['Plasterboard partition'],
  orientations: ['Wall'],
  minThickness: 100,
  services: ['Cable bundle'],
  insulations: [],
  minSize: 10,
  maxSize: 80,
  maxWidth: 600,
  maxHeight: 400,
  integrity: 60,
  insulation: 60,
};
const pipes = {
  ...bundles,
  services: ['Steel pipe'],
  insulations: ['None'],
  minSize: 50,
  maxSize: 200,
};

let world: World;
function save(
  changes: Partial<SystemDetails>,
  basedOn = 1,
  systemId = 'batt',
  who = person('manager'),
) {
  const details = {
    maker: 'Test maker',
    reference: 'TEST-1',
    revision: 'A',
    evidence: [],
    drawings: [],
    scope: [bundles, pipes],
    ...changes,
  };
  world.run(who, 'system.save', { systemId, basedOn, details });
}
const library = { get: (collection: 'systems', id: string) => world.find(collection, id) };
const warnings = (changes: Values) => warningsFor(seal, { ...sealedBundle, ...changes }, library);
const through = (...rows: Values[]) => ({
  services: rows.map((values, id) => ({ id: `${id}`, values })),
});

beforeEach(() => {
  world = new World();
  save({}, 0);
});

test('a system that was typed in is offered once the library has it, however it was spelt', () => {
  const systems = [world.find('systems', 'batt')].flatMap((system) => system ?? []);
  const typed = (reference: string) => ({
    ...sealedBundle,
    detail: { systemId: null, maker: 'test MAKER', reference, revision: '' },
  });
  const listed = nowListed(seal, typed('Test 1'), systems);
  expect([listed?.warning]).toEqual(warnings(typed('Test 1')));
  expect(listed?.values.detail).toMatchObject({ systemId: 'batt', revision: 'A' });
  expect(warnings({ ...listed?.values })).toEqual([]);
  expect(nowListed(seal, typed('TEST-10'), systems)).toBeUndefined();
  expect(nowListed(seal, { ...typed('TEST-1'), basis: 'Unknown' }, systems)).toBeUndefined();
});

test('services that each fit a row of their own raise no warning', () => {
  expect(
    warnings(
      through(
        { service: 'Cable bundle', serviceSize: 80 },
        { service: 'Steel pipe', serviceSize: 200 },
      ),
    ),
  ).toEqual([]);
});

test.each<[string, Values]>([
  ['Substrate “Blockwork” is outside the tested scope.', { substrate: 'Blockwork' }],
  ['Orientation “Floor” is outside the tested scope.', { orientation: 'Floor' }],
  ['Substrate thickness of 75 mm is under the tested 100 mm.', { thickness: 75 }],
  ['Opening height of 401 mm is over the tested 400 mm.', { height: 401 }],
  ['Opening diameter of 500 mm is over the tested 400 mm.', { shape: 'Round', diameter: 500 }],
  ['Integrity (E) is tested to 60 minutes, and 120 are required.', { rating: 'E 120' }],
  ['Service “Busbar” is outside the tested scope.', through({ service: 'Busbar' })],
  [
    'Insulation “Phenolic” is outside the tested scope.',
    through({ service: 'Steel pipe', serviceSize: 100, insulation: 'Phenolic' }),
  ],
  [
    'Cable bundle size of 150 mm is over the tested 80 mm.',
    through({ service: 'Cable bundle', serviceSize: 150 }),
  ],
  [
    'Other X9 is not in the library of tested systems.',
    { detail: { systemId: null, maker: 'Other', reference: 'X9', revision: '' } },
  ],
])('it warns: %s', (warning, changes) => {
  expect(warnings(changes)).toEqual([warning]);
});

test('unknown, missing and hidden answers are not checked', () => {
  expect(
    warnings({ substrate: 'Unknown', rating: 'Unknown', shape: 'Round', width: 9000 }),
  ).toEqual([]);
  expect(warnings({ basis: 'Unknown', substrate: 'Blockwork' })).toEqual([]);
});

test('insulation falls short even where integrity is ample', () => {
  save({ scope: [{ ...bundles, integrity: 120, insulation: 0 }] });
  expect(warnings({})).toEqual(['Insulation (I) is tested to 0 minutes, and 60 are required.']);
});

test('a withdrawal matters only to work done after it', () => {
  save({ withdrawnOn: '2027-02-01' });
  expect(warnings({})).toEqual([]);
  expect(warnings({ date: '2027-02-02' })).toEqual([
    'This system was withdrawn on 1 Feb 2027, before the work was done.',
  ]);
});

test('a record is checked against the revision that it was built to', () => {
  save({ revision: 'B', scope: [{ ...bundles, maxWidth: 300 }] });
  expect(warnings({})).toEqual([]);
  expect(warnings({ detail: { ...sealedBundle.detail, revision: 'B' } })).toHaveLength(1);
});

test('an organisation’s own form is checked by its tags, in its own units', () => {
  const form = formWith(
    field('span', 'number', { unit: 'm', meaning: 'width' }),
    field('used', 'system'),
  );
  expect(warningsFor(form, { span: 0.7, used: sealedBundle.detail }, library)).toEqual([
    'Opening width of 700 mm is over the tested 600 mm.',
  ]);
});

test('the picker puts a match first, then the unchecked, then mismatches', () => {
  save({ reference: 'A', scope: [{ ...bundles, maxWidth: 100 }] }, 0, 'small');
  save({ reference: 'B', scope: [] }, 0, 'bare');
  expect(rankSystems(world.all('systems'), factsOf(seal, sealedBundle)).map(verdictText)).toEqual([
    'No mismatch found',
    'Not checked',
    'Opening width of 450 mm is over the tested 100 mm.',
  ]);
});

test('an inspector’s save, a stale one and an impossible scope are refused', () => {
  expect(() => save({}, 1, 'batt', person('inspector'))).toThrow(/role/);
  expect(() => save({}, 0)).toThrow(/Someone else has changed/);
  expect(() => save({ scope: [{ ...bundles, minSize: 90 }] })).toThrow(/scope row 1, the smallest/);
});

test('ratings are read as integrity and insulation, and a bare number is never taken for EI', () => {
  expect(['EI 90', 'e60', 'E30/I15', 'FD30S', '60'].map(readRating)).toEqual([
    { integrity: 90, insulation: 90 },
    { integrity: 60, insulation: 0 },
    { integrity: 30, insulation: 15 },
    { integrity: 30, insulation: 0 },
    undefined,
  ]);
});
