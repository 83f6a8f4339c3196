import { scopeLines } from '../wording';

test('a joint’s tested scope lists only the limits that it sets, and that nothing may pass through', () => {
  const names = {
    substrates: ['Brick', 'Concrete'],
    orientations: [],
    services: [],
    insulations: [],
  };
  expect(scopeLines({ ...names, noServices: true, maxGap: 50, insulation: 0 })).toEqual([
    { label: 'Substrates', value: 'Brick, Concrete' },
    { label: 'Services', value: 'None' },
    { label: 'Widest joint or cavity', value: '50 mm' },
    { label: 'Insulation (I)', value: '0 min' },
  ]);
});
