import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import { MB } from '../limits';
import { isVideo } from './fileTypes';

export const HASH_PART_BYTES = 4 * MB;

export interface Readable {
  size: number;
  /** With no arguments, all of it. */
  read(start?: number, end?: number): Promise<Uint8Array>;
}

export type Hasher = (bytes: Uint8Array) => Promise<Uint8Array>;

export const readableBytes = (bytes: Uint8Array): Readable => ({
  size: bytes.length,
  read: async (start, end) => bytes.subarray(start, end),
});

/**
 * A file's SHA-256. A video of more than one part, which a phone could not hold in memory, gets the
 * SHA-256 of its parts' digests laid end to end.
 */
export async function contentHash(file: Readable, type: string, sha256: Hasher): Promise<string> {
  if (!isVideo(type) || file.size <= HASH_PART_BYTES) {
    return bytesToHex(await sha256(await file.read()));
  }
  const digests: Uint8Array[] = [];
  for (let start = 0; start < file.size; start += HASH_PART_BYTES) {
    const end = Math.min(start + HASH_PART_BYTES, file.size);
    digests.push(await sha256(await file.read(start, end)));
  }
  return bytesToHex(await sha256(concatBytes(...digests)));
}

/** A file a part at a time, so that a video is never whole in memory. */
export async function* partsOf(file: Readable): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < file.size; start += HASH_PART_BYTES) {
    yield await file.read(start, start + HASH_PART_BYTES);
  }
}
