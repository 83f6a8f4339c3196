import { inBatches } from '@emberseal/domain/lists/inBatches';
import { contentHash, readableBytes } from '@emberseal/domain/media/contentHash';
import type { Attachment, FileRef, FileType } from '@emberseal/domain/media/model';
import type { MediaStore } from '@emberseal/mobile/src/media/MediaStore';

import { putBytes } from '../../media/nodeStore';
import { sha256 } from '../../media/sha256';

const UPLOADS_AT_ONCE = 16;

/** An attachment that nobody has attached yet. */
export type Exhibit = Omit<Attachment, 'id' | 'by' | 'at'>;

/** Holds what has been drawn until it is known which sites use it. */
export class Files {
  private readonly held = new Map<string, { bytes: Uint8Array; type: FileType }>();

  async keep(bytes: Uint8Array, type: FileType = 'image/jpeg'): Promise<FileRef> {
    const hash = await contentHash(readableBytes(bytes), type, sha256);
    this.held.set(hash, { bytes, type });
    return { hash, type, bytes: bytes.length };
  }

  async upload(store: MediaStore, to: { orgId: string; scope: string }, hashes: Iterable<string>) {
    const files = [...hashes].flatMap((hash) => this.held.get(hash) ?? []);
    for (const some of inBatches(files, UPLOADS_AT_ONCE)) {
      await Promise.all(some.map(({ bytes, type }) => putBytes(store, to, bytes, type)));
    }
  }
}
