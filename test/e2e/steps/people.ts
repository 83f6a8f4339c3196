import { expect, type Page } from '@playwright/test';

import { mailTo } from '../../support/mail';
import { button } from './controls';

export const pressLast = (page: Page, name: string) => button(page, name).last().click();

/** The link in the newest letter of that subject, as a path within the app. */
export async function linkMailedTo(address: string, subject: RegExp): Promise<string> {
  const newest = async () => (await mailTo(address)).find((mail) => subject.test(mail.subject));
  await expect.poll(newest).toBeDefined();
  const { text = '', html } = (await newest()) ?? {};
  const link = new URL(/^http\S+/m.exec(text)?.[0] ?? '');
  expect(html).toContain(`href="${link}"`);
  return link.pathname + link.hash;
}

/** Starts on a mailed link, and ends signed in. */
export async function setPassword(page: Page, password: string): Promise<void> {
  await page.getByLabel('New password', { exact: true }).fill(password);
  await pressLast(page, 'Set password');
  await expect(page.getByRole('heading', { name: 'Portfolio' })).toBeVisible({ timeout: 45_000 });
  expect(page.url()).not.toContain('#');
}

export async function signOut(page: Page): Promise<void> {
  await page.goto('/settings');
  await pressLast(page, 'Sign out');
  await page.getByRole('button', { name: 'Stay signed in' }).waitFor();
  await pressLast(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}
