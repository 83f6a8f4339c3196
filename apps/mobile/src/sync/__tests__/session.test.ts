import { DAY } from '@emberseal/domain/calendar/dates';

import { memorySite } from '../../../../../test/support/memory/memorySite';
import { Phone } from '../../../../../test/support/memory/Phone';
import { newSeal } from '../../../../../test/support/seals';

/** Leaves a command, a form draft and a photo unsent. */
async function work(phone: Phone, siteId: string, id: string) {
  const { transfers, store } = phone.workspace;
  const file = await transfers.store(siteId, new TextEncoder().encode(id), 'image/jpeg');
  await transfers.hold({
    id,
    scope: siteId,
    kind: 'photo',
    label: id,
    thumbnail: null,
    files: [file],
  });
  await store.work.shelf<{ id: string; file: object }>('drafts').put({ id, file });
  await phone.workspace.runAll([newSeal(siteId, id)]);
}

async function withUnsentWork() {
  const site = await memorySite();
  const { siteId, inspector } = site;
  await site.manager.runAll([newSeal(siteId, 'old')]);
  const phone = await Phone.signedIn(site, inspector);
  await phone.setOnline(false);
  await phone.workspace.transfers.store(siteId, Uint8Array.of(1), 'image/png');
  await work(phone, siteId, 'unsent');

  const holds = async (person = inspector) => ({
    downloads: phone.stored(person, 'copy').size > 0,
    unsent: [...phone.stored(person, 'work').keys()].filter((key) => /^(outbox|drafts)/.test(key))
      .length,
    files: (await phone.services.openFiles(person.id).list(siteId)).length,
  });
  const deactivate = async () => {
    await site.organisation.changePerson(inspector.id, { active: false });
    site.backend.accounts.get(inspector.id).disabled = true;
  };
  return { ...site, phone, holds, deactivate };
}

const EVERYTHING = { downloads: true, unsent: 2, files: 2 };
const UNSENT_ONLY = { downloads: false, unsent: 2, files: 1 };
const NOTHING = { downloads: false, unsent: 0, files: 0 };

describe('signing in', () => {
  it('takes an address in any case, with stray spaces', async () => {
    const site = await memorySite();
    const { email, password } = site.viewer;
    const phone = await Phone.signedIn(site, { email: ` ${email.toUpperCase()} `, password });
    expect(phone.view.summaries.get()).toHaveLength(1);
  });

  it('treats an account that nobody invited as not found', async () => {
    const site = await memorySite();
    const stranger = { id: 'stranger', email: 'stranger@emberseal.test', password: 'secret' };
    await site.backend.accounts.create(stranger);
    await expect(Phone.signedIn(site, stranger)).rejects.toThrow(
      'Account not found — ask your administrator',
    );
  });
});

