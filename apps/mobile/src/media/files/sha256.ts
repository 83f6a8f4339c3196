import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { Hasher } from '@emberseal/domain/media/contentHash';

export const sha256: Hasher = async (bytes) =>
  new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>));
