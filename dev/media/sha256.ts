import { createHash } from 'node:crypto';

import type { Hasher } from '@emberseal/domain/media/contentHash';

export const sha256: Hasher = async (bytes) =>
  new Uint8Array(createHash('sha256').update(bytes).digest());
