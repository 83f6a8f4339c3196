import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { denyCameraOnce, pointCameraAtSeal } from '../../e2e/steps/camera';
import { draw, savePhoto, takePhoto } from '../../e2e/steps/media';
import { planOn, pointIn } from '../../e2e/steps/plans';
import type { Landmarks } from '../landmarks';
import { escape, loseSignal, onFrom, onPhone, see, stopsIn, type } from '../stop';

const stop = stopsIn<Landmarks>();
const next = onFrom<Landmarks>;

const newSeal = ({ plan }: Landmarks) => ({
  ...plan,
  x: 0.4,
  y: 0.5,
  itemId: randomUUID(),
  formId: 'penetration-seal',
});
const sameAsLast = (at: Landmarks) => ({ ...newSeal(at), sameAs: at.approved.itemId });

const atClip = (at: Landmarks) => ({ ...newSeal(at), field: 'clip' });

async function holdPlan(page: Page) {
  const { x, y } = await pointIn(planOn(page));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}

async function markUpPhoto(page: Page) {
  await takePhoto(page, 'Before photo');
  await draw(page, 'Arrow', [
    [0.85, 0.85],
    [0.66, 0.62],
  ]);
}

export const installerStops = [
  stop('plan', 'Plan', (at) => at.plan),
  stop('plan-menu', 'Plan', (at) => at.plan, 'Plan actions'),
  next('plan-revisions', 'Revisions'),
  next('plan-earlier', /Revision 1/),
  stop('plan-list', 'Plan', (at) => at.plan, 'Plan actions', 'List of pins'),
  next('plan-find-nothing', 'Close', 'Find by number', type('Number, label or room', 'zzzz')),
  stop('plan-levels', 'Plan', (at) => at.plan, 'Switch plan'),
  stop('plan-aiming', 'Plan', (at) => at.plan, 'Add pin'),
  stop(
    'plan-saved',
    'Plan',
    (at) => ({ ...at.plan, savedItemId: at.approved.itemId }),
    'Fit to screen',
    'Zoom in',
  ),
  stop('form-choose', 'NewRecord', (at) => ({ ...at.site, itemId: 'unstarted' })),
  stop('form', 'NewRecord', newSeal),
  stop('form-copied', 'NewRecord', sameAsLast),
  next('form-menu', 'More actions'),
  next('form-change', 'Change form'),
  next('form-change-loses', 'Fire door check'),
  next('form-system-details', 'Cancel', 'System section', 'Details'),
  next('form-system', 'Close', 'Tested system:'),
  next('form-remove-row', 'Close', 'Add service', 'Remove Service 2'),
  next('form-discard', 'Remove', 'More actions', 'Discard record'),
  stop('form-options', 'NewRecord', newSeal, 'Substrate:'),
  next('form-problems', 'Close', 'Submit'),
  stop('form-signature', 'NewRecord', (at) => ({ ...newSeal(at), field: 'signed' }), 'Signed:'),
  stop('markup', 'NewRecord', newSeal, markUpPhoto),
  next('markup-text', (page) => draw(page, 'Text', [[0.3, 0.2]])),
  next('markup-discard', 'Cancel', 'Close'),
  next('photo-marked', 'Keep drawing', savePhoto, 'Open photo 1'),
  next('photo-remove', 'Remove'),
  stop('drafts', 'MyDrafts'),
  next('drafts-discard', 'Discard'),
  stop(
    'video',
    'Record',
    (at) => at.repaired,
    'Open video',
    (page) =>
      page.waitForFunction(
        () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
      ),
  ),
  stop(
    'document-pages',
    'Site',
    (at) => ({ ...at.site, tab: 'documents' }),
    /fire strategy/,
    'Page 1 of',
  ),
  stop('history-before', 'History', (at) => ({ ...at.repaired, asAt: '2001-01-01' })),
  stop('sent-back', 'SentBack'),
  stop('record-follow-up', 'Record', (at) => at.approved, 'Follow up'),
  stop('record-new-work', 'Record', (at) => ({
    ...at.approved,
    followUp: 'work',
    formId: 'penetration-seal',
  })),
  stop('camera-denied', 'NewRecord', atClip, denyCameraOnce, 'Record video', see('Allow the')),
  next('video-camera', 'OK', pointCameraAtSeal, 'Record video', see('Start recording')),
  stop('scan-no-camera', 'Portfolio', null, denyCameraOnce, 'Scan label', see('Try again')),
  next('scan', pointCameraAtSeal, 'Try again', (page) => page.locator('video').waitFor()),
  stop('scan-sticker', 'Scan', ({ approved }) => ({
    siteId: approved.siteId,
    bindItemId: approved.itemId,
  })),
  stop('label-unknown', 'Label', () => ({ code: 'FS-20417' })),
  next('label-bind', 'Alder Court', 'Bind to an item'),
  stop('records-sort', 'Site', (at) => ({ ...at.site, tab: 'records' }), 'Sort'),
  next('records-share', 'Close', 'Share as a report'),
  next('records-no-match', escape, type('Search records', 'zzzz'), see('No records match')),
  stop('issues-no-match', 'Issues', null, type('Search issues', 'zzzz'), see('No issues match')),
  next('issue-which-site', type('Search issues', ''), 'Raise an issue'),
  stop('issue-note', 'Issue', (at) => at.issue, 'Add note'),
  stop('issue-new', 'NewIssue', (at) => ({ ...at.plan, x: 0.4, y: 0.5 })),
  next('issue-defect', 'Defect:'),
  stop('inspection-before', 'Inspection', (at) => at.scheduled),
  stop('audit', 'Inspection', (at) => at.audit),
  next('audit-menu', 'More actions'),
  next('audit-list', escape, onPhone('All items')),
  next('audit-select', 'Select many', 'Select all'),
  next('audit-no-match', type('Find by number or room', 'zzzz'), see('No items to show')),
  next('audit-plan', 'Show the plan'),
  next('audit-plans', 'Plan:'),
  next('audit-found', 'Close', holdPlan),
  stop('audit-reason', 'Inspection', (at) => at.audit, 'Not accessible$'),
  stop('audit-note', 'Inspection', (at) => at.audit, 'Note and photos'),
  stop('storage', 'Storage'),
  next('storage-free', 'Free up space'),
  stop('settings-name', 'Settings', null, 'Your name'),
];

/** These save work, so they come last. */
export const offlineStops = [
  stop('audit-fail', 'Inspection', (at) => at.audit, loseSignal, 'Fail$', see(/ failed$/)),
  stop('plan-offline', 'NewRecord', newSeal, loseSignal, type('Room', 'Riser 2'), 'Save draft'),
  stop('photo-offline', 'Record', (at) => at.warned, loseSignal, 'Open photo 1: Far face'),
  stop('portfolio-offline', 'Portfolio', null, loseSignal),
  stop('sync-offline', 'Sync', null, loseSignal),
  stop('sign-out-offline', 'Settings', null, loseSignal, 'Sign out'),
];
