import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import { contentHash, HASH_PART_BYTES, readableBytes } from '../contentHash';
import { typeOfContent } from '../fileTypes';
import { safeFileName } from '../safeFileName';
import { filesWanted } from '../wanted';
import { lengthText, sizeText } from '../wording';

const digest = async (bytes: Uint8Array) => sha256(bytes);

test.each([
  ['\xff\xd8\xff\xe1', 'image/jpeg'],
  ['\x89PNG\r\n\x1a\n', 'image/png'],
  ['RIFF\n\0\0\0WEBP', 'image/webp'],
  ['\0\0\0\x18ftypheic', 'image/heic'],
  ['\0\0\0\x18ftypmif1\0\0\0\0mif1heic', 'image/heic'],
  ['\0\0\0\x14ftypqt  ', 'video/quicktime'],
  ['\0\0\0\x18ftypmp42', 'video/mp4'],
  ['\x1aE\xdf\xa3\x9fB\x82\x84webm', 'video/webm'],
  ['\r\n%PDF-1.7', 'application/pdf'],
  ['\0\0\0\x18ftypM4A ', null],
  ['\0\0\0\x18ftypavif', null],
  ['<svg></svg>', null],
])('a file that starts %j is %s', (head, type) => {
  expect(typeOfContent(Uint8Array.from(head, (letter) => letter.charCodeAt(0)))).toBe(type);
});

test('a long video is hashed a part at a time, and any other file by plain SHA-256', async () => {
  const bytes = new Uint8Array(HASH_PART_BYTES + 3).fill(7);
  const file = readableBytes(bytes);
  expect(await contentHash(file, 'image/jpeg', digest)).toBe(bytesToHex(sha256(bytes)));

  const read = jest.spyOn(file, 'read');
  const parts = [bytes.subarray(0, HASH_PART_BYTES), bytes.subarray(-3)].map((part) =>
    sha256(part),
  );
  expect(await contentHash(file, 'video/mp4', digest)).toBe(
    bytesToHex(sha256(concatBytes(...parts))),
  );
  expect(read.mock.calls).toEqual([
    [0, HASH_PART_BYTES],
    [HASH_PART_BYTES, bytes.length],
  ]);
});

test.each([
  ['Riser 2/3: "east".pdf', 'Riser 2 3 east.pdf'],
  ['../../register.csv', 'register.csv'],
  ['Łódź – сграда.xlsx', 'Łódź – сграда.xlsx'],
  ['CON.zip', 'CON file.zip'],
  ['Plan [rev B].pdf', 'Plan rev B.pdf'],
  ['???.pdf', 'File.pdf'],
  [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(100)}.pdf`],
])('%j is shared as %j', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});

test('sizes and lengths read as people say them', () => {
  const sizes = [0, 900, 4_300_000, 50 * 1024 ** 2, 2 * 1024 ** 3].map(sizeText);
  expect(sizes).toEqual(['0 kB', '1 kB', '4.1 MB', '50 MB', '2.0 GB']);
  expect([0, 0.4, 59.6, 300].map(lengthText)).toEqual(['0:00', '0:01', '1:00', '5:00']);
});

test('a drawing’s tiles always download, coarsest first', () => {
  const tiles = ['a', 'b'].map((hash) => ({ hash, type: 'image/jpeg', bytes: 1 }));
  const drawing = { layers: tiles.map((tile) => ({ tiles: [tile] })) };
  expect(filesWanted(drawing, 'basics')).toEqual(tiles.map((file) => ({ file, kind: 'plans' })));
  expect(filesWanted(drawing, 'kept')).toEqual([]);
});
