import { expect, test, type Page } from '@playwright/test';

import type { Device } from '../e2e/support/Device';
import { control, escape, type NextStop } from './stop';

/** Moves as the browser's Back does, and reloads only if something was left behind. */
async function jump(page: Page, url: string) {
  await page.evaluate((address) => {
    // The address that is showing would keep its screen as it is, so each differs in its last "&".
    history.replaceState(null, '', address + (location.search.endsWith('&&') ? '&' : '&&'));
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
  await settle(page);
  // A screen with unsaved work stays where it is unless that is given up.
  const unsaved = page.getByRole('dialog', { name: 'Discard your changes?' });
  if (await unsaved.count())
    await control(page, 'Discard')
      .click()
      .then(() => settle(page));
  // A question outlives its screen.
  if (await page.getByRole('dialog').count()) await escape(page).then(() => settle(page));
  const leftOver = page.locator('[role=dialog], [role=alert]:not([role=main] *)');
  if ((await leftOver.count()) === 0 && (await page.locator('[role=main]').isVisible())) return;
  await page.goto(url);
  await page.getByRole('main').waitFor();
  await settle(page);
}

/** Waits until nothing is loading, and the page has stood still for a few frames. */
export async function settle(page: Page): Promise<void> {
  await page.waitForFunction(
    (last) => {
      const now = document.body.innerHTML;
      const spinning = document.querySelector(
        '[role=progressbar][aria-label]:not([aria-valuenow])',
      );

      last.frames = now === last.html && !spinning ? last.frames + 1 : 0;
      last.html = now;
      return last.frames > 3;
    },
    { html: '', frames: 0 },
  );
}

/** Calls `inspect` at each stop. One that fails, or logs a problem, fails the test but not the rest. */
export async function walk<Scene>(
  device: Device,
  scene: Scene,
  stops: readonly NextStop<Scene>[],
  inspect: (name: string) => Promise<void>,
): Promise<void> {
  const { page } = device;
  await device.goOnline();

  for (const { name, url, steps } of stops) {
    const logged = device.consoleProblems().length;
    try {
      if (url) await jump(page, url(scene));
      for (const step of steps) {
        await (typeof step === 'function'
          ? step(page, scene, device)
          : control(page, step).click());
        await settle(page);
      }
      await inspect(name);
    } catch (error) {
      expect.soft(String(error), `${name} is reached`).toBe('');
      await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
      await page.goto('/more');
      await page.getByRole('main').waitFor();
    }
    expect.soft(device.consoleProblems().slice(logged), `${name} logs nothing`).toEqual([]);
  }
}
