import { routeNames } from '../../apps/mobile/src/navigation/routes';
import { barriersOn, clippedTextOn } from '../tour/checks';
import { resize } from '../tour/looks';
import { EVERY_STOP, tour } from '../tour/tour';
import { walk } from '../tour/walk';
import { expect, test } from './support/fixtures';

test('every route has a stop on the tour', () => {
  const visited = new Set(EVERY_STOP.map(({ route }) => route));
  expect(routeNames.filter((name) => !visited.has(name))).toEqual([]);
});

test('the checks notice a nameless button and clipped text', async ({ page }) => {
  await page.setContent(
    '<button></button><p style="width: 20px; overflow: hidden">Penetration</p>',
  );
  expect(await barriersOn(page)).toContainEqual(expect.stringMatching(/^button-name/));
  expect(await clippedTextOn(page)).toEqual(['Penetration']);
});

test.describe('no screen has a serious barrier, clips its text or logs a problem', () => {
  tour(async (device, scene, stops, sizes) => {
    const { page } = device;
    for (const size of sizes) {
      await resize(page, size);
      await page.emulateMedia({ colorScheme: size === 'phone' ? 'dark' : 'light' });
      await walk(device, scene, stops, async (name) => {
        expect.soft(await clippedTextOn(page), `Clipped on ${name}, ${size}`).toEqual([]);
        if (size === sizes[0]) expect.soft(await barriersOn(page), `Axe on ${name}`).toEqual([]);
      });
    }
  });
});
