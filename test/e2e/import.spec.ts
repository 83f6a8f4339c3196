import type { Page } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';

import { OLD_REGISTER } from '../support/registers';
import { pickWith, press } from './steps/controls';
import { pinOn, tapPlan } from './steps/plans';
import { expect, test } from './support/fixtures';
import { seedPlan } from './support/plan';

function chooseRegister(page: Page, content: string) {
  const file = {
    name: 'Old register.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content, 'latin1'),
  };
  return pickWith(page, /^(Choose|Choose another|Import another) file$/, file);
}

test('offline, a manager undoes a wrong import, imports the right register, mends a row, and pins what came in', async ({
  site,
  openDevice,
}) => {
  await seedPlan(site);
  const device = await openDevice(site.manager, { url: `/sites/${site.siteId}/import` });
  const { page } = device;
  const shows = (text: string) => expect(page.getByText(text)).toBeVisible();
  await device.goOffline();

  await chooseRegister(page, 'Ref,Block,Level,Location\n001,A,GF,Wrong riser');
  await page.getByRole('tab', { name: 'Preview' }).click();
  await press(page, 'Import 1 item');
  await press(page, 'Undo');
  await press(page, 'Delete 1 item');
  await shows('Bring in an existing register');

  await chooseRegister(page, '%PDF-1.7');
  await shows('This is not a CSV file or an .xlsx workbook');
  await chooseRegister(page, OLD_REGISTER);
  await shows('Size, split into width and height');
  await press(page, 'Next');
  await press(page, /^1hr/);
  await page.getByRole('dialog').getByText('E 60', { exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Next');

  await shows('Row 10 · Size · “large”');
  await shows('Row 5 has this number too');
  await expect(page.getByRole('button', { name: 'Import 4 items' })).toBeHidden();
  await page.getByRole('radio', { name: '3 Apr 2024' }).click();
  const downloading = page.waitForEvent('download');
  await press(page, 'Download rows to mend');
  const workbook = await (await downloading).path();
  const [, ...toMend] = await readSheet(workbook);
  expect(toMend).toEqual([expect.arrayContaining(['005', 'large', '31/02/2024'])]);
  await press(page, 'Import 4 items');
  await shows('4 items imported');
  await pickWith(page, 'Import another file', workbook);
  await shows('· 1 row');

  await chooseRegister(page, OLD_REGISTER.replace('large', '600x600').replace('31/02', '28/02'));
  await page.getByRole('tab', { name: 'Preview' }).click();
  await expect(page.getByRole('group', { name: '4 already here' })).toBeVisible();
  await press(page, 'Import 1 item');

  await press(page, 'Place on plan');
  await shows('Tap where 001 is');
  await tapPlan(page, { x: 0.3, y: 0.45 });
  await expect(pinOn(page, '001, Unverified')).toBeVisible();
  await shows('Tap where 002 is');

  await device.goOnline();
  await device.waitForSync();
  const records = await site.organisation.rows(site.siteId, 'records');
  const standing = records.filter(({ deleted }) => !deleted);
  expect(standing.map(({ status }) => status)).toEqual(Array(5).fill('imported'));
  expect(records.find(({ values }) => values.room === 'Café')?.values.rating).toBe('E 60');
});
