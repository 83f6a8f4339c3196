import { Type } from '@sinclair/typebox';

import { managers, siteManagers } from '../access/permissions';
import { logAccess } from '../access/siteAccess';
import { teamIn } from '../access/teams';
import { dateText } from '../calendar/dates';
import { defineCommand, refuse } from '../commands/define';
import { changesBetween } from '../history/changesBetween';
import { ORGANISATION } from '../organisation/model';
import { CalendarDate, Id, Name, Nullable, Shape, ShortText } from '../schema/primitives';
import { aboutSite, siteIn } from './siteIn';

const DETAILS = { name: Name, reference: ShortText };

export const SiteDetails = Type.Partial(Shape(DETAILS));

export const createSite = defineCommand({
  scope: 'newSite',
  schema: Shape({ ...DETAILS, teamId: Nullable(Id) }),
  allow: managers,
  ...aboutSite('New site'),
  reads: ({ teamId }) => (teamId ? [ORGANISATION, ['teams', teamId]] : []),
  creates: (_, siteId) => [['sites', siteId]],
  apply(docs, { name, reference, teamId }, { scope, actor }) {
    // Without one of their own teams, a manager would lose the site as they made it.
    if (actor.role !== 'admin' && !(teamId && actor.teamIds.includes(teamId))) {
      refuse('Choose one of your own teams for this site.');
    }
    if (teamId) teamIn(docs, teamId);
    docs.put('sites', {
      id: scope,
      name: name.trim(),
      reference: reference.trim(),
      nextAuditDate: null,
      lastAudit: null,
      archived: false,
      teams: teamId ? { [teamId]: 'write' } : {},
      documents: [],
    });
    docs.log(['sites', scope], { action: 'site.create', title: 'Site created' });
    if (teamId) logAccess(docs, scope, teamId, 'write');
  },
});

/** Names only what changed, so that two managers editing different details both succeed. */
export const editSite = defineCommand({
  scope: 'site',
  schema: SiteDetails,
  allow: siteManagers,
  ...aboutSite('Site details edited'),
  apply(docs, { name, reference }, { scope }) {
    const site = siteIn(docs, scope);
    const details = {
      name: name?.trim() ?? site.name,
      reference: reference?.trim() ?? site.reference,
    };
    const changes = changesBetween(site, details);
    if (changes.length === 0) return;
    docs.put('sites', { ...site, ...details });
    docs.log(['sites', scope], { action: 'site.edit', title: 'Site details edited', changes });
  },
});

const settingArchived = (archived: boolean, action: string, title: string) =>
  defineCommand({
    scope: 'site',
    schema: Shape({}),
    allow: siteManagers,
    ...aboutSite(title),
    apply(docs, _, { scope }) {
      const site = siteIn(docs, scope);
      if (site.archived === archived) return;
      docs.put('sites', { ...site, archived });
      docs.log(['sites', scope], { action, title });
    },
  });

export const archiveSite = settingArchived(true, 'site.archive', 'Site archived');
export const restoreSite = settingArchived(false, 'site.restore', 'Site restored');

export const setAuditDate = defineCommand({
  scope: 'site',
  schema: Shape({ date: Nullable(CalendarDate) }),
  allow: siteManagers,
  ...aboutSite('Next audit date changed'),
  apply(docs, { date }, { scope }) {
    const site = siteIn(docs, scope);
    const changes = changesBetween(site, { nextAuditDate: date });
    if (changes.length === 0) return;
    docs.put('sites', { ...site, nextAuditDate: date });
    const title = date ? `Next audit set to ${dateText(date)}` : 'Next audit date cleared';
    docs.log(['sites', scope], { action: 'site.setAuditDate', title, changes });
  },
});
