import { SHARED } from '../commands/collections';
import type { Request } from '../commands/registry';
import { inBatches } from '../lists/inBatches';
import type { Site } from '../sites/model';
import type { Team, User } from './model';
import { MEMBERS_A_COMMAND } from './teams';

export function memberRequests(teamId: string, ids: readonly string[], member: boolean): Request[] {
  return inBatches(ids, MEMBERS_A_COMMAND).map((userIds) => ({
    type: 'team.members',
    scope: SHARED,
    payload: { teamId, userIds, member },
  }));
}

/** Takes a team off its sites, empties it and removes it. */
export function removalRequests(team: Team, users: readonly User[], sites: readonly Site[]) {
  const { id: teamId, intakes = 0 } = team;
  const memberIds = users.filter(({ teamIds }) => teamIds.includes(teamId)).map(({ id }) => id);
  const withdrawals = sites
    .filter(({ teams }) => teams[teamId])
    .map(({ id }): Request => ({
      type: 'access.set',
      scope: id,
      payload: { teamId, level: null },
    }));
  const removal: Request = { type: 'team.remove', scope: SHARED, payload: { teamId, intakes } };
  return [...withdrawals, ...memberRequests(teamId, memberIds, false), removal];
}
