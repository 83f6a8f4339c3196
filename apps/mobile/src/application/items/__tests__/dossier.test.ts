import { memoryServices } from '../../../../../../test/support/memory/memoryServices';
import { memorySite, type MemorySite } from '../../../../../../test/support/memory/memorySite';
import { Phone } from '../../../../../../test/support/memory/Phone';
import { newSeal, roomEdit } from '../../../../../../test/support/seals';
import { Unreachable } from '../../../sync/Server';
import { dossierQuery, verificationOf } from '../dossier';

let site: MemorySite;

beforeEach(async () => {
  site = await memorySite();
  await site.manager.runAll([newSeal(site.siteId, 'seal'), roomEdit(site.siteId, 'seal', 'Hall')]);
});

async function outcomeOn(phone: Phone, itemId = 'seal') {
  const dossier = await dossierQuery(phone.workspace.store, site.siteId, itemId).load();
  return dossier && verificationOf(dossier).outcome;
}

test('a history that has not finished downloading is not called broken', async () => {
  const services = memoryServices(site.backend);
  const readRows = services.server.readRows.bind(services.server);
  const signalLost = jest
    .spyOn(services.server, 'readRows')
    .mockImplementation((query) =>
      query.collection === 'events' ? Promise.reject(new Unreachable()) : readRows(query),
    );
  const phone = await Phone.signedIn(site, site.inspector, services);
  expect(await outcomeOn(phone)).toBe('incomplete');

  signalLost.mockRestore();
  await phone.sync();
  expect(await outcomeOn(phone)).toBe('verified');
});

test('unsent work leaves a history verified, and a new item is verified once it is sent', async () => {
  const phone = await Phone.signedIn(site, site.inspector);
  await phone.setOnline(false);
  await phone.workspace.runAll([
    roomEdit(site.siteId, 'seal', 'Lobby'),
    newSeal(site.siteId, 'new'),
  ]);
  expect([await outcomeOn(phone), await outcomeOn(phone, 'new')]).toEqual(['verified', 'unsent']);

  await phone.setOnline(true);
  expect([await outcomeOn(phone), await outcomeOn(phone, 'new')]).toEqual(['verified', 'verified']);
});

test('signal lost between sending an edit and hearing of a colleague’s is no alarm', async () => {
  const phone = await Phone.signedIn(site, site.inspector);
  phone.services.server.network = (name, send) => {
    if (name === 'snapshot') return new Promise(() => {});
    return name === 'sync' ? send() : Promise.reject(new Unreachable());
  };
  await site.manager.runAll([roomEdit(site.siteId, 'seal', 'Stair')]);
  await phone.workspace.runAll([roomEdit(site.siteId, 'seal', 'Lobby')]);
  await phone.idle();
  expect(phone.outbox).toEqual([]);
  expect(await outcomeOn(phone)).toBe('incomplete');
});

test('an unsent edit does not hide an answer that was altered in the database', async () => {
  const record = await site.organisation.row(site.siteId, 'records', 'seal-record');
  await site.organisation.put(site.siteId, 'records', { ...record, values: { room: 'Altered' } });
  const phone = await Phone.signedIn(site, site.inspector);
  await phone.setOnline(false);
  await phone.workspace.runAll([roomEdit(site.siteId, 'seal', 'Lobby')]);
  expect(await outcomeOn(phone)).toBe('broken');
});
