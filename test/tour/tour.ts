import type { Device, DeviceOptions } from '../e2e/support/Device';
import { test } from '../e2e/support/fixtures';
import { findLandmarks } from './landmarks';
import { adminStops } from './legs/admin';
import { longNameStops, refusalStops, seedAwkwardSite } from './legs/awkward';
import { installerStops, offlineStops } from './legs/installer';
import { managerStops } from './legs/manager';
import { newcomerStops, signedOutStops } from './legs/newcomer';
import { viewerStops } from './legs/viewer';
import type { Size } from './looks';
import type { Stop } from './stop';

/** Takes a device round some stops. `usual` are the sizes at which they matter most. */
export type Guide = <Scene>(
  device: Device,
  scene: Scene,
  stops: readonly Stop<Scene>[],
  usual: readonly Size[],
) => Promise<void>;

const DEMO_LEGS = [
  { role: 'viewer', stops: viewerStops, size: 'desk' },
  { role: 'manager', stops: managerStops, size: 'desk' },
  { role: 'admin', stops: adminStops, size: 'phone' },
  { role: 'inspector', stops: [...installerStops, ...offlineStops], size: 'phone' },
] as const;

export const EVERY_STOP = [
  ...signedOutStops,
  ...newcomerStops,
  ...longNameStops,
  ...refusalStops,
  ...DEMO_LEGS.flatMap(({ stops }) => stops),
];

const BROWSER: DeviceOptions = { reducedMotion: 'reduce' };

/** Declares the tests that between them visit every screen and sheet. Each person signs in once. */
export function tour(guide: Guide): void {
  test('in the demo, as each role', async ({ demo, openDevice }) => {
    test.slow();
    const landmarks = await findLandmarks(demo);
    for (const { role, stops, size } of DEMO_LEGS) {
      const device = await openDevice(null, BROWSER);
      await device.signIn(demo[role], { timeout: 120_000 });
      await guide(device, landmarks, stops, [size]);
      await device.close();
    }
  });

  test('signed out, then in an empty organisation', async ({ organisation, openDevice }) => {
    const device = await openDevice(null, BROWSER);
    await guide(device, null, signedOutStops, ['phone']);
    await device.page.goto('/sign-in');
    await device.signIn(await organisation.addPerson({ role: 'admin' }));
    await guide(device, null, newcomerStops, ['phone']);
  });

  test('with long names, a conflict and a refusal', async ({ organisation, openDevice }) => {
    const site = await seedAwkwardSite(organisation);
    const device = await openDevice(site.manager, BROWSER);
    await guide(device, site, longNameStops, ['narrow', 'large-text']);
    await guide(device, site, refusalStops, ['phone']);
  });
}
