import type { Locator, Page } from '@playwright/test';

import { answerBox } from './steps/forms';
import { seedInspection, showing } from './steps/inspections';
import { pinOn, planOn, planUrl } from './steps/plans';
import { expect, test } from './support/fixtures';
import { seedPlan } from './support/plan';
import { seedQuickForm, seedRecord } from './support/records';

const MOST_TABS = 70;

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();

async function tabTo(target: Locator): Promise<void> {
  await target.waitFor();
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`The Tab key never reaches ${target.toString()}.`);
}

async function enter(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await tabTo(button(page, name));
    await expect(button(page, name), 'The focus ring').toHaveCSS('outline-style', 'solid');
    await page.keyboard.press('Enter');
  }
}

async function typeIn(field: Locator, text: string): Promise<void> {
  await tabTo(field);
  await field.page().keyboard.insertText(text);
}

test('a seal is recorded, approved, audited and put right by keyboard alone', async ({
  site,
  openDevice,
}) => {
  const { organisation, siteId, manager } = site;
  await Promise.all([seedPlan(site), seedQuickForm(site), seedInspection(site)]);
  const device = await openDevice(null, { width: 'desk' });
  const { page } = device;

  await typeIn(page.getByLabel('E-mail address'), manager.email);
  await typeIn(page.getByLabel('Password', { exact: true }), manager.password);
  await page.keyboard.press('Enter');

  await enter(page, /^Test site/, /Ground floor Ground/, 'Add pin');
  await expect(planOn(page)).toBeFocused();
  await page.keyboard.press('Enter');
  await enter(page, /^Quick seal/);
  await typeIn(answerBox(page, 'Room'), 'Riser 2');
  await enter(page, 'Submit');
  await expect(page.getByText('Just saved')).toBeVisible();

  await enter(page, /^Review/, 'Approve');
  await expect(page.getByText('Nothing waits for you')).toBeVisible();

  await enter(page, /^Inspections/, /^Annual audit/, 'Start inspection', 'Fail', 'Raise an issue');
  await typeIn(answerBox(page, 'Description'), 'Gap beside the tray');
  await enter(page, 'Save issue', 'Finish inspection', 'Finish');
  await expect(showing(page, 'Annual audit summary')).toBeVisible();

  await enter(page, /^Issues/, /Test site ·/, 'Close issue');
  await typeIn(answerBox(page, 'Resolution note'), 'Resealed');
  await enter(page, 'Close issue');
  await expect(button(page, 'Reopen issue')).toBeVisible();

  await device.waitForSync();
  expect(await organisation.rows(siteId, 'records')).toMatchObject([
    { stage: 'approved', values: { room: 'Riser 2' } },
  ]);
  expect(await organisation.rows(siteId, 'issues')).toMatchObject([{ status: 'closed' }]);
});

test('pins are filtered, moved and opened from a list, and a sheet gives the focus back', async ({
  site,
  openDevice,
}) => {
  const planId = await seedPlan(site);
  await seedRecord(site, { pin: { planId, x: 0.2, y: 0.2 } });
  const { itemId } = await seedRecord(site, { pin: { planId, x: 0.5, y: 0.5 }, submit: false });
  const url = planUrl(site.siteId, planId);
  const { page } = await openDevice(site.inspector, { url, reducedMotion: 'reduce' });

  await enter(page, 'Plan actions');
  await tabTo(button(page, 'List of pins'));
  await page.keyboard.press('Escape');
  await expect(button(page, 'Plan actions')).toBeFocused();

  await enter(page, 'Draft 1', 'Plan actions', 'List of pins');
  await expect(page.getByRole('dialog')).toContainText('1 pin · Draft');
  await enter(page, 'Move pin T1-0002');
  await expect(planOn(page)).toBeFocused();
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Enter');
  await expect
    .poll(async () => (await site.organisation.row(site.siteId, 'items', itemId)).pin?.x)
    .toBeGreaterThan(0.5);

  await enter(page, 'Plan actions', 'List of pins', /T1-0002 Room 2/);
  await expect(answerBox(page, 'Room')).toHaveValue('Room 2');
});

test('with reduced motion, the plan jumps where it would glide', async ({ site, openDevice }) => {
  const planId = await seedPlan(site);
  await seedRecord(site, { pin: { planId, x: 0.4, y: 0.4 } });
  const url = planUrl(site.siteId, planId);
  const { page } = await openDevice(site.inspector, { url, reducedMotion: 'reduce' });

  const places = await pinOn(page).evaluate(async (pin) => {
    const seen = new Set([pin.getBoundingClientRect().x]);
    pin.dispatchEvent(new KeyboardEvent('keydown', { key: '+', bubbles: true }));
    for (let frame = 0; frame < 30; frame++) {
      await new Promise(requestAnimationFrame);
      seen.add(pin.getBoundingClientRect().x);
    }
    return seen.size;
  });
  expect(places).toBe(2);
});
