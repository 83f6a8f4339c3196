import { expose } from 'comlink';

import { Chunks } from '@emberseal/reports/chunks';

import { browserDigest } from './browserDigest';

const content = new Chunks();

const hasher = {
  add: (piece: Uint8Array) => content.add(piece),
  digest: () => browserDigest(content.take()),
};

export type HashWorker = typeof hasher;

expose(hasher);
