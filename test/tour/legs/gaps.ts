import { SHARED, type Collection } from '@emberseal/domain/commands/collections';

import type { SeededOrganisation } from '../../../dev/seed/organisation';
import { seedSite } from '../../../dev/seed/site';
import { seedInspection } from '../../e2e/steps/inspections';
import { seedPlan } from '../../e2e/support/plan';
import { seedRecord } from '../../e2e/support/records';
import { holdUp } from '../faults';
import { chooseRegister, removeAll } from '../steps';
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

const without =
  (collection: Collection): Step<GappySite> =>
  (_page, at) =>
    removeAll(at.organisation, at.siteId, collection);

const emptyLibraries: Step<GappySite> = async (_page, at) => {
  for (const library of ['forms', 'lists', 'workflows', 'defects'] as const)
    await removeAll(at.organisation, SHARED, library);
};

const addRecord: Step<GappySite> = (_page, at) => seedRecord(at, { itemId: 'seal' });

const markRemoved: Step<GappySite> = (_page, { manager, siteId }) =>
  manager.run('item.remove', siteId, { itemId: 'seal', removed: true, reason: 'Wall taken down' });

const letDownloadsEnd: Step<GappySite> = async (page, _at, { context }) => {
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
};

const chooseOneRow = chooseRegister('Ref,Location\nOLD-1,Riser 1');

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
    'import-downloading',
    'Import',
    (at) => at.site,
    chooseOneRow,
    onPhone('Preview'),
    see('have not downloaded yet'),
  ),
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
  stop(
    'history-downloading',
    'History',
    (at) => ({ ...at.site, itemId: 'seal' }),
    holdUp('events'),
    markRemoved,
    see('history is still downloading'),
  ),
  stop(
    'plan-downloading',
    'Plan',
    (at) => at.plan,
    letDownloadsEnd,
    without('drawings'),
    see('not on this device'),
  ),
  stop('site-no-buildings', 'Site', (at) => at.site, without('buildings'), see('No buildings')),
  stop('forms-empty', 'Forms', null, emptyLibraries, see('No forms yet')),
  next('lists-empty', 'Shared lists', see('No shared lists yet')),
  next('list-new', 'New list'),
  stop('workflows-empty', 'Workflows', null, see('No workflows yet')),
  stop('defects-empty', 'Defects', null, see('No defects yet')),
  stop('form-none', 'NewRecord', (at) => ({ ...at.site, itemId: 'new' }), see('No forms to fill')),
  stop('import-no-form', 'Import', (at) => at.site, chooseOneRow, see('no form to import')),
  stop('portfolio-archived', 'Portfolio', null, archive, see('Every site is archived')),
  stop('import-no-access', 'Import', () => ({ siteId: 'gone' }), see('You cannot import')),
  stop('plan-upload-no-access', 'UploadPlan', () => ({ siteId: 'gone', buildingId: 'gone' })),
];
