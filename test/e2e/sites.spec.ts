import sharp from 'sharp';

import { pickWith } from './steps/controls';
import { addBuilding, chooseFromMenu, createSite } from './steps/sites';
import { expect, test } from './support/fixtures';
import { seedRecord } from './support/records';

test('a manager sets up a site with no signal, and a client then reads it', async ({
  site,
  openDevice,
}) => {
  const phone = await openDevice(site.manager);
  const { page } = phone;
  await phone.goOffline();

  await createSite(page, { name: 'Mill Lane School', reference: 'ML-02' });
  for (const name of ['East wing', 'West wing', 'Spare wing']) await addBuilding(page, name);
  await chooseFromMenu(page, 'Actions for West wing', 'Move up');
  await chooseFromMenu(page, 'Actions for Spare wing', 'Remove building');
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await chooseFromMenu(page, 'Actions for East wing', 'Edit building');
  await page.getByLabel('Building name').fill('North wing');
  await page.getByLabel('Floors').fill('two');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Give a whole number from 1 to 200')).toBeVisible();
  await page.getByLabel('Floors').fill('2');
  await page.getByRole('button', { name: 'Save' }).click();
  await chooseFromMenu(page, 'Site actions', 'Set next audit date');
  await page.getByLabel('Next audit date').fill('2099-08-27');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('tab', { name: 'Documents' }).click();
  const create = { width: 60, height: 80, channels: 3, background: 'white' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  await pickWith(page, 'Add document: Reference documents', {
    name: 'Fire strategy.png',
    mimeType: 'image/png',
    buffer,
  });
  await expect(page.getByText('Fire strategy.png')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Fire strategy.png')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: /Mill Lane School.*4 pending changes/ }),
  ).toBeVisible();
  await phone.goOnline();
  await phone.waitForSync();

  const { page: desk } = await openDevice(site.viewer, {
    width: 'desk',
    timezoneId: 'America/Los_Angeles',
  });
  const card = desk.getByRole('button', { name: /^Mill Lane School/ });
  await expect(card).toContainText('ML-02 · 2 buildings');
  await expect(card).toContainText('Audit 27 Aug 2099');
  await expect(desk.getByRole('button', { name: 'Create site' })).toHaveCount(0);
  await card.click();
  await expect(desk.getByRole('heading', { name: 'wing' })).toHaveText(['West wing', 'North wing']);
  await expect(desk.getByRole('button', { name: /Add building|Actions for/ })).toHaveCount(0);
});

test('at a desk, one search finds a record, Back retraces each step, and archiving can be undone', async ({
  site,
  openDevice,
}) => {
  await seedRecord(site, { values: { room: 'Café kitchen' } });
  await seedRecord(site);
  const desk = await openDevice(site.manager, { width: 'desk' });
  const { page } = desk;
  const title = page.getByRole('heading', { level: 1 });
  const sidebar = (name: RegExp) => page.getByRole('navigation').getByRole('button', { name });
  const card = page.getByRole('button', { name: /^Renamed/ });
  await desk.goOffline();

  await page.getByRole('searchbox').fill('KITCHEN cafe');
  await expect(page.getByRole('button', { name: /^T1-/ })).toHaveText([/T1-0001/]);
  await page.getByRole('searchbox').fill('ts-01');
  await page.getByRole('button', { name: /^Test site/ }).click();
  await chooseFromMenu(page, 'Site actions', 'Edit site');
  await page.getByLabel('Site name').fill('Renamed');
  await page.getByRole('button', { name: 'Save' }).click();
  await chooseFromMenu(page, 'Site actions', 'Archive site');

  await sidebar(/^Portfolio/).click();
  await expect(page.getByText('Every site is archived')).toBeVisible();
  await sidebar(/^Settings/).click();
  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await page.goBack();
  await expect(title).toHaveText('Portfolio');
  await page.goBack();
  await expect(title).toHaveText('Renamed');
  await chooseFromMenu(page, 'Site actions', 'Restore site');
  await sidebar(/^Portfolio/).click();
  await expect(card).toBeVisible();

  await page.goto('/settings');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText('Not sent yet: 1 change.');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(title).toHaveText('Sign in');
  await desk.goOnline();
  await desk.signIn(site.manager);
  await expect(card).toBeVisible();
});
