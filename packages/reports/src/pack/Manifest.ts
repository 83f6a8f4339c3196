import { Type, type Static } from '@sinclair/typebox';

import { FileRef } from '@emberseal/domain/media/model';
import { Sha256 } from '@emberseal/domain/schema/primitives';

// Only the verifier needs this as a schema. The app takes its type, and so loads none of it.

const Count = Type.Integer({ minimum: 0 });

export const Manifest = Type.Object({
  format: Type.Integer(),
  organisation: Type.String(),
  site: Type.Object({ id: Type.String(), name: Type.String(), reference: Type.String() }),
  madeBy: Type.String(),
  madeAt: Type.String(),
  covers: Type.String(),
  volume: Count,
  volumes: Count,
  files: Type.Array(
    Type.Object({
      path: Type.String(),
      bytes: Count,
      sha256: Type.Array(Sha256),
      /** For original media: the file as the records and their history name it. */
      original: Type.Optional(FileRef),
    }),
  ),
  /** Files that the device could not supply. */
  absent: Type.Array(Type.Object({ path: Type.String(), original: FileRef })),
});
export type Manifest = Static<typeof Manifest>;
