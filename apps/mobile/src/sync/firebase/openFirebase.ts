import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { persistence } from './persistence';

export type Firebase = ReturnType<typeof openFirebase>;

export function openFirebase(options: FirebaseOptions, name: string) {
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
