import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { FLATS, REVISED_ENTRANCE_FLOOR } from '../../../dev/demo/premises';
import { sheetOf } from '../../../dev/seed/floors/sheet';
import { pickWith } from '../../e2e/steps/controls';
import { choosePlanFiles } from '../../e2e/steps/plans';
import type { Landmarks } from '../landmarks';
import { onPhone, see, stopsIn, type } from '../stop';

const stop = stopsIn<Landmarks>();

async function chooseDrawing(page: Page) {
  const titles = { site: FLATS.name, building: 'Block A', revision: 'C' };
  const buffer = await sharp(sheetOf(REVISED_ENTRANCE_FLOOR, titles)).resize(1200).png().toBuffer();
  await choosePlanFiles(page, { name: 'Ground floor.png', mimeType: 'image/png', buffer });
}

const REGISTER = `Ref,Block,Level,Location,Substrate,FR,Date
OLD-1,Block A,GF,Riser 1,Blockwork,60,14/03/2019
OLD-2,Block A,GF,Bin store,Concrete,1hr,15/03/2019
OLD-3,Block A,L01,Lobby,Plasterboard,EI 60,31/02/2019`;

async function chooseRegister(page: Page) {
  const file = { name: 'Old register.csv', mimeType: 'text/csv', buffer: Buffer.from(REGISTER) };
  await pickWith(page, 'Choose file', file);
  await see('Where each column goes')(page);
}

async function selectThree(page: Page) {
  for (const row of [2, 3, 5]) await page.getByRole('checkbox').nth(row).click();
  await page.getByRole('heading').first().click();
  await page.keyboard.press('ArrowDown');
}

export const managerStops = [
  stop('portfolio', 'Portfolio'),
  stop('search', 'Portfolio', null, type('Search sites, items and issues', 'riser')),
  stop('search-empty', 'Portfolio', null, type('Search sites, items and issues', 'zzzz')),
  stop('site', 'Site', (at) => at.site),
  stop('site-menu', 'Site', (at) => at.site, 'Site actions'),
  stop('site-edit', 'Site', (at) => at.site, 'Site actions', 'Edit site'),
  stop('site-audit-date', 'Site', (at) => at.site, 'Site actions', 'Set next audit'),
  stop('site-building', 'Site', (at) => at.site, 'Add building'),
  stop('site-records', 'Site', (at) => ({ ...at.site, tab: 'records' })),
  stop('site-records-dates', 'Site', (at) => ({ ...at.site, tab: 'records' }), 'Date'),
  stop('site-issues', 'Site', (at) => ({ ...at.site, tab: 'issues' })),
  stop('site-inspections', 'Site', (at) => ({ ...at.site, tab: 'inspections' })),
  stop('site-documents', 'Site', (at) => ({ ...at.site, tab: 'documents' })),
  stop('plan-upload', 'UploadPlan', (at) => at.building),
  stop('plan-upload-chosen', 'UploadPlan', (at) => at.building, chooseDrawing, see('Plan name')),
  stop(
    'plan-replace',
    'UploadPlan',
    (at) => ({ ...at.building, replacePlanId: at.plan.planId }),
    chooseDrawing,
  ),
  stop('review', 'Review', null, selectThree),
  stop('review-record', 'Review', (at) => ({ open: at.warned.itemId })),
  stop('review-send-back', 'Review', (at) => ({ open: at.warned.itemId }), 'Send back'),
  stop('record-waiting', 'Record', (at) => at.warned),
  stop('record-menu', 'Record', (at) => at.approved, 'More actions'),
  stop('record-label', 'Record', (at) => at.approved, 'More actions', 'Label'),
  stop('inspections', 'Inspections'),
  stop('inspection-new', 'ScheduleInspection', (at) => ({ ...at.site, type: 'periodic' })),
  stop('inspection-summary', 'InspectionSummary', (at) => at.finished),
  stop('issues', 'Issues'),
  stop('issues-filter', 'Issues', null, 'Severity'),
  stop('issues-selecting', 'Issues', null, 'Select issues', 'Select all'),
  stop('issue', 'Issue', (at) => at.issue),
  stop('issue-assign', 'Issue', (at) => at.issue, 'Assignee'),
  stop('issue-close', 'Issue', (at) => at.issue, 'Close issue', 'Close issue'),
  stop('defects', 'Defects'),
  // An issue reopens the sheet that was left open on it, so another stop comes between two.
  stop('issue-edit', 'Issue', (at) => at.issue, 'Edit issue'),
  stop('defect-edit', 'Defects', null, 'Unsealed penetration'),
  stop('reports', 'Reports'),
  ...['sheets', 'plan', 'audit', 'issues', 'register', 'labels', 'pack'].map((kind) =>
    stop(`report-${kind}`, 'Reports', (at) => ({ siteId: at.finished.siteId, kind })),
  ),
  stop('import', 'Import', (at) => at.site),
  stop('import-columns', 'Import', (at) => at.site, chooseRegister),
  stop('import-values', 'Import', (at) => at.site, chooseRegister, 'Values'),
  stop('import-preview', 'Import', (at) => at.site, chooseRegister, onPhone('Preview')),
];
