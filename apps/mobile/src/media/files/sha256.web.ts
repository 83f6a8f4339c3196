import { transfer } from 'comlink';

import { MB } from '@emberseal/domain/limits';
import type { Hasher } from '@emberseal/domain/media/contentHash';

import { Background } from '../Background';
import { browserDigest } from './browserDigest';
import type { HashWorker } from './sha256.worker';

const MOST_ON_THE_PAGE = 4 * MB;

/** Chromium hashes in one step, though it gives a promise, so a large file goes to a Worker. */
export const sha256: Hasher = (bytes) => {
  if (bytes.length <= MOST_ON_THE_PAGE) return browserDigest(bytes);
  const worker = new Background<HashWorker>(
    new Worker(new URL('./sha256.worker', window.location.href)),
  );
  return worker
    .ask(async ({ add, digest }) => {
      for (let start = 0; start < bytes.length; start += MOST_ON_THE_PAGE) {
        const piece = bytes.slice(start, start + MOST_ON_THE_PAGE);
        await add(transfer(piece, [piece.buffer]));
      }
      return digest();
    })
    .finally(worker.close);
};
