import { expect, type Page } from '@playwright/test';

/** Starts on Portfolio and ends on the new site. */
export async function createSite(
  page: Page,
  { name, reference = '', team }: { name: string; reference?: string; team?: string },
) {
  await page.getByRole('button', { name: 'Create site' }).click();
  const sheet = page.getByRole('dialog', { name: 'New site' });
  await sheet.getByLabel('Site name').fill(name);
  await sheet.getByLabel('Reference').fill(reference);
  if (team) await sheet.getByRole('radio', { name: team }).check();
  await sheet.getByRole('button', { name: 'Create site' }).click();
  await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
}

/** Starts and ends on a site's Plans tab. */
export async function addBuilding(page: Page, name: string) {
  await page.getByRole('button', { name: 'Add building' }).click();
  await page.getByLabel('Building name').fill(name);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function chooseFromMenu(page: Page, menu: string, action: string) {
  await page.getByRole('button', { name: menu, exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}
