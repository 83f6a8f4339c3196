import { COMMANDS } from '@emberseal/domain/commands/registry';

import { memorySite, type MemorySite } from '../../../../../test/support/memory/memorySite';
import { newSeal, roomEdit } from '../../../../../test/support/seals';

let site: MemorySite;
beforeEach(async () => {
  site = await memorySite();
});
afterEach(() => jest.restoreAllMocks());

const hundred = Array.from({ length: 100 }, (_, index) => `seal-${index}`);

const buildings = (...ids: string[]) =>
  ids.map((buildingId) => {
    const payload = { buildingId, name: 'Block', floors: null, order: 0 };
    return site.manager.command({ type: 'building.add', scope: site.siteId, payload });
  });

/** Makes adding a building write rows of these ids and sizes instead. */
function writing(rowsFor: (buildingId: string) => Record<string, number>) {
  jest.spyOn(COMMANDS['building.add'], 'apply').mockImplementation((docs, { buildingId }) => {
    for (const [id, size] of Object.entries(rowsFor(buildingId))) {
      docs.put('buildings', { id, name: 'x'.repeat(size), floors: null, order: 0, removed: false });
    }
  });
}

test('a command that throws is refused alone, and logged without its content', async () => {
  writing((id) => {
    if (id === 'bad') throw new TypeError('A bug');
    return { [id]: 1 };
  });
  const { outcomes } = await site.manager.send(buildings('a', 'bad', 'b'));

  expect(outcomes.map(({ status }) => status)).toEqual(['applied', 'refused', 'applied']);
  expect(site.backend.logged.filter(({ level }) => level === 'error')).toMatchObject([
    { fields: { type: 'building.add', stack: expect.stringContaining('A bug') } },
  ]);
  expect(JSON.stringify(site.backend.logged)).not.toContain('Block');
});

test.each([
  ['a row over the limit', { bad: 1_000_001 }, 'the limit is 1 MB'],
  ['more than a commit holds', { a: 900_000, b: 900_000, c: 900_000 }, 'the limit is 2 MB'],
  ['an id that leads out of its collection', { 'a/records/b': 1 }, 'cannot be stored'],
  ['an id that Firestore reserves', { __id__: 1 }, 'cannot be stored'],
])('a command that writes %s is refused alone', async (_, rows, reason) => {
  writing((id) => (id === 'bad' ? rows : { [id]: 1 }));

  expect((await site.manager.send(buildings('bad', 'good'))).outcomes).toMatchObject([
    { status: 'refused', reason: expect.stringContaining(reason) },
    { status: 'applied' },
  ]);
});

test('a command of an unknown kind or format is refused alone', async () => {
  const { inspector, siteId } = site;
  const { outcomes } = await inspector.send([
    inspector.command({ ...newSeal(siteId, 'a'), format: 0 }),
    inspector.command({ ...newSeal(siteId, 'b'), type: 'constructor' }),
    inspector.command(newSeal(siteId, 'c')),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['refused', 'refused', 'applied']);
});

test('a commit and a reply stop near 2 MB, and leave the rest to be sent again', async () => {
  writing((id) => ({ [id]: 800_000 }));
  const commands = buildings('a', 'b', 'c', 'd');

  expect((await site.manager.send(commands)).outcomes).toHaveLength(2);
  expect((await site.manager.send(commands.slice(2))).outcomes).toHaveLength(2);
  expect((await site.manager.send(commands)).outcomes).toHaveLength(3);
});

test('a hundred commands take no more round trips than one, and one receipt', async () => {
  const { inspector, siteId, backend } = site;
  const created = await inspector.runAll(hundred.map((id) => newSeal(siteId, id)));
  const [lone] = await inspector.runAll([newSeal(siteId, 'lone')]);
  const reads = jest.spyOn(backend.database, 'read');
  await inspector.runAll([roomEdit(siteId, 'lone', 'Loft', lone)]);
  const forOne = reads.mock.calls.length;

  reads.mockClear();
  const commits = jest.spyOn(backend.database, 'commit');
  await inspector.runAll(hundred.map((id, index) => roomEdit(siteId, id, 'Loft', created[index])));

  expect(reads).toHaveBeenCalledTimes(forOne);
  expect(commits).toHaveBeenCalledTimes(1);
  // An item, a record and an event each, then the head and the receipt.
  expect(commits.mock.lastCall?.[0]).toHaveLength(302);
});

test('rows that a chain of commands finds one by one are still fetched together', async () => {
  const { inspector, manager, siteId, backend } = site;
  await inspector.runAll(hundred.map((id) => newSeal(siteId, id)));
  jest.spyOn(COMMANDS['site.edit'], 'apply').mockImplementation((docs, { name = '' }) => {
    if (!docs.get('items', name)) throw new Error('Missing');
  });
  const reads = jest.spyOn(backend.database, 'read');
  await manager.runAll(
    hundred.map((name) => ({ type: 'site.edit', scope: siteId, payload: { name } })),
  );

  const ofItems = reads.mock.calls.filter(([paths]) =>
    paths.some((path) => path.includes('/items/')),
  );
  expect(ofItems).toHaveLength(1);
  expect(backend.logged.filter(({ level }) => level === 'error')).toEqual([]);
});
