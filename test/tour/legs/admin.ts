import type { Landmarks } from '../landmarks';
import { loseSignal, onFrom, stopsIn, type } from '../stop';
import { builderStops } from './builders';

const stop = stopsIn<Landmarks>();

export const adminStops = [
  stop('more', 'More'),
  stop('settings', 'Settings'),
  onFrom('settings-password', 'Change password'),
  onFrom('settings-organisation', 'Close', 'Organisation name'),
  onFrom('settings-logo-remove', 'Close', 'Remove logo'),
  stop('people', 'People'),
  onFrom('people-invite', 'Invite people', 'Send'),
  onFrom('people-no-match', 'Close', type('Search people', 'zzzz')),
  onFrom('person-invited', 'Show everyone', /Demo Apprentice/),
  onFrom('person-uninvite', 'Cancel invitation'),
  stop('person', 'Person', (at) => at.person),
  onFrom('person-role', 'Manager'),
  onFrom('person-teams', 'Close', 'Add to teams'),
  onFrom('person-deactivate', 'Close', 'Deactivate'),
  stop('person-missing', 'Person', () => ({ userId: 'gone' })),
  stop('teams', 'People', () => ({ tab: 'teams' })),
  onFrom('team-new', 'Create team', 'Create team'),
  stop('team', 'Team', (at) => at.team),
  onFrom('team-members', 'Add members'),
  onFrom('team-menu', 'Close', 'Team actions'),
  onFrom('team-remove', 'Remove team'),
  stop('team-missing', 'Team', () => ({ teamId: 'gone' })),
  stop('site-access', 'SiteAccess', (at) => ({ siteId: at.warned.siteId })),
  onFrom('site-access-level', 'Write access'),
  onFrom('site-access-give', 'Close', 'Give access', 'Give access'),
  stop('activity', 'Activity'),
  onFrom('activity-no-match', type('Search activity', 'zzzz')),
  ...builderStops,
  stop('systems', 'Systems'),
  onFrom('system-new', 'Add system', 'Save system'),
  stop('system', 'Systems', (at) => at.system),
  onFrom('system-menu', /actions$/),
  onFrom('system-withdraw', 'Withdraw'),
  onFrom('system-edit', 'Close', 'Edit', (page) =>
    page.getByLabel('Integrity (E)').scrollIntoViewIfNeeded(),
  ),
  stop('person-offline', 'Person', (at) => at.person, loseSignal),
  stop('people-invite-offline', 'People', null, loseSignal, 'Invite people'),
];
