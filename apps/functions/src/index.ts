import { HttpsError, onCall, type CallableOptions } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { answer } from './answer';
import { BadCall } from './calls';
import { firebaseBackend } from './firebaseBackend';
import type { HANDLERS } from './handlers';

const backend = firebaseBackend(logger);

// A full batch takes some tens of megabytes to judge, so an instance takes few at once.
const SIZE: CallableOptions = { memory: '1GiB', concurrency: 20, timeoutSeconds: 120 };
const SENDS_MAIL: CallableOptions = { secrets: ['SMTP_URL'] };

function callable(name: keyof typeof HANDLERS, options?: CallableOptions) {
  return onCall({ ...SIZE, ...options }, async ({ auth, data, rawRequest }) => {
    const userId = auth?.uid ?? null;
    // Google's front end adds the last address. Any before it are only the caller's word.
    const from = String(rawRequest.headers['x-forwarded-for']).replace(/.*,\s*/, '');
    try {
      return await answer(backend, name, { userId, data }, from);
    } catch (error) {
      if (!(error instanceof BadCall)) throw error;
      backend.log.warn('Bad call', { call: name, userId, code: error.code });
      throw new HttpsError(error.code, error.message);
    }
  });
}

export const checkIn = callable('checkIn');
export const sync = callable('sync');
export const standing = callable('standing');

export const invite = callable('invite', SENDS_MAIL);
export const resendInvitation = callable('resendInvitation', SENDS_MAIL);
export const cancelInvitation = callable('cancelInvitation');
export const setRole = callable('setRole');
export const setActive = callable('setActive');
export const requestReset = callable('requestReset', SENDS_MAIL);
export const readLink = callable('readLink');
export const setPassword = callable('setPassword');
