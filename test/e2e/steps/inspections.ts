import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Payload } from '@emberseal/domain/commands/registry';
import { WHOLE_SITE } from '@emberseal/domain/inspections/model';

import type { SeededSite } from '../../../dev/seed/site';
import { press } from './controls';

export const topSheet = (page: Page) => page.getByRole('dialog').last();

/** The site's manager schedules an inspection, by default an annual audit. Gives its address. */
export async function seedInspection(
  { siteId, teamId, manager }: SeededSite,
  given: Partial<Payload<'inspection.schedule'>> = {},
): Promise<string> {
  const usual = { teamId, dueDate: '2027-01-31', extent: WHOLE_SITE, repeatMonths: null };
  const schedule = {
    inspectionId: randomUUID(),
    type: 'annual_audit' as const,
    ...usual,
    ...given,
  };
  await manager.run('inspection.schedule', siteId, schedule);
  return `/sites/${siteId}/inspections/${schedule.inspectionId}`;
}

/** The number at the top of the checklist's card. */
export const showing = (page: Page, number: string) =>
  page.getByRole('heading', { name: number, exact: true });

export async function pass(page: Page, number: string): Promise<void> {
  await expect(showing(page, number)).toBeVisible();
  await press(page, 'Pass');
  await expect(showing(page, number)).toBeHidden();
}

/** Ends on the offer of an issue. */
export async function fail(page: Page, number: string): Promise<void> {
  await expect(showing(page, number)).toBeVisible();
  await press(page, 'Fail');
  await expect(topSheet(page)).toContainText(`${number} failed`);
}

export const giveReason = (page: Page, reason: string) =>
  topSheet(page).getByRole('radio', { name: reason }).click();

/** From the card, at phone width. */
export async function goToItem(page: Page, number: string): Promise<void> {
  await press(page, 'All items');
  await page.getByRole('button', { name: number }).click();
  await expect(showing(page, number)).toBeVisible();
}

export async function finishInspection(page: Page): Promise<void> {
  await press(page, 'Finish inspection');
  await press(topSheet(page), 'Finish');
  await expect(page.getByRole('heading', { name: /summary$/ })).toBeVisible();
}
