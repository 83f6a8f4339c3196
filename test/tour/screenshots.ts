import { capture, resize, SIZES, type Size } from './looks';
import type { NextStop } from './stop';
import { STORIES, tour } from './tour';
import { walk } from './walk';

const wanted = new RegExp(process.env.STOPS ?? '');
const chosenSizes = (process.env.SIZES ?? 'phone,desk').split(',').map((size) => {
  if (size in SIZES) return size as Size;
  throw new Error(`SIZES takes any of ${Object.keys(SIZES).join(', ')}, with commas between.`);
});

/** The wanted stops, with those that lead to them. */
function routeThrough<Scene>(stops: readonly NextStop<Scene>[]) {
  const inOrder = STORIES.includes(stops);
  const isNeeded = (stop: NextStop<Scene>, index: number): boolean => {
    const after = stops[index + 1];
    const leadsOn = after !== undefined && (inOrder || !after.url);
    return wanted.test(stop.name) || (leadsOn && isNeeded(after, index + 1));
  };
  return stops.filter(isNeeded);
}

tour(async (device, scene, stops, sizes) => {
  const { page } = device;
  for (const size of sizes) {
    await resize(page, size);
    await walk(device, scene, routeThrough(stops), async (name) => {
      if (!wanted.test(name)) return;
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await capture(page, `screenshots/${size}-${colorScheme}/${name}.png`);
      }
    });
  }
}, chosenSizes);
