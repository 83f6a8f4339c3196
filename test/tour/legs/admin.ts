import type { Landmarks } from '../landmarks';
import { loseSignal, onPhone, stopsIn } from '../stop';

const stop = stopsIn<Landmarks>();

const form = () => ({ formId: 'penetration-seal' });
const workflow = () => ({ workflowId: 'installation' });

export const adminStops = [
  stop('more', 'More'),
  stop('settings', 'Settings'),
  stop('settings-password', 'Settings', null, 'Change password'),
  stop('people', 'People'),
  stop('people-invite', 'People', null, 'Invite people'),
  stop('person', 'Person', (at) => at.person),
  stop('person-deactivate', 'Person', (at) => at.person, 'Deactivate'),
  stop('teams', 'People', () => ({ tab: 'teams' })),
  stop('team', 'Team', (at) => at.team),
  stop('site-access', 'SiteAccess', (at) => at.site),
  stop('activity', 'Activity'),
  stop('forms', 'Forms'),
  stop('builder', 'FormBuilder', form),
  stop('builder-field', 'FormBuilder', form, 'Substrate '),
  stop('builder-add', 'FormBuilder', form, 'Add field'),
  stop('builder-versions', 'FormBuilder', form, /actions$/, 'Versions'),
  stop('lists', 'Lists'),
  stop('list-edit', 'Lists', null, 'Substrates'),
  stop('workflows', 'Workflows'),
  stop('workflow', 'WorkflowBuilder', workflow, onPhone('Diagram')),
  stop('workflow-stage', 'WorkflowBuilder', workflow, 'Recorded'),
  stop('systems', 'Systems'),
  stop('system', 'Systems', (at) => at.system),
  stop('system-edit', 'Systems', (at) => at.system, 'Edit'),
  stop('person-offline', 'Person', (at) => at.person, loseSignal),
];
