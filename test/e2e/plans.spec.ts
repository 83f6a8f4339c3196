import type { Locator, Page } from '@playwright/test';

import type { Point } from '@emberseal/domain/plans/model';

import { chooseForm, submitRecord, typeAnswer } from './steps/forms';
import {
  choosePlanAction,
  longPressPlan,
  openPlan,
  pinOn,
  planOn,
  planUrl,
  pointIn,
  tapPlan,
} from './steps/plans';
import { expect, test } from './support/fixtures';
import { seedPlan } from './support/plan';
import { seedQuickForm, seedRecord } from './support/records';

const press = (page: Page, name: string) => page.getByRole('button', { name }).click();

async function expectAt(pin: Locator, wanted: Point, within = 2) {
  const distance = async () => {
    const { x, y } = await pointIn(pin);
    return Math.hypot(x - wanted.x, y - wanted.y);
  };
  await expect.poll(distance).toBeLessThanOrEqual(within);
}

test('acceptance 02: a long press pins a record at that spot, at any zoom, and a tap opens it', async ({
  site,
  openDevice,
}) => {
  await seedQuickForm(site);
  const { page } = await openDevice(site.inspector, {
    url: planUrl(site.siteId, await seedPlan(site)),
  });

  async function recordAt(at: Point, count: number) {
    const pressed = await longPressPlan(page, at);
    if (count === 1) await chooseForm(page, 'Quick seal');
    await typeAnswer(page, 'Room', `Riser ${count}`);
    await submitRecord(page);
    await expect(page.getByText('Just saved')).toBeVisible();
    const pin = pinOn(page, `-000${count}, In progress`);
    await expectAt(pin, pressed);
    return pin;
  }

  const first = await recordAt({ x: 0.55, y: 0.45 }, 1);
  await press(page, 'Zoom in');
  await pointIn(first);
  const second = await recordAt({ x: 0.2, y: 0.7 }, 2);
  await second.hover();
  await page.mouse.wheel(0, -370);
  await pointIn(second);
  await recordAt({ x: 0.83, y: 0.21 }, 3);

  await second.click();
  await expect(page.getByRole('heading', { name: /-0002/ })).toBeVisible();
  await expect(page.getByText('Riser 2', { exact: true })).toBeVisible();
});

test('lifting a finger after a long press does not press what has opened beneath it', async ({
  site,
  openDevice,
}) => {
  await seedQuickForm(site);
  const url = planUrl(site.siteId, await seedPlan(site));
  const { page, context } = await openDevice(site.inspector, { url, hasTouch: true });
  const screen = await context.newCDPSession(page);
  const touchPoints = [await pointIn(planOn(page), { x: 0.5, y: 0.35 })];
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect(page.getByText('Quick seal')).toBeVisible();
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await chooseForm(page, 'Quick seal');
});

test('a viewer pinches, drags, filters, finds a pin, chooses among pins on one spot, and returns to the same place', async ({
  site,
  openDevice,
}) => {
  const planId = await seedPlan(site);
  await seedRecord(site, { pin: { planId, x: 0.3, y: 0.4 }, submit: false });
  await seedRecord(site, { pin: { planId, x: 0.8, y: 0.8 } });
  await seedRecord(site, { pin: { planId, x: 0.8, y: 0.8 } });
  const device = await openDevice(site.viewer, {
    url: planUrl(site.siteId, planId),
    hasTouch: true,
  });
  const { page } = device;
  const draft = pinOn(page, 'T1-0001, Draft');
  const ring = planOn(page).getByRole('button', { name: '2 pins: 2 in progress' });
  const shownWidth = async () => (await planOn(page).locator('img').boundingBox())?.width ?? 0;
  const start = await pointIn(draft);
  await expect(page.getByRole('button', { name: 'Add pin' })).toBeHidden();

  const screen = await device.context.newCDPSession(page);
  for (let spread = 20; spread <= 80; spread += 4) {
    const touchPoints = [-spread, spread].map((y, id) => ({ id, x: start.x, y: start.y + y }));
    const type = spread === 20 ? 'touchStart' : 'touchMove';
    await screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(shownWidth).toBeGreaterThan(700);
  await expectAt(draft, start, 8);

  await press(page, 'Fit to screen');
  await expect.poll(shownWidth).toBeCloseTo(390);
  await planOn(page).dblclick();
  await expect.poll(shownWidth).toBeCloseTo(780);
  const held = await pointIn(draft);
  await page.mouse.move(held.x, held.y);
  await page.mouse.down();
  await page.mouse.move(held.x + 20, held.y);
  const dragged = await pointIn(draft);
  await page.mouse.move(held.x + 120, held.y + 50, { steps: 4 });
  await expectAt(draft, { x: dragged.x + 100, y: dragged.y + 50 });
  await page.mouse.up();
  await planOn(page).press('0');
  await expectAt(draft, start);

  await press(page, 'Draft 1');
  await expect(ring).toBeHidden();
  await press(page, 'All 3');
  await ring.tap();
  await page.getByRole('dialog').getByRole('button', { name: 'T1-0003' }).click();
  await expect(page.getByRole('heading', { name: 'T1-0003' })).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Find by number');
  await page.getByLabel('Number, label or room').fill('t1 0001');
  await page.keyboard.press('Enter');
  await expect(draft).toContainText('T1-0001');
  await expectAt(draft, await pointIn(planOn(page)));

  await press(page, 'Back');
  await openPlan(page, 'Ground floor');
  await expectAt(draft, await pointIn(planOn(page)));
});

test('at a desk, items are placed at one click each, and a pin moves to another plan and back', async ({
  site,
  openDevice,
}) => {
  const planId = await seedPlan(site);
  await seedPlan(site, { name: 'Roof plan', level: 'Roof', order: 1 });
  for (let count = 0; count < 3; count++) await seedRecord(site);
  const { page } = await openDevice(site.manager, {
    url: planUrl(site.siteId, planId),
    width: 'desk',
  });
  const asksFor = (number: string) =>
    expect(page.getByText(`Tap where ${number} is`)).toBeVisible();

  await choosePlanAction(page, 'Place on plan');
  await asksFor('T1-0001');
  await expectAt(pinOn(page, 'T1-0001'), await tapPlan(page, { x: 0.3, y: 0.3 }));
  await asksFor('T1-0002');
  await press(page, 'Skip');
  await asksFor('T1-0003');
  await tapPlan(page, { x: 0.7, y: 0.3 });
  await press(page, 'Undo T1-0003');
  await asksFor('T1-0003');
  await planOn(page).press('Enter');
  await expectAt(pinOn(page, 'T1-0003'), await pointIn(planOn(page)));
  await press(page, 'Done');

  await choosePlanAction(page, 'List of pins');
  await press(page, 'Move pin T1-0001');
  await press(page, 'Switch plan');
  await openPlan(page, 'Roof plan');
  await tapPlan(page, { x: 0.4, y: 0.6 });
  await expect(pinOn(page, 'T1-0001')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'T1-0001' })).toBeVisible();
  await press(page, 'Undo');
  await expect(pinOn(page)).toBeHidden();

  await press(page, 'Pin a defect');
  await tapPlan(page, { x: 0.4, y: 0.4 });
  await expect(page).toHaveURL(/new-issue\?.*x=0\.\d+/);
});
