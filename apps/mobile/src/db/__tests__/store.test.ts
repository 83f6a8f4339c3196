import { statusTally } from '@emberseal/domain/items/indexes';

import { memorySite } from '../../../../../test/support/memory/memorySite';
import type { StorageCall } from '../../../../../test/support/memory/MemoryStorage';
import { Phone } from '../../../../../test/support/memory/Phone';
import { newSeal, roomEdit } from '../../../../../test/support/seals';
import { PAGE_SIZE } from '../pages';

/** A phone that has downloaded a site of that many seals, and has since lost signal. */
async function offlineWith(seals: number, room = 'Riser') {
  const site = await memorySite();
  await site.manager.runAll(
    Array.from({ length: seals }, (_, index) => newSeal(site.siteId, `s${index}`, room)),
  );
  const phone = await Phone.signedIn(site, site.inspector);
  await phone.setOnline(false);
  site.backend.clock.time += 60_000;
  return { ...site, phone, copy: phone.stored(site.inspector, 'copy') };
}

function watchStorage(phone: Phone, method: StorageCall['method']): string[] {
  const keys: string[] = [];
  phone.services.storage.before = (call) =>
    void (call.method === method && keys.push(...call.keys));
  return keys;
}

const failing = (applies: (call: StorageCall) => boolean) => (call: StorageCall) => {
  if (applies(call)) throw new Error('SQLITE_FULL');
};

