import { Type } from '@sinclair/typebox';

import { siteWriters } from '../access/permissions';
import { defineCommand } from '../commands/define';
import { Sha256, Shape } from '../schema/primitives';
import { awaitedRowId, setAwaited } from './awaited';

export const confirmFiles = defineCommand({
  scope: 'site',
  schema: Shape({ hashes: Type.Array(Sha256, { minItems: 1, maxItems: 1000 }) }),
  allow: siteWriters,
  subject: ({ hashes }) => ['awaited', hashes.join()],
  reads: ({ hashes }) => hashes.map((hash) => ['awaited', awaitedRowId(hash)]),
  describe: () => ({ thing: 'Upload', change: 'Files sent' }),
  apply: (docs, { hashes }) => setAwaited(docs, hashes, false),
});
