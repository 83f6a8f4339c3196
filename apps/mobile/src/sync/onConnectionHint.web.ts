/** In Chromium, NetInfo does not listen for these, and hears of the change later or never. */
export function onConnectionHint(listener: () => void): void {
  window.addEventListener('online', listener);
  window.addEventListener('offline', listener);
}
