import { DAY } from '@emberseal/domain/calendar/dates';

import { DEAD, WORKING } from '../../../../../test/support/memory/MemoryServer';
import { memorySite } from '../../../../../test/support/memory/memorySite';
import { Phone } from '../../../../../test/support/memory/Phone';
import { newSeal, roomEdit } from '../../../../../test/support/seals';
import { Unreachable } from '../Server';

const HOUR = DAY / 24;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => jest.useRealTimers());

/** An inspector's phone, out of signal, that holds one seal called "old". */
async function inTheBasement() {
  const site = await memorySite();
  const [created = ''] = await site.manager.runAll([newSeal(site.siteId, 'old')]);
  const phone = await Phone.signedIn(site, site.inspector);
  await phone.setOnline(false);
  site.backend.clock.time += HOUR;
  const onServer = <C extends 'records' | 'events' | 'conflicts'>(collection: C) =>
    site.organisation.rows(site.siteId, collection);
  return { ...site, site, phone, created, onServer };
}

describe('a poor network', () => {
  it('syncs by itself after an offline start, with no restart or sign-in', async () => {
    const { phone, siteId, onServer } = await inTheBasement();
    await phone.launch();
    expect(await phone.rooms()).toEqual({ old: 'Riser' });
    await phone.workspace.runAll([newSeal(siteId, 'new')]);
    await phone.sync();
    expect(phone.workspace.scheduler.activity.get()).toBe('offline');

    phone.services.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.outbox).toEqual([]);
    expect(await onServer('records')).toHaveLength(2);
  });

  it('keeps changes pending on Wi-Fi that leads nowhere, and tries again on a timer', async () => {
    const { phone, siteId } = await inTheBasement();
    await phone.setOnline(true);
    phone.services.server.network = DEAD;
    await phone.workspace.runAll(['a', 'b', 'c'].map((id) => newSeal(siteId, id)));
    await jest.advanceTimersByTimeAsync(120_000);
    expect(phone.outbox.map(({ refusal }) => refusal)).toEqual([undefined, undefined, undefined]);

    phone.services.server.network = WORKING;
    await jest.advanceTimersByTimeAsync(30_000);
    expect(phone.outbox).toEqual([]);
    expect(phone.services.reported).toEqual([]);
  });

  it('saves without waiting for a call that hangs', async () => {
    const { phone, siteId } = await inTheBasement();
    await phone.setOnline(true);
    phone.services.server.network = () => new Promise(() => {});
    await phone.workspace.runAll([newSeal(siteId, 'first')]);
    await jest.advanceTimersByTimeAsync(10);
    await phone.workspace.runAll([newSeal(siteId, 'second')]);
    expect(phone.workspace.unsent().changes).toBe(2);
  });

  it('makes one record when the reply is lost ten times, some sent twice at once', async () => {
    const { phone, siteId, onServer } = await inTheBasement();
    await phone.setOnline(true);
    let lost = 0;
    phone.services.server.network = async (name, send) => {
      if (name !== 'sync' || lost++ >= 10) return send();
      await Promise.all([send(), send()]);
      throw new Unreachable();
    };
    await phone.workspace.runAll([newSeal(siteId, 'new')]);
    await jest.advanceTimersByTimeAsync(300_000);

    expect(phone.outbox).toEqual([]);
    expect(await phone.rooms()).toEqual({ old: 'Riser', new: 'Riser' });
    expect((await onServer('events')).filter(({ subjectId }) => subjectId === 'new')).toHaveLength(
      1,
    );
    expect(await onServer('conflicts')).toEqual([]);
  });

  it('keeps the order of a queue whose first call fails', async () => {
    const { phone, siteId } = await inTheBasement();
    const { workspace } = phone;
    let seen = await workspace.run('record.create', siteId, newSeal(siteId, 'new', 'One').payload);
    for (const room of ['Two', 'Three']) {
      seen = await workspace.run(
        'record.edit',
        siteId,
        roomEdit(siteId, 'new', room, seen).payload,
      );
    }
    expect(workspace.unsent().changes).toBe(1);

    let calls = 0;
    phone.services.setOnline(true);
    phone.services.server.network = (name, send) =>
      (name === 'sync' && !calls++ ? DEAD : WORKING)(name, send);
    await jest.advanceTimersByTimeAsync(5000);

    const history = await phone.view.history(siteId, 'new').load();
    expect(history.map(({ changes }) => changes?.[0]?.to)).toEqual(['One', 'Two', 'Three']);
    expect(history.every(({ arrivedAt }) => arrivedAt !== null)).toBe(true);
  });

  it('shows a change once when the app dies between storing its result and dequeuing it', async () => {
    const { phone, siteId, created } = await inTheBasement();
    await phone.workspace.runAll([roomEdit(siteId, 'old', 'Lobby', created)]);
    phone.services.storage.before = ({ method }) => {
      if (method === 'removeMany') throw new Error('Killed');
    };
    await phone.setOnline(true);
    await phone.setOnline(false);
    phone.services.storage.before = () => {};
    await phone.launch();

    expect(await phone.view.history(siteId, 'old').load()).toHaveLength(2);
    await phone.setOnline(true);
    expect(phone.outbox).toEqual([]);
  });

  it('keeps its queue when the server says that the app is too old', async () => {
    const { phone, siteId } = await inTheBasement();
    await phone.workspace.runAll([newSeal(siteId, 'new')]);
    jest.spyOn(phone.services.server, 'call').mockResolvedValue({ denied: 'updateRequired' });
    await phone.setOnline(true);
    expect(phone.workspace.scheduler.activity.get()).toBe('updateRequired');
    expect(phone.outbox).toHaveLength(1);
  });
});

