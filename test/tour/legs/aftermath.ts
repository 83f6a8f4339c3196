import type { Values } from '@emberseal/domain/forms/model';
import { eventId } from '@emberseal/domain/history/model';
import { itemNumber } from '@emberseal/domain/items/numbers';
import { awaitedMark } from '@emberseal/domain/media/awaited';
import { BLANK, editsBetween } from '@emberseal/domain/merge/cells';

import type { SeededOrganisation } from '../../../dev/seed/organisation';
import { seedSite, type SeededSite } from '../../../dev/seed/site';
import { seedInspection } from '../../e2e/steps/inspections';
import { seedStage } from '../../e2e/steps/records';
import { seedPlan } from '../../e2e/support/plan';
import { seedDoorCheck, seedRecord } from '../../e2e/support/records';
import { photoNamed } from '../../support/forms';
import { freeDisk, slowDisk } from '../faults';
import { loseSignal, onFrom, regainSignal, see, stopsIn, type, type Step } from '../stop';

const named = (id: string) => ({ itemId: id, recordId: id });

async function seedFollowUp(site: SeededSite, kind: 'correction' | 'work') {
  const { itemId, recordId, templateId } = await seedRecord(site, named(kind));
  await seedStage(site, recordId, { to: 'approved' });
  const edits = editsBetween<Values>(BLANK, { room: 'Riser 2' });
  const followUp = { itemId, recordId, kind, templateId, edits, submit: true };
  await site.inspector.run('record.followUp', site.siteId, followUp);
}

async function seedApprovedWithoutPhoto(site: SeededSite) {
  const photo = photoNamed('unsent');
  const marks = [awaitedMark(photo.original.hash)];
  await site.organisation.put(site.siteId, 'awaited', { id: 'a', marks });
  const values = { room: 'Plant room', photo: [photo] };
  await seedRecord(site, { ...named('unproven'), labelCode: 'FS-1', values });
  await seedStage(site, 'unproven', { to: 'approved', reason: 'Seen on site' });
}

async function seedFailedDoor(site: SeededSite) {
  const { siteId, manager } = site;
  await seedDoorCheck(site);
  await seedRecord(site, { ...named('door'), templateId: 'door_1', values: { Closes: false } });
  const values = { title: 'Door does not close', severity: 'high' } as const;
  const issueId = 'door';
  await manager.run('issue.raise', siteId, { issueId, itemId: 'door', inspectionId: null, values });
  await manager.run('issue.close', siteId, { issueId, note: 'Closer adjusted', photos: [] });
}

/** One audit fails an item and gets a late result. The next has started. */
async function seedAudits(site: SeededSite) {
  const { siteId, inspector } = site;
  for (const id of ['failed', 'late']) await seedRecord(site, named(id));
  for (const inspectionId of ['past', 'next']) {
    await seedInspection(site, { inspectionId, type: 'periodic' });
    const itemIds = ['failed', 'late'];
    await inspector.run('inspection.start', siteId, { inspectionId, page: 0, itemIds });
  }
  const finding = { inspectionId: 'past', page: 0, reason: '', seen: null, seenFails: [] };
  await inspector.run('result.give', siteId, { ...finding, itemId: 'failed', verdict: 'fail' });
  await inspector.run('result.give', siteId, { ...finding, itemId: 'late', verdict: 'pass' });
  await inspector.run('inspection.finish', siteId, { inspectionId: 'past' });
  await site.manager.run('result.give', siteId, { ...finding, itemId: 'late', verdict: 'fail' });
}

/** A site some time after its first approvals, with an item in each state that needs a word. */
export async function seedLivedInSite(organisation: SeededOrganisation) {
  const site = await seedSite(organisation);
  const { siteId, buildingId, manager } = site;
  const planId = await seedPlan(site);
  await seedFollowUp(site, 'correction');
  await seedFollowUp(site, 'work');
  await seedApprovedWithoutPhoto(site);
  await seedFailedDoor(site);
  await seedAudits(site);
  for (const id of ['returned', 'removed', 'edited']) await seedRecord(site, named(id));
  await seedStage(site, 'returned', { to: 'sent-back', reason: 'The photo is too dark' });
  await manager.run('item.remove', siteId, {
    itemId: 'removed',
    removed: true,
    reason: 'Wall taken down',
  });
  await seedRecord({ ...site, inspector: manager }, { ...named('own'), number: 'M1-0001' });
  await manager.run('issue.pin', siteId, {
    ...{ issueId: 'hole', itemId: 'hole', inspectionId: null, number: 'M1-0002', labelCode: null },
    ...{ buildingId, level: 'Ground', pin: { planId, x: 0.5, y: 0.5 } },
    values: { title: 'Unsealed cable', severity: 'high' },
  });
  return { ...site, site: { siteId } };
}

