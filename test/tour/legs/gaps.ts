import type { Page } from '@playwright/test';

import { SHARED, type Collection } from '@emberseal/domain/commands/collections';

import type { SeededOrganisation } from '../../../dev/seed/organisation';
import { seedSite } from '../../../dev/seed/site';
import { pickWith } from '../../e2e/steps/controls';
import { seedInspection } from '../../e2e/steps/inspections';
import { seedPlan } from '../../e2e/support/plan';
import { seedRecord } from '../../e2e/support/records';
import { holdUp } from '../faults';
import { onFrom, onPhone, see, stopsIn, type Step } from '../stop';

export async function seedGappySite(organisation: SeededOrganisation) {
  const site = await seedSite(organisation);
  const { siteId } = site;
  for (const inspectionId of ['first', 'second']) await seedInspection(site, { inspectionId });
  return { ...site, site: { siteId }, plan: { siteId, planId: await seedPlan(site) } };
}

type GappySite = Awaited<ReturnType<typeof seedGappySite>>;

const stop = stopsIn<GappySite>();
const next = onFrom<GappySite>;

const audit = (inspectionId: string) => (at: GappySite) => ({ ...at.site, inspectionId });

async function empty({ organisation }: GappySite, scope: string, collection: Collection) {
  const rows = await organisation.rows(scope, collection);
  await organisation.write(
    scope,
    rows.map(({ id }) => ({ scope, collection, id, row: null })),
  );
}

const without =
  (collection: Collection): Step<GappySite> =>
  (_page, at) =>
    empty(at, at.siteId, collection);

const emptyLibraries: Step<GappySite> = async (_page, at) => {
  for (const library of ['forms', 'lists', 'workflows', 'defects'] as const)
    await empty(at, SHARED, library);
};

const addRecord: Step<GappySite> = (_page, at) => seedRecord(at);

const letDownloadsEnd: Step<GappySite> = async (page, _at, { context }) => {
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
};

const chooseRegister = (page: Page) =>
  pickWith(page, 'Choose file', {
    name: 'Old register.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Ref,Location\nOLD-1,Riser 1'),
  });

const archive: Step<GappySite> = (_page, { admin, siteId }) =>
  admin.run('site.archive', siteId, {});

/** What an admin sees where rows have not arrived, and then as they are taken away. */
export const gapStops = [
  stop('audit-empty', 'Inspection', audit('first'), 'Start inspection', see('Nothing on this')),
  stop(
    'review-downloading',
    'Review',
    null,
    (_page, _at, device) => device.waitForSync(),
    holdUp('items'),
    addRecord,
    see('still to download'),
  ),
  stop('records-downloading', 'Site', (at) => ({ ...at.site, tab: 'records' })),
  stop('inspection-downloading', 'Inspection', audit('second'), see('still downloading')),
  stop(
    'review-record-downloading',
    'Review',
    null,
    without('records'),
    letDownloadsEnd,
    see('T1-0001'),
    onPhone(/^T1-0001/),
    see('This record is still to download'),
  ),
  stop('plan-downloading', 'Plan', (at) => at.plan, without('drawings'), see('not on this device')),
  stop('site-no-buildings', 'Site', (at) => at.site, without('buildings'), see('No buildings')),
  stop('forms-empty', 'Forms', null, emptyLibraries, see('No forms yet')),
  next('lists-empty', 'Shared lists', see('No shared lists yet')),
  next('list-new', 'New list'),
  stop('workflows-empty', 'Workflows', null, see('No workflows yet')),
  stop('defects-empty', 'Defects', null, see('No defects yet')),
  stop('form-none', 'NewRecord', (at) => ({ ...at.site, itemId: 'new' }), see('No forms to fill')),
  stop('import-no-form', 'Import', (at) => at.site, chooseRegister, see('no form to import')),
  stop('portfolio-archived', 'Portfolio', null, archive, see('Every site is archived')),
  stop('import-no-access', 'Import', () => ({ siteId: 'gone' }), see('You cannot import')),
  stop('plan-upload-no-access', 'UploadPlan', () => ({ siteId: 'gone', buildingId: 'gone' })),
];
