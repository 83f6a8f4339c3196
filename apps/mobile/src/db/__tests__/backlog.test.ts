import { SHARED } from '@emberseal/domain/commands/collections';
import { statusTally } from '@emberseal/domain/items/indexes';

import { memorySite } from '../../../../../test/support/memory/memorySite';
import { Phone } from '../../../../../test/support/memory/Phone';
import { newSeal, roomEdit } from '../../../../../test/support/seals';

const SEALS = 600;
const LAST = `s${SEALS - 1}`;

async function relaunchedWithMuchUnsent() {
  const site = await memorySite();
  const phone = await Phone.signedIn(site, site.inspector);
  await phone.setOnline(false);
  await phone.workspace.runAll(
    Array.from({ length: SEALS }, (_, index) => newSeal(site.siteId, `s${index}`)),
  );
  await phone.launch();
  site.backend.clock.time += 60_000;
  return { ...site, phone };
}

describe('a launch with a great deal of unsent work', () => {
  it('opens the app first, and shows nothing of that site until all of it is there', async () => {
    const { phone, siteId } = await relaunchedWithMuchUnsent();
    const summary = phone.view.summary(siteId);

    expect(await phone.view.rows(SHARED, 'forms').load()).not.toEqual([]);
    expect(summary.get()?.opening).toBe(true);
    expect(summary.get()?.tallies).toEqual({});
    expect(phone.view.row(siteId, 'items', 's0').get()).toBeUndefined();
    expect(phone.view.index('items').get()).toBeUndefined();

    expect(await phone.view.index('items').load()).toHaveLength(SEALS);
    expect(summary.get()?.opening).toBeUndefined();
    expect(summary.get()?.tallies[statusTally('draft')]).toBe(SEALS);
  });

  it('makes a change on top of all the unsent work, and sends everything once', async () => {
    const { phone, siteId, organisation } = await relaunchedWithMuchUnsent();
    const saving = phone.workspace.runAll([roomEdit(siteId, LAST, 'Lobby')]);
    await Promise.all([saving, phone.setOnline(true)]);
    await phone.sync();

    expect(phone.outbox).toEqual([]);
    expect((await phone.rooms())[LAST]).toBe('Lobby');
    expect(await organisation.rows(siteId, 'items')).toHaveLength(SEALS);
  });

  it('loses nothing when the app is closed part-way through', async () => {
    const { phone } = await relaunchedWithMuchUnsent();
    await phone.launch();

    expect(Object.keys(await phone.rooms())).toHaveLength(SEALS);
  });
});
