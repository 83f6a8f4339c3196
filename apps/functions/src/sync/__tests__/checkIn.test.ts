import { SHARED } from '@emberseal/domain/commands/collections';
import { WIRE_FORMAT, type DeviceKey } from '@emberseal/domain/sync/wire';

import { memorySite, type MemorySite } from '../../../../../test/support/memory/memorySite';
import { deviceCode } from '../../devices/deviceCode';
import { devicePath } from '../../devices/devices';
import { checkIn } from '../checkIn';
import { standing } from '../standing';

let site: MemorySite;
beforeEach(async () => {
  site = await memorySite();
});

async function checkInAs({ id: userId }: { id: string }, device: DeviceKey | null = null) {
  const reply = await checkIn(site.backend, {
    userId,
    data: { format: WIRE_FORMAT, userId, device },
  });
  if ('denied' in reply) throw new Error(reply.denied);
  return reply;
}

describe('checking in', () => {
  test("lists the sites of the user's teams, and every site for an admin", async () => {
    await site.admin.run('site.create', 'private', {
      name: 'Private',
      reference: '',
      teamId: null,
    });
    await memorySite(site.backend);
    const scopesOf = async (person: { id: string }) =>
      (await checkInAs(person)).heads.map(({ scope }) => scope);

    expect(await scopesOf(site.viewer)).toEqual([SHARED, site.siteId]);
    expect(await scopesOf(site.admin)).toEqual([SHARED, site.siteId, 'private']);
    expect(await scopesOf(await site.organisation.addPerson({ role: 'manager' }))).toEqual([
      SHARED,
    ]);
  });

  test('gives twenty devices that arrive together a code each', async () => {
    const replies = await Promise.all(Array.from({ length: 20 }, () => checkInAs(site.inspector)));
    expect(new Set(replies.map(({ device }) => device.code)).size).toBe(20);
  });

  test('keeps the code of a shared phone, but not for a wrong secret', async () => {
    const { device } = await checkInAs(site.inspector);

    expect((await checkInAs(site.viewer, device)).device).toEqual(device);
    const other = await checkInAs(site.viewer, { ...device, secret: 'wrong' });
    expect(other.device.code).not.toBe(device.code);
  });

  test('stores no secret', async () => {
    const { device, access } = await checkInAs(site.inspector);
    const stored = site.backend.database.peek(devicePath(access.orgId, device.code));

    expect(stored?.data.userIds).toEqual([access.id]);
    expect(JSON.stringify(stored)).not.toContain(device.secret);
  });

  test('codes start at two characters, never run out, and avoid look-alikes', () => {
    const codes = Array.from({ length: 40_000 }, (_, index) => deviceCode(index));

    expect(new Set(codes).size).toBe(codes.length);
    expect([codes[0], codes[127], codes[128]]).toEqual(['C2', 'Y9', 'CC2']);
    expect(codes.join('')).not.toMatch(/[01BGIOQSZ]/);
  });
});

describe('asking with no token', () => {
  async function standingOf(userId: string, key?: DeviceKey) {
    const { inspector, backend } = site;
    const device = key ?? (await inspector.device());
    const data = { orgId: inspector.orgId, device, userId, signedInAt: backend.now() };
    return (await standing(backend, { userId: null, data })).standing;
  }

  test('tells a good session from a changed password and from a deactivation', async () => {
    const { inspector, backend, organisation } = site;
    expect(await standingOf(inspector.id)).toBe('good');
    backend.accounts.get(inspector.id).sessionsValidFrom = backend.now() + 1;
    expect(await standingOf(inspector.id)).toBe('ended');
    await organisation.changePerson(inspector.id, { active: false });
    expect(await standingOf(inspector.id)).toBe('deactivated');
  });

  test('an account that has vanished ends the session, so that unsent work is kept', async () => {
    site.backend.accounts.all.delete(site.inspector.id);
    expect(await standingOf(site.inspector.id)).toBe('ended');
  });

  test('says nothing about someone who never used the device, or without its secret', async () => {
    const { manager, organisation } = site;
    await organisation.changePerson(manager.id, { active: false });

    expect(await standingOf(manager.id)).toBe('good');
    expect(await standingOf(manager.id, { ...(await manager.device()), secret: 'wrong' })).toBe(
      'good',
    );
  });
});
