import { expect } from '@playwright/test';

import { DAY } from '@emberseal/domain/calendar/dates';

import type { SeededOrganisation } from '../../../dev/seed/organisation';
import { seedSite } from '../../../dev/seed/site';
import { testStack, urlOf } from '../../../dev/stack/address';
import { seedInspection } from '../../e2e/steps/inspections';
import { savePhoto, takePhoto } from '../../e2e/steps/media';
import { linkMailedTo } from '../../e2e/steps/people';
import { pointIn, planOn } from '../../e2e/steps/plans';
import { seedPlan } from '../../e2e/support/plan';
import { seedRecord, seedSystem } from '../../e2e/support/records';
import { onFullDisk, withNo } from '../faults';
import { control, loseSignal, onFrom, regainSignal, see, stopsIn, type, type Step } from '../stop';

/** A site with a plan and no work. The rest of what it names is added along the way. */
export async function seedNewSite(organisation: SeededOrganisation) {
  const site = await seedSite(organisation);
  const { siteId } = site;
  return {
    ...site,
    site: { siteId },
    plan: { siteId, planId: await seedPlan(site) },
    item: { siteId, itemId: 'unpinned' },
    issue: { siteId, issueId: 'gap' },
    audit: { siteId, inspectionId: 'audit' },
  };
}

type NewSite = Awaited<ReturnType<typeof seedNewSite>>;

const stop = stopsIn<NewSite>();
const next = onFrom<NewSite>;

const newSeal = (itemId: string) => (at: NewSite) => ({
  ...at.site,
  itemId,
  formId: 'penetration-seal',
});

const addSystem: Step<NewSite> = (_page, at) => seedSystem(at);

const addWork: Step<NewSite> = async (_page, at) => {
  const pin = { planId: at.plan.planId, x: 0.5, y: 0.5 };
  for (const itemId of ['first', 'second']) await seedRecord(at, { itemId, pin });
  await seedRecord(at, { itemId: 'unpinned', recordId: 'unpinned' });
  const values = { title: 'Gap around new cable', severity: 'high' } as const;
  const issue = { issueId: 'gap', itemId: 'unpinned', inspectionId: null, values };
  await at.inspector.run('issue.raise', at.siteId, issue);
  await seedInspection(at, { inspectionId: 'audit' });
};

const pressRing: Step<NewSite> = async (page) => {
  const { x, y } = await pointIn(planOn(page).getByRole('button', { name: /^2 pins/ }));
  await page.mouse.click(x, y);
};

const breakUploads: Step<NewSite> = async (page, _at, device) => {
  device.allowConsole(/status of 503/);
  await page.clock.install();
  await page.reload();
  await device.context.route(`${urlOf(testStack, 'media')}/**`, (route) =>
    route.request().method() === 'PUT' ? route.fulfill({ status: 503 }) : route.continue(),
  );
};

const waitOutRetries: Step<NewSite> = async (page) => {
  await expect(async () => {
    if (await page.getByText('Trying again soon').isVisible())
      await page.clock.fastForward('10:00');
    expect(await page.getByText('Failed. Safe on this device.').isVisible()).toBe(true);
  }).toPass({ intervals: [200] });
  await see('Needs a look')(page);
};

const saveOnFullDisk = onFullDisk(async (page) => {
  await control(page, 'Save issue').click();
  await see('storage is full')(page);
});

const answerReadsWith =
  (answer: 'newer' | 'failure'): Step<NewSite> =>
  async (page, _at, device) => {
    device.allowConsole(/saved by a newer version|The disk has failed/);
    await page.addInitScript((kind) => {
      const { get } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.get = function (key) {
        if (kind === 'failure') throw new Error('The disk has failed.');
        return Object.defineProperty(get.call(this, key), 'result', { value: '99' });
      };
    }, answer);
    await page.goto('/');
  };

const withdrawAccess: Step<NewSite> = async (page, { organisation, siteId, teamId }, device) => {
  await organisation.setSiteTeams(siteId, { [teamId]: 'read' });
  await device.goOnline();
  await see(/Not saved$/)(page);
  await expect(page.getByText('Waiting to send', { exact: true })).toBeHidden();
};

const retireThisVersion: Step<NewSite> = (_page, _at, device) =>
  device.context.route(`${urlOf(testStack, 'functions')}/**/{checkIn,sync}`, (route) =>
    route.fulfill({ json: { result: { denied: 'updateRequired' } } }),
  );

const openAfter =
  (days: number): Step<NewSite> =>
  async (page) => {
    await page.clock.setSystemTime(Date.now() + days * DAY);
    await page.reload();
  };