describe('other people', () => {
  it('shows a colleague’s change live, reading only the rows that changed', async () => {
    const { phone, siteId, manager, created } = await inTheBasement();
    await phone.setOnline(true);
    const reads = jest.spyOn(phone.services.server, 'readRows');
    await phone.workspace.runAll([newSeal(siteId, 'mine')]);
    await jest.advanceTimersByTimeAsync(0);
    expect(reads).not.toHaveBeenCalled();

    await manager.runAll([roomEdit(siteId, 'old', 'Lobby', created)]);
    await jest.advanceTimersByTimeAsync(0);
    expect(await phone.rooms()).toEqual({ old: 'Lobby', mine: 'Riser' });
    const rows = await Promise.all(reads.mock.results.map(({ value }) => value));
    expect(rows.map(({ length }) => length)).toEqual([1, 1, 1]);
  });

  it('gives a field to the edit that really came later, from a phone two years slow', async () => {
    const { site, phone, siteId, manager, backend, created, onServer } = await inTheBasement();
    const office = await Phone.signedIn(site, manager);
    await office.workspace.runAll([roomEdit(siteId, 'old', 'Earlier', created)]);
    await office.idle();

    const editedAt = (backend.clock.time += HOUR);
    phone.services.clock.error = -730 * DAY;
    await phone.workspace.runAll([roomEdit(siteId, 'old', 'Later', created)]);
    backend.clock.time += HOUR;
    await phone.setOnline(true);
    await office.idle();

    expect(await office.rooms()).toEqual({ old: 'Later' });
    expect((await onServer('events')).at(-1)).toMatchObject({
      editedAt,
      clashes: [{ lost: { value: 'Earlier' } }],
    });
  });

  it('sends five changes queued behind an edit to a deleted record, and lists that edit', async () => {
    const { phone, siteId, manager, created, onServer } = await inTheBasement();
    await manager.run('record.delete', siteId, {
      itemId: 'old',
      recordId: 'old-record',
      reason: 'Twin',
    });
    const five = ['a', 'b', 'c', 'd', 'e'].map((id) => newSeal(siteId, id));
    await phone.workspace.runAll([roomEdit(siteId, 'old', 'Lobby', created), ...five]);
    await phone.setOnline(true);

    expect((await onServer('records')).filter(({ deleted }) => !deleted)).toHaveLength(5);
    const conflicts = await phone.view.index('conflicts').load();
    expect(conflicts).toMatchObject([{ cause: 'deleted' }]);
    expect(JSON.stringify(conflicts)).toContain('Lobby');
  });

  it('keeps work that is refused when write access ends, and sends it once that is back', async () => {
    const { phone, siteId, teamId, organisation } = await inTheBasement();
    const seen = await phone.workspace.run('record.create', siteId, newSeal(siteId, 'new').payload);
    await phone.workspace.runAll([roomEdit(siteId, 'new', 'Lobby', seen)]);
    await organisation.setSiteTeams(siteId, { [teamId]: 'read' });
    await phone.setOnline(true);
    await phone.launch();
    expect(phone.outbox).toMatchObject([
      { refusal: 'You can read this site but not change it.' },
      { behind: seen },
    ]);

    await organisation.setSiteTeams(siteId, { [teamId]: 'write' });
    await phone.workspace.reconsider(seen, 'retry');
    await phone.idle();
    expect(phone.outbox).toEqual([]);
    expect(await phone.rooms()).toEqual({ old: 'Riser', new: 'Lobby' });
  });

  it('wipes a site when access is withdrawn, and downloads its whole past when granted', async () => {
    const { phone, siteId, teamId, organisation, inspector } = await inTheBasement();
    await phone.workspace.runAll([newSeal(siteId, 'new')]);
    await organisation.setSiteTeams(siteId, {});
    await phone.setOnline(true);

    expect(phone.view.summaries.get()).toEqual([]);
    expect([...phone.stored(inspector, 'copy')].join()).not.toContain(siteId);
    expect(phone.outbox).toMatchObject([
      { refusal: 'You do not have access to this site.', description: { site: 'Test site' } },
    ]);

    await phone.workspace.reconsider(phone.outbox[0]?.id ?? '', 'discard');
    await organisation.setSiteTeams(siteId, { [teamId]: 'read' });
    await phone.idle();
    expect(phone.outbox).toEqual([]);
    expect(await phone.view.history(siteId, 'old').load()).toHaveLength(1);
  });

  it('drops the list of people when its user becomes a viewer', async () => {
    const { phone, organisation, inspector } = await inTheBasement();
    await phone.setOnline(true);
    expect(await phone.view.rows('shared', 'users').load()).toHaveLength(4);

    await organisation.changePerson(inspector.id, { role: 'viewer' });
    await jest.advanceTimersByTimeAsync(2000);
    expect(phone.workspace.account.access.get().role).toBe('viewer');
    expect(await phone.view.rows('shared', 'users').load()).toEqual([]);
    expect(await phone.view.rows('shared', 'forms').load()).toHaveLength(6);
  });

  it('reports its last sync and what it still holds', async () => {
    const { phone, inspector, backend } = await inTheBasement();
    await phone.workspace.store.work.shelf('drafts').put({ id: 'typing' });
    await phone.setOnline(true);
    expect(await phone.services.server.readOwned(inspector, 'deviceStatus')).toMatchObject([
      { lastSyncAt: backend.clock.time, changes: 0, uploads: 0, drafts: 1 },
    ]);
  });
});
