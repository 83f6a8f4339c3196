import type { Stop } from './listening';

/** Waits for Ctrl-C, then lets the stack finish stopping, however many more signals follow. */
export async function stopOnInterrupt(stop: Stop): Promise<never> {
  await new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  console.log('\nStopping…');
  await stop();
  process.exit();
}
