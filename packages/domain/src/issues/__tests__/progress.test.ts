import { isWorkOn } from '../progress';

test.each([
  ['new work on an open issue', 'work', 15, null, true],
  ['new work before it closed', 'work', 15, 20, true],
  ['the check that found it', 'work', 5, null, false],
  ['work after it closed', 'work', 25, 20, false],
  ['a correction', 'correction', 15, null, false],
] as const)('whether %s is shown as its repair', (_, kind, createdAt, closedAt, shown) => {
  const record = { follows: { recordId: 'first', kind }, createdAt };
  expect(isWorkOn({ createdAt: 10, closedAt }, record)).toBe(shown);
});
