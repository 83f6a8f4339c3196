import { memorySite } from '../../../../../test/support/memory/memorySite';
import { Phone } from '../../../../../test/support/memory/Phone';
import { newSeal } from '../../../../../test/support/seals';
import { Unreachable } from '../Server';

test('a page that is cut short with no error is fetched again, not skipped', async () => {
  const site = await memorySite();
  const phone = await Phone.signedIn(site, site.inspector);
  await phone.setOnline(false);
  await site.manager.runAll([newSeal(site.siteId, 'seal')]);

  const cutShort = jest.spyOn(phone.services.server, 'readRows').mockResolvedValue([]);
  await phone.setOnline(true);
  cutShort.mockRestore();
  await phone.sync();

  expect(await phone.view.rows(site.siteId, 'items').load()).toMatchObject([{ id: 'seal' }]);
});

async function withBuildingsToFetch(count: number) {
  const site = await memorySite();
  const phone = await Phone.signedIn(site, site.inspector);
  await phone.setOnline(false);
  const building = await site.organisation.row(site.siteId, 'buildings', site.buildingId);
  const buildings = Array.from({ length: count }, (_, id) => ({ ...building, id: String(id) }));
  await site.organisation.put(site.siteId, 'buildings', ...buildings);
  return { phone, stored: () => phone.view.rows(site.siteId, 'buildings').load() };
}

test('a page that is cut short inside the newest commit carries on from its last row', async () => {
  const { phone, stored } = await withBuildingsToFetch(12);
  const { server } = phone.services;
  const readRows = server.readRows.bind(server);
  server.readRows = async (query) => (await readRows(query)).slice(0, 5);
  await phone.setOnline(true);

  expect(await stored()).toHaveLength(13);
});

test('pages grow while they keep arriving, but never past what can be read in a moment', async () => {
  const { phone, stored } = await withBuildingsToFetch(1600);
  const reading = jest.spyOn(phone.services.server, 'readRows');
  await phone.setOnline(true);

  expect(reading.mock.calls.map(([{ limit }]) => limit)).toEqual([250, 1000, 1500]);
  expect(await stored()).toHaveLength(1601);
});

test('pages stay small on a device that a large one would stall', async () => {
  const { phone, stored } = await withBuildingsToFetch(900);
  const { server } = phone.services;
  const readRows = server.readRows.bind(server);
  const limits: number[] = [];
  let now = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => now);
  server.readRows = async (query) => {
    const rows = await readRows(query);
    limits.push(query.limit);
    now += rows.length / 5;
    return rows;
  };
  await phone.setOnline(true);
  clock.mockRestore();

  expect(limits).toEqual([250, 300, 300, 300]);
  expect(await stored()).toHaveLength(901);
});

test('on a signal too weak for a whole page, the download finishes in smaller ones', async () => {
  const { phone, stored } = await withBuildingsToFetch(300);
  const { server } = phone.services;
  const readRows = server.readRows.bind(server);
  server.readRows = (query) =>
    query.limit > 200 ? Promise.reject(new Unreachable()) : readRows(query);
  await phone.setOnline(true);
  for (let retry = 0; retry < 3; retry++) await phone.sync();

  expect(await stored()).toHaveLength(301);
});

test('each page is asked for before the last is stored, which is kept even if the signal then goes', async () => {
  const { phone, stored } = await withBuildingsToFetch(600);
  const { server } = phone.services;
  const readRows = server.readRows.bind(server);
  const onStored = jest.fn();
  phone.workspace.store.arrived.subscribe(onStored);
  const losing = jest.fn(() => Promise.reject(new Unreachable()));
  server.readRows = (query) => (query.after.id === null ? readRows(query) : losing());
  await phone.setOnline(true);

  expect(losing.mock.invocationCallOrder[0]).toBeLessThan(
    onStored.mock.invocationCallOrder[0] ?? 0,
  );
  expect(await stored()).toHaveLength(251);
});
