import { Observable } from '@emberseal/mobile/src/db/Observable';
import type { Connection, Services } from '@emberseal/mobile/src/sync/Services';

import { countingIds, type MemoryBackend } from './memoryBackend';
import { memoryFiles } from './MemoryFiles';
import { DEAD, MemoryServer, WORKING } from './MemoryServer';
import { MemoryStorage } from './MemoryStorage';

export type MemoryServices = ReturnType<typeof memoryServices>;

interface Options extends Partial<Pick<Services, 'mediaStore'>> {
  storage?: MemoryStorage;
}

/** One device. Its storage, files and sign-in last: open the app on it again to restart. */
export function memoryServices(
  backend: MemoryBackend,
  { mediaStore = null, storage = new MemoryStorage() }: Options = {},
) {
  const server = new MemoryServer(backend);
  const connection = new Observable<Connection>('unmetered');
  const returns = new Observable(0);
  /** How far the device's clock is ahead of the server's. */
  const clock = { error: 0 };
  const reported: unknown[] = [];
  const services = {
    ...memoryFiles(),
    server,
    mediaStore,
    appUrl: 'https://app.emberseal.test',
    reportError: (error: unknown) => void reported.push(error),
    openStorage: storage.open,
    claimStore: async () => {},
    connection,
    onForeground: returns.subscribe,
    platform: 'ios',
    deviceTime: () => backend.now() + clock.error,
    newId: countingIds(backend.newId()),
  } satisfies Services;

  return {
    ...services,
    storage,
    clock,
    reported,
    comeToForeground: () => returns.set(returns.get() + 1),
    setOnline(online: boolean) {
      server.network = online ? WORKING : DEAD;
      connection.set(online ? 'unmetered' : 'none');
    },
  };
}
