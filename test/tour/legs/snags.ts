import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { SeededOrganisation } from '../../../dev/seed/organisation';
import { seedSite } from '../../../dev/seed/site';
import { choosePlanFiles } from '../../e2e/steps/plans';
import { linkMailedTo } from '../../e2e/steps/people';
import { seedPlan } from '../../e2e/support/plan';
import { seedRecord, seedSystem } from '../../e2e/support/records';
import { failReads, freeDisk, slowDisk } from '../faults';
import { chooseRegister } from '../steps';
import { control, onFrom, onPhone, see, stopsIn, type, type Step } from '../stop';

export async function seedSnaggedSite(organisation: SeededOrganisation) {
  const site = await seedSite(organisation);
  const { siteId } = site;
  const planId = await seedPlan(site);
  await seedRecord(site, { pin: { planId, x: 0.5, y: 0.5 } });
  await seedSystem(site);
  const guest = `guest-${siteId}@emberseal.test`.toLowerCase();
  return { ...site, guest, site: { siteId }, plan: { siteId, planId } };
}

type Snagged = Awaited<ReturnType<typeof seedSnaggedSite>>;

const stop = stopsIn<Snagged>();
const next = onFrom<Snagged>;

const LONG_REGISTER = ['Ref', ...Array.from({ length: 120 }, (_, row) => `OLD-${row}`)].join('\n');

async function chooseTallDrawing(page: Page) {
  const create = { width: 500, height: 900, channels: 3, background: '#eee' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  await choosePlanFiles(page, { name: 'Riser.png', mimeType: 'image/png', buffer });
}

const loseTiles: Step<Snagged> = async (_page, { organisation, siteId }) => {
  const tile = { hash: '0'.repeat(64), type: 'image/png', bytes: 900 } as const;
  for (const drawing of await organisation.rows(siteId, 'drawings')) {
    const layers = drawing.layers.map((layer) => ({ ...layer, tiles: [tile] }));
    await organisation.put(siteId, 'drawings', { ...drawing, layers });
  }
};

const measureInVain: Step<Snagged> = async (page, _at, device) => {
  device.allowConsole(/The disk has failed/);
  await page.evaluate(() => {
    navigator.storage.estimate = () => Promise.reject(new Error('The disk has failed.'));
  });
  await freeDisk(page);
  await see('could not be measured')(page);
  await page.evaluate(() => Reflect.deleteProperty(navigator.storage, 'estimate'));
};

const inviteTwo: Step<Snagged> = async (page, { guest, viewer }) => {
  await type('E-mail addresses', `${guest}\n${viewer.email}`)(page);
  await control(page, 'Send').click();
};

const followInvitation: Step<Snagged> = async (page, { guest }) =>
  page.goto(await linkMailedTo(guest, /./));

const withoutTeams: Step<Snagged> = (_page, { organisation, siteId }) =>
  organisation.setSiteTeams(siteId, {});

const become =
  (role: 'manager' | 'viewer', inTeam: boolean): Step<Snagged> =>
  async (_page, { organisation, admin, siteId, teamId }, device) => {
    device.allowConsole(/status of 403/);
    await organisation.setSiteTeams(siteId, { [teamId]: 'read' });
    await organisation.changePerson(admin.id, { role, teamIds: inTeam ? [teamId] : [] });
  };

const deactivate: Step<Snagged> = async (page, { organisation, admin }, device) => {
  device.allowConsole(/status of 400/);
  await organisation.changePerson(admin.id, { active: false });
  await page.reload();
};

const signIn: Step<Snagged> = async (page, { manager }) => {
  await type('E-mail address', manager.email)(page);
  await type('Password', manager.password)(page);
  await control(page, 'Sign in').click();
};

/** What can hold up an admin who is setting things up, who then loses that role bit by bit. */
export const snagStops = [
  stop('system-no-scope', 'Systems', () => ({ systemId: 'batt' }), see('No scope has been')),
  stop('list-one-line', 'Lists', null, 'New list', type('Options', 'Wall, Floor'), see('one line')),
  next('sheet-unsaved', 'Close', see('Discard your changes?')),
  stop(
    'builder-empty',
    'Forms',
    null,
    'New form',
    type('Name', 'Cavity barrier'),
    /^(Create|Start)/,
    onPhone('Preview'),
    see('Nothing to preview'),
  ),
  stop(
    'form-options-none',
    'NewRecord',
    (at) => ({ ...at.site, itemId: 'new', formId: 'penetration-seal' }),
    'Substrate:',
    type('Search options', 'zzzz'),
    see('Nothing matches'),
  ),
  stop(
    'plan-replace-shape',
    'UploadPlan',
    ({ plan, buildingId }) => ({ siteId: plan.siteId, buildingId, replacePlanId: plan.planId }),
    chooseTallDrawing,
    see('different shape'),
  ),
  stop('plan-tiles-to-come', 'Plan', (at) => at.plan, loseTiles, see(/^The drawing /)),
  stop('import-no-values', 'Import', (at) => at.site, chooseRegister(LONG_REGISTER), 'Values'),
  next('import-saving', onPhone('Preview'), slowDisk, 'Import 120', see('saved on this device')),
  next('import-stopped', 'Cancel', freeDisk, see('Stopped with')),
  next(
    'import-undoing',
    'Carry on',
    see('120 items imported'),
    slowDisk,
    'Undo',
    'Delete',
    see('Undoing the import'),
  ),
  next('import-undone', freeDisk, see('120 imported items deleted')),
  stop(
    'storage-freeing',
    'Storage',
    null,
    see('Free up space'),
    slowDisk,
    'Free up space',
    'Free up',
    see('Freeing up space'),
  ),
  next('storage-unmeasured', measureInVain),
  stop('people-partly-invited', 'People', null, 'Invite people', inviteTwo, see('left out')),
  next('person-devices-unchecked', 'Close', failReads('deviceStatus'), /Test viewer/, see('Their')),
  next('password-link-shared', followInvitation, see('will stay signed in')),
  next('password-set', type('New password', 'a long test phrase'), 'Set password', see('is set')),
  stop('inspection-no-team', 'ScheduleInspection', (at) => at.site, withoutTeams, see('No team')),
  stop(
    'site-documents-none',
    'Site',
    (at) => ({ ...at.site, tab: 'documents' }),
    become('viewer', true),
    see('No documents yet'),
  ),
  stop('portfolio-no-access', 'Portfolio', null, become('manager', false), see('No sites yet')),
  next('site-new-no-team', 'Create site', see('not in one yet')),
  next('sign-in-deactivated', deactivate, see('has been deactivated')),
  next('portfolio-not-arrived', failReads('structuredQuery'), signIn, see('have not arrived yet')),
];
