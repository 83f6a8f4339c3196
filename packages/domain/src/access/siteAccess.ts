import { defineCommand, type Documents } from '../commands/define';
import { ORGANISATION } from '../organisation/model';
import { Id, Nullable, OneOf, Shape } from '../schema/primitives';
import { aboutSite, siteIn } from '../sites/siteIn';
import { LEVELS, type Level } from './model';
import { admins } from './permissions';
import { teamIn } from './teams';

export function logAccess(docs: Documents, siteId: string, teamId: string, level: Level | null) {
  const change = level ? `given ${level} access` : 'no longer has access';
  docs.log(ORGANISATION, {
    action: 'access.set',
    title: `“${teamIn(docs, teamId).name}” ${change} to ${siteIn(docs, siteId).name}`,
    detail: { siteId, teamId, level },
  });
}

export const setAccess = defineCommand({
  scope: 'site',
  schema: Shape({ teamId: Id, level: Nullable(OneOf(LEVELS)) }),
  allow: admins,
  ...aboutSite('Access changed'),
  reads: ({ teamId }) => [ORGANISATION, ['teams', teamId]],
  apply(docs, { teamId, level }, { scope }) {
    const site = siteIn(docs, scope);
    const { [teamId]: before = null, ...others } = site.teams;
    if (before === level) return;
    logAccess(docs, scope, teamId, level);
    docs.put('sites', { ...site, teams: level ? { ...others, [teamId]: level } : others });
  },
});
