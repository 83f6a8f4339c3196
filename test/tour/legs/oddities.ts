import type { Page } from '@playwright/test';

import { SHARED } from '@emberseal/domain/commands/collections';
import { awaitedMark } from '@emberseal/domain/media/awaited';
import type { FileType } from '@emberseal/domain/media/model';

import type { SeededOrganisation } from '../../../dev/seed/organisation';
import { seedSite, type SeededSite } from '../../../dev/seed/site';
import { seedInspection } from '../../e2e/steps/inspections';
import { seedPlan } from '../../e2e/support/plan';
import { seedRecord } from '../../e2e/support/records';
import { uploadAs } from '../../e2e/support/upload';
import { evidenceForm } from '../../support/evidenceForm';
import { onFullDisk } from '../faults';
import { removeAll } from '../steps';
import { loseSignal, onFrom, onPhone, see, stopsIn, type, type Step } from '../stop';

async function damagedFiles({ organisation, inspector, siteId }: SeededSite) {
  const made = { by: { id: inspector.id, name: 'Test inspector' }, at: Date.now() };
  const file = async (name: string, kind: 'video' | 'document', fileType: FileType) => {
    const original = await uploadAs(inspector, siteId, Buffer.from(name), fileType);
    return { id: kind, kind, name, ...made, original };
  };
  const original = { hash: '0'.repeat(64), type: 'application/pdf', bytes: 90_000 } as const;
  await organisation.put(siteId, 'awaited', { id: '0', marks: [awaitedMark(original.hash)] });
  return {
    clip: [await file('Riser.mp4', 'video', 'video/mp4')],
    papers: [
      await file('Damaged.pdf', 'document', 'application/pdf'),
      { id: 'unsent', kind: 'document' as const, name: 'Unsent.pdf', ...made, original },
    ],
  };
}

/** A site with a little of everything that is rare: bad files, dead invitations, deleted work. */
export async function seedOddSite(organisation: SeededOrganisation) {
  const site = await seedSite(organisation);
  const { siteId, manager } = site;
  const planId = await seedPlan(site);
  const spare = { buildingId: 'annexe', name: 'Annexe', floors: null, order: 1 };
  await manager.run('building.add', siteId, spare);
  await seedRecord(site, { itemId: 'sound', recordId: 'sound', labelCode: 'FS-1' });
  await evidenceForm(site);
  const values = await damagedFiles(site);
  await seedRecord(site, { itemId: 'files', recordId: 'files', templateId: 'evidence_1', values });
  const reason = 'Recorded twice';
  await seedRecord(site, { itemId: 'deleted', recordId: 'deleted' });
  await manager.run('record.delete', siteId, { itemId: 'deleted', recordId: 'deleted', reason });
  await seedInspection(site, { inspectionId: 'audit' });
  for (const [id, invitation] of [
    ['late', { expiresAt: Date.now() - 1, mailed: true }] as const,
    ['unmailed', { expiresAt: Date.now(), mailed: false }] as const,
  ]) {
    const email = `${id}@emberseal.test`;
    const user = { id, email, name: `Test ${id}`, role: 'viewer' as const, teamIds: [] };
    await organisation.put(SHARED, 'users', { ...user, active: true, invitation });
  }
  return { ...site, site: { siteId }, plan: { siteId, planId } };
}

type OddSite = Awaited<ReturnType<typeof seedOddSite>>;

const stop = stopsIn<OddSite>();
const next = onFrom<OddSite>;

const item = (itemId: string) => (at: OddSite) => ({ ...at.site, itemId });
const audit = (at: OddSite) => ({ ...at.site, inspectionId: 'audit' });

const removeWorkflows: Step<OddSite> = async (_page, { organisation }, device) => {
  await removeAll(organisation, SHARED, 'workflows');
  await device.goOnline();
  await device.waitForSync();
};

/** A jump would answer the question that this address asks. */
const openLateItem: Step<OddSite> = (page, { siteId }) =>
  page.goto(`/sites/${siteId}/inspections/audit?itemId=late`);

const addLateItem: Step<OddSite> = async (_page, at, device) => {
  await device.waitForSync();
  await seedRecord(at, { itemId: 'late', number: 'T1-0004' });
};

const cancelAudit: Step<OddSite> = (_page, { manager, siteId }) =>
  manager.run('inspection.cancel', siteId, { inspectionId: 'audit' });

const typeAndSee = (label: string, text: string, words: string) => async (page: Page) => {
  await type(label, text)(page);
  await see(words)(page);
};

/** An admin meets them in this order. */
export const oddStops = [
  stop('invitation-expired', 'Person', () => ({ userId: 'late' }), see('expired on')),
  stop('invitation-unsent', 'Person', () => ({ userId: 'unmailed' }), see('could not be sent')),
  stop('site-access-missing', 'SiteAccess', () => ({ siteId: 'gone' })),
  stop('building-remove', 'Site', (at) => at.site, 'Actions for Annexe', 'Remove building'),
  next('plan-remove', 'Cancel', 'Actions for Ground floor', 'Remove plan'),
  stop('video-unplayable', 'Record', item('files'), 'Open video', see('cannot play')),
  next('document-unreadable', 'Close', /Damaged/, see('This page cannot be shown')),
  next('document-not-uploaded', 'Close', /Unsent/, see('Not uploaded yet')),
  stop('record-deleted', 'Record', item('deleted'), see('was deleted')),
  stop('label-replace', 'Label', () => ({ code: 'FS-2' }), 'Bind to an item', /T1-0001/),
  next('label-no-items', 'Cancel', type('Search items', 'zzzz')),
  stop('review-skipped', 'Review', null, 'Select all', 'Approve 2', see('Skipped:')),
  next('review-files-to-come', onPhone(/^T1-0002/), see('still to come from')),
  stop('audit-lacking', 'Inspection', audit, 'Start inspection', addLateItem, see('lacks')),
  next('audit-add', openLateItem, see('Add it')),
  next('audit-cancelled', 'Cancel', cancelAudit, see('was cancelled')),
  stop(
    'form-not-stored',
    'NewRecord',
    (at) => ({ ...at.site, itemId: 'unstored', formId: 'quick-seal' }),
    onFullDisk(typeAndSee('Room', 'Riser 2', 'are not stored')),
  ),
  stop('system-row-remove', 'Systems', null, 'Add system', 'Add scope row', 'Remove Scope row 1'),
  stop(
    'builder-not-saved',
    'FormBuilder',
    () => ({ formId: 'evidence' }),
    'Clip',
    onFullDisk(typeAndSee('Label', 'Film', 'is not saved')),
    onPhone('Done'),
  ),
  next(
    'builder-refused',
    'Try again',
    loseSignal,
    'Publish',
    'Publish version',
    removeWorkflows,
    'Evidence',
    see('Your draft is safe'),
  ),
];
