import { expect, test } from './support/fixtures';
import { seedPlan } from './support/plan';
import { seedRecord } from './support/records';

test('with no network, a restarted browser opens the app on an address it has never visited', async ({
  site,
  openDevice,
}) => {
  const planId = await seedPlan(site);
  await seedRecord(site, { pin: { planId, x: 0.5, y: 0.5 } });
  const device = await openDevice(site.inspector, { persistent: true });
  await expect(device.page.getByRole('button', { name: site.name })).toBeVisible();
  await device.goOffline();

  const page = await device.reopen(`/sites/${site.siteId}`);
  await expect(page.getByRole('heading', { name: site.name })).toBeVisible();
  const fonts = await page.evaluate(() => Array.from(document.fonts, (font) => font.status));
  expect(fonts).toContain('loaded');
  expect(fonts).not.toContain('error');

  await site.manager.run('site.edit', site.siteId, { name: 'Riverside Infirmary' });
  await device.goOnline();
  await expect(page.getByRole('heading', { name: 'Riverside Infirmary' })).toBeVisible();
  await device.waitForSync();
});
