import { SHARED } from '@emberseal/domain/commands/collections';
import { WIRE_FORMAT, type Cursor, type Head } from '@emberseal/domain/sync/wire';
import type { Backend } from '@emberseal/functions/Backend';
import { granted, TokenLost, Unreachable, type Server } from '@emberseal/mobile/src/sync/Server';

import { seedOrganisation } from '../../dev/seed/organisation';
import type { SeededPerson } from '../../dev/seed/person';
import { seedSite, type SeededSite } from '../../dev/seed/site';
import { overTheWire } from '../support/memory/MemoryServer';
import { newSeal } from '../support/seals';

const START: Cursor = { seq: 0, id: null };

async function until(condition: () => unknown): Promise<void> {
  while (!condition()) await new Promise((resolve) => setTimeout(resolve, 5).unref());
}

/** What the app relies on from any `Server`. */
export function serverContract(backend: Backend, newDevice: () => Server): void {
  let site: SeededSite;
  beforeAll(async () => {
    site = await seedSite(await seedOrganisation(backend));
  });

  async function signedInAs({ email, password }: SeededPerson) {
    const server = newDevice();
    const userId = await server.signIn(email, password);
    const reply = await server.call('checkIn', { format: WIRE_FORMAT, userId, device: null });
    // Under jest, what `fetch` parses belongs to another realm, and the SDK rejects such arrays.
    return { server, ...overTheWire(granted(reply)) };
  }

  const itemsAfter = (after: Cursor, limit = 2) =>
    ({ orgId: site.admin.orgId, scope: site.siteId, collection: 'items', after, limit }) as const;

  test('signing in says what was wrong', async () => {
    const server = newDevice();
    await expect(server.signIn('nobody@emberseal.test', 'password')).rejects.toMatchObject({
      reason: 'noAccount',
    });
    await expect(server.signIn(site.viewer.email, 'password')).rejects.toMatchObject({
      reason: 'wrongPassword',
    });
  });

  test('rows that were sent come back in pages, by commit and then by id, each commit’s last marked', async () => {
    const { inspector, siteId } = site;
    const { server } = await signedInAs(inspector);
    for (const ids of [['c', 'B', 'd'], ['a']]) {
      const commands = ids.map((id) => inspector.command(newSeal(siteId, id)));
      await server.call('sync', await inspector.syncRequest(commands));
    }
    const idsAfter = async (after: Cursor) =>
      (await server.readRows(itemsAfter(after))).map(
        ({ id, seq, endsCommit }) => `${seq}${id}${endsCommit ? '.' : ''}`,
      );

    expect(await idsAfter(START)).toEqual(['2B', '2c']);
    expect(await idsAfter({ seq: 2, id: 'c' })).toEqual(['2d.', '3a.']);
    expect(await idsAfter({ seq: 2, id: null })).toEqual(['3a.']);
    expect(await idsAfter({ seq: 3, id: null })).toEqual([]);
  });

  test('a read that is not allowed throws, and is never an empty page', async () => {
    const { server } = await signedInAs(site.viewer);
    const people = { ...itemsAfter(START), scope: SHARED, collection: 'users' } as const;

    await expect(server.readRows(people)).rejects.toThrow(Unreachable);
    await expect(server.readRows({ ...itemsAfter(START), scope: 'other' })).rejects.toThrow(
      Unreachable,
    );
  });

  test('after signing out, only the standing can be asked for', async () => {
    const { orgId, id: userId } = site.viewer;
    const { server, device, now } = await signedInAs(site.viewer);
    await server.signOut();

    await expect(server.call('checkIn', { format: WIRE_FORMAT, userId, device })).rejects.toThrow(
      TokenLost,
    );
    await expect(server.readRows(itemsAfter(START))).rejects.toThrow(TokenLost);
    expect(await server.call('standing', { orgId, userId, device, signedInAt: now })).toEqual({
      standing: 'good',
    });
  });

  test('a person in 100 teams hears of a grant, a change, a withdrawal and a new role', async () => {
    const { organisation, admin } = site;
    const teamIds = Array.from({ length: 100 }, (_, index) => `team-${index}`);
    const person = await organisation.addPerson({ role: 'inspector', teamIds });
    await admin.run('site.create', 'far', { name: 'Far', reference: '', teamId: null });
    const { server, access } = await signedInAs(person);
    const heard: Head[] = [];
    const onDoubt = jest.fn();
    const stop = server.watch(access, {
      scopes: [SHARED],
      onHeads: (heads) => heard.push(...heads),
      onDoubt,
    });
    const hearing = (scope: string, seq = 1) =>
      until(() => heard.some((head) => head.scope === scope && head.seq >= seq));

    await hearing(SHARED);
    await organisation.setSiteTeams('far', { 'team-99': 'read' });
    await hearing('far', 2);
    await admin.runAll([newSeal('far', 'seal')]);
    await hearing('far', 3);
    expect((await signedInAs(person)).heads.map(({ scope }) => scope)).toEqual([SHARED, 'far']);
    expect(await server.readRows({ ...itemsAfter(START), scope: 'far' })).toHaveLength(1);
    expect(heard.map(({ scope }) => scope)).not.toContain(site.siteId);
    expect(onDoubt).not.toHaveBeenCalled();

    await organisation.setSiteTeams('far', {});
    await until(() => onDoubt.mock.calls.length);
    onDoubt.mockClear();
    await organisation.changePerson(person.id, { role: 'viewer' });
    await until(() => onDoubt.mock.calls.length);
    stop();
  });

  test('a device status is written by its owner and read by an admin', async () => {
    const { inspector } = site;
    const own = await signedInAs(inspector);
    const { server: admins } = await signedInAs(site.admin);
    const { code } = own.device;
    const status = {
      code,
      platform: 'ios',
      lastSyncAt: own.now,
      changes: 1,
      uploads: 2,
      drafts: 0,
    };
    await own.server.writeOwned(inspector, 'deviceStatus', code, status);

    expect(await admins.readOwned(inspector, 'deviceStatus')).toEqual([{ ...status, id: code }]);
    await expect(admins.writeOwned(inspector, 'deviceStatus', code, status)).rejects.toThrow(
      Unreachable,
    );
    await expect(own.server.readOwned(site.admin, 'deviceStatus')).rejects.toThrow(Unreachable);
  });

  test('a draft is kept until its owner deletes it', async () => {
    const { server, now } = await signedInAs(site.admin);
    const draft = { kind: 'form', updatedAt: now, json: '{}' } as const;

    await server.writeOwned(site.admin, 'drafts', 'draft', draft);
    expect(await server.readOwned(site.admin, 'drafts')).toEqual([{ ...draft, id: 'draft' }]);
    await server.writeOwned(site.admin, 'drafts', 'draft', null);
    expect(await server.readOwned(site.admin, 'drafts')).toEqual([]);
  });
}
