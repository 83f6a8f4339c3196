import { SHARED } from '@emberseal/domain/commands/collections';
import { TILE_SIZE } from '@emberseal/domain/plans/tiles';

import { memorySite, type MemorySite } from '../../../../../test/support/memory/memorySite';
import { Phone } from '../../../../../test/support/memory/Phone';
import { newSeal, roomEdit } from '../../../../../test/support/seals';
import { pageKey } from '../pages';

let site: MemorySite;
let siteId: string;
let phone: Phone;

beforeEach(async () => {
  site = await memorySite();
  siteId = site.siteId;
  await site.manager.runAll([newSeal(siteId, 'A'), newSeal(siteId, 'B')]);
  phone = await Phone.signedIn(site, site.manager);
  site.backend.clock.time += 60_000;
});

async function reported(wanted?: (id: string) => boolean) {
  const records = await phone.view.borrowing(siteId, (borrow) => borrow('records', wanted));
  return records.map(({ itemId, values }) => [itemId, values.room]).sort();
}

test('a report made offline has each record once, with unsent work, or only those chosen', async () => {
  await phone.setOnline(false);
  await phone.workspace.runAll([roomEdit(siteId, 'B', 'Hall'), newSeal(siteId, 'C')]);
  await phone.launch();
  expect(await reported()).toEqual([
    ['A', 'Riser'],
    ['B', 'Hall'],
    ['C', 'Riser'],
  ]);
  expect(await reported((id) => id === 'A-record')).toEqual([['A', 'Riser']]);
});

describe('a plan’s items', () => {
  const pin = (itemId: string, planId: string | null) =>
    phone.workspace.run('item.place', siteId, {
      itemId,
      pin: planId === null ? null : { planId, x: 0.5, y: 0.5 },
    });
  const idsOn = async (planId: string) =>
    (await phone.view.itemsOn(siteId, planId).load()).map(({ id }) => id).sort();
  const shown = async () => [await idsOn('roof'), await idsOn('cellar')];

  beforeEach(async () => {
    const tile = { hash: 'a'.repeat(64), type: 'image/jpeg', bytes: 1 } as const;
    const layers = [{ width: 800, height: 600, tiles: [tile] }];
    for (const id of ['roof', 'cellar']) {
      const drawing = { id, fileName: '', tileSize: TILE_SIZE, layers, thumbnail: tile };
      const plan = { planId: id, buildingId: site.buildingId, name: id, level: '', order: 0 };
      await phone.workspace.run('plan.add', siteId, { ...plan, drawing });
    }
    await pin('A', 'roof');
    await pin('B', 'roof');
    await phone.sync();
  });

  test('follow a pin to another plan and off every plan, before and after it is sent', async () => {
    expect(await shown()).toEqual([['A', 'B'], []]);
    await phone.setOnline(false);
    await pin('A', 'cellar');
    await pin('B', null);
    expect(await shown()).toEqual([[], ['A']]);

    await phone.setOnline(true);
    await phone.sync();
    expect([phone.workspace.store.outbox.get(), await shown()]).toEqual([[], [[], ['A']]]);
  });

  test('are found after a save without a look at the site’s other items', async () => {
    await site.manager.runAll([newSeal(siteId, 'C')]);
    await phone.sync();
    await phone.setOnline(false);
    await shown();
    const elsewhere = await phone.view.row(siteId, 'items', 'C').load();
    const looks = jest.fn(() => null);
    Object.defineProperty(elsewhere, 'pin', { get: looks });

    await phone.workspace.runAll([roomEdit(siteId, 'A', 'Hall')]);
    expect(await idsOn('roof')).toEqual(['A', 'B']);
    expect(looks).not.toHaveBeenCalled();
  });
});

test('screens left open on a site that is withdrawn find it empty, rather than load for ever', async () => {
  await site.organisation.setSiteTeams(siteId, {});
  await phone.sync();
  const { store } = phone.workspace;
  expect(await phone.view.history(siteId, 'A').load()).toEqual([]);
  expect(await reported()).toEqual([]);
  expect(await store.storedPages(siteId, 'records', 0)).toEqual([]);
  expect([store.gaps(siteId), store.hasGlimpsedAhead(siteId)]).toEqual([[], false]);
});

test('a damaged page does not end the search for files to download', async () => {
  phone.stored(site.manager, 'copy').set(pageKey(siteId, 'records', 'rows', 0), '[["A-rec');
  expect(await phone.workspace.store.storedPages(siteId, 'records', 0)).toEqual([[]]);
});

test('only a refused change can be discarded, never one that is waiting for signal', async () => {
  await phone.setOnline(false);
  const commandId = await phone.workspace.run(
    'record.create',
    siteId,
    newSeal(siteId, 'C').payload,
  );
  await phone.workspace.reconsider(commandId, 'discard');
  await phone.setOnline(true);
  expect(await site.organisation.rows(siteId, 'records')).toHaveLength(3);
});

test('a list goes on hearing of changes after another that showed the same rows has closed', async () => {
  const [closed, open] = [jest.fn(), jest.fn()];
  const close = phone.view.rows(siteId, 'records').subscribe(closed);
  const leave = phone.view.rows(siteId, 'records').subscribe(open);
  await phone.setOnline(false);
  close();
  await phone.workspace.runAll([newSeal(siteId, 'C')]);
  leave();
  await phone.workspace.runAll([newSeal(siteId, 'D')]);
  expect(closed).not.toHaveBeenCalled();
  expect(open).toHaveBeenCalledTimes(1);
});

test('a seal on a site that was itself made offline can be searched for', async () => {
  await phone.setOnline(false);
  await phone.workspace.run('site.create', 'new', {
    name: 'Annex',
    reference: 'TS-02',
    teamId: site.teamId,
  });
  await phone.workspace.runAll([newSeal('new', 'C')]);
  expect(await phone.view.index('items').load()).toContainEqual(
    expect.objectContaining({ id: 'C', siteId: 'new' }),
  );
  expect(await phone.view.index('items', 'new').load()).toMatchObject([{ id: 'C' }]);
});

test('an admin’s unsent change is last in the organisation’s activity, after a restart too', async () => {
  phone = await Phone.signedIn(site, site.admin);
  await phone.setOnline(false);
  await phone.workspace.run('team.create', SHARED, { teamId: 'nights', name: 'Nights' });
  await phone.launch();
  const activity = await phone.view.history(SHARED, 'organisation').load();
  expect(activity.at(-1)).toMatchObject({ title: 'Team “Nights” created', arrivedAt: null });
});

test('a team that was removed elsewhere is gone, however it is asked for', async () => {
  await site.admin.run('team.create', SHARED, { teamId: 'nights', name: 'Nights' });
  await phone.sync();
  await site.admin.run('team.remove', SHARED, { teamId: 'nights', intakes: 0 });
  await phone.sync();
  const left = [{ id: site.teamId }];
  expect(await phone.view.row(SHARED, 'teams', 'nights').load()).toBeNull();
  expect(await phone.view.rows(SHARED, 'teams').load()).toMatchObject(left);
  expect(await phone.workspace.store.storedPages(SHARED, 'teams', 0)).toMatchObject([left]);
});
