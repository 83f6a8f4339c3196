import { sitesReached } from '@emberseal/domain/access/reach';
import { memberRequests, removalRequests } from '@emberseal/domain/access/teamRequests';
import { SHARED } from '@emberseal/domain/commands/collections';

import { memoryOffice, NEW_PASSWORD } from '../../../../../test/support/memory/memoryOffice';
import { Phone } from '../../../../../test/support/memory/Phone';

test('a new role, a deactivation and a reactivation reach the account and the log', async () => {
  const office = await memoryOffice();
  const { backend, asAdmin, inspector, activity } = office;
  const userId = inspector.id;
  await asAdmin('setRole', { userId, role: 'manager' });
  await asAdmin('setActive', { userId, active: false });
  expect(backend.accounts.get(userId)).toMatchObject({
    disabled: true,
    claims: { role: 'manager' },
  });
  await expect(inspector.send([])).rejects.toThrow('deactivated');

  await asAdmin('setActive', { userId, active: true });
  expect((await Phone.signedIn(office, inspector)).view.summaries.get()).toHaveLength(1);
  expect((await activity()).slice(-4)).toEqual([
    '“Test site team” given write access to Test site',
    'Test inspector changed from Inspector to Manager',
    'Test inspector deactivated',
    'Test inspector reactivated',
  ]);
});

describe.each([
  ['demote', 'setRole', { role: 'viewer' }],
  ['deactivate', 'setActive', { active: false }],
] as const)('there is always an admin', (deed, call, change) => {
  test(`the only one cannot ${deed} themselves`, async () => {
    const { asAdmin, admin } = await memoryOffice();
    expect(await asAdmin(call, { userId: admin.id, ...change })).toEqual({
      refused: expect.stringContaining('must keep an active admin'),
    });
  });

  test(`of two who ${deed} each other at once, one stays`, async () => {
    const { organisation, callAs, admin } = await memoryOffice();
    const rival = await organisation.addPerson({ role: 'admin' });
    const replies = await Promise.all([
      callAs(admin)(call, { userId: rival.id, ...change }),
      callAs(rival)(call, { userId: admin.id, ...change }),
    ]);
    expect(replies).toEqual([{ done: true }, { refused: 'Only an active admin can do this.' }]);
    const users = await organisation.rows(SHARED, 'users');
    expect(users.filter(({ role, active }) => role === 'admin' && active)).toHaveLength(1);
  });
});

test('a team is not removed if someone joined it unseen', async () => {
  const { organisation, admin, invite, teamId, siteId } = await memoryOffice();
  const removal = removalRequests(
    await organisation.row(SHARED, 'teams', teamId),
    await organisation.rows(SHARED, 'users'),
    await organisation.rows(siteId, 'sites'),
  );
  await invite('late@emberseal.test');
  await expect(admin.runAll(removal)).rejects.toThrow('Someone was added');
});

test('a team of 2,000 is filled, given a site and removed, from a device with no signal', async () => {
  const office = await memoryOffice();
  const { organisation, siteId, activity } = office;
  const ids = Array.from({ length: 2000 }, (_, count) => `person-${count}`);
  const blank = { role: 'inspector' as const, active: true, teamIds: [] };
  await organisation.put(
    SHARED,
    'users',
    ...ids.map((id) => ({ ...blank, id, name: id, email: `${id}@emberseal.test` })),
  );
  const users = () => organisation.rows(SHARED, 'users');
  const members = async () => (await users()).filter(({ teamIds }) => teamIds.includes('all'));

  const phone = await Phone.signedIn(office, office.admin);
  await phone.setOnline(false);
  await phone.workspace.run('team.create', SHARED, { teamId: 'all', name: 'Everyone' });
  await phone.workspace.runAll(memberRequests('all', ids, true));
  await phone.workspace.run('access.set', siteId, { teamId: 'all', level: 'read' });
  await phone.setOnline(true);
  expect(await members()).toHaveLength(2000);

  const team = await organisation.row(SHARED, 'teams', 'all');
  await phone.workspace.runAll(
    removalRequests(team, await users(), await organisation.rows(siteId, 'sites')),
  );
  await phone.sync();
  expect(await members()).toEqual([]);
  expect((await organisation.row(siteId, 'sites', siteId)).teams).not.toHaveProperty('all');
  expect((await activity()).at(-1)).toBe('Team “Everyone” removed');
}, 60_000);

test('a person invited into 100 teams reaches the site of each, at the higher level', async () => {
  const office = await memoryOffice();
  const { backend, organisation, admin, invite, accept } = office;
  const teamIds = Array.from({ length: 100 }, (_, count) => `team-${count}`);
  for (const teamId of teamIds) {
    await admin.run('team.create', SHARED, { teamId, name: teamId });
    await admin.run('site.create', `of-${teamId}`, { name: teamId, reference: '', teamId });
  }
  await admin.run('access.set', 'of-team-99', { teamId: 'team-0', level: 'read' });
  const email = 'busy@emberseal.test';
  await invite(email, { teamIds });
  await accept(backend.mailer.codeFor(email));

  const phone = await Phone.signedIn(office, { email, password: NEW_PASSWORD });
  const sites = phone.view.summaries.get().map(({ site }) => site);
  const user = { ...phone.workspace.account.access.get(), email };
  const reached = sitesReached(user, await organisation.rows(SHARED, 'teams'), sites);
  expect(reached).toHaveLength(100);
  expect(reached.find(({ site }) => site.id === 'of-team-99')).toMatchObject({
    level: 'write',
    through: [{ id: 'team-0' }, { id: 'team-99' }],
  });
}, 60_000);
