import { person, TEAM, World } from '../../../../../test/support/World';
import type { User } from '../model';
import { personStatus } from '../people';

const admin = person('admin');
const ann: User = {
  id: 'ann',
  name: 'Test ann',
  email: 'ann@emberseal.test',
  role: 'inspector',
  teamIds: [TEAM],
  active: true,
};

test('repeating what another admin has already done adds nothing to the activity log', () => {
  const world = new World();
  world.put('users', ann);
  world.run(admin, 'team.rename', { teamId: TEAM, name: ' Test team ' });
  world.run(admin, 'team.members', { teamId: TEAM, userIds: [ann.id], member: true });
  expect(world.all('activity')).toEqual([]);
});

test('a cancelled invitee cannot join a team, and does not stand in the way of removing it', () => {
  const world = new World();
  const cancelled = { teamId: TEAM, userIds: ['cancelled'] };
  expect(() => world.run(admin, 'team.members', { ...cancelled, member: true })).toThrow(
    'no longer in the organisation',
  );
  world.run(admin, 'team.members', { ...cancelled, member: false });
  world.run(admin, 'team.remove', { teamId: TEAM, intakes: 0 });
  expect(world.all('teams')).toEqual([]);
});

test('an admin can tell who has joined, whose invitation ran out and who is deactivated', () => {
  const invited = { ...ann, invitation: { expiresAt: 1000, mailed: true } };
  const people = [ann, invited, { ...invited, active: false }];
  expect(people.map((one) => personStatus(one, 1000))).toEqual([
    'active',
    'expired',
    'deactivated',
  ]);
});
