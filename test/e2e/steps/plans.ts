import { expect, type Locator, type Page } from '@playwright/test';

import type { Point } from '@emberseal/domain/plans/model';

import { pickWith, type Files } from './controls';

const DRAWING_TIME = { timeout: 120_000 };

export const planUrl = (siteId: string, planId: string) => `/sites/${siteId}/plans/${planId}`;

export const planOn = (page: Page) => page.getByRole('group', { name: /^Plan of / });

/** A single pin, by its number or any other part of a label such as "Pin K7-0142, Draft". */
export const pinOn = (page: Page, words = '') =>
  planOn(page).getByRole('button', { name: new RegExp(`^Pin (?!at the cross).*${words}`) });

/** A point of the window, given as fractions of an element, once that has stopped moving. */
export async function pointIn(element: Locator, { x, y } = { x: 0.5, y: 0.5 }): Promise<Point> {
  await element.waitFor();
  const handle = await element.elementHandle();
  await handle?.waitForElementState('stable');
  await handle?.dispose();
  const box = await element.boundingBox();
  if (!box) throw new Error('The element is not showing.');
  return { x: Math.round(box.x + x * box.width), y: Math.round(box.y + y * box.height) };
}

/** Presses and holds until a form opens. `at` is in fractions of the frame. Gives the point pressed. */
export async function longPressPlan(page: Page, at?: Point): Promise<Point> {
  const point = await pointIn(planOn(page), at);
  await page.mouse.move(point.x, point.y);
  await page.mouse.down();
  await expect(page).toHaveURL(/\/new-(record|issue)/);
  await page.mouse.up();
  return point;
}

/** For after Add pin, Pin a defect, Same as last, Move pin or Place on plan. */
export async function tapPlan(page: Page, at?: Point): Promise<Point> {
  await expect(page.getByRole('button', { name: 'Pin at the cross' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  const point = await pointIn(planOn(page), at);
  await page.mouse.click(point.x, point.y);
  return point;
}

export async function choosePlanAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Plan actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** On Upload plan or Replace drawing. */
export async function choosePlanFiles(page: Page, files: Files): Promise<void> {
  await pickWith(page, /^(Choose files?|More files|Another file)$/, files);
}

/** Waits for the previews, confirms, and waits until the tiles are stored. */
export async function savePlanFiles(page: Page): Promise<void> {
  const save = page.getByRole('button', { name: /^(Add (\d+ )?plans?|Replace drawing)$/ });
  await expect(save).toHaveAttribute('aria-busy', 'false', DRAWING_TIME);
  await save.click();
  await expect(page).not.toHaveURL(/\/upload/, DRAWING_TIME);
}

/** From a site's Plans tab, or the list of plans to switch to. Ends with the drawing showing. */
export async function openPlan(page: Page, name: string): Promise<void> {
  await page.getByRole('button').getByText(name, { exact: true }).click();
  const plan = page.getByRole('group', { name: `Plan of ${name}` });
  await expect(plan.locator('img').first()).toBeVisible();
}