const followResetLinkInVain: Step<NewSite> = async (page, { inspector }, device) => {
  device.allowConsole(/ERR_FAILED/);
  const check = `${urlOf(testStack, 'functions')}/**/readLink`;
  await device.context.route(check, (route) => route.abort());
  await page.goto(await linkMailedTo(inspector.email, /password/));
  await see('could not be checked')(page);
  await device.context.unroute(check);
};

const takeOverInAnotherTab: Step<NewSite> = async (_page, _at, { context }) => {
  const other = await context.newPage();
  await other.goto('/');
};

/** An installer's first days on a new site, where everything then goes wrong, in this order. */
export const mishapStops = [
  stop('site-unstarted', 'Site', (at) => at.site),
  next('site-records-empty', 'Records'),
  next('site-issues-empty', 'Issues'),
  next('site-inspections-empty', 'Inspections'),
  next('site-documents-empty', 'Documents'),
  stop('form-system-empty', 'NewRecord', newSeal('typed'), 'Tested', 'Tested system:'),
  next('form-not-listed', 'Not listed', 'Use this system'),
  next(
    'form-now-listed',
    type('Maker', 'Test maker'),
    type('Reference', 'test 1'),
    'Use this system',
    addSystem,
    see('The library now has'),
  ),
  next('form-system-checked', 'Use it', see(/^Not checked$/)),
  stop('plan-empty', 'Plan', (at) => at.plan),
  next('plan-list-empty', 'Plan actions', 'List of pins'),
  next('plan-same-spot', 'Close', addWork, pressRing, see('2 pins here')),
  next('plan-placing', 'Close', 'Plan actions', 'Place on plan'),
  stop('record-level', 'Record', (at) => at.item, 'More actions', 'Set building and level'),
  stop(
    'audit-fixed',
    'Inspection',
    (at) => at.audit,
    'Start inspection',
    'Pass$',
    see('1 of 3'),
    'Pass$',
    see('Still present'),
    'Pass$',
    see('Fixed?'),
  ),
  next('audit-known-issue', 'Not fixed', 'Fail$', see('already logged')),
  next('audit-done', 'Still present', see('Every item has a result')),
  next('audit-finish', 'Finish inspection'),
  stop('issue-evidence', 'Issue', (at) => at.issue, 'Add evidence', 'Save evidence'),
  stop('crash', 'Record', (at) => at.item, withNo('textarea', 'Raise an issue')),
  stop('markup-next', 'NewRecord', newSeal('saved'), breakUploads, 'Both', (page) =>
    takePhoto(page, 'After photo'),
  ),
  next('form-photos', savePhoto),
  next('draft-saved', 'Save draft', see('2 pins')),
  stop('upload-retrying', 'Sync', null, see('Trying again soon')),
  next('upload-failed', waitOutRetries),
  stop(
    'storage-full',
    'NewIssue',
    (at) => at.site,
    loseSignal,
    type('Title', 'Loose collar'),
    saveOnFullDisk,
  ),
  next('issue-raised', 'Save issue', see('Loose collar')),
  stop('sync-refused', 'Sync', null, withdrawAccess),
  next('sync-refused-content', 'Loose collar'),
  next('sync-refused-discard', 'Close', 'Discard$'),
  next('sync-stranded-files', 'Cancel', 'Discard files'),
  stop('drafts-withdrawn', 'MyDrafts', null, /Penetration seal/),
  stop('form-withdrawn', 'NewIssue', (at) => at.site),
  stop('sync-too-old', 'Sync', null, retireThisVersion, 'Sync now', see('too old to sync')),
  stop('portfolio-too-old', 'Portfolio'),
  next('portfolio-locking', loseSignal, openAfter(27), see('Find a signal within')),
  next('locked', openAfter(31), see('Locked after 30 days')),
  next('sign-in-offline', type('Password', 'any'), 'Sign in', (page) =>
    page.getByRole('alert').waitFor(),
  ),
  next('forgot-password-sent', regainSignal, 'Forgotten', 'Send link', see('Check your e-mail')),
  next('password-link-unchecked', followResetLinkInVain),
  next('crash-whole-app', withNo('input', 'Try again')),
  next('password-link', 'Try again', see('New password')),
  next('other-tab', takeOverInAnotherTab, see('Open in another tab')),
  next('storage-newer', answerReadsWith('newer'), see('Update Emberseal')),
  next('storage-unreadable', answerReadsWith('failure'), see('Storage could not be read')),
];
