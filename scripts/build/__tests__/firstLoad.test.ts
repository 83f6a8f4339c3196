import { assertSmall } from '../firstLoad';

const small = { bytes: 1_000_000, sources: ['/apps/mobile/App.tsx'], fonts: ['Inter.ttf'] };

test('a small first load passes', () => {
  expect(() => assertSmall(small)).not.toThrow();
});

test.each([
  ['pdfkit', { sources: ['/node_modules/pdfkit/js/pdfkit.js'] }],
  ['3000000 bytes', { bytes: 3_000_000 }],
  ['Thin.ttf', { fonts: ['a.ttf', 'b.ttf', 'c.ttf', 'd.ttf', 'Thin.ttf'] }],
])('a release whose first load has %s is refused, naming it', (named, change) => {
  expect(() => assertSmall({ ...small, ...change })).toThrow(named);
});
