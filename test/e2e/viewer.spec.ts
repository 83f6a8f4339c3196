import type { Page } from '@playwright/test';

import { LAYOUT } from '@emberseal/domain/sync/layout';

import { testStack, urlOf } from '../../dev/stack/address';
import { newSeal } from '../support/seals';
import { seedInspection } from './steps/inspections';
import { planUrl } from './steps/plans';
import { expect, test } from './support/fixtures';
import { seedPlan } from './support/plan';
import { seedRecord } from './support/records';
import { idTokenOf } from './support/upload';

const CHANGING =
  /^(Add|Approve|Archive|Assign|Close issue|Create|Delete|Edit|Finish|Import|Mark|Move|New|Pin a|Raise|Remove|Rename|Replace|Restore|Same as|Save|Schedule|Send back|Start|Submit|Take|Upload|Void)\b/;

const changingControls = (page: Page) => page.getByRole('button', { name: CHANGING });

async function expectReadOnly(page: Page) {
  await expect(changingControls(page)).toHaveText([]);
  await expect(page.getByRole('textbox', { name: /^(?!Search)/ })).toHaveCount(0);
  for (const menu of await page.getByRole('button', { name: /actions/i }).all()) {
    await menu.click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expect(changingControls(page)).toHaveText([]);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
}

// The viewer's team has write access to the site, so only their role holds them back.
test('acceptance 05: a viewer sees no control that changes anything, and direct writes are refused', async ({
  site,
  openDevice,
  request,
}) => {
  const { siteId, viewer, inspector, organisation } = site;
  const planId = await seedPlan(site);
  const { itemId, recordId, number } = await seedRecord(site, { pin: { planId, x: 0.5, y: 0.5 } });
  const values = { title: 'Gap above the tray', severity: 'high' as const };
  await inspector.run('issue.raise', siteId, {
    issueId: 'gap',
    itemId,
    inspectionId: null,
    values,
  });
  const inspectionUrl = await seedInspection(site);
  const screens = {
    '/': 'Test site',
    [`/sites/${siteId}`]: 'Ground floor',
    [`/sites/${siteId}?tab=records`]: number,
    [`/sites/${siteId}?tab=issues`]: values.title,
    [`/sites/${siteId}?tab=inspections`]: 'Annual audit',
    [planUrl(siteId, planId)]: 'Defective',
    [`/sites/${siteId}/items/${itemId}`]: 'Room',
    [`/sites/${siteId}/issues/gap`]: values.title,
    [inspectionUrl]: 'Annual audit',
  };

  const [{ page: managers }, { page: viewers }] = await Promise.all([
    openDevice(site.manager),
    openDevice(viewer),
  ]);
  for (const [url, content] of Object.entries(screens)) {
    await test.step(url, async () => {
      await Promise.all([managers.goto(url), viewers.goto(url)]);
      await expect(changingControls(managers).first()).toBeVisible();
      await expect(viewers.getByText(content).filter({ visible: true }).first()).toBeVisible();
      await expectReadOnly(viewers);
    });
  }

  const { projectId } = testStack;
  const headers = { Authorization: `Bearer ${await idTokenOf(viewer)}` };
  const before = await organisation.rows(siteId, 'records');
  const documents = `${urlOf(testStack, 'firestore')}/v1/projects/${projectId}/databases/(default)/documents`;
  const record = `${documents}/${LAYOUT.rows(viewer.orgId, siteId, 'records')}/${recordId}`;
  const emptied = { fields: { json: { stringValue: '{}' } } };
  expect((await request.get(record, { headers })).status()).toBe(200);
  expect((await request.patch(record, { headers, data: emptied })).status()).toBe(403);
  expect((await request.delete(record, { headers })).status()).toBe(403);

  const data = await viewer.syncRequest([viewer.command(newSeal(siteId, 'seal'))]);
  const sync = `${urlOf(testStack, 'functions')}/${projectId}/us-central1/sync`;
  const reply = await request.post(sync, { headers, data: { data } });
  expect((await reply.json()).result.outcomes).toMatchObject([
    { status: 'refused', reason: 'Your role does not allow this change.' },
  ]);
  expect(await organisation.rows(siteId, 'records')).toEqual(before);
});