type LivedIn = Awaited<ReturnType<typeof seedLivedInSite>>;

const stop = stopsIn<LivedIn>();
const next = onFrom<LivedIn>;

const on =
  <Params extends object>(params: Params) =>
  (at: LivedIn) => ({ ...at.site, ...params });
const item = (itemId: string) => on({ itemId });
const inReview = (name: string, open: string, words: string) =>
  stop(name, 'Review', () => ({ open }), see(words));

const approveMeanwhile: Step<LivedIn> = (_page, at) => seedStage(at, 'edited', { to: 'approved' });

/** More than are approved in one write, so that there is progress to show. */
const addAWeeksWork: Step<LivedIn> = async (_page, site) => {
  const record = await seedRecord(site, { number: 'T2-0000' });
  await site.inspector.runAll(
    Array.from({ length: 250 }, (_, count) => ({
      type: 'record.create',
      scope: site.siteId,
      payload: { ...record, ...named(`more${count}`), number: itemNumber('T2', count + 1) },
    })),
  );
};

const alterAnEvent: Step<LivedIn> = async (_page, { organisation, siteId }) => {
  const event = await organisation.row(siteId, 'events', eventId('returned', 2));
  await organisation.put(siteId, 'events', { ...event, note: 'All fine' });
};

/** A manager meets them in this order. */
export const aftermathStops = [
  inReview('review-correction', 'correction', 'Changed: Room'),
  inReview('review-new-work', 'work', 'New work, after'),
  inReview('review-own-work', 'own', 'This is your own work'),
  stop('record-not-current', 'Record', on(named('work')), see('not the current record')),
  stop('record-evidence-missing', 'Record', item('unproven'), see('Evidence missing')),
  stop('record-sent-back', 'Record', item('returned'), see('Sent back by')),
  stop('record-removed', 'Record', item('removed'), see('marked as removed')),
  stop('record-failed', 'Record', item('failed'), see('It stays defective')),
  stop('record-none', 'Record', item('hole'), see('No work has been recorded')),
  stop('records-unpinned', 'Site', on({ tab: 'records' as const }), see('no pin yet')),
  stop('issue-still-failing', 'Issue', on({ issueId: 'door' }), see('has a failing answer')),
  stop('audit-open-fail', 'Inspection', on({ inspectionId: 'next' }), see('not put right yet')),
  stop('inspection-started', 'ScheduleInspection', on({ inspectionId: 'next' }), see('It has st')),
  stop('summary-addenda', 'InspectionSummary', on({ inspectionId: 'past' }), see('the finish')),
  stop('history-broken', 'History', item('returned'), alterAnEvent, see('outside Emberseal')),
  stop(
    'sticker-taken',
    'Scan',
    on({ bindItemId: 'own' }),
    type('Or type the sticker’s code', 'FS-1'),
    'Bind',
    see('was not bound'),
  ),
  stop(
    'form-correction',
    'Record',
    on({ itemId: 'unproven', followUp: 'correction' as const }),
    see('The locked record stays'),
  ),
  stop(
    'form-locked-meanwhile',
    'Record',
    item('edited'),
    'Edit answers',
    type('Notes', 'Two coats'),
    approveMeanwhile,
    see('was locked while'),
  ),
  stop(
    'form-labelled',
    'NewRecord',
    on({ itemId: 'new', formId: 'door', labelCode: 'FS-2' }),
    see('will open this record'),
  ),
  next('form-issue-offer', 'No$', 'Submit', see('Raise an issue for')),
  next('issue-critical', 'Raise issue', 'Critical', see('straight away')),
  next('drafts-issue', (page) => page.goto('/drafts'), /^Discard (?!.*T1)/),
  stop('report-making', 'Reports', on({ kind: 'sheets' }), slowDisk, 'Download', see('Cancel')),
  next('report-lacking', freeDisk, see('It lacks')),
  stop('report-made', 'Reports', on({ kind: 'register' }), 'Download', see(/^Made /)),
  stop('issue-offline', 'Issue', on({ issueId: 'hole' }), loseSignal, 'Start'),
  stop('report-unsynced', 'Reports', on({ kind: 'issues' }), see('The report will say so')),
  stop(
    'review-saving',
    'Review',
    null,
    addAWeeksWork,
    regainSignal,
    see(/25\d /),
    'Select all',
    slowDisk,
    /^Approve \d/,
    see('Saving your'),
  ),
];
