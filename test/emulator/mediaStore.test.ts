import { SHARED } from '@emberseal/domain/commands/collections';
import { fileKey } from '@emberseal/domain/media/model';

import { nodeStore, putBytes } from '../../dev/media/nodeStore';
import { emulatedBackend } from '../../dev/seed/emulatedBackend';
import { seedOrganisation } from '../../dev/seed/organisation';
import type { SeededPerson } from '../../dev/seed/person';
import { seedSite } from '../../dev/seed/site';
import { testStack, urlOf } from '../../dev/stack/address';
import { newDevice } from './support/devices';

async function storeFor(person: SeededPerson | null) {
  const device = newDevice();
  if (person) await device.signIn(person.email, person.password);
  const token = async () => device.firebase.auth.currentUser?.getIdToken();
  return nodeStore({ url: urlOf(testStack, 'media'), token });
}

test('the loopback store gives a site’s files only to those who reach the site', async () => {
  const backend = emulatedBackend();
  const { organisation, siteId, ...site } = await seedSite(await seedOrganisation(backend));
  const { orgId } = organisation;
  const bytes = Uint8Array.of(1, 2, 3);
  const inspector = await storeFor(site.inspector);
  const file = await putBytes(inspector, { orgId, scope: siteId }, bytes, 'image/jpeg');

  async function rightsOf(store: typeof inspector, scope = siteId) {
    const key = fileKey(orgId, scope, file);
    const calls = {
      get: () => store.get(key),
      put: () => putBytes(store, { orgId, scope }, bytes, 'image/jpeg'),
      remove: () => store.remove(key),
    };
    const allowed: string[] = [];
    for (const [name, call] of Object.entries(calls)) {
      await call().then(
        () => allowed.push(name),
        (error) => expect(error.message).toContain('403'),
      );
    }
    return allowed.join(' ');
  }

  const outsider = await organisation.addPerson({ role: 'manager' });
  const stranger = await (await seedOrganisation(backend)).addPerson({ role: 'admin' });
  expect(await rightsOf(await storeFor(site.admin))).toBe('get put remove');
  expect(await rightsOf(inspector)).toBe('get put');
  expect(await rightsOf(inspector, SHARED)).toBe('get');
  expect(await rightsOf(await storeFor(site.viewer))).toBe('get');
  for (const person of [outsider, stranger, null]) {
    expect(await rightsOf(await storeFor(person))).toBe('');
  }
  await organisation.changePerson(site.inspector.id, { active: false });
  expect(await rightsOf(inspector)).toBe('');
});
