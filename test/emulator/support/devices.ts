import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';

import { testStack } from '../../../dev/stack/address';
import { emulatedServer } from '../../../dev/stack/emulatedServer';

// Node has neither AsyncStorage nor IndexedDB to keep a session in.
jest.mock('@emberseal/mobile/src/sync/firebase/persistence', () => ({ persistence: [] }));

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** The app's own Firebase adapter on the test stack, with nobody signed in. */
export const newDevice = () => emulatedServer(testStack, randomUUID());
