import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore';
import {
  getFirestore as getLiteFirestore,
  setLogLevel as setLiteLogLevel,
} from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { persistence } from './persistence';

export type Firebase = ReturnType<typeof openFirebase>;

export function openFirebase(options: FirebaseOptions, name: string) {
  // Both log a lost signal as an error, and on site that is normal. `Faults` reports real ones.
  setLogLevel('silent');
  setLiteLogLevel('silent');
  const app = initializeApp(options, name);
  return {
    app,
    // `getAuth` would add the pop-up resolver, which loads a script and a frame from Google.
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app),
    /** For listeners only: offline, its queries succeed with nothing. */
    live: getFirestore(app),
    /** For everything else: it has no cache, so it answers from the server or throws. */
    lite: getLiteFirestore(app),
  };
}
