import { press } from './steps/controls';
import { answerBox, submitRecord, typeAnswer } from './steps/forms';
import { expect, test } from './support/fixtures';
import { seedPlan } from './support/plan';
import { seedQuickForm, seedRecord } from './support/records';
import { hostReleases } from './support/releases';

const newRecordUrl = (siteId: string, itemId: string) =>
  `/sites/${siteId}/new-record/${itemId}?formId=quick-seal`;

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

test('two tabs take turns with the store, so both records are kept and their numbers differ', async ({
  site,
  openDevice,
}) => {
  await seedQuickForm(site);
  const device = await openDevice(site.inspector, { url: newRecordUrl(site.siteId, 'first') });
  const { page: first } = device;
  await typeAnswer(first, 'Room', 'Riser 1');
  await expect(first.getByRole('heading', { name: /-0001$/ })).toBeVisible();
  await device.goOffline();

  const second = await device.context.newPage();
  await second.goto(newRecordUrl(site.siteId, 'second'));
  await expect(first.getByText('Open in another tab')).toBeVisible();
  await typeAnswer(second, 'Room', 'Riser 2');
  await submitRecord(second);

  await press(first, 'Use it here');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await expect(answerBox(first, 'Room')).toHaveValue('Riser 1');
  await submitRecord(first);
  await device.goOnline();
  await device.waitForSync();
  expect(await site.organisation.rows(site.siteId, 'items')).toMatchObject([
    { id: 'first', number: expect.stringMatching(/-0001$/), current: { location: 'Riser 1' } },
    { id: 'second', number: expect.stringMatching(/-0002$/), current: { location: 'Riser 2' } },
  ]);
});

test('a new version never interrupts a record, and reopens it at the next reload, even offline', async ({
  site,
  openDevice,
}) => {
  await seedQuickForm(site);
  const host = await hostReleases();
  const url = newRecordUrl(site.siteId, 'seal');
  const device = await openDevice(site.inspector, { baseURL: host.url, url });
  const { page } = device;
  const room = answerBox(page, 'Room');
  const release = page.locator('html');
  await device.waitUntilAppIsStored();
  await room.fill('Half-typed');

  host.publishNext();
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await host.stop();
  await expect(room).toHaveValue('Half-typed');

  const secondTab = await device.context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.locator('html')).toHaveAttribute('data-release', '1');
  await secondTab.close();

  await device.goOffline();
  await page.reload();
  await expect(release).toHaveAttribute('data-release', '2');
  await expect(room).toHaveValue('Half-typed');
});
