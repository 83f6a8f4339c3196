import { countsText, progressText, repeatText } from '../wording';

test('progress counts an item out of reach as checked, and mentions only the trouble there is', () => {
  const clean = { pass: 1200, fail: 0, not_accessible: 0, pending: 800 };
  expect(progressText(clean)).toBe('1,200 of 2,000 checked');
  expect(countsText(clean)).toBe('1,200 passed · 800 pending');
  expect(progressText({ pass: 131, fail: 6, not_accessible: 11, pending: 64 })).toBe(
    '148 of 212 checked · 6 failed · 11 not accessible',
  );
});

test('only an inspection that repeats says how often', () => {
  expect([null, 1, 6].map(repeatText)).toEqual([null, 'Every month', 'Every 6 months']);
});