describe('what a device keeps', () => {
  it('everything, for 30 days offline; then it locks, even with the clock turned back', async () => {
    const { phone, backend, holds, inspector } = await withUnsentWork();
    backend.clock.time += 29 * DAY;
    await phone.launch();
    expect(await phone.rooms()).toEqual({ old: 'Riser', unsent: 'Riser' });

    backend.clock.time += DAY;
    phone.services.comeToForeground();
    await phone.idle();
    phone.services.clock.error = -20 * DAY;
    await phone.launch();
    expect(phone.state).toEqual({ phase: 'locked', because: 'expired', email: inspector.email });
    expect(await holds()).toEqual(EVERYTHING);

    await phone.setOnline(true);
    await phone.signIn(inspector);
    expect(phone.outbox).toEqual([]);
    expect(await phone.rooms()).toEqual({ old: 'Riser', unsent: 'Riser' });
  });

  it('unsent work after a sign-out, which is never sent as the next user’s', async () => {
    const { phone, holds, inspector, manager, organisation, siteId } = await withUnsentWork();
    await phone.session.signOut();
    expect(await holds()).toEqual(UNSENT_ONLY);

    await phone.setOnline(true);
    await phone.signIn(manager);
    expect(await phone.rooms()).toEqual({ old: 'Riser' });

    await phone.session.signOut();
    await phone.signIn(inspector);
    expect((await organisation.row(siteId, 'events', 'unsent_1')).by.id).toBe(inspector.id);
  });

  it('unsent work when the password is changed elsewhere', async () => {
    const { phone, holds, backend, inspector } = await withUnsentWork();
    backend.accounts.get(inspector.id).sessionsValidFrom = backend.clock.time += DAY;
    await phone.setOnline(true);
    expect(phone.state).toEqual({ phase: 'signedOut', because: 'ended' });
    expect(await holds()).toEqual(UNSENT_ONLY);
  });

  it('everything, when Firebase drops the user but the server has nothing against them', async () => {
    const { phone, holds } = await withUnsentWork();
    await phone.services.server.signOut();
    await phone.setOnline(true);
    expect(phone.state).toMatchObject({ phase: 'locked', because: 'tokenLost' });
    expect(await holds()).toEqual(EVERYTHING);
  });

  it('nothing of a user who is deactivated while their token still works', async () => {
    const { phone, holds, organisation, inspector, siteId } = await withUnsentWork();
    await organisation.changePerson(inspector.id, { active: false });
    await phone.setOnline(true);
    expect(phone.state).toEqual({ phase: 'signedOut', because: 'deactivated' });
    expect(await holds()).toEqual(NOTHING);
    expect(await organisation.rows(siteId, 'records')).toHaveLength(1);
  });

  it.each([3, 6])(
    'nothing of a deactivated user whose next contact is %d weeks on',
    async (weeks) => {
      const { phone, holds, backend, deactivate, inspector } = await withUnsentWork();
      await deactivate();
      backend.clock.time += weeks * 7 * DAY;
      await phone.launch();
      await phone.setOnline(true);

      expect(phone.state).toEqual({ phase: 'signedOut', because: 'deactivated' });
      expect(await holds()).toEqual(NOTHING);
      const everyValue = [...phone.services.storage.stores.values()].flatMap((store) => [...store]);
      expect(everyValue.join()).not.toContain(inspector.id);
    },
  );

  it('a colleague’s unsent work, when someone who signed out earlier is deactivated', async () => {
    const { phone, holds, manager, siteId, deactivate } = await withUnsentWork();
    await phone.session.signOut();
    await phone.setOnline(true);
    await phone.signIn(manager);
    await phone.setOnline(false);
    await work(phone, siteId, 'colleague');
    await phone.session.signOut();

    await deactivate();
    await phone.setOnline(true);
    expect(await holds()).toEqual(NOTHING);
    expect(await holds(manager)).toEqual(UNSENT_ONLY);
  });

  it('its code and counter through every wipe, so that no number is issued twice', async () => {
    const { phone, manager, deactivate } = await withUnsentWork();
    const { account } = phone.workspace;
    const { code } = account.key();
    const numbers = await Promise.all([account.nextNumber(), account.nextNumber()]);
    await deactivate();
    await phone.setOnline(true);
    await phone.signIn(manager);
    numbers.push(await phone.workspace.account.nextNumber());
    expect(numbers).toEqual([`${code}-0001`, `${code}-0002`, `${code}-0003`]);
  });

  it('its store closed to a tab that has handed over to another', async () => {
    const { phone, siteId } = await withUnsentWork();
    let handOver = async () => {};
    Object.assign(phone.services, {
      claimStore: async (giveUp: typeof handOver) => void (handOver = giveUp),
    });
    await phone.launch();
    const { workspace } = phone;
    await handOver();

    expect(phone.state).toEqual({ phase: 'elsewhere' });
    await expect(workspace.runAll([newSeal(siteId, 'late')])).rejects.toThrow('Not saved');
    await expect(workspace.account.nextNumber()).rejects.toThrow('Not saved');
  });
});