describe('the copy', () => {
  it('keeps 20 MB of records in small values, and opens every one after an offline restart', async () => {
    const { phone, copy, siteId } = await offlineWith(5000, 'r'.repeat(4000));
    await phone.workspace.runAll([roomEdit(siteId, 's4999', 'Edited offline')]);
    await phone.launch();

    expect(Math.max(...[...copy.values()].map(({ length }) => length))).toBeLessThan(3 * PAGE_SIZE);
    const rooms = await phone.rooms();
    expect(Object.keys(rooms)).toHaveLength(5000);
    expect(rooms.s4999).toBe('Edited offline');
  }, 60_000);

  it('starts by reading no page, yet knows each site’s totals', async () => {
    const { phone, siteId } = await offlineWith(400);
    const read = watchStorage(phone, 'getMany');
    await phone.launch();

    expect(phone.view.summary(siteId).get()?.tallies[statusTally('draft')]).toBe(400);
    expect(read.filter((key) => /\/(rows|ids|index-\w+)\//.test(key))).toEqual([]);
  });

  it('reads one page of rows for one record, and one for its history', async () => {
    const { phone, siteId } = await offlineWith(600);
    await phone.launch();
    const read = watchStorage(phone, 'getMany');

    await phone.view.row(siteId, 'records', 's300-record').load();
    expect(await phone.view.history(siteId, 's300').load()).toMatchObject([{ position: 1 }]);
    expect(read.filter((key) => key.includes('/rows/'))).toHaveLength(2);
  });

  it('searches across sites from indexes alone, unsent work included', async () => {
    const { phone, siteId } = await offlineWith(300);
    await phone.launch();
    const read = watchStorage(phone, 'getMany');
    expect(await phone.view.index('items').load()).toHaveLength(300);
    expect(read.filter((key) => key.includes('/rows/'))).toEqual([]);

    await phone.workspace.runAll([newSeal(siteId, 'new'), roomEdit(siteId, 's7', 'Plant room')]);
    const entries = await phone.view.index('items').load();
    expect(entries).toHaveLength(301);
    expect(entries.find(({ id }) => id === 's7')).toMatchObject({ location: 'Plant room', siteId });
  });

  it('reads a large table a few pages at a time', async () => {
    const { phone } = await offlineWith(300, 'r'.repeat(8000));
    await phone.launch();
    const sizes: number[] = [];
    phone.services.storage.before = ({ keys }) =>
      void sizes.push(keys.filter((key) => key.includes('/records/rows/')).length);

    expect(Object.keys(await phone.rooms())).toHaveLength(300);
    expect(sizes.filter(Boolean).length).toBeGreaterThan(2);
    expect(Math.max(...sizes) * PAGE_SIZE).toBeLessThan(1_000_000);
  });

  it('searches one site without reading the text of another', async () => {
    const { phone, siteId } = await offlineWith(3);
    await phone.launch();
    const read = watchStorage(phone, 'getMany');

    expect(await phone.view.index('recordText', 'another-site').load()).toEqual([]);
    expect(read.filter((key) => key.includes('/index-'))).toEqual([]);
    expect(await phone.view.index('recordText', siteId).load()).toHaveLength(3);
  });

  it('saves an edit with one small write, and tells only those who show its row', async () => {
    const { phone, siteId } = await offlineWith(300);
    const told: string[] = [];
    for (const id of ['s1', 's2'])
      phone.view.row(siteId, 'items', id).subscribe(() => told.push(id));
    const written = watchStorage(phone, 'setMany');

    await phone.workspace.runAll([roomEdit(siteId, 's1', 'Lobby')]);
    expect(written).toEqual([expect.stringMatching(/^outbox\//)]);
    expect(told).toEqual(['s1']);
  });

  it('stores the server’s answer to an edit in a few pages, however large the site', async () => {
    const { phone, copy, siteId } = await offlineWith(2000);
    await phone.workspace.runAll([roomEdit(siteId, 's1000', 'Lobby')]);
    const written = watchStorage(phone, 'setMany');
    await phone.setOnline(true);

    expect(phone.outbox).toEqual([]);
    expect(written.filter((key) => key.includes('/records/rows/'))).toHaveLength(1);
    expect(written.map((key) => copy.get(key)).join('').length).toBeLessThan(4 * PAGE_SIZE);
    expect([...copy.values()].join('').length).toBeGreaterThan(40 * PAGE_SIZE);
  }, 60_000);

  it('keeps the very same list of sites when something inside one is saved', async () => {
    const { phone, siteId } = await offlineWith(1);
    const sites = phone.view.sites.get();
    await phone.workspace.runAll([newSeal(siteId, 'new')]);

    expect(sites).toHaveLength(1);
    expect(phone.view.sites.get()).toBe(sites);
  });

  it('moves rows that outgrow their page, and still holds each once', async () => {
    const { phone, copy, manager, siteId, backend } = await offlineWith(60);
    backend.clock.time += 1000;
    const long = 'r'.repeat(9000);
    await manager.runAll(Array.from({ length: 60 }, (_, n) => roomEdit(siteId, `s${n}`, long)));
    await phone.setOnline(true);
    await phone.launch();

    expect(Math.max(...[...copy.values()].map(({ length }) => length))).toBeLessThan(3 * PAGE_SIZE);
    expect((await phone.view.row(siteId, 'records', 's59-record').load())?.values.room).toBe(long);
    expect(await phone.view.rows(siteId, 'records').load()).toHaveLength(60);
  });

  it('keeps nothing in memory of a download that nobody is looking at', async () => {
    const { phone, siteId } = await offlineWith(3);

    expect(phone.workspace.store.arrived.get()).toBeNull();
    expect(phone.view.row(siteId, 'records', 's2-record').get()).toBeUndefined();
    expect(phone.view.row(siteId, 'events', 'unheard-of').get()).toBeUndefined();
  });

  it('holds one copy of the author of a page of records, and each record just as it came', async () => {
    const { phone, siteId, organisation } = await offlineWith(20);
    const records = await phone.view.rows(siteId, 'records').load();
    const authors = records.flatMap(({ createdBy, stamps }) => [createdBy, stamps[0]?.by]);

    expect(new Set(authors).size).toBe(1);
    expect(new Set(records)).toEqual(new Set(await organisation.rows(siteId, 'records')));
  });

  it('frees the rows of sites that nothing shows any more', async () => {
    const { phone, manager, siteId, teamId } = await offlineWith(5);
    const others = ['b', 'c', 'd'];
    for (const id of others) {
      await manager.run('site.create', id, { name: id, reference: '', teamId });
      await manager.runAll([newSeal(id, 'only')]);
    }
    await phone.setOnline(true);
    await phone.launch();

    phone.view.rows('b', 'items').subscribe(() => {});
    for (const id of [siteId, ...others]) await phone.view.rows(id, 'items').load();
    expect(phone.view.rows(siteId, 'items').get()).toBeUndefined();
    expect(phone.view.rows('b', 'items').get()).toHaveLength(1);
    expect(await phone.view.rows(siteId, 'items').load()).toHaveLength(5);
  });
});

describe('damage', () => {
  it('shows the other rows when a page is damaged, keeps the outbox, and downloads it again', async () => {
    const { phone, copy, siteId } = await offlineWith(600);
    await phone.workspace.runAll([newSeal(siteId, 'unsent')]);
    copy.set(`scope/${siteId}/records/rows/1`, '[["cut off');
    await phone.launch();

    const left = Object.keys(await phone.rooms());
    expect(left).toContain('unsent');
    expect(left.length).toBeGreaterThan(400);
    expect(phone.view.summary(siteId).get()?.gaps).toMatchObject([{ collection: 'records' }]);

    await phone.setOnline(true);
    expect(Object.keys(await phone.rooms())).toHaveLength(601);
  });

  it('does not take a row of an unforeseen shape for a damaged page', async () => {
    const { phone, copy, siteId } = await offlineWith(3);
    const key = `scope/${siteId}/records/rows/0`;
    copy.set(key, copy.get(key)?.replace('"createdBy"', '"madeBy"') ?? '');
    await phone.launch();
    expect(Object.keys(await phone.rooms())).toHaveLength(3);
  });

  it('rebuilds a lost index, and those of an older app, with no network', async () => {
    const { phone, copy, siteId } = await offlineWith(300);
    copy.delete(`scope/${siteId}/items/index-items/0`);
    await phone.launch();
    expect(await phone.view.index('items').load()).toHaveLength(300);

    const key = `scope/${siteId}/cover`;
    const cover = JSON.parse(copy.get(key) ?? '');
    cover.tables.items.tallies = { outdated: 1 };
    copy.set(key, JSON.stringify({ ...cover, indexVersion: 0 }));
    await phone.launch();
    expect(phone.view.summary(siteId).get()?.tallies).not.toHaveProperty('outdated');
    expect(phone.view.summary(siteId).get()?.tallies[statusTally('draft')]).toBe(300);
  });

  it('shows an outbox that cannot be read as an error, and never writes over it', async () => {
    const { phone, siteId, inspector } = await offlineWith(1);
    await phone.workspace.runAll([newSeal(siteId, 'unsent')]);
    const before = new Map(phone.stored(inspector, 'work'));
    phone.services.storage.before = failing(({ keys }) => keys.some((key) => /^outbox/.test(key)));
    await phone.launch();
    expect(phone.state).toEqual({ phase: 'failed', because: 'unreadable' });
    expect(phone.stored(inspector, 'work')).toEqual(before);

    phone.services.storage.before = () => {};
    await phone.session.start();
    expect(phone.outbox).toHaveLength(1);
  });

  it('never calls a change saved when storage is full', async () => {
    const { phone, siteId } = await offlineWith(1);
    phone.services.storage.before = failing(({ method }) => method === 'setMany');
    await expect(phone.workspace.runAll([newSeal(siteId, 'new')])).rejects.toThrow('Not saved');
    expect(await phone.rooms()).toEqual({ s0: 'Riser' });

    await phone.launch();
    expect(await phone.rooms()).toEqual({ s0: 'Riser' });
  });

  it('saves several changes together or not at all', async () => {
    const { phone, siteId } = await offlineWith(1);
    const changes = [newSeal(siteId, 'new'), roomEdit(siteId, 'missing', 'Lobby')];
    await expect(phone.workspace.runAll(changes)).rejects.toThrow('not on this site');
    expect(phone.outbox).toEqual([]);
    expect(await phone.rooms()).toEqual({ s0: 'Riser' });
  });

  it.each(['work', 'copy'] as const)('leaves a newer app’s %s store untouched', async (part) => {
    const { phone, inspector } = await offlineWith(1);
    const before = new Map(phone.stored(inspector, part).set('format', '99'));
    await phone.launch();
    expect(phone.state).toEqual({ phase: 'failed', because: 'newerStore' });
    expect(phone.stored(inspector, part)).toEqual(before);
  });
});
