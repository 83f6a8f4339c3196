import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { FLATS, REVISED_ENTRANCE_FLOOR } from '../../../dev/demo/premises';
import { sheetOf } from '../../../dev/seed/floors/sheet';
import { choosePlanFiles } from '../../e2e/steps/plans';
import type { Landmarks } from '../landmarks';
import { loseSignal, onFrom, see, stopsIn, type } from '../stop';
import { importStops } from './importing';

const stop = stopsIn<Landmarks>();

async function chooseDrawing(page: Page) {
  const titles = { site: FLATS.name, building: 'Block A', revision: 'C' };
  const buffer = await sharp(sheetOf(REVISED_ENTRANCE_FLOOR, titles)).resize(1200).png().toBuffer();
  await choosePlanFiles(page, { name: 'Ground floor.png', mimeType: 'image/png', buffer });
}

const chooseNoDrawing = (page: Page) =>
  choosePlanFiles(page, {
    name: 'Notes.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('Notes'),
  });

async function selectThree(page: Page) {
  for (const row of [2, 3, 5]) await page.getByRole('checkbox').nth(row).click();
  await page.getByRole('heading').first().click();
  await page.keyboard.press('ArrowDown');
}

/** Until the next reload, so that a progress sheet stays up. */
const stallWorkers = (page: Page) => page.evaluate('void (Worker.prototype.postMessage = Boolean)');

export const managerStops = [
  stop('portfolio', 'Portfolio'),
  stop('search', 'Portfolio', null, type('Search sites, items and issues', 'riser')),
  stop('search-empty', 'Portfolio', null, type('Search sites, items and issues', 'zzzz')),
  stop('site', 'Site', (at) => at.site),
  onFrom('site-menu', 'Site actions'),
  onFrom('site-edit', 'Edit site'),
  onFrom('site-audit-date', 'Close', 'Site actions', 'Set next audit'),
  onFrom('site-building', 'Close', 'Add building'),
  onFrom('site-building-menu', 'Close', 'Actions for Block A'),
  onFrom('site-plan-menu', (page) => page.keyboard.press('Escape'), 'Actions for Ground floor'),
  onFrom('site-plan-rename', 'Rename'),
  stop('site-records', 'Site', (at) => ({ ...at.site, tab: 'records' })),
  stop('site-records-dates', 'Site', (at) => ({ ...at.site, tab: 'records' }), 'Date'),
  stop('site-issues', 'Site', (at) => ({ ...at.site, tab: 'issues' })),
  stop('site-inspections', 'Site', (at) => ({ ...at.site, tab: 'inspections' })),
  stop('site-documents', 'Site', (at) => ({ ...at.site, tab: 'documents' })),
  stop('plan-upload', 'UploadPlan', (at) => at.building),
  onFrom('plan-upload-chosen', chooseDrawing, see('Plan name')),
  onFrom('plan-preparing', stallWorkers, 'Add plan', see('Preparing the drawing')),
  onFrom('plan-upload-refused', (page) => page.reload(), chooseNoDrawing, see('Notes.pdf')),
  stop(
    'plan-replace',
    'UploadPlan',
    (at) => ({ ...at.building, replacePlanId: at.plan.planId }),
    chooseDrawing,
    see('Check that the pins'),
  ),
  stop('review', 'Review', null, selectThree),
  stop('review-record', 'Review', (at) => ({ open: at.warned.itemId })),
  onFrom('review-send-back', 'Send back'),
  onFrom('review-approve-warned', 'Close', /^Approve$/),
  stop('review-no-match', 'Review', () => ({ level: 'Roof' })),
  stop('record-waiting', 'Record', (at) => at.warned),
  stop('record-menu', 'Record', (at) => at.approved, 'More actions'),
  onFrom('record-label', 'Label'),
  onFrom('record-remove', 'Close', 'More actions', 'Mark as removed'),
  onFrom('record-delete', 'Close', 'More actions', 'Delete record'),
  stop('inspections', 'Inspections'),
  stop('inspection-new', 'ScheduleInspection', (at) => ({ ...at.site, type: 'periodic' })),
  stop('inspection-menu', 'Inspection', (at) => at.scheduled, /actions$/),
  onFrom('inspection-change', 'Change details'),
  stop('inspection-summary', 'InspectionSummary', (at) => at.finished),
  stop('issues', 'Issues'),
  stop('issues-filter', 'Issues', null, 'Severity'),
  stop('issues-selecting', 'Issues', null, 'Select issues', 'Select all'),
  stop('issue', 'Issue', (at) => at.issue),
  stop('issue-assign', 'Issue', (at) => at.issue, 'Assignee'),
  stop('issue-close', 'Issue', (at) => at.issue, 'Close issue', 'Close issue'),
  stop(
    'issue-reopen',
    'Issues',
    () => ({ status: 'closed' as const }),
    /Closed \d/,
    'Reopen issue',
  ),
  // An issue reopens the sheet that was left open on it, so another stop comes between two.
  stop('issue-edit', 'Issue', (at) => at.issue, 'Edit issue'),
  stop('defects', 'Defects'),
  onFrom('defect-edit', 'Unsealed penetration'),
  stop('reports', 'Reports'),
  ...['sheets', 'plan', 'audit', 'issues', 'register', 'labels', 'pack'].map((kind) =>
    stop(`report-${kind}`, 'Reports', (at) => ({ siteId: at.finished.siteId, kind })),
  ),
  stop('report-audit-none', 'Reports', (at) => ({ siteId: at.warned.siteId, kind: 'audit' })),
  ...importStops,
  stop('report-pack-offline', 'Reports', (at) => ({ ...at.site, kind: 'pack' }), loseSignal),
];
