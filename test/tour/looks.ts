import type { CDPSession, Page } from '@playwright/test';

import { SCREENS } from '../e2e/support/Device';
import { settle } from './walk';

export const SIZES = {
  phone: { screen: SCREENS.phone, text: 1 },
  desk: { screen: SCREENS.desk, text: 1 },
  narrow: { screen: { width: 320, height: 640 }, text: 1 },
  'large-text': { screen: SCREENS.phone, text: 2 },
};
export type Size = keyof typeof SIZES;

const sessions = new WeakMap<Page, CDPSession>();

/** The text size is the one in the browser's own settings. */
export async function resize(page: Page, size: Size): Promise<void> {
  const { screen, text } = SIZES[size];
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  const before = await page.evaluate(() => getComputedStyle(document.documentElement).fontSize);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * text } });
  await page.setViewportSize(screen);
  if (before === `${16 * text}px`) return;
  await page.reload();
  await page.getByRole('main').waitFor();
}

/** Saves the page, once the pictures in sight have been drawn. */
export async function capture(page: Page, path: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForFunction(() => {
    for (const image of document.images) image.loading = 'eager';
    const fetching = document.querySelector('[aria-busy=true]:not([role])');
    return !fetching && [...document.images].every(({ complete }) => complete);
  });
  await settle(page);
  await page.screenshot({ path, animations: 'disabled' });
}
