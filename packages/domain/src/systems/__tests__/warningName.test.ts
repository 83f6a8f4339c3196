import type { Facts } from '../facts';
import { choiceOf, type TestedSystem } from '../model';
import { warningName } from '../warningName';
import { checkChoice } from '../warnings';

const names = { substrates: ['Blockwork'], orientations: [], services: [], insulations: [] };
const system: TestedSystem = {
  id: 'batt',
  version: 1,
  maker: 'Imaginary Seals',
  reference: 'FICTION-1',
  revision: 'A',
  withdrawnOn: '2026-01-01',
  evidence: [],
  drawings: [],
  earlier: [],
  scope: [{ ...names, minThickness: 100, maxWidth: 1200, integrity: 60 }],
};

test.each<[string, Partial<Facts>, TestedSystem | null]>([
  ['Outside tested size', { width: 1400 }, system],
  ['Substrate too thin', { thickness: 75 }, system],
  ['Rating too low', { rating: { integrity: 120, insulation: 0 } }, system],
  ['Outside tested scope', { substrates: ['Timber floor'] }, system],
  ['System withdrawn', { installedOn: '2026-06-01' }, system],
  ['System not listed', {}, null],
])('a warning is named "%s"', (name, facts, listed) => {
  const { warnings } = checkChoice(choiceOf(system), listed, [{ substrates: [], ...facts }]);
  expect(warnings.map(warningName)).toEqual([name]);
});
