import { createHash } from 'node:crypto';

import type { Digest } from '@emberseal/domain/media/contentHash';

export const sha256: Digest = async (bytes) =>
  new Uint8Array(createHash('sha256').update(bytes).digest());
