import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { draw, takePhoto } from '../../e2e/steps/media';
import type { Landmarks } from '../landmarks';
import { loseSignal, onPhone, see, stopsIn, type } from '../stop';

const stop = stopsIn<Landmarks>();

const newSeal = ({ plan }: Landmarks) => ({
  ...plan,
  x: 0.4,
  y: 0.5,
  itemId: randomUUID(),
  formId: 'penetration-seal',
});
const sameAsLast = (at: Landmarks) => ({ ...newSeal(at), sameAs: at.approved.itemId });

const atClip = (at: Landmarks) => ({ ...newSeal(at), field: 'clip' });

const denyCameraOnce = (page: Page) =>
  page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      Reflect.deleteProperty(navigator.mediaDevices, 'getUserMedia');
      throw new DOMException('Permission denied', 'NotAllowedError');
    };
  });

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
  stop('plan-list', 'Plan', (at) => at.plan, 'Plan actions', 'List of pins'),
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
  stop('form-problems', 'NewRecord', newSeal, 'Submit'),
  stop('form-options', 'NewRecord', newSeal, 'Substrate:'),
  stop('form-system', 'NewRecord', newSeal, 'Tested', 'Tested system:'),
  stop('form-signature', 'NewRecord', (at) => ({ ...newSeal(at), field: 'signed' }), 'Signed:'),
  stop('markup', 'NewRecord', newSeal, markUpPhoto),
  stop('drafts', 'MyDrafts'),
  stop('sent-back', 'SentBack'),
  stop('record-follow-up', 'Record', (at) => at.approved, 'Follow up'),
  stop('record-new-work', 'Record', (at) => ({
    ...at.approved,
    followUp: 'work',
    formId: 'penetration-seal',
  })),
  stop('camera-denied', 'NewRecord', atClip, denyCameraOnce, 'Record video', see('Allow the')),
  stop('scan-no-camera', 'Scan', null, see('The camera is not available')),
  stop('label-unknown', 'Label', () => ({ code: 'FS-20417' })),
  stop('issue-new', 'NewIssue', (at) => ({ ...at.plan, x: 0.4, y: 0.5 })),
  stop('inspection-before', 'Inspection', (at) => at.scheduled),
  stop('audit', 'Inspection', (at) => at.audit),
  stop('audit-list', 'Inspection', (at) => at.audit, onPhone('All items')),
  stop('audit-plan', 'Inspection', (at) => at.audit, 'Show the plan'),
  stop('audit-reason', 'Inspection', (at) => at.audit, 'Not accessible$'),
  stop('audit-note', 'Inspection', (at) => at.audit, 'Note and photos'),
  stop('storage', 'Storage'),
];

/** These save work, so they come last. */
export const offlineStops = [
  stop('audit-fail', 'Inspection', (at) => at.audit, loseSignal, 'Fail$', see(/ failed$/)),
  stop('plan-offline', 'NewRecord', newSeal, loseSignal, type('Room', 'Riser 2'), 'Save draft'),
  stop('portfolio-offline', 'Portfolio', null, loseSignal),
  stop('sync-offline', 'Sync', null, loseSignal),
  stop('sign-out-offline', 'Settings', null, loseSignal, 'Sign out'),
];
