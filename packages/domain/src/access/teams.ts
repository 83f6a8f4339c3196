import { Type } from '@sinclair/typebox';

import { aboutRow } from '../commands/aboutRow';
import type { Named } from '../commands/collections';
import { defineCommand, refuse, type Documents, type RowReader } from '../commands/define';
import { ORGANISATION } from '../organisation/model';
import { Id, Name, Shape } from '../schema/primitives';
import type { Team } from './model';
import { admins } from './permissions';

export const MEMBERS_A_COMMAND = 100;

export function teamIn(docs: RowReader, teamId: string): Team {
  return docs.get('teams', teamId) ?? refuse('That team no longer exists.');
}

export function noteIntake(docs: Documents, team: Team): void {
  docs.put('teams', { ...team, intakes: (team.intakes ?? 0) + 1 });
}

const aboutTeam = aboutRow('teams', 'teamId', (docs, id) => docs.get('teams', id)?.name ?? 'Team');

const teamCommand = (change: string) => ({
  scope: 'shared' as const,
  allow: admins,
  ...aboutTeam(change),
  reads: (): Named[] => [ORGANISATION],
});

export const createTeam = defineCommand({
  ...teamCommand('New team'),
  schema: Shape({ teamId: Id, name: Name }),
  creates: ({ teamId }) => [['teams', teamId]],
  apply(docs, { teamId, ...typed }) {
    if (docs.get('teams', teamId)) refuse('This team already exists.');
    const name = typed.name.trim();
    docs.put('teams', { id: teamId, name });
    docs.log(ORGANISATION, { action: 'team.create', title: `Team “${name}” created` });
  },
});

export const renameTeam = defineCommand({
  ...teamCommand('Renamed'),
  schema: Shape({ teamId: Id, name: Name }),
  apply(docs, { teamId, ...typed }) {
    const team = teamIn(docs, teamId);
    const name = typed.name.trim();
    if (name === team.name) return;
    docs.put('teams', { ...team, name });
    const title = `Team “${team.name}” renamed “${name}”`;
    docs.log(ORGANISATION, { action: 'team.rename', title });
  },
});

export const setMembers = defineCommand({
  ...teamCommand('Members changed'),
  schema: Shape({
    teamId: Id,
    userIds: Type.Array(Id, { maxItems: MEMBERS_A_COMMAND }),
    member: Type.Boolean(),
  }),
  reads: ({ userIds }) => [ORGANISATION, ...userIds.map((id): Named => ['users', id])],
  apply(docs, { teamId, userIds, member }) {
    const team = teamIn(docs, teamId);
    if (member) noteIntake(docs, team);
    for (const userId of userIds) {
      const user = docs.get('users', userId);
      if (!user && member) refuse('One of these people is no longer in the organisation.');
      if (!user || user.teamIds.includes(teamId) === member) continue;
      const others = user.teamIds.filter((id) => id !== teamId);
      docs.put('users', { ...user, teamIds: member ? [...others, teamId] : others });
      docs.log(ORGANISATION, {
        action: 'team.members',
        title: `${user.name} ${member ? 'added to' : 'removed from'} “${team.name}”`,
        detail: { userId, teamId },
      });
    }
  },
});

/**
 * Follows the commands that take away its members and sites. A command cannot list members, so
 * `intakes` proves that nobody joined unseen, to be left with access through a team that is gone.
 */
export const removeTeam = defineCommand({
  ...teamCommand('Removed'),
  schema: Shape({ teamId: Id, intakes: Type.Integer({ minimum: 0 }) }),
  apply(docs, { teamId, intakes }) {
    const team = docs.get('teams', teamId);
    if (!team) return;
    if ((team.intakes ?? 0) !== intakes) {
      refuse(`Someone was added to ${team.name} meanwhile. Discard this, and look at it again.`);
    }
    docs.remove('teams', teamId);
    docs.log(ORGANISATION, { action: 'team.remove', title: `Team “${team.name}” removed` });
  },
});
