import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { firebaseAccounts } from './accounts/firebaseAccounts';
import type { Backend } from './Backend';
import { FirestoreDatabase } from './database/FirestoreDatabase';
import { smtpMailer } from './mail/smtpMailer';
import { SharedRows } from './rows/SharedRows';

const FIRST_WAIT_MS = 40;
const LONGEST_WAIT_MS = 2000;

/** On the project, or the emulators, that the environment names. */
export function firebaseBackend(log: Backend['log']): Backend {
  const app = initializeApp();
  return {
    database: new FirestoreDatabase(getFirestore(app)),
    sharedRows: new SharedRows(),
    accounts: firebaseAccounts(getAuth(app)),
    mailer: smtpMailer(process.env),
    log,
    now: () => Date.now(),
    newId: () => randomUUID(),
    newSecret: () => randomBytes(32).toString('base64url'),
    pause,
    backOff: (attempt) => pause(randomInt(Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** attempt))),
  };
}
