import { DAY } from '@emberseal/domain/calendar/dates';

import { memorySite, type MemorySite } from '../../../../../test/support/memory/memorySite';
import { Phone } from '../../../../../test/support/memory/Phone';
import { newSeal } from '../../../../../test/support/seals';
import { ATOMIC_KEYS } from '../../db/Disk';

let site: MemorySite;
let phone: Phone;

beforeEach(async () => {
  site = await memorySite();
  phone = await Phone.signedIn(site, site.inspector);
});

const seals = (length: number) =>
  Array.from({ length }, (_, index) => newSeal(site.siteId, `s${index}`));
const onServer = () => site.organisation.rows(site.siteId, 'records');

describe('sending', () => {
  test('a week’s work goes 100 changes at a time, and all of it arrives', async () => {
    const call = jest.spyOn(phone.services.server, 'call');
    await phone.workspace.runAll(seals(101));
    await phone.sync();
    const sizes = call.mock.calls.map(([, sent]) =>
      'commands' in sent ? sent.commands.length : 0,
    );
    expect(Math.max(...sizes)).toBe(100);
    expect(await onServer()).toHaveLength(101);
  });

  test('a reply that answers nothing is treated as no signal, and the change goes later', async () => {
    const empty = { now: site.backend.now(), outcomes: [], deliveries: [] };
    phone.services.server.network = jest
      .fn()
      .mockImplementation(async (name, send) => (name === 'sync' ? empty : send()));
    await phone.workspace.runAll(seals(1));
    await phone.idle();
    expect(phone.workspace.scheduler.activity.get()).toBe('offline');

    await phone.setOnline(true);
    await phone.sync();
    expect(await onServer()).toHaveLength(1);
  });

  test('what could never be stored or sent whole is turned down before any of it is queued', async () => {
    const huge = newSeal(site.siteId, 'huge', 'r'.repeat(1_100_000));
    await expect(phone.workspace.runAll([...seals(1), huge])).rejects.toThrow('limit of 1 MB');
    await expect(phone.workspace.runAll(seals(ATOMIC_KEYS + 1))).rejects.toThrow(RangeError);
    expect(await phone.rooms()).toEqual({});
  });
});

describe('signing in', () => {
  test('on a colleague’s locked phone wipes their downloads, and keeps their unsent work for them', async () => {
    await phone.setOnline(false);
    await phone.workspace.runAll(seals(1));
    site.backend.clock.time += 31 * DAY;
    await phone.launch();
    await phone.setOnline(true);
    await phone.signIn(site.manager);
    expect(phone.workspace.account.access.get().id).toBe(site.manager.id);
    expect([phone.stored(site.inspector, 'copy').size, await onServer()]).toEqual([0, []]);

    await phone.session.signOut();
    await phone.signIn(site.inspector);
    expect(await onServer()).toHaveLength(1);
  });

  test('after a password reset leaves open work open, and opens a phone that was signed out', async () => {
    const { workspace, session } = phone;
    const { id, email } = site.inspector;
    await site.backend.accounts.setPassword(id, 'a new password');
    await session.signInAfresh(email, 'a new password');
    expect(phone.workspace).toBe(workspace);

    await session.signOut();
    await session.signInAfresh(email, 'a new password');
    expect(phone.state.phase).toBe('open');
  });

  test('is asked of someone whose session ended as they changed their password', async () => {
    await phone.session.signOut();
    await expect(
      phone.session.changePassword(site.inspector.password, 'a new password'),
    ).rejects.toThrow('Sign in again');
  });

  test('tells someone who is deactivated so, even while their password still works', async () => {
    await site.organisation.changePerson(site.viewer.id, { active: false });
    await expect(Phone.signedIn(site, site.viewer)).rejects.toThrow('has been deactivated');
  });

  test('is refused in a tab that no longer holds the store', async () => {
    await phone.session.stop();
    await expect(phone.signIn(site.inspector)).rejects.toThrow('no longer open here');
    await phone.idle();
    expect(phone.services.reported).toEqual([]);
  });
});
