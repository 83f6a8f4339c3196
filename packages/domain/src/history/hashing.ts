import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import stableJson from 'fast-json-stable-stringify';

import { utf8Of } from '../text/counting';
import type { HistoryEvent } from './model';

/** SHA-256 of a value's JSON, with keys sorted and no spaces. */
export function hashOf(value: unknown): string {
  return bytesToHex(sha256(utf8Of(stableJson(value))));
}

/** For an id that every device works out alike from the same value. */
export const shortHash = (value: unknown) => hashOf(value).slice(0, 32);

/** Covers every part of the event but the hash itself, and so the event before it too. */
export function eventHash(event: HistoryEvent): string {
  return hashOf({ ...event, hash: undefined });
}

/** In groups of eight, so that a screen and a printed sheet can be compared by eye. */
export const fingerprintText = (hash: string) => hash.replace(/.{8}(?!$)/g, '$& ');
