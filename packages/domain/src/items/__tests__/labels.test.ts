import { codeIn, itemsWithCode, itemsWithTypedCode, labelUrl } from '../labels';

const items = [
  { id: 'one', number: 'K7-0142', labelCode: null },
  { id: 'two', number: 'K7-1420', labelCode: 'https://stickers.example/t?id=9' },
];

test.each(['K7-0142', 'A/1 #2', '50%'])('the link for %s reads back as its code', (code) => {
  expect(codeIn(labelUrl('https://app.example/', code))).toBe(code);
});

test.each(['https://stickers.example/t?id=9', 'https://x.example/label/%'])(
  '%s is kept whole',
  (text) => {
    expect(codeIn(` ${text}\n`)).toBe(text);
  },
);

test.each(['k7-0142', 'K7 142', 'k70142', 'K7–0142 '])('typing “%s” finds K7-0142', (typed) => {
  expect(itemsWithTypedCode(items, typed)).toEqual([items[0]]);
});

test('a scan must match an id, a number or a sticker in full', () => {
  expect(itemsWithCode(items, 'two')).toEqual([items[1]]);
  expect(itemsWithCode(items, 'https://stickers.example/t?id=9')).toEqual([items[1]]);
  expect(itemsWithCode(items, 'K7-142')).toEqual([]);
});
