import { person, World } from '../../../../../test/support/World';
import { ORGANISATION } from '../model';

const admin = person('admin');
const viewer = person('viewer');

it('lets only an admin change the organisation, and logs what changed', () => {
  const world = new World();
  expect(() => world.run(person('manager'), 'organisation.edit', { name: 'Mine' })).toThrow(
    'Your role',
  );
  world.run(admin, 'organisation.edit', { timeZone: 'Europe/Dublin' });
  world.run(admin, 'organisation.edit', { name: ' Test ' });
  expect(world.get(...ORGANISATION)).toMatchObject({ name: 'Test', timeZone: 'Europe/Dublin' });
  expect(world.all('activity').map(({ changes }) => changes)).toEqual([
    [{ field: 'timeZone', from: 'Europe/London', to: 'Europe/Dublin' }],
  ]);
});

it('tells a newly made admin to wait, while their device is still fetching the organisation', () => {
  const world = new World();
  world.remove(...ORGANISATION);
  expect(() =>
    world.run(admin, 'team.create', { teamId: 'night', name: 'Night' }, { arrivedAt: null }),
  ).toThrow('has not downloaded yet');
});

it('refuses a time zone that does not exist', () => {
  expect(() => new World().run(admin, 'organisation.edit', { timeZone: 'Leeds' })).toThrow(
    'Leeds is not a time zone',
  );
});

it('lets anyone change their own name, and nothing else about anyone', () => {
  const world = new World();
  const { orgId, ...user } = { ...viewer, email: 'viewer@example.test' };
  world.put('users', user);
  world.run(viewer, 'account.rename', { userId: viewer.id, name: ' New name ' });
  expect(world.get('users', viewer.id)).toEqual({ ...user, name: 'New name' });
  expect(() => world.run(admin, 'account.rename', { userId: viewer.id, name: 'Other' })).toThrow(
    'only your own name',
  );
});
