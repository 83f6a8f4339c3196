import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { button, downloadWith } from './steps/controls';
import { answerBox, saveDraft, submitRecord, typeAnswer } from './steps/forms';
import { addPhoto } from './steps/media';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { seedQuickForm, seedRecord } from './support/records';

const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

for (const firstToSync of ['earlier', 'later'] as const) {
  test(`acceptance 11: the later edit wins when the ${firstToSync} one syncs first`, async ({
    site,
    openDevice,
  }) => {
    const { itemId, recordId, number } = await seedRecord(site, { submit: false });
    const url = `/sites/${site.siteId}/items/${itemId}`;
    const [earlier, later] = await Promise.all([
      openDevice(site.inspector, { url }),
      openDevice(site.manager, { url }),
    ]);
    async function editOffline(device: Device, room: string) {
      await device.goOffline();
      await typeAnswer(device.page, 'Room', room);
      await saveDraft(device.page);
      await device.page.goto('/sync');
      await expect(figure(device.page, '1 pending change')).toBeVisible();
    }
    await editOffline(earlier, 'Riser 1');
    await editOffline(later, 'Riser 2');

    for (const device of firstToSync === 'earlier' ? [earlier, later] : [later, earlier]) {
      await device.goOnline();
      await device.waitForSync();
    }
    for (const { page } of [earlier, later]) {
      await expect(figure(page, '1 conflict')).toBeVisible();
      await expect(figure(page, 'Kept')).toContainText('Riser 2');
      await expect(figure(page, 'In history')).toContainText('Riser 1');
    }
    await button(later.page, new RegExp(`^${number} · Room`)).click();
    await expect(later.page.getByText('History verified')).toBeVisible();
    await expect(later.page.getByText('Riser 1').filter({ visible: true }).first()).toBeVisible();

    await button(earlier.page, 'Use this one: Riser 1').click();
    await expect(figure(earlier.page, '0 conflicts')).toBeVisible();
    await earlier.waitForSync();
    const record = await site.organisation.row(site.siteId, 'records', recordId);
    expect(record.values.room).toBe('Riser 1');
  });
}

test('work saved offline outlives the browser and a refusal, and syncs once access is back', async ({
  site,
  openDevice,
}) => {
  const { organisation, siteId, teamId } = site;
  await seedQuickForm(site);
  const device = await openDevice(site.inspector, { persistent: true });
  await device.goOffline();
  await device.page.goto(`/sites/${siteId}/new-record/riser?formId=quick-seal`);
  await typeAnswer(device.page, 'Room', 'Basement riser');
  await addPhoto(device.page, 'Photo');
  await submitRecord(device.page);
  await expect(answerBox(device.page, 'Room')).toBeHidden();

  const page = await device.reopen('/sync');
  await expect(figure(page, '1 pending change')).toBeVisible();
  await expect(figure(page, '1 pending upload')).toBeVisible();
  await button(page, 'Sync now').click();
  await expect(page.getByText('There is no connection.')).toBeVisible();

  await organisation.setSiteTeams(siteId, {});
  await device.goOnline();
  await button(page, 'Sync now').click();
  await expect(page.getByText('You do not have access to this site.')).toBeVisible();
  await button(page, /· New record/).click();
  await expect(page.getByRole('dialog')).toContainText('Basement riser');
  await expect(page.getByRole('dialog').locator('img').first()).toBeVisible();
  await page.keyboard.press('Escape');

  const files = unzipSync(await readFile(await downloadWith(button(page, 'Export'))));
  expect(strFromU8(files['change.txt'] ?? new Uint8Array())).toContain('Room: Basement riser');
  expect(Object.keys(files)).toContainEqual(expect.stringMatching(/^files\/Photo .*\.jpg$/));

  await organisation.setSiteTeams(siteId, { [teamId]: 'write' });
  await button(page, 'Retry').click();
  await expect(page.getByText('Nothing waiting to send')).toBeVisible();
  expect(await organisation.rows(siteId, 'records')).toMatchObject([
    { values: { room: 'Basement riser' }, createdBy: { id: site.inspector.id } },
  ]);
});
