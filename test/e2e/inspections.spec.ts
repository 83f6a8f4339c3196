import type { Page } from '@playwright/test';

import { addMonths, dateText, dayIn } from '@emberseal/domain/calendar/dates';

import { press } from './steps/controls';
import { pickAnswer } from './steps/forms';
import {
  fail,
  finishInspection,
  giveReason,
  goToItem,
  pass,
  seedInspection,
  showing,
  topSheet,
} from './steps/inspections';
import { expect, test } from './support/fixtures';
import { seedRecord } from './support/records';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const seen = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

for (const offline of [false, true]) {
  const circumstance = offline ? ', offline until the end' : '';

  test(`acceptance 08: a failed check raises an issue that the log finds by its title${circumstance}`, async ({
    site,
    openDevice,
  }) => {
    const { number, itemId } = await seedRecord(site);
    const device = await openDevice(site.inspector, { url: await seedInspection(site) });
    const { page } = device;
    if (offline) await device.goOffline();

    await press(page, 'Start inspection');
    await fail(page, number);
    await press(topSheet(page), 'Raise an issue');
    await pickAnswer(page, 'Defect', 'Unsealed penetration');
    await expect(page.getByRole('radio', { name: 'Critical' })).toBeChecked();
    await page.getByRole('textbox', { name: 'Title' }).fill('Gap behind the café');
    await press(page, 'Save issue');
    await expect(seen(page, '1 of 1 checked · 1 failed')).toBeVisible();

    await press(page, 'Back');
    await openTab(page, 'Issues');
    await page.getByRole('searchbox', { name: 'Search issues' }).fill('no such thing');
    await expect(seen(page, 'No issues match')).toBeVisible();
    await page.getByRole('searchbox', { name: 'Search issues' }).fill('BEHIND THE CAFE');
    await expect(page.getByRole('button', { name: 'Gap behind the café' })).toBeVisible();

    await device.goOnline();
    await device.waitForSync();
    expect(await site.organisation.rows(site.siteId, 'issues')).toMatchObject([
      { itemId, values: { title: 'Gap behind the café', remedy: 'Install tested system' } },
    ]);
  });

  test(`acceptance 09: an issue closes only with a note or photo${circumstance}`, async ({
    site,
    openDevice,
  }) => {
    const { siteId } = site;
    const values = { title: 'Loose collar', severity: 'high' } as const;
    await site.inspector.run('issue.raise', siteId, {
      issueId: 'collar',
      itemId: null,
      inspectionId: null,
      values,
    });
    const device = await openDevice(site.manager, { url: `/sites/${siteId}/issues/collar` });
    const { page } = device;
    if (offline) await device.goOffline();

    await press(page, 'Close issue');
    const note = page.getByRole('textbox', { name: 'Resolution note' });
    await note.fill('   ');
    await press(topSheet(page), 'Close issue');
    await expect(seen(page, 'Add a resolution note or a photo.')).toBeVisible();
    await note.fill('Refixed with steel anchors');
    await press(topSheet(page), 'Close issue');
    await expect(seen(page, /^Closed .* by Test manager$/)).toBeVisible();

    await device.goOnline();
    await device.waitForSync();
    expect(await site.organisation.row(siteId, 'issues', 'collar')).toMatchObject({
      status: 'closed',
      closedAt: expect.any(Number),
    });
  });

  test(`acceptance 10: finishing an annual audit sets the next one 12 months on${circumstance}`, async ({
    site,
    openDevice,
  }) => {
    const { siteId, organisation } = site;
    for (let made = 0; made < 3; made += 1) await seedRecord(site);
    const device = await openDevice(site.manager, { url: '/inspections' });
    const { page } = device;
    if (offline) await device.goOffline();

    await press(page, 'Schedule audit of Test site');
    await page.getByLabel('Due date').fill('2030-01-31');
    await press(page, 'Schedule');
    await page.getByRole('button', { name: /^Annual audit/ }).click();
    await press(page, 'Start inspection');
    await pass(page, 'T1-0001');
    await press(page, 'Undo');
    await pass(page, 'T1-0001');
    await expect(page.getByRole('button', { name: 'Finish inspection' })).toBeHidden();

    await press(page, 'All items');
    await press(page, 'Select many');
    await press(page, 'Select all');
    await press(page, '2 not accessible');
    await giveReason(page, 'Locked');
    await finishInspection(page);
    await expect(seen(page, '1 of 3 seen')).toBeVisible();
    const shownBeforeSync = await seen(page, /^Next audit /).textContent();

    await device.goOnline();
    await device.waitForSync();
    const { nextAuditDate, lastAudit } = await organisation.row(siteId, 'sites', siteId);
    const aYearOn = addMonths(dayIn('Europe/London', lastAudit?.completedAt ?? 0), 12);
    expect([nextAuditDate, shownBeforeSync]).toEqual([aYearOn, `Next audit ${dateText(aYearOn)}`]);
  });
}

test('two devices split one audit offline, disagree on an item, sync and finish', async ({
  site,
  openDevice,
}) => {
  const { siteId, organisation } = site;
  await seedRecord(site);
  const disputed = await seedRecord(site);
  await seedRecord(site);
  const url = await seedInspection(site);
  const devices = await Promise.all([
    openDevice(site.inspector, { url }),
    openDevice(site.manager, { url }),
  ]);
  const [{ page: first }, { page: second }] = devices;
  for (const device of devices) {
    await device.goOffline();
    await press(device.page, 'Start inspection');
  }

  await pass(first, 'T1-0001');
  await fail(first, 'T1-0002');
  await press(topSheet(first), 'Next item');
  await goToItem(second, 'T1-0002');
  await pass(second, 'T1-0002');
  await pass(second, 'T1-0003');

  for (const device of devices.toReversed()) {
    await device.goOnline();
    await device.waitForSync();
  }
  await expect(seen(first, /^3 of 3 checked/)).toBeVisible();
  await expect(showing(first, 'T1-0003')).toBeVisible();
  await finishInspection(first);
  await expect(seen(first, '3 of 3 seen')).toBeVisible();
  await expect(seen(second, /can no longer be changed/)).toBeVisible();
  await expect(second.getByRole('button', { name: 'Pass', exact: true })).toBeHidden();

  expect(await organisation.rows(siteId, 'checklists')).toHaveLength(1);
  expect(await organisation.rows(siteId, 'conflicts')).toMatchObject([{ itemId: disputed.itemId }]);
  expect((await organisation.row(siteId, 'items', disputed.itemId)).openFails).toHaveLength(1);
});
