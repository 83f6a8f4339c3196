import { SHARED } from '@emberseal/domain/commands/collections';
import { blankWorkflow } from '@emberseal/domain/workflows/editing';

import { DEAD, WORKING } from '../../../../../test/support/memory/MemoryServer';
import { memorySite } from '../../../../../test/support/memory/memorySite';
import { Phone } from '../../../../../test/support/memory/Phone';
import { openDrafts } from '../BuilderDrafts';

const named = (name: string) => blankWorkflow('trial', name);
const drafts = (phone: Phone) => phone.workspace.builderDrafts;
const type = (phone: Phone, name: string) =>
  drafts(phone).save('workflow', 'trial', { basedOn: 0, design: named(name) });
const shown = (phone: Phone) =>
  [...openDrafts(drafts(phone).shelf.get(), 'workflow').values()]
    .map((json) => JSON.parse(json).design.name)
    .sort();

async function mirror(...phones: Phone[]) {
  for (const phone of phones) await drafts(phone).mirror();
}

async function twoDevices() {
  const site = await memorySite();
  return {
    site,
    desk: await Phone.signedIn(site, site.admin),
    phone: await Phone.signedIn(site, site.admin),
  };
}

test('a draft typed offline survives a restart, and is unsent until another device can have it', async () => {
  const { desk, phone } = await twoDevices();
  await phone.setOnline(false);
  await Promise.all(['S', 'Sn', 'Snags'].map((name) => type(phone, name)));
  await mirror(phone);
  await phone.launch();
  expect(shown(phone)).toEqual(['Snags']);
  expect(phone.workspace.unsent().drafts).toBe(1);

  await phone.setOnline(true);
  await mirror(phone, desk);
  expect(shown(desk)).toEqual(['Snags']);
  expect(phone.workspace.unsent().drafts).toBe(0);
});

test('typing while a draft is on its way to the server is still owed to it', async () => {
  const { desk, phone } = await twoDevices();
  const { server } = phone.services;
  const working = server.network;
  await type(phone, 'First');
  server.network = async (name, send) => {
    if (name === 'writeOwned') await type(phone, 'Second');
    return send();
  };
  await mirror(phone);
  expect(phone.workspace.unsent().drafts).toBe(1);

  server.network = working;
  await mirror(phone, desk);
  expect(shown(desk)).toEqual(['Second']);
});

test.each(['earlier', 'later'])(
  'a draft changed on two devices keeps both, when the %s change syncs first',
  async (first) => {
    const { site, desk, phone } = await twoDevices();
    await type(desk, 'Snags');
    await mirror(desk, phone);
    await type(phone, 'On the train');
    site.backend.clock.time += 60_000;
    await type(desk, 'At the desk');
    const replaced = jest.fn();
    drafts(phone).onReplaced('workflow', 'trial', replaced);

    await mirror(first === 'earlier' ? phone : desk, desk, phone, desk);
    for (const device of [desk, phone]) {
      const open = openDrafts(drafts(device).shelf.get(), 'workflow');
      expect(shown(device)).toEqual(['At the desk', 'On the train (earlier edit)']);
      expect(open.get('trial')).toContain('At the desk');
      for (const [id, json] of open) expect(JSON.parse(json).design.id).toBe(id);
    }
    expect(replaced).toHaveBeenCalledTimes(1);
  },
);

test('a draft whose reply was lost is not taken for another device’s', async () => {
  const { phone } = await twoDevices();
  const { server } = phone.services;
  await type(phone, 'First');
  server.network = (name, send) =>
    name === 'writeOwned' ? send().then(() => DEAD(name, send)) : send();
  await mirror(phone);

  server.network = WORKING;
  await type(phone, 'Second');
  await mirror(phone);
  expect(shown(phone)).toEqual(['Second']);
});

test('discarding a draft never takes with it work that this device has not seen', async () => {
  const { site, desk, phone } = await twoDevices();
  await type(desk, 'Snags');
  await mirror(desk, phone);
  await type(desk, 'A morning’s work');
  await mirror(desk);
  site.backend.clock.time += 60_000;
  await drafts(phone).discard('workflow', 'trial');
  await mirror(phone, desk);
  expect(shown(desk)).toEqual(['A morning’s work']);
});

test('a discarded draft leaves every device, unless it was worked on afterwards', async () => {
  const { desk, phone } = await twoDevices();
  await type(desk, 'Snags');
  await mirror(desk, phone);
  await drafts(desk).discard('workflow', 'trial');
  const later = jest
    .spyOn(phone.workspace.account, 'now')
    .mockReturnValue(desk.workspace.account.now() + 60_000);
  await type(phone, 'Snagging');
  later.mockRestore();
  await mirror(phone, desk);
  expect(shown(desk)).toEqual(['Snagging']);

  await drafts(desk).discard('workflow', 'trial');
  await mirror(desk, phone);
  expect([desk, phone].flatMap((device) => drafts(device).shelf.get())).toEqual([]);
});

test('a refused publish gives the draft back, and publishing it again clears the refusal', async () => {
  const { site, phone } = await twoDevices();
  const publish = (basedOn: number) =>
    drafts(phone).publish('workflow', 'trial', { workflow: named('Ours'), basedOn });
  await phone.setOnline(false);
  await type(phone, 'Ours');
  await publish(0);
  expect(shown(phone)).toEqual([]);
  expect(phone.workspace.unsent()).toMatchObject({ changes: 1, drafts: 0 });

  await site.admin.run('workflow.publish', SHARED, { workflow: named('Theirs'), basedOn: 0 });
  await phone.launch();
  await phone.setOnline(true);
  expect(phone.outbox).toMatchObject([{ refusal: expect.stringContaining('Someone else') }]);
  expect(shown(phone)).toEqual(['Ours']);

  await mirror(phone);
  await publish(1);
  await phone.idle();
  await mirror(phone);
  expect(await site.organisation.row(SHARED, 'workflows', 'trial')).toMatchObject({
    name: 'Ours',
    version: 2,
  });
  expect(phone.outbox).toEqual([]);
  expect(await phone.services.server.readOwned(site.admin, 'drafts')).toEqual([]);
});
