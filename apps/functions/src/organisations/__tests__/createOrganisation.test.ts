import { SHARED } from '@emberseal/domain/commands/collections';
import { refuse } from '@emberseal/domain/commands/define';
import { chainBreak } from '@emberseal/domain/history/chain';
import { ORGANISATION } from '@emberseal/domain/organisation/model';

import { memoryBackend } from '../../../../../test/support/memory/memoryBackend';
import { memorySite } from '../../../../../test/support/memory/memorySite';
import { accessPath, headsPath } from '../../database/paths';
import { changeShared } from '../../rows/changeShared';
import { createOrganisation, providerIn } from '../createOrganisation';

test('a new organisation has its starters, and an activity log that verifies', async () => {
  const { organisation } = await memorySite();

  for (const collection of ['workflows', 'forms', 'templates', 'lists', 'defects'] as const) {
    expect(await organisation.rows(SHARED, collection)).not.toEqual([]);
  }
  const { chain, timeZone } = await organisation.row(SHARED, ...ORGANISATION);
  expect(timeZone).toBe('Europe/London');
  expect(chainBreak(await organisation.rows(SHARED, 'activity'), chain)).toBeNull();
});

test('making it again changes nothing', async () => {
  const { organisation, backend } = await memorySite();
  const again = { orgId: organisation.orgId, name: 'Other', timeZone: 'Europe/Paris' };

  expect(await createOrganisation(backend, again)).toBe(false);
  expect((await organisation.row(SHARED, ...ORGANISATION)).name).toBe('Test organisation');
});

test('a time zone that does not exist is named, and leaves nothing behind', async () => {
  const backend = memoryBackend();
  const making = createOrganisation(backend, { orgId: 'org', name: 'Test', timeZone: 'Londn' });

  await expect(making).rejects.toThrow('Londn is not a time zone');
  expect(backend.database.peekAll(headsPath('org'))).toEqual([]);
});

test('of two admins who demote each other at once, one remains', async () => {
  const { organisation, backend, admin } = await memorySite();
  const other = await organisation.addPerson({ role: 'admin' });
  const demote = (actorId: string, id: string) =>
    changeShared(backend, providerIn(admin.orgId), (docs) => {
      const user = docs.get('users', id);
      if (docs.get('users', actorId)?.role !== 'admin' || !user) refuse('Not an admin.');
      docs.put('users', { ...user, role: 'viewer' });
    });
  await Promise.allSettled([demote(admin.id, other.id), demote(other.id, admin.id)]);

  const roles = [admin, other].map(({ id }) => backend.database.peek(accessPath(id))?.data.role);
  expect(roles.sort()).toEqual(['admin', 'viewer']);
});
