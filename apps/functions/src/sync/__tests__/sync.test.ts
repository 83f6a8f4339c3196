import { SHARED } from '@emberseal/domain/commands/collections';
import { WIRE_FORMAT, type SyncReply } from '@emberseal/domain/sync/wire';

import { memorySite, type MemorySite } from '../../../../../test/support/memory/memorySite';
import { newSeal, roomEdit } from '../../../../../test/support/seals';
import { accessPath, headPath } from '../../database/paths';
import { sync } from '../sync';

let site: MemorySite;
beforeEach(async () => {
  site = await memorySite();
});

const statuses = ({ outcomes }: SyncReply) => outcomes.map(({ status }) => status);
const delivered = ({ deliveries }: SyncReply, name: string) =>
  deliveries.find(({ collection }) => collection === name);
const head = () => site.backend.database.peek(headPath(site.admin.orgId, site.siteId))?.data;

describe('who may call', () => {
  async function callWith(change: object, userId: string | null = site.inspector.id) {
    const { inspector, siteId, backend } = site;
    const request = await inspector.syncRequest([inspector.command(newSeal(siteId, 'seal'))]);
    return sync(backend, { userId, data: { ...request, ...change } });
  }
  afterEach(async () => expect(await site.organisation.rows(site.siteId, 'items')).toEqual([]));

  test('a deactivated user is denied although their token still works', async () => {
    await site.organisation.changePerson(site.inspector.id, { active: false });
    expect(await callWith({})).toEqual({ denied: 'deactivated' });
  });

  test('an account that nobody invited reaches nothing', async () => {
    expect(await callWith({ userId: 'stranger' }, 'stranger')).toEqual({ denied: 'noAccess' });
  });

  test("one person's work is never taken under another's token", async () => {
    expect(await callWith({}, site.manager.id)).toEqual({ denied: 'wrongUser' });
  });

  test("a wrong secret, or a colleague's device, is denied", async () => {
    const guessed = { ...(await site.inspector.device()), secret: 'wrong' };
    expect(await callWith({ device: guessed })).toEqual({ denied: 'unknownDevice' });
    expect(await callWith({ device: await site.manager.device() })).toEqual({
      denied: 'unknownDevice',
    });
  });

  test('an old app is told to update, whatever shape its request has', async () => {
    const old = { format: WIRE_FORMAT - 1, commands: 'as they once were' };
    expect(await callWith(old)).toEqual({ denied: 'updateRequired' });
  });

  test('no token, a newer app and a malformed request are errors, not refusals', async () => {
    await expect(callWith({}, null)).rejects.toMatchObject({ code: 'unauthenticated' });
    await expect(callWith({ format: WIRE_FORMAT + 1 })).rejects.toMatchObject({
      code: 'unimplemented',
    });
    await expect(callWith({ commands: [{}] })).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('a commit', () => {
  test('delivers what it wrote with the span that it covers, but not the rows of codes', async () => {
    const { inspector, siteId } = site;
    const reply = await inspector.send([inspector.command(newSeal(siteId, 'seal'))]);

    expect(head()).toMatchObject({ seq: 2, collections: { sites: 1, items: 2, events: 2 } });
    expect(delivered(reply, 'items')).toMatchObject({
      rows: [{ id: 'seal', seq: 2 }],
      span: { from: 0, to: 2 },
    });
    expect(delivered(reply, 'events')?.span).toEqual({ from: 1, to: 2 });
    expect(delivered(reply, 'codes')).toBeUndefined();
  });

  test("puts a new site's teams on its head, and a new name on the access document", async () => {
    const { manager, teamId, backend, organisation } = site;
    await manager.runAll([
      { type: 'account.rename', scope: SHARED, payload: { userId: manager.id, name: 'Renamed' } },
      { type: 'site.create', scope: 'second', payload: { name: 'Second', reference: '', teamId } },
      newSeal('second', 'seal'),
    ]);

    expect(backend.database.peek(headPath(manager.orgId, 'second'))?.data).toMatchObject({
      seq: 1,
      teams: { [teamId]: 'write' },
      teamIds: [teamId],
    });
    expect(backend.database.peek(accessPath(manager.id))?.data.name).toBe('Renamed');
    expect((await organisation.row('second', 'records', 'seal-record')).createdBy.name).toBe(
      'Renamed',
    );
  });

  test("cannot reach another organisation's site by naming its id", async () => {
    const { admin } = await memorySite(site.backend);
    const reply = await admin.send([admin.command(newSeal(site.siteId, 'seal'))]);

    expect(reply.outcomes).toMatchObject([{ reason: 'You do not have access to this site.' }]);
    expect(head()?.seq).toBe(1);
  });

  test('holds what depends on a refused command, lets the rest through, and judges afresh', async () => {
    const { inspector, siteId, teamId, organisation, manager } = site;
    await manager.run('site.create', 'closed', { name: 'Closed', reference: '', teamId });
    await organisation.setSiteTeams('closed', { [teamId]: 'read' });
    const requests = [
      newSeal('closed', 'a'),
      roomEdit('closed', 'a', 'Loft'),
      newSeal(siteId, 'b'),
    ];
    const commands = requests.map((request) => inspector.command(request));

    expect((await inspector.send(commands)).outcomes).toMatchObject([
      { status: 'refused', reason: 'You can read this site but not change it.' },
      { status: 'waiting', behind: commands[0]?.id },
      { status: 'applied' },
    ]);
    await organisation.setSiteTeams('closed', { [teamId]: 'write' });
    expect(statuses(await inspector.send(commands))).toEqual(['applied', 'applied', 'applied']);
  });
});

describe('a command sent again', () => {
  test('takes effect once when ten copies race', async () => {
    const { inspector, siteId, organisation } = site;
    const command = inspector.command(newSeal(siteId, 'seal'));
    const replies = await Promise.all(Array.from({ length: 10 }, () => inspector.send([command])));

    expect(replies.flatMap(statuses)).toEqual(Array(10).fill('applied'));
    expect((await organisation.row(siteId, 'items', 'seal')).chain?.length).toBe(1);
    expect(head()?.seq).toBe(2);
  });

  test('is not refused when its twin commits between the reading of receipts and of rows', async () => {
    const { inspector, siteId, backend } = site;
    const command = inspector.command(newSeal(siteId, 'seal'));
    const read = backend.database.read.bind(backend.database);
    const spy = jest.spyOn(backend.database, 'read').mockImplementation(async (paths) => {
      if (paths.some((path) => path.endsWith('items/seal'))) {
        spy.mockRestore();
        await inspector.send([command]);
      }
      return read(paths);
    });

    expect(statuses(await inspector.send([command]))).toEqual(['applied']);
    expect(head()?.seq).toBe(2);
  });

  test('counts once when one request holds it twice', async () => {
    const { inspector, siteId } = site;
    const command = inspector.command(newSeal(siteId, 'seal'));
    const reply = await inspector.send([command, command]);

    expect(statuses(reply)).toEqual(['applied', 'applied']);
    expect(delivered(reply, 'events')?.rows).toHaveLength(1);
  });

  test('delivers its rows as they now stand', async () => {
    const { inspector, manager, siteId } = site;
    const command = inspector.command(newSeal(siteId, 'seal'));
    await inspector.send([command]);
    await manager.runAll([roomEdit(siteId, 'seal', 'Plant room', command.id)]);

    expect(delivered(await inspector.send([command]), 'records')).toMatchObject({
      rows: [{ seq: 3, json: expect.stringContaining('Plant room') }],
      span: null,
    });
  });

  test('is still applied after access has gone, but delivers nothing', async () => {
    const { inspector, siteId, organisation } = site;
    const command = inspector.command(newSeal(siteId, 'seal'));
    await inspector.send([command]);
    await organisation.setSiteTeams(siteId, {});

    expect(await inspector.send([command])).toMatchObject({
      outcomes: [{ status: 'applied' }],
      deliveries: [],
    });
  });

  test('changes nothing later if it changed nothing at first', async () => {
    const { manager, siteId, organisation } = site;
    const restore = manager.command({ type: 'site.restore', scope: siteId, payload: {} });
    await manager.send([restore]);
    await manager.run('site.archive', siteId, {});
    await manager.send([restore]);

    expect((await organisation.row(siteId, 'sites', siteId)).archived).toBe(true);
  });
});
