import { capture, resize, SIZES, type Size } from './looks';
import { tour } from './tour';
import { walk } from './walk';

const wanted = new RegExp(process.env.STOPS ?? '');
const sizes = (process.env.SIZES ?? 'phone,desk').split(',').map((size) => {
  if (size in SIZES) return size as Size;
  throw new Error(`SIZES takes any of ${Object.keys(SIZES).join(', ')}, with commas between.`);
});

tour(async (device, scene, stops) => {
  const { page } = device;
  const chosen = stops.filter(({ name }) => wanted.test(name));
  for (const size of sizes) {
    await resize(page, size);
    await walk(device, scene, chosen, async (name) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await capture(page, `screenshots/${size}-${colorScheme}/${name}.png`);
      }
    });
  }
});
