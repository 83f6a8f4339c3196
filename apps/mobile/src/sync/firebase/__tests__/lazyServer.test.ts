import { MemoryServer } from '../../../../../../test/support/memory/MemoryServer';
import { memorySite } from '../../../../../../test/support/memory/memorySite';
import { person } from '../../../../../../test/support/World';
import { Unreachable } from '../../Server';
import { lazyServer } from '../lazyServer';

afterEach(() => jest.useRealTimers());

test('the SDK loads when first needed, and again only if that failed', async () => {
  const { backend, viewer } = await memorySite();
  const load = jest
    .fn()
    .mockRejectedValueOnce(new Error('No signal'))
    .mockResolvedValue(new MemoryServer(backend));
  const server = lazyServer(load);
  expect(load).not.toHaveBeenCalled();

  await expect(server.signIn(viewer.email, viewer.password)).rejects.toThrow(Unreachable);
  expect(await server.signIn(viewer.email, viewer.password)).toBe(viewer.id);
  expect(await server.readOwned(viewer, 'drafts')).toEqual([]);
  expect(load).toHaveBeenCalledTimes(2);
});

test('a watch that is stopped while the SDK loads never starts', async () => {
  const { backend } = await memorySite();
  const server = lazyServer(async () => new MemoryServer(backend));
  const watcher = { scopes: [], onHeads: jest.fn(), onDoubt: jest.fn() };
  server.watch(person('viewer'), watcher)();
  const stop = server.watch(person('viewer'), watcher);
  await server.signOut();

  expect(backend.database.listeners.size).toBe(1);
  stop();
  expect(backend.database.listeners.size).toBe(0);
});

test('signing out does not wait for an SDK that is stuck', async () => {
  jest.useFakeTimers();
  const signingOut = lazyServer(() => new Promise(() => {})).signOut();
  await jest.advanceTimersByTimeAsync(5000);
  await expect(signingOut).resolves.toBeUndefined();
});
