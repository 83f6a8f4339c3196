import { expect, test } from './support/fixtures';
import { seedPlan } from './support/plan';
import { seedRecord } from './support/records';
import { hostReleases } from './support/releases';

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

test('a new version never interrupts typing, and opens at the next reload, even offline', async ({
  openDevice,
}) => {
  const host = await hostReleases();
  const device = await openDevice(null, { baseURL: host.url });
  const { page } = device;
  const email = page.getByLabel('E-mail address');
  const release = page.locator('html');
  await device.waitUntilAppIsStored();
  await email.fill('half-typed@');

  host.publishNext();
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await host.stop();
  await expect(email).toHaveValue('half-typed@');

  const secondTab = await device.context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.locator('html')).toHaveAttribute('data-release', '1');
  await secondTab.close();

  await device.goOffline();
  await page.reload();
  await expect(release).toHaveAttribute('data-release', '2');
  await expect(email).toBeVisible();
});
