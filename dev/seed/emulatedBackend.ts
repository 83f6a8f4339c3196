import type { Backend } from '@emberseal/functions/Backend';
import { firebaseBackend } from '@emberseal/functions/firebaseBackend';

/** The functions' own backend, on the emulators that the environment names and nowhere else. */
export function emulatedBackend(): Backend {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('Sample data is only for the emulators, and the environment names none.');
  }
  return firebaseBackend({ info() {}, warn: console.warn, error: console.error });
}
