import type { SeededOrganisation } from '../../dev/seed/organisation';
import type { Device, DeviceOptions } from '../e2e/support/Device';
import { test } from '../e2e/support/fixtures';
import type { Login } from '../support/memory/openSession';
import { findLandmarks } from './landmarks';
import { adminStops } from './legs/admin';
import { aftermathStops, seedLivedInSite } from './legs/aftermath';
import { longNameStops, seedAwkwardSite } from './legs/awkward';
import { gapStops, seedGappySite } from './legs/gaps';
import { installerStops, offlineStops } from './legs/installer';
import { managerStops } from './legs/manager';
import { mishapStops, seedNewSite } from './legs/mishaps';
import { newcomerStops, signedOutStops } from './legs/newcomer';
import { oddStops, seedOddSite } from './legs/oddities';
import { seedSnaggedSite, snagStops } from './legs/snags';
import { viewerStops } from './legs/viewer';
import type { Size } from './looks';
import type { NextStop } from './stop';

/** Takes a device round some stops, once at each size. */
export type Guide = <Scene>(
  device: Device,
  scene: Scene,
  stops: readonly NextStop<Scene>[],
  sizes: readonly Size[],
) => Promise<void>;

const DEMO_LEGS = [
  { role: 'viewer', stops: viewerStops, size: 'desk' },
  { role: 'manager', stops: managerStops, size: 'desk' },
  { role: 'admin', stops: adminStops, size: 'phone' },
  { role: 'inspector', stops: [...installerStops, ...offlineStops], size: 'phone' },
] as const;

/** Each stop of these follows from all before it. */
export const STORIES: readonly unknown[] = [
  mishapStops,
  oddStops,
  gapStops,
  aftermathStops,
  snagStops,
];

export const EVERY_STOP = [
  ...signedOutStops,
  ...newcomerStops,
  ...longNameStops,
  ...mishapStops,
  ...oddStops,
  ...gapStops,
  ...aftermathStops,
  ...snagStops,
  ...DEMO_LEGS.flatMap(({ stops }) => stops),
];

const BROWSER: DeviceOptions = { reducedMotion: 'reduce' };

/**
 * Declares the tests that between them visit every screen and sheet. Without `sizes`, each stop is
 * seen at those where it matters most.
 */
export function tour(guide: Guide, sizes?: readonly Size[]): void {
  test('in the demo, as each role', async ({ demo, openDevice }) => {
    test.slow();
    const landmarks = await findLandmarks(demo);
    for (const { role, stops, size } of DEMO_LEGS) {
      const device = await openDevice(null, BROWSER);
      await device.signIn(demo[role], { timeout: 120_000 });
      await guide(device, landmarks, stops, sizes ?? [size]);
      await device.close();
    }
  });

  test('signed out, then in an empty organisation', async ({ organisation, openDevice }) => {
    const device = await openDevice(null, BROWSER);
    await guide(device, null, signedOutStops, sizes ?? ['phone']);
    await device.page.goto('/sign-in');
    await device.signIn(await organisation.addPerson({ role: 'admin' }));
    await guide(device, null, newcomerStops, sizes ?? ['phone']);
  });

  test('with long names and a conflict', async ({ organisation, openDevice }) => {
    const site = await seedAwkwardSite(organisation);
    const device = await openDevice(site.manager, BROWSER);
    await guide(device, site, longNameStops, sizes ?? ['narrow', 'large-text']);
  });

  function story<Scene extends Record<Who, Login>, Who extends string>(
    title: string,
    seed: (organisation: SeededOrganisation) => Promise<Scene>,
    who: Who,
    stops: readonly NextStop<NoInfer<Scene>>[],
  ) {
    for (const size of sizes ?? (['phone'] as const)) {
      test(`${title}: ${size}`, async ({ organisation, openDevice }) => {
        const site = await seed(organisation);
        await guide(await openDevice(site[who], BROWSER), site, stops, [size]);
      });
    }
  }

  story('on a new site where things go wrong', seedNewSite, 'inspector', mishapStops);
  story('among rare things', seedOddSite, 'admin', oddStops);
  story('where things are missing', seedGappySite, 'admin', gapStops);
  story('after approval', seedLivedInSite, 'manager', aftermathStops);
  story('among snags in setting up', seedSnaggedSite, 'admin', snagStops);
}
