import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { testStack } from '../../dev/stack/address';
import { serverEnvironment } from '../../dev/stack/environment';
import { inRoot } from '../../scripts/root';
import { answerBox, submitRecord, typeAnswer } from './steps/forms';
import { addPhoto } from './steps/media';
import { linkMailedTo, pressLast, setPassword, signOut } from './steps/people';
import { chooseFromMenu, createSite } from './steps/sites';
import { expect, test } from './support/fixtures';
import { seedQuickForm } from './support/records';
import { storedFor } from './support/storedState';

const provision = (...options: string[]) =>
  promisify(execFile)('npm', ['run', 'provision', '--', ...options], {
    cwd: inRoot(),
    env: { ...process.env, ...serverEnvironment(testStack) },
  });

test('acceptance 01: an inspector invited into a team sees only that team’s site', async ({
  openDevice,
}) => {
  test.slow();
  const domain = `${randomUUID().slice(0, 8)}.emberseal.test`;
  const { stdout } = await provision(
    '--name=Example Fire',
    '--time-zone=Europe/London',
    `--admin=First Admin <admin@${domain}>`,
  );
  expect(stdout).toContain(`An invitation was sent to admin@${domain}`);

  const url = await linkMailedTo(`admin@${domain}`, /Join Example Fire/);
  const admin = await openDevice(null, { url, width: 'desk' });
  const { page } = admin;
  await expect(page.getByLabel('Your name')).toHaveValue('First Admin');
  await setPassword(page, 'batt and mastic');
  await expect(page.getByText('No sites yet')).toBeVisible();
  for (const name of ['Harbour View', 'Mill Court']) {
    await page.goto('/');
    await createSite(page, { name });
  }

  await page.goto('/people?tab=teams');
  await pressLast(page, 'Create team');
  await page.getByLabel('Team name').fill('North crew');
  await page.keyboard.press('Enter');
  await pressLast(page, 'Give access');
  await page.getByRole('checkbox', { name: 'Harbour View' }).check();
  await pressLast(page, 'Give access');
  await expect(page.getByRole('button', { name: 'Write access: Harbour View' })).toBeVisible();

  await page.getByRole('tab', { name: /People/ }).click();
  await pressLast(page, 'Invite people');
  await page.getByLabel('E-mail addresses').fill(`New Inspector <Inspector@${domain}>`);
  await page.getByRole('checkbox', { name: 'North crew' }).check();
  await pressLast(page, 'Send invitation');
  await page.getByRole('button', { name: /New Inspector/ }).click({ timeout: 45_000 });
  await expect(page.getByText('Through North crew')).toBeVisible();
  await expect(page.getByText('Write', { exact: true }).filter({ visible: true })).toBeVisible();

  const invitation = await linkMailedTo(`inspector@${domain}`, /Join Example Fire/);
  const { page: phone } = await openDevice(null, { url: invitation });
  await setPassword(phone, 'collar and wrap');
  await expect(phone.getByText('Harbour View')).toBeVisible();
  await expect(phone.getByText('Mill Court')).toBeHidden();

  await admin.goOffline();
  await page.goto('/');
  await page.getByText('Mill Court').click();
  await chooseFromMenu(page, 'Site actions', 'Site access');
  await pressLast(page, 'Give access');
  await page.getByRole('checkbox', { name: 'North crew' }).check();
  await page.getByRole('radio', { name: 'Read' }).check();
  await pressLast(page, 'Give access');
  await expect(page.getByRole('button', { name: 'Read access: North crew' })).toBeVisible();
  await admin.goOnline();
  await page.goto('/activity');
  await expect(phone.getByText('Mill Court')).toBeVisible({ timeout: 45_000 });
  await expect(page.getByText('“North crew” given read access to Mill Court')).toBeVisible();
  await expect(page.getByText('New Inspector accepted their invitation')).toBeVisible();

  await phone.goto(invitation);
  await expect(phone.getByText('This link cannot be used')).toBeVisible();
});

test('deactivation wipes a shared browser of one person, and leaves a colleague’s unsent work', async ({
  site,
  openDevice,
}) => {
  test.slow();
  const { organisation, siteId, inspector, manager } = site;
  await seedQuickForm(site);
  const [shared, { page: desk }] = await Promise.all([
    openDevice(manager),
    openDevice(site.admin, { url: `/people/${inspector.id}` }),
  ]);
  const { page } = shared;
  async function recordOffline(room: string) {
    await shared.goOffline();
    await page.goto(`/sites/${siteId}/new-record/${room}?formId=quick-seal`);
    await typeAnswer(page, 'Room', room);
    await addPhoto(page, 'Photo');
    await submitRecord(page);
    await expect(answerBox(page, 'Room')).toBeHidden();
  }
  async function reconnect() {
    await shared.goOnline();
    await page.goto('/');
  }

  await recordOffline('Kept');
  await signOut(page);
  const colleagues = await storedFor(page, manager);
  expect(Object.keys(colleagues).sort()).toEqual(['files', 'work']);
  await reconnect();
  await shared.signIn(inspector);
  await recordOffline('Wiped');
  expect(Object.keys(await storedFor(page, inspector)).sort()).toEqual(['copy', 'files', 'work']);

  await pressLast(desk, 'Deactivate');
  await expect(desk.getByRole('dialog')).toContainText('Last synced');
  await pressLast(desk, 'Deactivate');
  await expect(desk.getByRole('dialog')).toBeHidden({ timeout: 45_000 });
  await expect(desk.getByRole('button', { name: 'Reactivate' })).toBeVisible();

  // Firebase Authentication answers a disabled account's session with a 400.
  shared.allowConsole(/status of 400/);
  await reconnect();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible({ timeout: 45_000 });
  expect(await storedFor(page, inspector)).toEqual({});
  expect(await storedFor(page, manager)).toEqual(colleagues);

  await shared.signIn(manager);
  await shared.waitForSync();
  expect(await organisation.rows(siteId, 'records')).toMatchObject([{ values: { room: 'Kept' } }]);
});

test('a forgotten password is reset by mail, then changed in Settings', async ({
  site,
  openDevice,
}) => {
  const { email } = site.viewer;
  const device = await openDevice(null);
  const { page } = device;
  await page.getByLabel('E-mail address').fill(email.toUpperCase());
  await pressLast(page, 'Forgotten your password?');
  await pressLast(page, 'Send link');
  await expect(page.getByText('Check your e-mail')).toBeVisible({ timeout: 45_000 });
  await page.goto(await linkMailedTo(email, /Reset/));
  await setPassword(page, 'batt and mastic');

  await page.goto('/settings');
  await pressLast(page, 'Change password');
  await page.getByLabel('Current password', { exact: true }).fill('batt and mastic');
  await page.getByLabel('New password', { exact: true }).fill('collar and wrap');
  await pressLast(page, 'Change password');
  await expect(page.getByText('Password changed')).toBeVisible();
  await signOut(page);
  await device.signIn({ email, password: 'collar and wrap' });
});
