import { FirebaseError } from 'firebase/app';
import { disableNetwork, getFirestore, onSnapshot } from 'firebase/firestore';

import type { Access } from '@emberseal/domain/access/model';
import { SHARED } from '@emberseal/domain/commands/collections';

import { person } from '../../../../../../test/support/World';
import { Faults } from '../Faults';
import { lazyServer } from '../lazyServer';
import { watchHeads } from '../watchHeads';

// References and queries become plain text, so that a test can answer each listener by name.
jest.mock('firebase/firestore', () => ({
  getFirestore: () => ({}),
  collection: () => 'every site',
  doc: (...path: unknown[]) => path.at(-1),
  where: (...filter: unknown[]) => filter.at(-1),
  documentId: jest.fn(),
  orderBy: jest.fn(),
  startAt: (id: string) => `from ${id}`,
  endBefore: (id: string) => `before ${id}`,
  query: (_: unknown, teamIds?: string[], ...bounds: string[]) =>
    teamIds ? `sites of ${teamIds.length} teams` : bounds.join(' '),
  onSnapshot: jest.fn(),
  enableNetwork: jest.fn(),
  disableNetwork: jest.fn(),
}));

interface Observer {
  next(snapshot: object): void;
  error(error: Error): void;
}

const head = (siteId: string, seq = 1) => ({ data: () => ({ siteId, seq, collections: {} }) });
const CONFIRMED = { metadata: { fromCache: false } };
const CACHED = { metadata: { fromCache: true } };

function watching(access: Access, faults = new Faults(jest.fn()), scopes = [SHARED, 'flats']) {
  const listeners = new Map<unknown, Observer>();
  (onSnapshot as jest.Mock).mockImplementation((target, _, observer) => {
    listeners.set(target, observer);
    return () => listeners.delete(target);
  });
  const watcher = { scopes, onHeads: jest.fn(), onDoubt: jest.fn() };
  const stop = watchHeads({ firestore: getFirestore(), access, watcher, faults });
  const send = (target: string, snapshot: object) => listeners.get(target)?.next(snapshot);
  return { ...watcher, listeners, send, stop };
}

afterEach(() => jest.clearAllMocks());

test('an empty cache is never taken for the loss of a site, but falling back to it raises doubt', () => {
  const { send, onHeads, onDoubt } = watching(person('admin'));
  send(SHARED, { ...CONFIRMED, ...head(SHARED) });
  send('every site', { ...CACHED, docs: [] });
  send('every site', { ...CONFIRMED, docs: [head('flats', 7)] });
  expect(onHeads).toHaveBeenLastCalledWith([{ scope: 'flats', seq: 7, collections: {} }]);
  expect(onDoubt).not.toHaveBeenCalled();

  send('every site', { ...CACHED, docs: [head('flats', 7)] });
  expect(onDoubt).toHaveBeenCalledTimes(1);
});

test('someone in 31 teams loses a site only when none of them reaches it', () => {
  const teamIds = Array.from({ length: 31 }, (_, index) => `team-${index}`);
  const { send, onDoubt } = watching({ ...person('inspector'), teamIds });
  send(SHARED, { ...CONFIRMED, ...head(SHARED) });
  send('sites of 30 teams', { ...CONFIRMED, docs: [] });
  send('sites of 1 teams', { ...CONFIRMED, docs: [head('flats')] });
  expect(onDoubt).not.toHaveBeenCalled();
  send('sites of 1 teams', { ...CONFIRMED, docs: [] });
  expect(onDoubt).toHaveBeenCalledTimes(1);
});

test('fifty sites are listened to twenty at a time, each range once the last has answered', () => {
  const scopes = Array.from({ length: 50 }, (_, index) => `s${10 + index}`);
  const { send, listeners, stop } = watching(person('admin'), undefined, scopes);
  for (const range of ['before s30', 'from s30 before s50', 'from s50']) {
    expect([...listeners.keys()].at(-1)).toBe(range);
    send(range, { ...CONFIRMED, docs: [] });
  }
  expect(listeners.size).toBe(5);
  stop();
  expect(listeners.size).toBe(0);
});

test('a change of role is noticed at once, and stopping leaves nothing listening', () => {
  const manager = person('manager');
  const { send, onDoubt, stop, listeners } = watching(manager);
  send(manager.id, { ...CONFIRMED, data: () => manager });
  expect(onDoubt).not.toHaveBeenCalled();
  send(manager.id, { ...CONFIRMED, data: () => ({ ...manager, role: 'viewer' }) });
  expect(onDoubt).toHaveBeenCalledTimes(1);
  stop();
  expect(listeners.size).toBe(0);
  expect(disableNetwork).toHaveBeenCalledTimes(1);
});

test('a listener that is denied raises doubt, and is reported if no check-in puts it right', () => {
  const reportError = jest.fn();
  const faults = new Faults(reportError);
  for (const reports of [0, 0, 1]) {
    const { listeners, onDoubt } = watching(person('admin'), faults);
    listeners.get('every site')?.error(new FirebaseError('permission-denied', 'Denied'));
    expect(onDoubt).toHaveBeenCalledTimes(1);
    expect(reportError).toHaveBeenCalledTimes(reports);
  }
});

test('a watch that cannot begin, because the SDK would not load, raises doubt', async () => {
  const watcher = { scopes: [], onHeads: jest.fn(), onDoubt: jest.fn() };
  lazyServer(() => Promise.reject(new Error('No signal'))).watch(person('viewer'), watcher);
  await new Promise(setImmediate);
  expect(watcher.onDoubt).toHaveBeenCalledTimes(1);
});
