import { SHARED } from '@emberseal/domain/commands/collections';
import { blankWorkflow } from '@emberseal/domain/workflows/editing';

import { memorySite } from '../../../../../test/support/memory/memorySite';
import { Phone } from '../../../../../test/support/memory/Phone';
import { openDrafts } from '../BuilderDrafts';

const named = (name: string) => blankWorkflow('trial', name);
const drafts = (phone: Phone) => phone.workspace.builderDrafts;
const type = (phone: Phone, name: string) => drafts(phone).save('workflow', 'trial', named(name));
const shown = (phone: Phone) =>
  [...openDrafts(drafts(phone).shelf.get(), 'workflow').values()].map(
    (json) => JSON.parse(json).name,
  );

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
