import type { Hasher } from '@emberseal/domain/media/contentHash';

export const browserDigest: Hasher = async (bytes) =>
  new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>));
