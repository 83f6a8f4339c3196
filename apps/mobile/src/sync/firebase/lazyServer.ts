import type { Unsubscribe } from '../../db/Observable';
import type { Server } from '../Server';
import { bounded, BULK_MS } from './bounded';

const SIGN_OUT_MS = 2000;

/** Loads the real server when it is first asked for something, so start-up never pays for it. */
export function lazyServer(load: () => Promise<Server>): Server {
  let loading: Promise<Server> | undefined;
  const loaded = () =>
    bounded(BULK_MS, () => {
      loading ??= load().catch((error) => {
        loading = undefined;
        throw error;
      });
      return loading;
    });

  return {
    signIn: async (email, password) => (await loaded()).signIn(email, password),
    setPassword: async (password) => (await loaded()).setPassword(password),
    call: async (name, request) => (await loaded()).call(name, request),
    readRows: async (query) => (await loaded()).readRows(query),
    readOwned: async (owner, name) => (await loaded()).readOwned(owner, name),
    writeOwned: async (...write) => (await loaded()).writeOwned(...write),
    async signOut() {
      // The SDK may be waiting on a dead network. It signs out after that, and the user need not wait.
      await Promise.allSettled([bounded(SIGN_OUT_MS, async () => (await loaded()).signOut())]);
    },
    watch(access, watcher) {
      let wanted = true;
      let stop: Unsubscribe | undefined;
      loaded().then(
        (server) => wanted && (stop = server.watch(access, watcher)),
        () => wanted && watcher.onDoubt(),
      );
      return () => {
        wanted = false;
        stop?.();
      };
    },
  };
}
