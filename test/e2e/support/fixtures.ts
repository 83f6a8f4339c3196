import { test as base, expect } from '@playwright/test';

import type { Backend } from '@emberseal/functions/Backend';

import { seedDemo, type Demo } from '../../../dev/demo/seedDemo';
import { emulatedBackend } from '../../../dev/seed/emulatedBackend';
import { seedOrganisation, type SeededOrganisation } from '../../../dev/seed/organisation';
import { seedSite, type SeededSite } from '../../../dev/seed/site';
import { mediaOn } from '../../../dev/seed/upload';
import { testStack } from '../../../dev/stack/address';
import { launchWithProfile } from '../../stack/chromium';
import type { Login } from '../../support/memory/openSession';
import { Device, type DeviceOptions, type Launch } from './Device';

type OpenOptions = DeviceOptions & {
  /** Where to start, after signing in. */
  url?: string;
  /** Keeps storage on disk, so that it survives `reopen`. */
  persistent?: boolean;
};

interface Fixtures {
  /** This test's own organisation: the starter forms and workflows, and nobody in it. */
  organisation: SeededOrganisation;
  /** Adds a site with a building, and a team that writes to it, with a person of each role. */
  site: SeededSite;
  /** A copy of the demo in an organisation of its own, with its own logins. */
  demo: Demo;
  /** Signs in, unless given nobody. An error or warning on its console fails the test. */
  openDevice: (person: Login | null, options?: OpenOptions) => Promise<Device>;
}

export const test = base.extend<Fixtures, { backend: Backend }>({
  backend: [({}, provide) => provide(emulatedBackend()), { scope: 'worker' }],
  organisation: async ({ backend }, provide) => provide(await seedOrganisation(backend)),
  site: async ({ organisation }, provide) => provide(await seedSite(organisation)),
  demo: [
    async ({ backend }, provide) =>
      provide(await seedDemo(backend, { storeFor: mediaOn(testStack) })),
    { timeout: 180_000 },
  ],

  async openDevice({ browser }, provide, testInfo) {
    const devices: Device[] = [];
    await provide(async (person, { url, persistent, ...options } = {}) => {
      const profile = testInfo.outputPath(`profile-${devices.length}`);
      const launch: Launch = (context) =>
        persistent ? launchWithProfile(profile, context) : browser.newContext(context);
      const device = new Device(launch, options);
      devices.push(device);
      await device.open(url);
      if (person) await device.signIn(person);
      return device;
    });
    const problems = devices.flatMap((device) => device.consoleProblems());
    await Promise.all(devices.map((device) => device.close()));
    expect([...new Set(problems)], 'Errors and warnings on the console').toEqual([]);
  },
});

export { expect };
