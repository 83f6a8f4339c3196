import which from 'which';

const USUAL_PLACES = [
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

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});
