import { person, World } from '../../../../../test/support/World';
import { hashOf } from '../../history/hashing';
import { LIMITS } from '../../limits';
import { awaitedMark } from '../awaited';

test('a site with no media store, awaiting 128,000 files, still takes a change that adds more', () => {
  const world = new World();
  for (const id of '0123456789abcdef') {
    const marks = Array.from({ length: 8000 }, (_, file) => id + String(file).padStart(15, '0'));
    world.put('awaited', { id, marks });
  }
  const files = Array.from({ length: 200 }, (_, file) => hashOf(file));
  world.run(person('manager'), 'site.edit', {}, { files });

  const rows = world.all('awaited');
  expect(JSON.stringify(rows).length).toBeLessThan(LIMITS.batchBytes / 3);
  const awaited = new Set(rows.flatMap(({ marks }) => marks));
  expect(files.filter((hash) => !awaited.has(awaitedMark(hash)))).toEqual([]);
});
