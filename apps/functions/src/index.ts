import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { BadCall } from './calls';
import { firebaseBackend } from './firebaseBackend';
import { HANDLERS } from './handlers';

const backend = firebaseBackend(logger);

function callable(name: keyof typeof HANDLERS) {
  // A full batch takes some tens of megabytes to judge, so an instance takes few at once.
  return onCall(
    { memory: '1GiB', concurrency: 20, timeoutSeconds: 120 },
    async ({ auth, data }) => {
      const userId = auth?.uid ?? null;
      try {
        const reply = await HANDLERS[name](backend, { userId, data });
        if ('denied' in reply) backend.log.warn('Denied', { call: name, userId, ...reply });
        return reply;
      } catch (error) {
        if (!(error instanceof BadCall)) throw error;
        backend.log.warn('Bad call', { call: name, userId, code: error.code });
        throw new HttpsError(error.code, error.message);
      }
    },
  );
}

export const checkIn = callable('checkIn');
export const sync = callable('sync');
export const standing = callable('standing');
