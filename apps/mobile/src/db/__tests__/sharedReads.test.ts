import { MemoryStorage } from '../../../../../test/support/memory/MemoryStorage';
import { Disk, PAGES_A_READ } from '../Disk';
import { readParts } from '../pages';

/** A page for each of that many sites, and the keys of each read of them. */
function pagesOf(sites: number, unreadable?: string) {
  const keys = Array.from({ length: sites }, (_, site) => `site-${site}`);
  const pages = new Map(keys.map((key) => [key, JSON.stringify([key])]));
  const storage = new MemoryStorage(new Map([['copy', pages]]));
  const reads: string[][] = [];
  storage.before = (call) => {
    reads.push([...call.keys]);
    if (unreadable && call.keys.includes(unreadable)) throw new Error('Row too big');
  };
  const disk = new Disk(storage.open('copy'));
  const read = async (key: string) => (await readParts<string[]>(disk, [key]))[0]?.value[0];
  return { keys, reads, read };
}

test('reading a page of each of many sites takes few transactions', async () => {
  const { keys, reads, read } = pagesOf(10 * PAGES_A_READ);

  expect(await Promise.all(keys.map(read))).toEqual(keys);
  expect(reads).toHaveLength(10);
});

test('a read does not join one that has already been sent', async () => {
  const { reads, read } = pagesOf(2);

  expect([await read('site-0'), await read('site-1')]).toEqual(['site-0', 'site-1']);
  expect(reads).toEqual([['site-0'], ['site-1']]);
});

test('one site’s unreadable page does not hide those that shared its read', async () => {
  const { keys, read } = pagesOf(3, 'site-1');

  expect(await Promise.all(keys.map(read))).toEqual(['site-0', undefined, 'site-2']);
});
