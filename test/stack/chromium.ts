import { chromium, type BrowserContextOptions } from '@playwright/test';
import which from 'which';

const USUAL_PLACES = [
  // The same browser without its window, at half the cost to start.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const places = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_PLACES;
  for (const place of places) {
    const found = which.sync(place, { nothrow: true });
    if (found) return found;
  }
  throw new Error('Chromium is missing: install it, or set CHROMIUM_PATH to it or to Chrome.');
}

export const launchOptions = (flags: readonly string[] = []) => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    // Nothing in a test may reach beyond this machine.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ...flags,
  ],
});

/** A browser that keeps its storage on disk, in this folder, as a user's does. */
export const launchWithProfile = (
  profile: string,
  options?: BrowserContextOptions,
  flags?: string[],
) => chromium.launchPersistentContext(profile, { ...launchOptions(flags), ...options });
